import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/Card';
import { useFormatters } from '~/i18n/useFormatters';
import type { ClaimEvent } from '~/store/api';
import { UPCOMING_STEPS, type UpcomingStep } from '~/utils/claims/upcomingSteps';

import { TimelineStep, type TimelineStepContent } from './TimelineStep';

interface ClaimTimelineProps {
  /** Oldest first. */
  events: ClaimEvent[];
  /** The owner is addressed directly and also sees the steps still to come. */
  isOwner: boolean;
  paidOn?: string | null;
}

export function ClaimTimeline({ events, isOwner, paidOn }: ClaimTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();

  function describeEvent(event: ClaimEvent): TimelineStepContent {
    const isOwnAction = isOwner && event.actorRole === 'member';
    const actor = isOwnAction ? t('claims.timeline.you') : t(`common.role.${event.actorRole}`);
    const eventName = event.fromStatus === 'returned' ? 'resubmitted' : event.toStatus;
    return {
      status: event.toStatus,
      title: t(`claims.timeline.events.${eventName}`, { actor }),
      description: formatDateTime(event.at),
      comment: event.comment,
    };
  }

  function describeUpcomingStep(step: UpcomingStep): TimelineStepContent {
    return { status: null, ...t(`claims.timeline.upcoming.${step}`, { returnObjects: true }) };
  }

  const steps = events.map(describeEvent);
  if (paidOn) {
    steps.push({ status: 'paid', title: t('common.status.paid'), description: formatDate(paidOn) });
  }
  if (isOwner) {
    steps.push(...UPCOMING_STEPS[steps.at(-1)?.status ?? 'draft'].map(describeUpcomingStep));
  }

  return (
    <Card>
      <View role="list">
        {steps.map((step, index) => (
          <TimelineStep key={index} {...step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}
