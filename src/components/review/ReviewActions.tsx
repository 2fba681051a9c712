import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionBar } from '~/components/ActionBar';
import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { useReviewDecision } from '~/hooks/review/useReviewDecision';
import type { Claim } from '~/store/api';

import { ApproveSheet } from './ApproveSheet';
import { DecisionError } from './DecisionError';
import { ReasonSheet } from './ReasonSheet';
import type { DecisionSheetProps, ReviewAction, ReviewDecision } from './types';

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
  const isFocused = useIsFocused();
  const [selectedAction, setSelectedAction] = useState<ReviewAction | null>(null);
  const [sheetPhase, setSheetPhase] = useState<'open' | 'closing' | 'closed'>('closed');
  const closeSheet = () => setSheetPhase((phase) => (phase === 'open' ? 'closing' : phase));
  const { status, errorMessage, clearError, sendDecision } = useReviewDecision(claim, () => {
    closeSheet();
    return onConflict();
  });

  // iOS cannot pop a screen under a closing sheet, and a screen opened meanwhile must stay open.
  const canLeave = status === 'decided' && sheetPhase === 'closed' && isFocused;
  const leaveScreen = useEffectEvent(onDecided);
  useEffect(() => {
    if (canLeave) leaveScreen();
  }, [canLeave]);

  async function confirmDecision(decision: ReviewDecision): Promise<void> {
    // A small screen has no room for both the keyboard and an error notice.
    Keyboard.dismiss();
    if (await sendDecision(decision)) closeSheet();
  }

  function startAction(action: ReviewAction): void {
    clearError();
    setSelectedAction(action);
    if (action === 'verify') void confirmDecision({ action });
    else setSheetPhase('open');
  }

  function getSheetProps(action: ReviewAction): DecisionSheetProps {
    return {
      claim,
      errorMessage,
      isOpen: sheetPhase === 'open' && selectedAction === action,
      isSending: status !== 'idle',
      onConfirm: confirmDecision,
      onClose: closeSheet,
      onClosed: () => setSheetPhase((phase) => (phase === 'closing' ? 'closed' : phase)),
    };
  }

  const buttons = BUTTONS.filter(({ action }) => claim.allowedActions.includes(action));

  function renderNotice(): ReactNode {
    if (errorMessage && sheetPhase === 'closed') return <DecisionError message={errorMessage} />;
    if (claim.reviewRestriction === null && buttons.length > 0) return null;
    const message = claim.reviewRestriction
      ? t(`review.restrictions.${claim.reviewRestriction}.reason`)
      : t('review.detail.noAction');
    return <Notice tone="neutral" icon="information-circle-outline" message={message} />;
  }
  const notice = renderNotice();

  return (
    <>
      <ActionBar>
        {notice && <View style={styles.notice}>{notice}</View>}
        {buttons.map(({ action, variant }) => (
          <Button
            key={action}
            label={t(`review.actions.${action}`)}
            variant={variant}
            isLoading={status !== 'idle' && action === selectedAction}
            isDisabled={status !== 'idle' && action !== selectedAction}
            onPress={() => startAction(action)}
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
  notice: { width: '100%' },
});
