import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '~/components/ConfirmSheet';
import { usePushPermission } from '~/hooks/notifications/usePushPermission';
import { useAppDispatch, useAppSelector } from '~/hooks/store';
import { usePreferences } from '~/hooks/usePreferences';
import { useSession } from '~/hooks/useSession';
import { pushPromptAnswered } from '~/store/slices/preferencesSlice';

/** Gives the reason for pushes once per sign-in, before the system prompt, which iOS shows once. */
export function PushPromptSheet(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status } = useSession();
  const { isPushEnabled } = usePreferences();
  const { canRequestPermission, requestPermission } = usePushPermission();
  const hasAnswered = useAppSelector((state) => state.preferences.hasAnsweredPushPrompt);
  const isAcceptedRef = useRef(false);

  function answerPrompt(isAccepted: boolean): void {
    isAcceptedRef.current = isAccepted;
    dispatch(pushPromptAnswered());
  }

  function requestPermissionIfAccepted(): void {
    if (isAcceptedRef.current) void requestPermission();
  }

  return (
    <ConfirmSheet
      isOpen={status === 'signedIn' && isPushEnabled && canRequestPermission && !hasAnswered}
      title={t('notifications.pushPrompt.title')}
      message={t('notifications.pushPrompt.message')}
      confirmLabel={t('notifications.pushPrompt.confirm')}
      cancelLabel={t('notifications.pushPrompt.cancel')}
      onConfirm={() => answerPrompt(true)}
      onClose={() => answerPrompt(false)}
      onClosed={requestPermissionIfAccepted}
    />
  );
}
