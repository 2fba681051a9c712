import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { FontScaleLimit } from '~/components/FontScaleLimit';
import { PagedList } from '~/components/PagedList';
import { QueueFilterBar } from '~/components/review/QueueFilterBar';
import { ReviewQueueRow } from '~/components/review/ReviewQueueRow';
import { ReviewStepTabs } from '~/components/review/ReviewStepTabs';
import type { QueueFilters } from '~/components/review/types';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { useReviewQueue } from '~/hooks/review/useReviewQueue';
import { useReviewQueueCounts } from '~/hooks/review/useReviewQueueCounts';
import { useProfile } from '~/hooks/useProfile';
import type { ReviewStep } from '~/store/api';
import { spacing } from '~/theme';

const REVIEW_STEPS = [
  { step: 'verify', role: 'verifier' },
  { step: 'approve', role: 'approver' },
] as const;

export function ReviewQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const roles = useProfile().data?.roles ?? [];
  const steps = REVIEW_STEPS.filter(({ role }) => roles.includes(role)).map(({ step }) => step);
  const [selectedStep, setSelectedStep] = useState<ReviewStep>('verify');
  const reviewStep = steps.includes(selectedStep) ? selectedStep : (steps[0] ?? selectedStep);
  const [filters, setFilters] = useState<QueueFilters>({});

  const query = { reviewStep, ...filters };
  const queue = useReviewQueue(query);
  const counts = useReviewQueueCounts();

  async function refreshQueue(): Promise<void> {
    await Promise.all([queue.refresh(), counts.refresh()]);
  }

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState icon="funnel-outline" title={t('review.filters.noMatch')}>
      <Button
        variant="outline"
        size="compact"
        label={t('review.filters.clear')}
        onPress={() => setFilters({})}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t('review.empty.title')}
      message={t(`review.empty.${reviewStep}`)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('review.title')} />
      <FontScaleLimit>
        <View style={styles.controls}>
          <ReviewStepTabs
            steps={steps}
            selectedStep={reviewStep}
            counts={counts.data}
            onSelect={setSelectedStep}
          />
          <QueueFilterBar filters={filters} onChange={setFilters} />
        </View>
      </FontScaleLimit>
      <PagedList
        queryKey={JSON.stringify(query)}
        resource={{ ...queue, refresh: refreshQueue }}
        errorTitle={t('review.errorTitle')}
        offlineMessage={t('review.offlineMessage')}
        emptyState={emptyState}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReviewQueueRow claim={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
