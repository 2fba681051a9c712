import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillGroup } from '~/components/PillGroup';
import type { ClaimStatus } from '~/store/api';

interface StatusFilterProps {
  /** `undefined` selects every status. */
  status: ClaimStatus | undefined;
  onChange: (status: ClaimStatus | undefined) => void;
}

// Home's reminders select `draft` or `returned`, so both come first and need no scrolling.
const STATUSES: ClaimStatus[] = [
  'draft',
  'returned',
  'submitted',
  'verified',
  'approved',
  'rejected',
  'cancelled',
];

export function StatusFilter({ status, onChange }: StatusFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: undefined, label: t('common.all') },
    ...STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) })),
  ];
  return (
    <PillGroup
      label={t('claims.list.statusFilter')}
      layout="scroll"
      options={options}
      value={status}
      onChange={onChange}
    />
  );
}
