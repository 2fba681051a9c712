import { useMemo } from 'react';

import type { ViewableDocument } from '~/components/documents/ViewableDocument';
import { useServices } from '~/hooks/useServices';
import type { DraftDocument } from '~/outbox/draft';

export function useViewableDocuments(documents: DraftDocument[]): ViewableDocument[] {
  const { fileStorage } = useServices();
  return useMemo(
    () =>
      documents.map((document) =>
        document.source === 'server'
          ? { ...document, isCacheable: true }
          : { ...document, uri: fileStorage.getUri(document.path) },
      ),
    [documents, fileStorage],
  );
}
