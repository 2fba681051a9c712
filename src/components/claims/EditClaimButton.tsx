import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import type { Claim } from '~/store/api';

export function EditClaimButton({
  claim,
}: {
  claim: Pick<Claim, 'id' | 'referenceNo'>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t(claim.referenceNo ? 'claims.actions.editAndResubmit' : 'claims.actions.editDraft')}
      onPress={() => navigation.navigate('ClaimForm', { claimId: claim.id })}
    />
  );
}
