import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '~/components/ConfirmSheet';
import { useConfirmSheet } from '~/hooks/useConfirmSheet';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  saveDraft: () => Promise<boolean>;
}

/** Intercepts every way of leaving after a failed save: it saves again, and asks if that fails. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  saveDraft,
}: UnsavedChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveForm = (action: NavigationAction) => navigation.dispatch(action);
  const { openSheet, sheetProps } = useConfirmSheet(leaveForm);

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (await saveDraft()) leaveForm(action);
    else openSheet(action);
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('claimForm.unsaved.title')}
      message={t('claimForm.unsaved.message')}
      confirmLabel={t('claimForm.unsaved.confirm')}
      cancelLabel={t('claimForm.unsaved.dismiss')}
      isDestructive
    />
  );
}
