import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '~/components/Button';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { FormScreen } from '~/components/FormScreen';
import { showToast } from '~/components/toast';
import { useBlankDraftCleanup } from '~/hooks/claims/useBlankDraftCleanup';
import { useClaimForm } from '~/hooks/claims/useClaimForm';
import { useClaimSubmission } from '~/hooks/claims/useClaimSubmission';
import { useDocumentPicker } from '~/hooks/claims/useDocumentPicker';
import { useDraft } from '~/hooks/claims/useDraft';
import { useDraftAutosave } from '~/hooks/claims/useDraftAutosave';
import { useDuplicateWarning } from '~/hooks/claims/useDuplicateWarning';
import { useOutbox } from '~/hooks/claims/useOutbox';
import type { ClaimFields, Draft } from '~/outbox/draft';
import type { Claim } from '~/store/api';
import { spacing } from '~/theme';
import { toDraftValues } from '~/utils/claims/claimFormSchema';

import { ClaimFormFields } from './ClaimFormFields';
import { ClaimFormHeader } from './ClaimFormHeader';
import { ClaimFormNotices } from './ClaimFormNotices';
import { DocumentsField } from './DocumentsField';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface ClaimFormProps {
  initialDraft: Draft;
  serverClaim: Claim | undefined;
  isNew: boolean;
}

export function ClaimForm({ initialDraft, serverClaim, isNew }: ClaimFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();

  // The outbox has no record before the first save or after the send, so the last one is kept.
  const storedDraft = useDraft(initialDraft.id);
  const [draft, setDraft] = useState(initialDraft);
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);

  const { form, context } = useClaimForm(draft);
  const { isDirty, isSubmitting } = form.formState;
  const { saveDraft, saveStatus } = useDraftAutosave(form, draft.id, serverClaim);
  const { sendStatus, queueClaim, resumeEditing, openConfirmation } = useClaimSubmission(draft);
  const picker = useDocumentPicker(draft, saveDraft, resumeEditing);
  const duplicateWarning = useDuplicateWarning(draft.id, submitClaim);

  const isAttaching = picker.pendingFileCount > 0;
  const isBlank = isNew && !isDirty && !isAttaching && draft.documents.length === 0;
  useBlankDraftCleanup(draft.id, isBlank);

  async function submitClaim(fields: ClaimFields) {
    if (!(await saveDraft())) return;
    // Scrolls to the documents, whose tiles show the upload progress.
    form.setFocus('receiptCount');
    await queueClaim(toDraftValues(form.getValues()), fields);
  }

  function handleSubmitPress() {
    Keyboard.dismiss();
    void form.handleSubmit(duplicateWarning.submitUnlessDuplicate)();
  }

  async function handleSavePress() {
    if (!(await saveDraft()) || !navigation.isFocused()) return;
    showToast('success', t('claimForm.saveStatus.saved'));
    navigation.goBack();
  }

  const isSending = isSubmitting || (sendStatus !== 'editing' && sendStatus !== 'uploadFailed');
  const actions =
    sendStatus === 'uploadFailed' ? (
      <>
        <Button label={t('claimForm.sendLater')} variant="outline" onPress={openConfirmation} />
        <Button label={t('common.retry')} onPress={() => outbox.flush()} />
      </>
    ) : (
      <>
        <Button
          label={t('claimForm.saveDraft')}
          variant="outline"
          isDisabled={isBlank || isSending}
          onPress={handleSavePress}
        />
        <Button
          label={t(draft.referenceNo ? 'claimForm.resubmit' : 'claimForm.submit')}
          isDisabled={isAttaching}
          isLoading={isSending}
          onPress={handleSubmitPress}
        />
      </>
    );

  return (
    <FormScreen
      header={
        <ClaimFormHeader draft={draft} isNew={isNew} saveStatus={isBlank ? 'idle' : saveStatus} />
      }
      actions={actions}
    >
      <ClaimFormNotices draft={draft} serverClaim={serverClaim} sendStatus={sendStatus} />
      <View style={[styles.fields, isSending && styles.locked]}>
        <DocumentsField
          form={form}
          draft={draft}
          picker={picker}
          isLocked={isSending}
          saveDraft={saveDraft}
        />
        <ClaimFormFields form={form} context={context} />
      </View>
      <ConfirmSheet {...duplicateWarning.sheetProps} />
      <UnsavedChangesGuard
        hasUnsavedChanges={saveStatus === 'failed' && isDirty}
        saveDraft={saveDraft}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  locked: { pointerEvents: 'none' },
});
