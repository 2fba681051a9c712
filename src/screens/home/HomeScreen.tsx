import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewClaimButton } from '~/components/claims/NewClaimButton';
import { NoClaimsState } from '~/components/claims/NoClaimsState';
import { createRefreshControl } from '~/components/createRefreshControl';
import { FontScaleLimit } from '~/components/FontScaleLimit';
import { AllocationCard } from '~/components/home/AllocationCard';
import { HomeHeader } from '~/components/home/HomeHeader';
import { RecentClaims } from '~/components/home/RecentClaims';
import { Reminders } from '~/components/home/Reminders';
import { isShowingStaleData, ResourceBanner } from '~/components/ResourceBanner';
import { ResourceFallback } from '~/components/ResourceFallback';
import { Screen } from '~/components/Screen';
import { ScrollBody } from '~/components/ScrollBody';
import { Skeleton } from '~/components/Skeleton';
import { SkeletonGroup } from '~/components/SkeletonGroup';
import { useAllocations } from '~/hooks/claims/useAllocations';
import { useDraftOverviews } from '~/hooks/claims/useDraftOverviews';
import { useRecentClaims } from '~/hooks/claims/useRecentClaims';
import { useMalaysiaDate } from '~/hooks/useMalaysiaDate';
import { radii } from '~/theme';
import { mergeByRecency } from '~/utils/claims/claimOverview';
import { getReminders } from '~/utils/claims/reminders';

const allocationSkeleton = (
  <SkeletonGroup>
    <Skeleton height={176} radius={radii.hero} />
  </SkeletonGroup>
);

/** "New claim" and the device drafts stay available whatever happens to the requests. */
export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useMalaysiaDate();
  const allocations = useAllocations();
  const recentClaims = useRecentClaims();
  const claims = mergeByRecency(useDraftOverviews(), recentClaims.data ?? []);

  const refreshState = {
    isRefreshing: allocations.isRefreshing || recentClaims.isRefreshing,
    async refresh() {
      await Promise.all([allocations.refresh(), recentClaims.refresh()]);
    },
  };
  // The balance's error state retries both requests, so the claims need no second one.
  const hasBalanceFailed = !allocations.data && !allocations.isLoading;

  return (
    <Screen>
      <FontScaleLimit>
        <HomeHeader />
      </FontScaleLimit>
      <ScrollBody refreshControl={createRefreshControl(refreshState)}>
        <ResourceBanner
          resource={{
            ...(isShowingStaleData(allocations) ? allocations : recentClaims),
            ...refreshState,
          }}
        />
        {allocations.data ? (
          <AllocationCard allocations={allocations.data} today={today} />
        ) : (
          <ResourceFallback
            resource={{ ...allocations, ...refreshState }}
            errorTitle={t('home.errorTitle')}
            skeleton={allocationSkeleton}
          />
        )}
        <NewClaimButton />
        <Reminders reminders={getReminders(claims, today)} />
        {claims.length > 0 && <RecentClaims claims={claims} />}
        {claims.length === 0 && recentClaims.data && <NoClaimsState />}
        {!recentClaims.data && !hasBalanceFailed && (
          <ResourceFallback resource={recentClaims} errorTitle={t('claims.list.errorTitle')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
