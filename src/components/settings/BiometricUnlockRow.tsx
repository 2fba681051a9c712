import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '~/components/showErrorToast';
import { usePreferences } from '~/hooks/usePreferences';
import { useServices } from '~/hooks/useServices';
import type { BiometricKind } from '~/services/Biometrics';

import { SwitchRow } from './SwitchRow';

export function BiometricUnlockRow({ kind }: { kind: BiometricKind }): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { isBiometricUnlockEnabled, setBiometricUnlockEnabled } = usePreferences();

  async function changeBiometricUnlock(isEnabled: boolean) {
    const prompt = { message: t('settings.biometricPrompt'), cancelLabel: t('common.cancel') };
    if (!(await biometrics.authenticate(prompt))) return;
    await setBiometricUnlockEnabled(isEnabled).catch((error) => showErrorToast(error, t));
  }

  return (
    <SwitchRow
      icon={kind === 'face' ? 'scan-outline' : 'finger-print-outline'}
      label={t(`settings.biometricUnlock.${kind}`)}
      isOn={isBiometricUnlockEnabled}
      onChange={changeBiometricUnlock}
    />
  );
}
