import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '~/components/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '~/hooks/store';
import { usePreferences } from '~/hooks/usePreferences';
import { usePushPermission } from '~/hooks/usePushPermission';
import { useSession } from '~/hooks/useSession';
import { pushPromptAnswered } from '~/store/slices/preferencesSlice';

/** Gives the reason for pushes once per sign-in, before the system prompt, which iOS shows once. */
export function PushPromptSheet(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status } = useSession();
  const { isPushEnabled } = usePreferences();
  const { permission, requestPermission } = usePushPermission();
  const hasAnswered = useAppSelector((state) => state.preferences.hasAnsweredPushPrompt);
  const isAccepted = useRef(false);
  const canRequest = permission === 'undetermined' || permission === 'denied';

  function answerPrompt(answer: boolean): void {
    isAccepted.current = answer;
    dispatch(pushPromptAnswered());
  }

  function requestPermissionIfAccepted(): void {
    if (isAccepted.current) void requestPermission();
  }

  return (
    <ConfirmSheet
      isOpen={status === 'signedIn' && isPushEnabled && canRequest && !hasAnswered}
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
