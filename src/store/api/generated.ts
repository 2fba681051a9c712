import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAllocations: build.query<ListAllocationsApiResponse, ListAllocationsApiArg>({
      query: (queryArg) => ({
        url: `/allocations`,
        params: {
          year: queryArg.year,
        },
      }),
    }),
    listCentres: build.query<ListCentresApiResponse, ListCentresApiArg>({
      query: (queryArg) => ({
        url: `/centres`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          q: queryArg.q,
          radius: queryArg.radius,
          type: queryArg['type'],
          isPanel: queryArg.isPanel,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listClaims: build.query<ListClaimsApiResponse, ListClaimsApiArg>({
      query: (queryArg) => ({
        url: `/claims`,
        params: {
          status: queryArg.status,
          year: queryArg.year,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createClaim: build.mutation<CreateClaimApiResponse, CreateClaimApiArg>({
      query: (queryArg) => ({ url: `/claims`, method: 'POST', body: queryArg.createClaimRequest }),
    }),
    getClaim: build.query<GetClaimApiResponse, GetClaimApiArg>({
      query: (queryArg) => ({ url: `/claims/${encodeURIComponent(String(queryArg.claimId))}` }),
    }),
    updateClaim: build.mutation<UpdateClaimApiResponse, UpdateClaimApiArg>({
      query: (queryArg) => ({
        url: `/claims/${encodeURIComponent(String(queryArg.claimId))}`,
        method: 'PUT',
        body: queryArg.updateClaimRequest,
      }),
    }),
    deleteClaim: build.mutation<DeleteClaimApiResponse, DeleteClaimApiArg>({
      query: (queryArg) => ({
        url: `/claims/${encodeURIComponent(String(queryArg.claimId))}`,
        method: 'DELETE',
        params: {
          version: queryArg.version,
        },
      }),
    }),
    applyClaimAction: build.mutation<ApplyClaimActionApiResponse, ApplyClaimActionApiArg>({
      query: (queryArg) => ({
        url: `/claims/${encodeURIComponent(String(queryArg.claimId))}/actions`,
        method: 'POST',
        body: queryArg.claimActionRequest,
      }),
    }),
    uploadDocument: build.mutation<UploadDocumentApiResponse, UploadDocumentApiArg>({
      query: (queryArg) => ({
        url: `/claims/${encodeURIComponent(String(queryArg.claimId))}/documents`,
        method: 'POST',
        body: queryArg.bodyUploadDocument,
      }),
    }),
    getDocument: build.query<GetDocumentApiResponse, GetDocumentApiArg>({
      query: (queryArg) => ({
        url: `/documents/${encodeURIComponent(String(queryArg.documentId))}`,
      }),
    }),
    deleteDocument: build.mutation<DeleteDocumentApiResponse, DeleteDocumentApiArg>({
      query: (queryArg) => ({
        url: `/documents/${encodeURIComponent(String(queryArg.documentId))}`,
        method: 'DELETE',
      }),
    }),
    getDocumentThumbnail: build.query<GetDocumentThumbnailApiResponse, GetDocumentThumbnailApiArg>({
      query: (queryArg) => ({
        url: `/documents/${encodeURIComponent(String(queryArg.documentId))}/thumbnail`,
      }),
    }),
    getDocumentPage: build.query<GetDocumentPageApiResponse, GetDocumentPageApiArg>({
      query: (queryArg) => ({
        url: `/documents/${encodeURIComponent(String(queryArg.documentId))}/pages/${encodeURIComponent(String(queryArg.pageNumber))}`,
      }),
    }),
    listReviewQueue: build.query<ListReviewQueueApiResponse, ListReviewQueueApiArg>({
      query: (queryArg) => ({
        url: `/review-queue`,
        params: {
          reviewStep: queryArg.reviewStep,
          category: queryArg.category,
          treatmentDateFrom: queryArg.treatmentDateFrom,
          treatmentDateTo: queryArg.treatmentDateTo,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getReviewQueueCounts: build.query<GetReviewQueueCountsApiResponse, GetReviewQueueCountsApiArg>({
      query: () => ({ url: `/review-queue/counts` }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.markNotificationsReadRequest,
      }),
    }),
    registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
      query: (queryArg) => ({
        url: `/me/push-token`,
        method: 'PUT',
        body: queryArg.pushTokenRequest,
      }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.profileUpdateRequest }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({
        url: `/me/password`,
        method: 'PUT',
        body: queryArg.passwordChangeRequest,
      }),
    }),
    createSession: build.mutation<CreateSessionApiResponse, CreateSessionApiArg>({
      query: (queryArg) => ({ url: `/auth/session`, method: 'POST', body: queryArg.signInRequest }),
    }),
    refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.refreshTokenRequest,
      }),
    }),
    revokeSession: build.mutation<RevokeSessionApiResponse, RevokeSessionApiArg>({
      query: (queryArg) => ({
        url: `/auth/revoke`,
        method: 'POST',
        body: queryArg.refreshTokenRequest,
      }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset`,
        method: 'POST',
        body: queryArg.passwordResetRequest,
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListAllocationsApiResponse = /** status 200 Successful Response */ AllocationResponse[];
export type ListAllocationsApiArg = {
  year?: number | null;
};
export type ListCentresApiResponse = /** status 200 Successful Response */ CentrePageResponse;
export type ListCentresApiArg = {
  lat?: number | null;
  lng?: number | null;
  q?: string | null;
  radius?: number;
  type?: CentreType | null;
  isPanel?: boolean | null;
  cursor?: string | null;
  limit?: number;
};
export type ListClaimsApiResponse = /** status 200 Successful Response */ ClaimPageResponse;
export type ListClaimsApiArg = {
  status?: ClaimStatus | null;
  year?: number | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateClaimApiResponse = /** status 200 Successful Response */ ClaimResponse;
export type CreateClaimApiArg = {
  createClaimRequest: CreateClaimRequest;
};
export type GetClaimApiResponse = /** status 200 Successful Response */ ClaimResponse;
export type GetClaimApiArg = {
  claimId: string;
};
export type UpdateClaimApiResponse = /** status 200 Successful Response */ ClaimResponse;
export type UpdateClaimApiArg = {
  claimId: string;
  updateClaimRequest: UpdateClaimRequest;
};
export type DeleteClaimApiResponse = unknown;
export type DeleteClaimApiArg = {
  claimId: string;
  version: number;
};
export type ApplyClaimActionApiResponse = /** status 200 Successful Response */ ClaimResponse;
export type ApplyClaimActionApiArg = {
  claimId: string;
  claimActionRequest: ClaimActionRequest;
};
export type UploadDocumentApiResponse = /** status 200 Successful Response */ ClaimDocumentResponse;
export type UploadDocumentApiArg = {
  claimId: string;
  bodyUploadDocument: BodyUploadDocument;
};
export type GetDocumentApiResponse = /** status 200 Successful Response */ Blob;
export type GetDocumentApiArg = {
  documentId: string;
};
export type DeleteDocumentApiResponse = unknown;
export type DeleteDocumentApiArg = {
  documentId: string;
};
export type GetDocumentThumbnailApiResponse = /** status 200 Successful Response */ Blob;
export type GetDocumentThumbnailApiArg = {
  documentId: string;
};
export type GetDocumentPageApiResponse = /** status 200 Successful Response */ Blob;
export type GetDocumentPageApiArg = {
  documentId: string;
  pageNumber: number;
};
export type ListReviewQueueApiResponse =
  /** status 200 Successful Response */ ReviewQueuePageResponse;
export type ListReviewQueueApiArg = {
  reviewStep?: ReviewStep | null;
  category?: ClaimCategory | null;
  treatmentDateFrom?: string | null;
  treatmentDateTo?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type GetReviewQueueCountsApiResponse =
  /** status 200 Successful Response */ ReviewQueueCountsResponse;
export type GetReviewQueueCountsApiArg = void;
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ NotificationPageResponse;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  markNotificationsReadRequest: MarkNotificationsReadRequest;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenRequest: PushTokenRequest;
};
export type GetProfileApiResponse = /** status 200 Successful Response */ ProfileResponse;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Successful Response */ ProfileResponse;
export type UpdateProfileApiArg = {
  profileUpdateRequest: ProfileUpdateRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChangeRequest: PasswordChangeRequest;
};
export type CreateSessionApiResponse = /** status 200 Successful Response */ TokenResponse;
export type CreateSessionApiArg = {
  signInRequest: SignInRequest;
};
export type RefreshSessionApiResponse = /** status 200 Successful Response */ TokenResponse;
export type RefreshSessionApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ HealthResponse;
export type GetHealthApiArg = void;
export type AllocationResponse = {
  year: number;
  limitSen: number;
  spentSen: number;
  pendingSen: number;
  availableSen: number;
};
export type ErrorCode =
  | 'invalid_credentials'
  | 'invalid_token'
  | 'not_registered'
  | 'role_required'
  | 'separation_of_duties'
  | 'not_found'
  | 'method_not_allowed'
  | 'stale_version'
  | 'payload_too_large'
  | 'rate_limited'
  | 'validation_failed'
  | 'over_balance'
  | 'no_allocation'
  | 'receipt_required'
  | 'too_many_documents'
  | 'too_many_drafts'
  | 'invalid_document'
  | 'treatment_date_in_future'
  | 'treatment_date_too_old'
  | 'invalid_patient'
  | 'comment_required'
  | 'invalid_approved_amount'
  | 'invalid_transition'
  | 'server_error'
  | 'service_unavailable';
export type FieldErrorResponse = {
  field: string;
  message: string;
};
export type InvalidDocumentReason =
  | 'empty'
  | 'corrupt'
  | 'password_protected'
  | 'unsupported_type'
  | 'too_many_pages'
  | 'too_many_pixels';
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  fieldErrors: FieldErrorResponse[] | null;
  reason: InvalidDocumentReason | null;
};
export type CentreType = 'clinic' | 'hospital' | 'dental' | 'optical';
export type CentreResponse = {
  id: string;
  name: string;
  type: CentreType;
  isPanel: boolean;
  lat: number;
  lng: number;
  address: string | null;
  town: string | null;
  postcode: string | null;
  state: string | null;
  /** As written; may hold several numbers or an extension. */
  phone: string | null;
  hours: string | null;
  /** Great-circle distance from the origin. */
  distanceKm: number;
};
export type CentrePageResponse = {
  items: CentreResponse[];
  nextCursor: string | null;
  totalCount: number;
  /** The state of the centre that `q` located. */
  originState: string | null;
};
export type ClaimStatus =
  'draft' | 'submitted' | 'returned' | 'verified' | 'approved' | 'rejected' | 'cancelled';
export type ClaimCategory = 'outpatient' | 'dental' | 'optical' | 'specialist' | 'medication';
export type ClaimSummaryResponse = {
  id: string;
  referenceNo: string | null;
  status: ClaimStatus;
  version: number;
  year: number;
  patientId: string | null;
  patientName: string | null;
  treatmentDate: string;
  providerName: string;
  providerAddress: string;
  category: ClaimCategory;
  claimedSen: number;
  approvedSen: number | null;
  createdAt: string;
  submittedAt: string | null;
  updatedAt: string;
  paidOn: string | null;
};
export type ClaimPageResponse = {
  items: ClaimSummaryResponse[];
  nextCursor: string | null;
};
export type Locale = 'ms' | 'en';
export type ClaimMemberResponse = {
  name: string;
  memberNo: string;
  staffCategory: string;
  locale: Locale;
};
export type ReviewRestriction = 'own_claim' | 'verified_by_caller';
export type DuplicateReason = 'same_receipt' | 'same_treatment';
export type PossibleDuplicateResponse = {
  reason: DuplicateReason;
  claimId: string | null;
  referenceNo: string | null;
};
export type ClaimField =
  | 'patient'
  | 'treatmentDate'
  | 'providerName'
  | 'providerAddress'
  | 'category'
  | 'claimedSen'
  | 'notes';
export type FieldChangeResponse = {
  field: ClaimField;
  oldValue: string | null;
  newValue: string | null;
};
export type DocumentKind = 'receipt' | 'support';
export type ClaimDocumentResponse = {
  id: string;
  claimId: string;
  kind: DocumentKind;
  mime: string;
  bytes: number;
  pageCount: number;
  uploadedAt: string;
};
export type ResubmissionResponse = {
  returnComment: string;
  fieldChanges: FieldChangeResponse[];
  addedDocuments: ClaimDocumentResponse[];
  removedDocuments: ClaimDocumentResponse[];
};
export type Relation = 'spouse' | 'child';
export type PatientResponse = {
  name: string;
  relation: Relation;
  birthDate: string;
};
export type Role = 'member' | 'verifier' | 'approver';
export type ClaimEventResponse = {
  id: string;
  fromStatus: ClaimStatus;
  toStatus: ClaimStatus;
  actorRole: Role;
  comment: string | null;
  at: string;
};
export type ClaimAction = 'submit' | 'cancel' | 'verify' | 'return' | 'reject' | 'approve';
export type ClaimResponse = {
  id: string;
  referenceNo: string | null;
  status: ClaimStatus;
  version: number;
  year: number;
  patientId: string | null;
  patientName: string | null;
  treatmentDate: string;
  providerName: string;
  providerAddress: string;
  category: ClaimCategory;
  claimedSen: number;
  approvedSen: number | null;
  createdAt: string;
  submittedAt: string | null;
  updatedAt: string;
  paidOn: string | null;
  member: ClaimMemberResponse | null;
  availableSen: number | null;
  reviewRestriction: ReviewRestriction | null;
  possibleDuplicates: PossibleDuplicateResponse[];
  resubmission: ResubmissionResponse | null;
  memberId: string;
  notes: string | null;
  patient: PatientResponse | null;
  documents: ClaimDocumentResponse[];
  events: ClaimEventResponse[];
  allowedActions: ClaimAction[];
};
export type CreateClaimRequest = {
  patientId?: string | null;
  treatmentDate: string;
  providerName: string;
  providerAddress: string;
  category: ClaimCategory;
  claimedSen: number;
  notes?: string | null;
  id: string;
};
export type UpdateClaimRequest = {
  patientId?: string | null;
  treatmentDate: string;
  providerName: string;
  providerAddress: string;
  category: ClaimCategory;
  claimedSen: number;
  notes?: string | null;
  version: number;
};
export type ClaimActionRequest = {
  action: ClaimAction;
  version: number;
  comment?: string | null;
  approvedSen?: number | null;
};
export type BodyUploadDocument = {
  id: string;
  kind: DocumentKind;
  file: Blob;
};
export type ReviewQueueItemResponse = {
  id: string;
  referenceNo: string;
  status: ClaimStatus;
  memberName: string;
  category: ClaimCategory;
  treatmentDate: string;
  claimedSen: number;
  submittedAt: string;
  isResubmitted: boolean;
  isPossibleDuplicate: boolean;
  reviewRestriction: ReviewRestriction | null;
};
export type ReviewQueuePageResponse = {
  items: ReviewQueueItemResponse[];
  nextCursor: string | null;
};
export type ReviewStep = 'verify' | 'approve';
export type ReviewQueueCountsResponse = {
  verify: number;
  approve: number;
};
export type NotificationType = 'status_change' | 'payment';
export type NotificationAudience = 'member' | 'reviewer';
export type NotificationResponse = {
  id: string;
  notificationType: NotificationType;
  audience: NotificationAudience;
  claimId: string;
  referenceNo: string;
  toStatus: ClaimStatus;
  providerName: string;
  claimedSen: number;
  approvedSen: number | null;
  comment: string | null;
  read: boolean;
  at: string;
};
export type NotificationPageResponse = {
  items: NotificationResponse[];
  nextCursor: string | null;
  /** Counted up to 1000. */
  unreadCount: number;
};
export type MarkNotificationsReadRequest = {
  /** Absent or null marks every notification as read. */
  notificationIds?: string[] | null;
};
export type PushPlatform = 'ios' | 'android';
export type PushTokenRequest = {
  token: string;
  platform: PushPlatform;
};
export type MemberResponse = {
  id: string;
  memberNo: string;
  staffCategory: string;
  cardValidYear: number;
  cardVerificationCode: string;
  cardUrl: string;
};
export type DependantResponse = {
  id: string;
  name: string;
  relation: Relation;
  birthDate: string;
  coverageEndDate: string | null;
};
export type ProfileResponse = {
  id: string;
  name: string;
  email: string;
  roles: Role[];
  locale: Locale;
  pushEnabled: boolean;
  organisationName: string;
  member: MemberResponse;
  dependants: DependantResponse[];
};
export type ProfileUpdateRequest = {
  locale?: Locale | null;
  pushEnabled?: boolean | null;
};
export type PasswordChangeRequest = {
  currentPassword: string;
  newPassword: string;
};
export type TokenResponse = {
  access_token: string;
  refresh_token: string;
  token_type: 'bearer';
  expires_in: number;
};
export type SignInRequest = {
  /** An email address or a staff number. */
  username: string;
  password: string;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type PasswordResetRequest = {
  username: string;
};
export type HealthResponse = {
  status: 'ok';
};
