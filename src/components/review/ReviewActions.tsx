import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '~/components/ActionBar';
import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { useReviewDecision } from '~/hooks/useReviewDecision';
import type { Claim } from '~/store/api';

import { ApproveSheet } from './ApproveSheet';
import { ReasonSheet } from './ReasonSheet';
import type { DecisionSheetProps, ReviewAction, ReviewDecision } from './reviewTypes';

const BUTTONS = [
  { action: 'reject', variant: 'dangerOutline' },
  { action: 'return', variant: 'outline' },
  { action: 'verify', variant: 'primary' },
  { action: 'approve', variant: 'primary' },
] as const;

interface ReviewActionsProps {
  claim: Claim;
  onConflict: () => Promise<void>;
  onDecided: () => void;
}

/** The buttons of `claim.allowedActions` with their sheets, or the reason that one is missing. */
export function ReviewActions({ claim, onConflict, onDecided }: ReviewActionsProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<ReviewAction | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { status, sendDecision } = useReviewDecision(claim, () => {
    setOpenSheet(null);
    return onConflict();
  });

  // iOS cannot pop a screen while a sheet above it is still closing.
  const isFinished = status === 'decided' && !isSheetVisible;
  useEffect(() => {
    if (isFinished) onDecided();
  }, [isFinished, onDecided]);

  async function confirmDecision(decision: ReviewDecision): Promise<void> {
    if (await sendDecision(decision)) setOpenSheet(null);
  }

  function startAction(action: ReviewAction): void {
    if (action === 'verify') {
      void confirmDecision({ action });
    } else {
      setOpenSheet(action);
      setIsSheetVisible(true);
    }
  }

  function getSheetProps(action: ReviewAction): DecisionSheetProps {
    return {
      claim,
      isOpen: openSheet === action,
      isSending: status !== 'idle',
      onConfirm: confirmDecision,
      onClose: () => setOpenSheet(null),
      onClosed: () => setIsSheetVisible(false),
    };
  }

  const buttons = BUTTONS.filter(({ action }) => claim.allowedActions.includes(action));
  const { reviewRestriction } = claim;

  return (
    <>
      <ActionBar>
        {(reviewRestriction !== null || buttons.length === 0) && (
          <View style={styles.explanation}>
            <Notice
              tone="neutral"
              icon="information-circle-outline"
              message={t(
                reviewRestriction
                  ? `review.restrictions.${reviewRestriction}.reason`
                  : 'review.detail.noAction',
              )}
            />
          </View>
        )}
        {buttons.map(({ action, variant }) => (
          <Button
            key={action}
            label={t(`review.actions.${action}`)}
            variant={variant}
            isLoading={status !== 'idle' && action === 'verify' && !isSheetVisible}
            isDisabled={status !== 'idle'}
            onPress={() => startAction(action)}
            style={variant === 'primary' && styles.mainButton}
          />
        ))}
      </ActionBar>
      <ApproveSheet {...getSheetProps('approve')} />
      <ReasonSheet action="return" {...getSheetProps('return')} />
      <ReasonSheet action="reject" {...getSheetProps('reject')} />
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { width: '100%' },
  mainButton: { flexGrow: 4 },
});
