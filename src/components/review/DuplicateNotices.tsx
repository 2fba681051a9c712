import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/Notice';
import type { Claim } from '~/store/api';

interface DuplicateNoticesProps {
  duplicates: Claim['possibleDuplicates'];
  onOpenClaim: (claimId: string) => void;
}

/** The server omits the id and reference of a duplicate that this reviewer may not read. */
export function DuplicateNotices({ duplicates, onOpenClaim }: DuplicateNoticesProps): ReactNode {
  const { t } = useTranslation();
  return duplicates.map(({ reason, claimId, referenceNo }, index) => (
    <Notice
      key={index}
      tone="warning"
      icon="copy"
      title={t('review.duplicates.title')}
      message={t(`review.duplicates.${reason}`, {
        claim: referenceNo ?? t('review.duplicates.otherClaim'),
      })}
      onPress={claimId ? () => onOpenClaim(claimId) : undefined}
    />
  ));
}
