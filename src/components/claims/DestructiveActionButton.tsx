import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { showErrorToast } from '~/components/showErrorToast';
import { showToast } from '~/components/toast';
import { useConfirmSheet } from '~/hooks/useConfirmSheet';

interface DestructiveActionButtonProps {
  action: 'cancel' | 'delete' | 'discard';
  isDisabled?: boolean;
  applyAction: () => Promise<unknown>;
}

/** Confirms in a sheet, applies the action, and reports the result in a toast. */
export function DestructiveActionButton({
  action,
  isDisabled,
  applyAction,
}: DestructiveActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isApplying, setIsApplying] = useState(false);
  const text = t(`claims.actions.${action}`, { returnObjects: true });

  const { openSheet, sheetProps } = useConfirmSheet(async () => {
    setIsApplying(true);
    try {
      await applyAction();
      showToast('success', text.success);
    } catch (error) {
      showErrorToast(error, t);
    }
    setIsApplying(false);
  });

  return (
    <>
      <Button
        label={text.label}
        variant="dangerOutline"
        isDisabled={isDisabled}
        isLoading={isApplying}
        onPress={() => openSheet(action)}
      />
      <ConfirmSheet
        {...sheetProps}
        title={text.title}
        message={text.message}
        confirmLabel={text.confirm}
        cancelLabel={text.dismiss}
        isDestructive
      />
    </>
  );
}
