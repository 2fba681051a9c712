import { PDF_MIME } from '~/outbox/DraftFiles';
import type { ClaimDocument } from '~/store/api';

type DocumentFields = Pick<ClaimDocument, 'id' | 'kind' | 'mime' | 'bytes'>;

interface ViewableServerDocument extends DocumentFields {
  source: 'server';
  pageCount: number;
  /** Only the member's own documents may be written to the disk cache. */
  isCacheable: boolean;
}

interface ViewableDeviceDocument extends DocumentFields {
  source: 'device';
  uri: string;
  fileName: string | null;
}

export type ViewableDocument = ViewableServerDocument | ViewableDeviceDocument;

export function isPdf(document: ViewableDocument): boolean {
  return document.mime === PDF_MIME;
}

/** The server renders PDF pages, so a PDF that is only on the device has no image. */
export function isUnsentPdf(document: ViewableDocument): boolean {
  return document.source === 'device' && isPdf(document);
}

export function toViewableDocuments(
  documents: ClaimDocument[],
  { isCacheable }: { isCacheable: boolean },
): ViewableDocument[] {
  return documents.map((document) => ({ ...document, source: 'server', isCacheable }));
}
