import { http, type HttpHandler, HttpResponse } from 'msw';
import type {
  Allocation,
  Claim,
  DocumentKind,
  ErrorCode,
  Notification,
  Profile,
} from '~/store/api';
import type { ClaimActionRequest, ErrorResponse, TokenResponse } from '~/store/api/generated';

import {
  buildClaim,
  buildClaimDocument,
  buildClaimEvent,
  buildPage,
  FIXTURE_PASSWORD,
} from './fixtures';

/** What the handlers return. A test may replace any part of it between requests. */
export interface CannedData {
  profile: Profile;
  allocations: Allocation[];
  claims: Claim[];
  notifications: Notification[];
}

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  details: Partial<ErrorResponse> = {},
): Response {
  const body: ErrorResponse = { code, message: code, fieldErrors: null, reason: null, ...details };
  return HttpResponse.json(body, { status });
}

/** The fixed tokens of a fixture user. */
export function buildTokenResponse({ id }: Profile): TokenResponse {
  return {
    access_token: `access-token-${id}`,
    refresh_token: `refresh-token-${id}`,
    token_type: 'bearer',
    expires_in: 900,
  };
}

function buildEmptyResponse(status = 204): Response {
  return new HttpResponse(null, { status });
}

/** Returns `data` and echoes writes into it. It applies none of the server's rules. */
export function createHandlers(apiUrl: string, data: CannedData): HttpHandler[] {
  function respondWithClaim(claimId: unknown, changes: Partial<Claim> = {}): Response {
    const claim = data.claims.find(({ id }) => id === claimId);
    if (!claim) return buildErrorResponse(404, 'not_found');
    const changedClaim = { ...claim, ...changes };
    data.claims = data.claims.map((stored) => (stored === claim ? changedClaim : stored));
    return HttpResponse.json(changedClaim);
  }

  return [
    http.get(`${apiUrl}/health`, () => HttpResponse.json({ status: 'ok' })),

    http.post(`${apiUrl}/auth/session`, async ({ request }) =>
      new URLSearchParams(await request.text()).get('password') === FIXTURE_PASSWORD
        ? HttpResponse.json(buildTokenResponse(data.profile))
        : buildErrorResponse(401, 'invalid_credentials'),
    ),
    http.post(`${apiUrl}/auth/refresh`, () => HttpResponse.json(buildTokenResponse(data.profile))),
    http.post(`${apiUrl}/auth/revoke`, () => buildEmptyResponse()),
    http.post(`${apiUrl}/auth/password-reset`, () => buildEmptyResponse(202)),

    http.get(`${apiUrl}/me`, () => HttpResponse.json(data.profile)),
    http.patch<never, Partial<Profile>>(`${apiUrl}/me`, async ({ request }) => {
      data.profile = { ...data.profile, ...(await request.json()) };
      return HttpResponse.json(data.profile);
    }),
    http.put(`${apiUrl}/me/password`, () => buildEmptyResponse()),
    http.put(`${apiUrl}/me/push-token`, () => buildEmptyResponse()),
    http.get(`${apiUrl}/allocations`, () => HttpResponse.json(data.allocations)),

    http.get(`${apiUrl}/claims`, () => HttpResponse.json(buildPage(data.claims))),
    http.get(`${apiUrl}/claims/:claimId`, ({ params }) => respondWithClaim(params.claimId)),
    http.post<never, Partial<Claim>>(`${apiUrl}/claims`, async ({ request }) => {
      const claim = buildClaim({ ...(await request.json()), status: 'draft', documents: [] });
      if (!data.claims.some(({ id }) => id === claim.id)) data.claims = [claim, ...data.claims];
      return respondWithClaim(claim.id);
    }),
    http.put<{ claimId: string }, Partial<Claim>>(
      `${apiUrl}/claims/:claimId`,
      async ({ params, request }) => respondWithClaim(params.claimId, await request.json()),
    ),
    http.delete(`${apiUrl}/claims/:claimId`, ({ params }) => {
      data.claims = data.claims.filter(({ id }) => id !== params.claimId);
      return buildEmptyResponse();
    }),
    http.post<{ claimId: string }, ClaimActionRequest>(
      `${apiUrl}/claims/:claimId/actions`,
      async ({ params, request }) => {
        const status = (await request.json()).action === 'cancel' ? 'cancelled' : 'submitted';
        const { referenceNo, submittedAt, allowedActions } = buildClaim({ status });
        const events = [buildClaimEvent({ toStatus: status })];
        const changes = { status, referenceNo, submittedAt, allowedActions, events } as const;
        return respondWithClaim(params.claimId, changes);
      },
    ),
    http.post(`${apiUrl}/claims/:claimId/documents`, async ({ params, request }) => {
      // React Native's FormData type has no `get`; the instance is Node's, which does.
      const form = (await request.formData()) as unknown as Map<string, string>;
      const kind = form.get('kind') as DocumentKind;
      const ids = { id: String(form.get('id')), claimId: String(params.claimId) };
      return HttpResponse.json(buildClaimDocument({ ...ids, kind }));
    }),
    http.delete(`${apiUrl}/documents/:documentId`, () => buildEmptyResponse()),

    http.get(`${apiUrl}/review-queue`, () => HttpResponse.json(buildPage([]))),
    http.get(`${apiUrl}/review-queue/counts`, () => HttpResponse.json({ verify: 0, approve: 0 })),
    http.get(`${apiUrl}/centres`, () =>
      HttpResponse.json({ ...buildPage([]), totalCount: 0, originState: null }),
    ),

    http.get(`${apiUrl}/notifications`, () => {
      const unreadCount = data.notifications.filter(({ read }) => !read).length;
      return HttpResponse.json({ ...buildPage(data.notifications), unreadCount });
    }),
    http.post<never, { notificationIds: string[] | null }>(
      `${apiUrl}/notifications/read`,
      async ({ request }) => {
        const { notificationIds } = await request.json();
        data.notifications = data.notifications.map((notification) => ({
          ...notification,
          read: notification.read || (notificationIds?.includes(notification.id) ?? true),
        }));
        return buildEmptyResponse();
      },
    ),
  ];
}
