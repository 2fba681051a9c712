import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '~/components/showErrorToast';
import { showToast } from '~/components/toast';
import { useServices } from '~/hooks/useServices';
import { type Draft, MAX_DOCUMENT_COUNT } from '~/outbox/draft';
import type { DocumentKind } from '~/store/api';

import { useOutbox } from './useOutbox';

export type DocumentSource = 'camera' | 'library' | 'pdf';

export interface DocumentPicker {
  /** Files that are still being picked, encoded or copied. */
  pendingFileCount: number;
  addDocuments: (source: DocumentSource, kind: DocumentKind) => Promise<void>;
}

export function useDocumentPicker(
  draft: Draft,
  saveDraft: () => Promise<boolean>,
  resumeEditing: () => void,
): DocumentPicker {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filePicker } = useServices();
  const outbox = useOutbox();
  const [pendingFileCount, setPendingFileCount] = useState(0);

  /** A picker closes before it has downloaded a cloud file, so the form waits for its result. */
  function waitForPicker<Result>(result: Promise<Result>): Promise<Result> {
    setPendingFileCount((count) => count + 1);
    return result.finally(() => setPendingFileCount((count) => count - 1));
  }

  /** Files are attached one at a time to bound memory use, and one failure stops no other. */
  async function attachFiles<File>(files: File[], attachFile: (file: File) => Promise<void>) {
    setPendingFileCount((count) => count + files.length);
    for (const file of files) {
      await attachFile(file).catch((error) => showErrorToast(error, t));
      setPendingFileCount((count) => count - 1);
    }
  }

  async function openSource(source: DocumentSource, kind: DocumentKind) {
    if (source === 'camera') {
      navigation.navigate('Camera', { claimId: draft.id, kind });
    } else if (source === 'library') {
      const selectionLimit = MAX_DOCUMENT_COUNT - draft.documents.length - pendingFileCount;
      const uris = await waitForPicker(filePicker.pickImages(selectionLimit));
      await attachFiles(uris, (uri) => outbox.attachImage(draft.id, kind, uri));
    } else {
      const pdf = await waitForPicker(filePicker.pickPdf());
      if (pdf) await attachFiles([pdf], (file) => outbox.attachPdf(draft.id, kind, file));
    }
  }

  async function addDocuments(source: DocumentSource, kind: DocumentKind) {
    // After a failed upload, an automatic retry can submit the claim while the form is in use.
    if (draft.state === 'submitting') return showToast('error', t('errors.draft_locked'));
    resumeEditing();
    // Android may end the app's process while a picker is open.
    if (!(await saveDraft())) return;
    await openSource(source, kind).catch(() =>
      showToast('error', t('claimForm.documents.pickerFailed')),
    );
  }

  return { pendingFileCount, addDocuments };
}
