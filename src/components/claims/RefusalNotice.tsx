import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/Notice';
import { getErrorMessage } from '~/i18n/getErrorMessage';
import type { DraftRefusal } from '~/outbox/draft';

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
