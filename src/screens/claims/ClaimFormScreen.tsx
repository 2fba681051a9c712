import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimForm } from '~/components/claimForm/ClaimForm';
import { ResourceFallback } from '~/components/ResourceFallback';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { ScrollBody } from '~/components/ScrollBody';
import { useClaim } from '~/hooks/claims/useClaim';
import { useDraft } from '~/hooks/claims/useDraft';
import { useServices } from '~/hooks/useServices';
import type { RootStackScreenProps } from '~/navigation/types';
import {
  createDraftFromClaim,
  createEmptyDraft,
  type Draft,
  EMPTY_DRAFT_VALUES,
} from '~/outbox/draft';
import { getMalaysiaDate } from '~/utils/dates';

/** Starts from the most common claim: the member's own clinic visit today. */
function createNewDraft(claimId: string): Draft {
  return {
    ...createEmptyDraft(claimId),
    values: { ...EMPTY_DRAFT_VALUES, treatmentDate: getMalaysiaDate(), category: 'outpatient' },
  };
}

export function ClaimFormScreen({ route }: RootStackScreenProps<'ClaimForm'>): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const isNew = route.params?.claimId === undefined;
  const [claimId] = useState(() => route.params?.claimId ?? createUuid());
  const storedDraft = useDraft(claimId);
  const [deviceDraft] = useState(() => (isNew ? createNewDraft(claimId) : storedDraft));
  const claim = useClaim(deviceDraft?.referenceNo === null ? null : claimId);

  const initialDraft = deviceDraft ?? (claim.data && createDraftFromClaim(claim.data));
  if (initialDraft) {
    return <ClaimForm initialDraft={initialDraft} serverClaim={claim.data} isNew={isNew} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('claims.detail.title')} hasBackButton />
      <ScrollBody>
        <ResourceFallback resource={claim} errorTitle={t('claims.detail.errorTitle')} />
      </ScrollBody>
    </Screen>
  );
}
