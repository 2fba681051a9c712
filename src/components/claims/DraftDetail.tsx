import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '~/components/ActionBar';
import { Button } from '~/components/Button';
import { ScrollBody } from '~/components/ScrollBody';
import { useViewableDocuments } from '~/hooks/claims/useViewableDocuments';
import { useProfile } from '~/hooks/useProfile';
import type { Draft } from '~/outbox/draft';
import type { Claim } from '~/store/api';
import { createDraftOverview } from '~/utils/claims/claimOverview';

import { ClaimDetailBody } from './ClaimDetailBody';
import { DeleteDraftButton } from './DeleteDraftButton';
import { DraftNotice } from './DraftNotice';
import { EditClaimButton } from './EditClaimButton';
import { SendNowButton } from './SendNowButton';

interface DraftDetailProps {
  draft: Draft;
  /** The returned claim that the draft corrects. */
  serverClaim: Claim | undefined;
}

function DraftActionBar({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The server may already have accepted the claim, so it cannot change until that is known.
  const isLocked = draft.state === 'submitting';

  return (
    <ActionBar>
      <DeleteDraftButton claim={draft} isDisabled={isLocked} />
      {draft.state === 'editing' ? (
        <EditClaimButton claim={draft} />
      ) : (
        <>
          <Button
            label={t('common.edit')}
            variant="outline"
            isDisabled={isLocked}
            onPress={() => navigation.navigate('ClaimForm', { claimId: draft.id })}
          />
          <SendNowButton claimId={draft.id} />
        </>
      )}
    </ActionBar>
  );
}

export function DraftDetail({ draft, serverClaim }: DraftDetailProps): ReactNode {
  const dependants = useProfile().data?.dependants ?? [];
  const documents = useViewableDocuments(draft.documents);
  return (
    <>
      <ScrollBody>
        <DraftNotice draft={draft} />
        <ClaimDetailBody
          overview={createDraftOverview(draft, dependants)}
          notes={draft.values.notes}
          documents={documents}
          serverClaim={serverClaim}
        />
      </ScrollBody>
      <DraftActionBar draft={draft} />
    </>
  );
}
