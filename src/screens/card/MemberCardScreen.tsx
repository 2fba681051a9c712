import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeleton } from '~/components/card/CardSkeleton';
import { CoveredDependants } from '~/components/card/CoveredDependants';
import { DigitalCard } from '~/components/card/DigitalCard';
import { createRefreshControl } from '~/components/createRefreshControl';
import { isShowingStaleData, ResourceBanner } from '~/components/ResourceBanner';
import { ResourceFallback } from '~/components/ResourceFallback';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { ScrollBody } from '~/components/ScrollBody';
import { Text } from '~/components/Text';
import { useMaximumBrightness } from '~/hooks/card/useMaximumBrightness';
import { useProfile } from '~/hooks/useProfile';
import { useFormatters } from '~/i18n/useFormatters';

export function MemberCardScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatLastUpdated } = useFormatters();
  const profile = useProfile();
  useMaximumBrightness(profile.data !== undefined);

  return (
    <Screen>
      <ScreenHeader title={t('card.title')} />
      <ScrollBody tabIndex={0} refreshControl={createRefreshControl(profile)}>
        {profile.data ? (
          <>
            <DigitalCard profile={profile.data} />
            <CoveredDependants dependants={profile.data.dependants} />
          </>
        ) : (
          <ResourceFallback
            resource={profile}
            errorTitle={t('card.errorTitle')}
            offlineMessage={t('card.offlineMessage')}
            skeleton={<CardSkeleton />}
          />
        )}
        {/* The banner is below the card, so losing the connection never moves the QR code. */}
        <ResourceBanner resource={profile} />
        {profile.lastUpdatedAt !== null && !isShowingStaleData(profile) && (
          <Text variant="caption" color="textMuted" isCentred>
            {formatLastUpdated(profile.lastUpdatedAt)}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
