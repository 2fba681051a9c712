import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/Icon';
import { ListCard } from '~/components/ListCard';
import { ListRow } from '~/components/ListRow';
import { SectionLabel } from '~/components/SectionLabel';
import { usePreferences } from '~/hooks/usePreferences';
import { useServices } from '~/hooks/useServices';
import type { BiometricKind } from '~/services/Biometrics';

import { BiometricUnlockRow } from './BiometricUnlockRow';
import { PushRow } from './PushRow';

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { biometrics } = useServices();
  const { isBiometricUnlockEnabled } = usePreferences();
  const [enrolledKind, setEnrolledKind] = useState<BiometricKind | null>(null);

  useEffect(() => {
    void biometrics.getEnrolledKind().then(setEnrolledKind);
  }, [biometrics]);

  // A lock that is on stays switchable after the phone's last biometric is removed.
  const hasBiometricRow = enrolledKind !== null || isBiometricUnlockEnabled;

  return (
    <>
      <SectionLabel>{t('settings.alertsAndSecurity')}</SectionLabel>
      <ListCard>
        <PushRow />
        {hasBiometricRow && <BiometricUnlockRow kind={enrolledKind ?? 'fingerprint'} />}
        <ListRow
          title={t('settings.changePassword.title')}
          leading={<Icon name="key-outline" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          title={t('settings.privacy.title')}
          leading={<Icon name="shield-checkmark-outline" />}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
    </>
  );
}
