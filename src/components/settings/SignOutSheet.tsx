import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { showErrorToast } from '~/components/showErrorToast';
import { useDrafts } from '~/hooks/claims/useDrafts';
import { useSession } from '~/hooks/useSession';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const draftCount = useDrafts().length;
  const hasDrafts = draftCount > 0;
  const [confirmedOptions, setConfirmedOptions] = useState<{ deleteDrafts: boolean } | null>(null);

  function confirmSignOut(options: { deleteDrafts: boolean }) {
    setConfirmedOptions(options);
    onClose();
  }

  // Signing out removes this screen, which must not happen while it still presents the sheet.
  async function signOutIfConfirmed() {
    if (!confirmedOptions) return;
    setConfirmedOptions(null);
    try {
      await signOut(confirmedOptions);
    } catch (error) {
      showErrorToast(error, t);
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('settings.signOut.title')}
      message={
        hasDrafts
          ? t('settings.signOut.draftsMessage', { count: draftCount })
          : t('settings.signOut.message')
      }
      confirmLabel={hasDrafts ? t('settings.signOut.keepDrafts') : t('settings.signOut.action')}
      isDestructive={!hasDrafts}
      onConfirm={() => confirmSignOut({ deleteDrafts: false })}
      onClose={onClose}
      onClosed={signOutIfConfirmed}
    >
      {hasDrafts && (
        <Button
          label={t('settings.signOut.deleteDrafts')}
          variant="dangerOutline"
          onPress={() => confirmSignOut({ deleteDrafts: true })}
        />
      )}
    </ConfirmSheet>
  );
}
