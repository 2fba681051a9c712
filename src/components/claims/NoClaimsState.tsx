import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/EmptyState';

export function NoClaimsState({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('claims.list.emptyTitle')}
      message={t('claims.list.emptyMessage')}
    >
      {children}
    </EmptyState>
  );
}
