import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/components/Button';
import { GroupedClaimRow } from '~/components/claims/GroupedClaimRow';
import { NewClaimButton } from '~/components/claims/NewClaimButton';
import { NoClaimsState } from '~/components/claims/NoClaimsState';
import { StatusFilter } from '~/components/claims/StatusFilter';
import { YearFilter } from '~/components/claims/YearFilter';
import { EmptyState } from '~/components/EmptyState';
import { IconButton } from '~/components/IconButton';
import { PagedList } from '~/components/PagedList';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { useClaimList } from '~/hooks/claims/useClaimList';
import { useDraftOverviews } from '~/hooks/claims/useDraftOverviews';
import type { TabScreenProps } from '~/navigation/types';
import { spacing } from '~/theme';
import { buildClaimListRows } from '~/utils/claims/claimListRows';

export function ClaimListScreen({ navigation, route }: TabScreenProps<'ClaimList'>): ReactNode {
  // The filters are route parameters, so that a link from Home replaces both of them.
  const { status, year } = route.params ?? {};
  const { t } = useTranslation();
  const drafts = useDraftOverviews();
  const claims = useClaimList({ status, year });
  const rows = useMemo(
    () => buildClaimListRows(drafts, claims.data ?? [], { status, year }),
    [drafts, claims.data, status, year],
  );

  const header = (
    <>
      <StatusFilter status={status} onChange={(value) => navigation.setParams({ status: value })} />
      {/* Device drafts stay reachable above the skeleton or the error of the server's list. */}
      {!claims.data && rows.length > 0 && (
        <View>
          {rows.map((row) => (
            <GroupedClaimRow key={row.claim.id} {...row} />
          ))}
        </View>
      )}
    </>
  );

  const emptyState =
    status === undefined && year === undefined ? (
      <NoClaimsState>
        <NewClaimButton />
      </NoClaimsState>
    ) : (
      <EmptyState
        icon="funnel-outline"
        title={t('claims.list.noMatchTitle')}
        message={t('claims.list.noMatchMessage')}
      >
        <Button
          label={t('claims.list.clearFilters')}
          variant="outline"
          size="compact"
          onPress={() => navigation.replaceParams({})}
        />
      </EmptyState>
    );

  return (
    <Screen>
      <ScreenHeader title={t('claims.title')}>
        <View style={styles.headerControls}>
          <YearFilter year={year} onChange={(value) => navigation.setParams({ year: value })} />
          <IconButton
            icon="add"
            variant="filled"
            label={t('claims.newClaim')}
            onPress={() => navigation.navigate('ClaimForm')}
          />
        </View>
      </ScreenHeader>
      <PagedList
        queryKey={JSON.stringify({ status, year })}
        resource={{ ...claims, data: claims.data && rows }}
        errorTitle={t('claims.list.errorTitle')}
        header={header}
        emptyState={emptyState}
        itemGap={0}
        keyExtractor={(row) => row.claim.id}
        renderItem={({ item }) => <GroupedClaimRow {...item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerControls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
