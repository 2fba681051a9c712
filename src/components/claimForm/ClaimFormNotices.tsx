import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimStatusNotice } from '~/components/claims/ClaimStatusNotice';
import { RefusalNotice } from '~/components/claims/RefusalNotice';
import { Notice } from '~/components/Notice';
import type { SendStatus } from '~/hooks/claims/useClaimSubmission';
import type { Draft } from '~/outbox/draft';
import type { Claim } from '~/store/api';
import { getRefusedFieldName } from '~/utils/claims/getRefusedFieldName';

interface ClaimFormNoticesProps {
  draft: Draft;
  serverClaim: Claim | undefined;
  sendStatus: SendStatus;
}

export function ClaimFormNotices({
  draft: { refusal, state },
  serverClaim,
  sendStatus,
}: ClaimFormNoticesProps): ReactNode {
  const { t } = useTranslation();
  const [wasQueued] = useState(state !== 'editing');
  return (
    <>
      {serverClaim && <ClaimStatusNotice claim={serverClaim} />}
      {refusal && !getRefusedFieldName(refusal) && <RefusalNotice refusal={refusal} />}
      {wasQueued && (
        <Notice tone="warning" icon="cloud-upload" message={t('claimForm.editingQueuedClaim')} />
      )}
      {sendStatus === 'uploadFailed' && (
        <Notice
          tone="error"
          icon="cloud-offline"
          title={t('claimForm.documents.uploadFailedTitle')}
          message={t('claimForm.documents.uploadFailedMessage')}
        />
      )}
    </>
  );
}
