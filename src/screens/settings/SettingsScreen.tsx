import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/Avatar';
import { Icon } from '~/components/Icon';
import { ListCard } from '~/components/ListCard';
import { ListRow } from '~/components/ListRow';
import { RadioRow } from '~/components/RadioRow';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { ScrollBody } from '~/components/ScrollBody';
import { SectionLabel } from '~/components/SectionLabel';
import { SecuritySection } from '~/components/settings/SecuritySection';
import { SignOutSheet } from '~/components/settings/SignOutSheet';
import { Text } from '~/components/Text';
import { usePreferences } from '~/hooks/usePreferences';
import { useProfile } from '~/hooks/useProfile';
import { useServices } from '~/hooks/useServices';
import { LANGUAGE_OPTIONS } from '~/i18n/languageOptions';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { data: profile } = useProfile();
  const { locale, setLocale } = usePreferences();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} hasBackButton />
      <ScrollBody>
        {profile && (
          <ListCard>
            <ListRow
              title={profile.name}
              subtitle={profile.email}
              leading={<Avatar name={profile.name} size={56} />}
            />
          </ListCard>
        )}
        <SectionLabel>{t('settings.language')}</SectionLabel>
        <View role="radiogroup" aria-label={t('settings.language')}>
          <ListCard>
            {LANGUAGE_OPTIONS.map(({ value, label }) => (
              <RadioRow
                key={value}
                label={label}
                leading={<Icon name="language-outline" />}
                isChecked={value === locale}
                onPress={() => setLocale(value)}
              />
            ))}
          </ListCard>
        </View>
        <SecuritySection />
        <ListCard>
          <ListRow
            title={t('settings.signOut.action')}
            titleColor="error"
            leading={<Icon name="log-out-outline" color="error" />}
            trailing={null}
            onPress={() => setIsSignOutSheetOpen(true)}
          />
        </ListCard>
        <Text variant="caption" color="textMuted" isCentred>
          {t('settings.version', { version: appVersion })}
        </Text>
      </ScrollBody>
      <SignOutSheet isOpen={isSignOutSheetOpen} onClose={() => setIsSignOutSheetOpen(false)} />
    </Screen>
  );
}
