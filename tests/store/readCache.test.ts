import { api } from '~/store/api/api';
import { MAX_OPENED_CLAIM_COUNT } from '~/store/slices/readCacheSlice';

import { EXPIRED_TOKENS, startRuntime, startSignedInRuntime } from './startRuntime';
import {
  buildCentre,
  buildClaim,
  buildErrorResponse,
  buildNotification,
  buildPage,
  buildProfile,
  buildReviewQueueItem,
  cannedData,
  mockApi,
  network,
} from '../support/cannedApi';
import { queueClaim } from '../support/drafts';
import { readStoredText } from '../support/readStoredText';
import { storeSession } from '../support/storeSession';

async function startRuntimeWithCache() {
  cannedData.claims.unshift(buildClaim({ id: 'claim-a' }));
  const app = await startSignedInRuntime();
  await app.fetchProfile();
  await app.fetchClaim('claim-a');
  await app.store.dispatch(api.endpoints.listAllocations.initiate({}));
  await app.store.dispatch(api.endpoints.listClaimPages.initiate({}));
  return app;
}

async function rehydrateEditedCache(searchText: string, replacement: string) {
  const { services } = await startRuntimeWithCache();
  const { items } = services.keyValueStorage;
  jest
    .spyOn(services.keyValueStorage, 'getItem')
    .mockImplementation(async (key) => items.get(key)?.replace(searchText, replacement) ?? null);
  return (await startRuntime(services)).store.getState().readCache;
}

describe('the read cache', () => {
  test('serves an offline cold start with an expired access token', async () => {
    const { services } = await startRuntimeWithCache();
    await storeSession(services, cannedData.profile, { tokens: EXPIRED_TOKENS });
    network.isReachable = false;

    const { fetchProfile, store } = await startRuntime(services);
    await fetchProfile();

    expect(store.getState().session.status).toBe('signedIn');
    expect(store.getState().readCache).toMatchObject({
      profile: { data: cannedData.profile, fetchedAt: expect.any(Number) },
      allocations: { data: cannedData.allocations },
      recentClaims: { data: [{ id: 'claim-a' }] },
      openedClaims: [{ data: cannedData.claims[0] }],
    });
  });

  test('holds a submitted claim by the time its draft is removed', async () => {
    const { getOutbox, services, store } = await startRuntimeWithCache();
    mockApi('get', '/claims', buildErrorResponse(500, 'server_error'));

    await queueClaim(getOutbox(), services, 'claim-b');
    await getOutbox().flush();

    expect(store.getState().readCache.recentClaims?.data).toContainEqual(
      expect.objectContaining({ id: 'claim-b', status: 'submitted' }),
    );
  });

  test('evicts the least recently opened claim', async () => {
    const newerClaims = Array.from({ length: MAX_OPENED_CLAIM_COUNT }, () => buildClaim());
    cannedData.claims = [...newerClaims];
    const { fetchClaim, store } = await startRuntimeWithCache();

    await Promise.all(newerClaims.map(({ id }) => fetchClaim(id)));

    const cachedIds = store.getState().readCache.openedClaims.map(({ data }) => data.id);
    expect(new Set(cachedIds)).toEqual(new Set(newerClaims.map(({ id }) => id)));
  });

  test('stores no review data and no coordinates', async () => {
    const { fetchClaim, services, store } = await startRuntimeWithCache();
    cannedData.claims = [buildClaim({ id: 'reviewed-claim', memberId: 'member-ravi' })];
    cannedData.notifications = [
      buildNotification({ audience: 'reviewer', claimId: 'reviewed-claim' }),
    ];
    mockApi('get', '/review-queue', buildPage([buildReviewQueueItem({ id: 'reviewed-claim' })]));
    mockApi('get', '/centres', buildPage([buildCentre()]));

    await Promise.all([
      fetchClaim('reviewed-claim'),
      store.dispatch(api.endpoints.getReviewClaim.initiate({ claimId: 'reviewed-claim' })),
      store.dispatch(api.endpoints.listReviewQueuePages.initiate({})),
      store.dispatch(api.endpoints.listNotificationPages.initiate()),
      store.dispatch(api.endpoints.listCentrePages.initiate({ lat: 3.158, lng: 101.712 })),
    ]);
    await startRuntime(services);

    expect(readStoredText(services)).toContain('claim-a');
    expect(readStoredText(services)).not.toMatch(/reviewed-claim|101\.7/);
  });

  test('is discarded when it belongs to another user', async () => {
    const { services } = await startRuntimeWithCache();
    await storeSession(services, buildProfile({ id: 'user-ravi' }));

    const { store } = await startRuntime(services);

    expect(store.getState().readCache).toMatchObject({ profile: null, openedClaims: [] });
  });

  test('is discarded when it has another version', async () => {
    const readCache = await rehydrateEditedCache('{\\"version\\":1,', '{\\"version\\":99,');

    expect(readCache).toMatchObject({ profile: null, allocations: null });
  });

  test('loses only the part that fails its schema', async () => {
    const readCache = await rehydrateEditedCache('limitSen', 'renamedField');

    expect(readCache).toMatchObject({ profile: { data: cannedData.profile }, allocations: null });
  });
});

test('a deleted draft leaves a filtered list whose refetch fails', async () => {
  cannedData.claims = [buildClaim({ id: 'claim-a', status: 'draft' })];
  const { getOutbox, store } = await startSignedInRuntime();
  const { initiate, select } = api.endpoints.listClaimPages;
  await store.dispatch(initiate({ status: 'draft' }));
  mockApi('get', '/claims', buildErrorResponse(500, 'server_error'));

  await getOutbox().deleteDraft('claim-a');
  await getOutbox().flush();

  expect(select({ status: 'draft' })(store.getState()).data?.pages[0].items).toEqual([]);
});
