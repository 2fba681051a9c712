import type { Claim, ClaimAction, ClaimCategory } from '~/store/api';

export type ReviewAction = Exclude<ClaimAction, 'submit' | 'cancel'>;

export interface ReviewDecision {
  action: ReviewAction;
  comment?: string;
  approvedSen?: number;
}

export interface DecisionSheetProps {
  claim: Claim;
  errorMessage: string | null;
  isOpen: boolean;
  isSending: boolean;
  onConfirm: (decision: ReviewDecision) => void;
  onClose: () => void;
  onClosed: () => void;
}

export interface TreatmentDateRange {
  treatmentDateFrom?: string;
  treatmentDateTo?: string;
}

export interface QueueFilters extends TreatmentDateRange {
  category?: ClaimCategory;
}
