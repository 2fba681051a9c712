import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/Notice';
import { useMalaysiaDate } from '~/hooks/useMalaysiaDate';
import { useFormatters } from '~/i18n/useFormatters';
import type { ClaimOverview } from '~/utils/claims/claimOverview';
import { getSubmissionDeadline } from '~/utils/claims/claimWindow';
import { isDeadlineNear } from '~/utils/claims/reminders';

export function DeadlineNotice({ claim }: { claim: ClaimOverview }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useMalaysiaDate();
  const deadline = getSubmissionDeadline(claim);
  if (deadline === null) return null;

  const hasPassed = deadline < today;
  return (
    <Notice
      tone={hasPassed || isDeadlineNear(deadline, today) ? 'warning' : 'neutral'}
      icon="time-outline"
      message={t(hasPassed ? 'claims.notices.deadlinePassed' : 'claims.notices.deadline', {
        date: formatDate(deadline),
      })}
    />
  );
}
