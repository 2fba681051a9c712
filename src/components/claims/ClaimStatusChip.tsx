import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/Chip';
import { StatusChip } from '~/components/StatusChip';
import type { ClaimOverview } from '~/utils/claims/claimOverview';

export function ClaimStatusChip({ claim }: { claim: ClaimOverview }): ReactNode {
  const { t } = useTranslation();
  if (claim.isRefused) return <Chip label={t('claims.notSent')} tone="error" icon="alert-circle" />;
  return <StatusChip status={claim.status} />;
}
