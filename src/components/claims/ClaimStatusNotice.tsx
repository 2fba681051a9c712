import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/Notice';
import { STATUS_APPEARANCES } from '~/components/statusAppearances';
import { useFormatters } from '~/i18n/useFormatters';
import type { Claim } from '~/store/api';

/** The payment date, or the reviewer's comment on a returned or rejected claim. */
export function ClaimStatusNotice({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, paidOn, events } = claim;

  if (paidOn) {
    const title = t('claims.notices.paidOn', { date: formatDate(paidOn) });
    return <Notice {...STATUS_APPEARANCES.paid} title={title} />;
  }
  if (status !== 'returned' && status !== 'rejected') return null;
  return (
    <Notice
      {...STATUS_APPEARANCES[status]}
      title={t(`claims.notices.${status}`)}
      message={events.at(-1)?.comment ?? undefined}
    />
  );
}
