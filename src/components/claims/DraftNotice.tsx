import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/Notice';
import { STATUS_APPEARANCES } from '~/components/statusAppearances';
import { useSendProgress } from '~/hooks/claims/useSendProgress';
import { getErrorMessage } from '~/i18n/getErrorMessage';
import type { Draft } from '~/outbox/draft';

import { RefusalNotice } from './RefusalNotice';

/** Explains why the server does not have the draft's content. */
export function DraftNotice({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { error } = useSendProgress(draft.id);

  if (draft.refusal) return <RefusalNotice refusal={draft.refusal} />;
  if (draft.state !== 'editing') {
    const isConnectionError = !error || error.code === 'network_error';
    return (
      <Notice
        {...STATUS_APPEARANCES.waiting}
        title={t('claims.notices.waitingTitle')}
        message={isConnectionError ? t('claims.notices.waitingMessage') : getErrorMessage(error, t)}
      />
    );
  }
  if (draft.referenceNo === null) return null;
  return <Notice {...STATUS_APPEARANCES.draft} message={t('claims.notices.unsentChanges')} />;
}
