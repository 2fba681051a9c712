import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '~/components/ScreenHeader';
import { Text } from '~/components/Text';
import type { SaveStatus } from '~/hooks/claims/useDraftAutosave';
import type { Draft } from '~/outbox/draft';

interface ClaimFormHeaderProps {
  draft: Draft;
  isNew: boolean;
  saveStatus: SaveStatus;
}

export function ClaimFormHeader({ draft, isNew, saveStatus }: ClaimFormHeaderProps): ReactNode {
  const { t } = useTranslation();
  const claimStatus = draft.referenceNo ? 'returned' : 'draft';
  return (
    <ScreenHeader title={t(`claimForm.titles.${isNew ? 'new' : claimStatus}`)} hasBackButton>
      {saveStatus !== 'idle' && (
        <Text variant="caption" color={saveStatus === 'failed' ? 'error' : 'textMuted'}>
          {t(`claimForm.saveStatus.${saveStatus}`)}
        </Text>
      )}
    </ScreenHeader>
  );
}
