import type { ViewableDocument } from './ViewableDocument';

export interface DocumentPage {
  key: string;
  document: ViewableDocument;
  documentIndex: number;
  pageNumber: number;
  pageCount: number;
}

/** Flattens documents into the sequence that the viewer swipes through. */
export function listDocumentPages(documents: ViewableDocument[]): DocumentPage[] {
  return documents.flatMap((document, documentIndex) => {
    const pageCount = document.source === 'server' ? document.pageCount : 1;
    return Array.from({ length: pageCount }, (_, pageIndex) => ({
      key: `${document.id}/${pageIndex}`,
      document,
      documentIndex,
      pageNumber: pageIndex + 1,
      pageCount,
    }));
  });
}
