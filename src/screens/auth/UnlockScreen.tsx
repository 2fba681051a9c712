import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandLayout } from '~/components/auth/BrandLayout';
import { Button } from '~/components/Button';
import { useIsAppActive } from '~/hooks/useIsAppActive';
import { useSession } from '~/hooks/useSession';

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const { unlockSession, signOut } = useSession();
  const isAppActive = useIsAppActive();
  const hasPromptedRef = useRef(false);

  function promptUnlock() {
    void unlockSession({ message: t('auth.unlock.prompt'), cancelLabel: t('common.cancel') });
  }

  // The system prompt itself deactivates the app, so prompting on every activation would loop.
  const promptUnlockOnce = useEffectEvent(() => {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    promptUnlock();
  });

  useEffect(() => {
    if (isAppActive) promptUnlockOnce();
  }, [isAppActive]);

  return (
    <BrandLayout headline={t('auth.unlock.title')} tagline={t('auth.unlock.message')}>
      <StatusBar style="light" />
      <Button label={t('auth.unlock.action')} icon="lock-open-outline" onPress={promptUnlock} />
      <Button
        label={t('auth.unlock.usePassword')}
        variant="link"
        onPress={() => signOut({ deleteDrafts: false })}
      />
    </BrandLayout>
  );
}
