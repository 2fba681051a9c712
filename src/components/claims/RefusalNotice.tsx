import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/Notice';
import type { DraftRefusal } from '~/outbox/draft';
import { getErrorMessage } from '~/utils/claims/refusal';

export function RefusalNotice({ refusal }: { refusal: DraftRefusal }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      icon="alert-circle"
      title={t('claims.notices.refused')}
      message={getErrorMessage(refusal, t)}
    />
  );
}
