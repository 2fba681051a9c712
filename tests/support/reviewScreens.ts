import { fireEvent, screen } from '@testing-library/react-native';

import type { Claim, ReviewQueueItem, Role } from '~/store/api';

import { buildClaim, buildPage, buildProfile, buildReviewQueueItem, mockApi } from './cannedApi';
import { pressControl } from './controls';
import { renderApp } from './renderApp';

/** A submitted RM150 claim, as a verifier reads it. */
export function buildReviewClaim(overrides: Partial<Claim> = {}) {
  return buildClaim({
    id: 'claim-under-review',
    member: { name: 'Tan Wei Ming', memberNo: 'S20113', staffCategory: 'Support', locale: 'en' },
    availableSen: 85_000,
    allowedActions: ['verify', 'return', 'reject'],
    ...overrides,
  });
}

export async function openQueue(roles: Role[] = ['verifier', 'approver']) {
  const app = await renderApp({ profile: buildProfile({ roles: ['member', ...roles] }) });
  await pressControl(/^Review/);
  return app;
}

export function mockQueue(items: ReviewQueueItem[]) {
  return mockApi('get', '/review-queue', buildPage(items));
}

export async function openReviewDetail(overrides: Partial<Claim> = {}) {
  const claim = buildReviewClaim(overrides);
  mockQueue([buildReviewQueueItem({ id: claim.id })]);
  mockApi('get', '/claims/:claimId', claim);
  const actionRequests = mockApi('post', '/claims/:claimId/actions', claim);
  const { services } = await openQueue();
  fireEvent.press(await screen.findByText('Tan Wei Ming'));
  await screen.findByText('Klinik Seri Mawar');
  return { services, actionRequests };
}
