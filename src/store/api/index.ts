import { api } from './api';

export type { CentreQuery, ClaimFilters, ReviewQueueFilters } from './api';
export { type ApiError, type ApiErrorCode, isOfflineError, toApiError } from './ApiError';
export type {
  AllocationResponse as Allocation,
  CentreResponse as Centre,
  CentreType,
  ClaimAction,
  ClaimCategory,
  ClaimDocumentResponse as ClaimDocument,
  ClaimEventResponse as ClaimEvent,
  ClaimResponse as Claim,
  ClaimStatus,
  ClaimSummaryResponse as ClaimSummary,
  DependantResponse as Dependant,
  DocumentKind,
  ErrorCode,
  InvalidDocumentReason,
  Locale,
  NotificationResponse as Notification,
  ProfileResponse as Profile,
  ReviewQueueCountsResponse as ReviewQueueCounts,
  ReviewQueueItemResponse as ReviewQueueItem,
  ReviewStep,
  Role,
} from './generated';

export const {
  useApplyClaimActionMutation,
  useChangePasswordMutation,
  useRequestPasswordResetMutation,
} = api;
