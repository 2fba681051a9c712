import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '~/components/ConfirmSheet';
import { DOCUMENT_TILE_SIZE } from '~/components/documents/DocumentTile';
import { Field } from '~/components/form/Field';
import { showErrorToast } from '~/components/showErrorToast';
import { Text } from '~/components/Text';
import type { ClaimFormHandle } from '~/hooks/claims/useClaimForm';
import type { DocumentPicker } from '~/hooks/claims/useDocumentPicker';
import { useOutbox } from '~/hooks/claims/useOutbox';
import { useSendProgress } from '~/hooks/claims/useSendProgress';
import { useViewableDocuments } from '~/hooks/claims/useViewableDocuments';
import { useConfirmSheet } from '~/hooks/useConfirmSheet';
import { type Draft, MAX_DOCUMENT_COUNT } from '~/outbox/draft';
import { colors, radii, spacing } from '~/theme';

import { AddDocumentSheet } from './AddDocumentSheet';
import { AddDocumentTile } from './AddDocumentTile';
import { AttachmentTile } from './AttachmentTile';

interface DocumentsFieldProps {
  form: ClaimFormHandle;
  draft: Draft;
  picker: DocumentPicker;
  isLocked: boolean;
  saveDraft: () => Promise<boolean>;
}

export function DocumentsField({
  form,
  draft,
  picker,
  isLocked,
  saveDraft,
}: DocumentsFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { uploads } = useSendProgress(draft.id);
  const documents = useViewableDocuments(draft.documents);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const {
    field: { ref },
    fieldState,
  } = useController({ control: form.control, name: 'receiptCount' });

  const removeSheet = useConfirmSheet(async (documentId: string) => {
    if (!(await saveDraft())) return;
    await outbox.removeDocument(draft.id, documentId).catch((error) => showErrorToast(error, t));
  });

  function openAddSheet() {
    Keyboard.dismiss();
    setIsAddSheetOpen(true);
  }

  const documentCount = documents.length + picker.pendingFileCount;
  const countLabel = documentCount > 0 && (
    <Text variant="caption" color="textMuted">
      {t('claimForm.documents.count', { documentCount, maxDocumentCount: MAX_DOCUMENT_COUNT })}
    </Text>
  );

  return (
    <Field
      ref={ref}
      label={t('claimForm.fields.documents')}
      labelAccessory={countLabel}
      error={fieldState.error?.message}
    >
      <View style={styles.tiles}>
        {documents.map((document, initialIndex) => (
          <AttachmentTile
            key={document.id}
            document={document}
            upload={uploads[document.id]}
            isRefused={draft.refusal?.documentId === document.id}
            onOpen={() => navigation.navigate('DocumentViewer', { documents, initialIndex })}
            onRetry={() => outbox.flush()}
            onRemove={isLocked ? undefined : () => removeSheet.openSheet(document.id)}
          />
        ))}
        {Array.from({ length: picker.pendingFileCount }, (_, index) => (
          <ActivityIndicator
            key={index}
            aria-label={t('claimForm.documents.preparing')}
            color={colors.brand}
            style={styles.pendingTile}
          />
        ))}
        {documentCount < MAX_DOCUMENT_COUNT && !isLocked && (
          <AddDocumentTile
            isFirst={documentCount === 0}
            isInvalid={fieldState.invalid}
            onPress={openAddSheet}
          />
        )}
      </View>
      <AddDocumentSheet
        isOpen={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        onSelect={picker.addDocuments}
      />
      <ConfirmSheet
        {...removeSheet.sheetProps}
        title={t('claimForm.documents.removeTitle')}
        message={t('claimForm.documents.removeMessage')}
        confirmLabel={t('claimForm.documents.remove')}
        isDestructive
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pendingTile: {
    ...DOCUMENT_TILE_SIZE,
    borderRadius: radii.notice,
    backgroundColor: colors.brandTint,
  },
});
