import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/components/Button';
import { ClaimRow } from '~/components/claims/ClaimRow';
import { ListCard } from '~/components/ListCard';
import { Text } from '~/components/Text';
import { spacing } from '~/theme';
import type { ClaimOverview } from '~/utils/claims/claimOverview';

const RECENT_CLAIM_COUNT = 5;

export function RecentClaims({ claims }: { claims: ClaimOverview[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openClaimList() {
    navigation.navigate('Tabs', { screen: 'ClaimList', params: {} });
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="subheading" role="heading">
          {t('home.recentClaims')}
        </Text>
        <Button label={t('home.seeAll')} variant="link" onPress={openClaimList} />
      </View>
      <ListCard>
        {claims.slice(0, RECENT_CLAIM_COUNT).map((claim) => (
          <ClaimRow key={claim.id} {...claim} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
