import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '~/components/IconCircle';
import { ListCard } from '~/components/ListCard';
import { ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { ScrollBody } from '~/components/ScrollBody';
import { SectionLabel } from '~/components/SectionLabel';

const SECTIONS = [
  {
    name: 'readers',
    topics: [
      { name: 'reviewers', icon: 'checkmark-done-outline' },
      { name: 'administrators', icon: 'briefcase-outline' },
      { name: 'clinics', icon: 'qr-code-outline' },
    ],
  },
  {
    name: 'device',
    topics: [
      { name: 'storage', icon: 'phone-portrait-outline' },
      { name: 'location', icon: 'location-outline' },
      { name: 'notifications', icon: 'notifications-outline' },
      { name: 'diagnostics', icon: 'bug-outline' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.privacy.title')} hasBackButton />
      {/* Nothing inside takes focus, so a hardware keyboard needs the scroll view itself to. */}
      <ScrollBody tabIndex={0}>
        {SECTIONS.map((section) => (
          <Fragment key={section.name}>
            <SectionLabel>{t(`settings.privacy.${section.name}`)}</SectionLabel>
            <ListCard>
              {section.topics.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  title={t(`settings.privacy.topics.${name}.title`)}
                  subtitle={t(`settings.privacy.topics.${name}.description`)}
                  leading={
                    <View style={styles.icon}>
                      <IconCircle icon={icon} />
                    </View>
                  }
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start' },
});
