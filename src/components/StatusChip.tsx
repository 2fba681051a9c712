import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import { type DisplayStatus, STATUS_APPEARANCES } from './statusAppearances';

export function StatusChip({ status }: { status: DisplayStatus }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`common.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
