import { waitFor } from '@testing-library/react-native';

import { api } from '~/store/api/api';
import { selectDrafts } from '~/store/slices/draftsSlice';

import {
  CREDENTIALS,
  EXPIRED_TOKENS,
  OTHER_PROFILE,
  startSignedInRuntime,
  type TestRuntime,
} from './startRuntime';
import {
  buildClaim,
  buildErrorResponse,
  buildProfile,
  cannedData,
  mockApi,
  network,
} from '../support/cannedApi';
import { createDeferred } from '../support/createDeferred';
import { buildDraftValues, queueClaim } from '../support/drafts';
import { readStoredText } from '../support/readStoredText';

describe('sign-out', () => {
  test('clears the tokens, the card and every cache', async () => {
    cannedData.claims = [buildClaim({ id: 'claim-a' })];
    const { fetchClaim, fetchProfile, services, sessionManager, store } =
      await startSignedInRuntime();
    await fetchProfile();
    await fetchClaim('claim-a');
    services.fileStorage.createTemporaryFile('camera photo');
    const personalData = /Aisyah|K7M29QXA|Klinik|-token-/;

    await sessionManager.signOut({ deleteDrafts: false });

    await waitFor(() => expect(readStoredText(services)).not.toMatch(personalData));
    expect(JSON.stringify(store.getState())).not.toMatch(personalData);
    expect(services.imageCache.clear).toHaveBeenCalled();
    expect(services.fileStorage.temporaryFiles.size).toBe(0);
  });

  test('keeps drafts for the same user', async () => {
    const { getOutbox, sessionManager, store } = await startSignedInRuntime();
    await getOutbox().saveDraft('claim-a', buildDraftValues());
    await sessionManager.signOut({ deleteDrafts: false });

    await sessionManager.signIn(CREDENTIALS);

    expect(selectDrafts(store.getState())).toMatchObject([{ id: 'claim-a' }]);
  });

  test('deletes queued claims and their files on request', async () => {
    const { getOutbox, services, sessionManager } = await startSignedInRuntime();
    network.isReachable = false;
    await queueClaim(getOutbox(), services, 'claim-a');

    await sessionManager.signOut({ deleteDrafts: true });

    expect(readStoredText(services)).not.toContain('Klinik');
    expect(services.fileStorage.files.size).toBe(0);
  });

  test('deletes the server’s copy of a refused claim on request', async () => {
    mockApi('post', '/claims/:claimId/actions', buildErrorResponse(422, 'over_balance'));
    const { getOutbox, services, sessionManager } = await startSignedInRuntime();
    await queueClaim(getOutbox(), services, 'claim-a');
    await getOutbox().flush();

    await sessionManager.signOut({ deleteDrafts: true });

    expect(cannedData.claims).toEqual([]);
  });

  test('completes when the server does not answer the deletion of drafts', async () => {
    const requests = mockApi('get', '/claims/:claimId', () => createDeferred().promise);
    const { getOutbox, sessionManager, store } = await startSignedInRuntime();
    await getOutbox().startDraftFromClaim(buildClaim({ status: 'draft' }));

    void sessionManager.signOut({ deleteDrafts: true });
    await waitFor(() => expect(requests).toHaveLength(1));
    await jest.advanceTimersByTimeAsync(2_000);

    expect(store.getState().session.status).toBe('signedOut');
  });

  test('offline keeps only the refresh token, and revokes it on reconnect', async () => {
    const revocations = mockApi('post', '/auth/revoke');
    const { services, sessionManager } = await startSignedInRuntime();
    network.isReachable = false;
    services.connectivity.setState(false);
    await sessionManager.signOut({ deleteDrafts: false });
    await sessionManager.revokePendingToken();
    expect([...services.secureStorage.items.keys()]).toEqual(['pendingRevocationToken']);

    network.isReachable = true;
    services.connectivity.setState(true);

    await waitFor(() => expect(services.secureStorage.items.size).toBe(0));
    expect(revocations).toMatchObject([{ body: { refreshToken: 'refresh-token-user-aisyah' } }]);
  });
});

describe('when one user signs out mid-request and another signs in', () => {
  async function switchUser({ sessionManager }: TestRuntime) {
    await sessionManager.signOut({ deleteDrafts: false });
    cannedData.profile = OTHER_PROFILE;
    await sessionManager.signIn(CREDENTIALS);
  }

  test.each([
    ['the late response is discarded', buildProfile()],
    ['a late 401 is not retried as the new user', buildErrorResponse(401, 'invalid_token')],
  ])('%s', async (_name, lateResponse) => {
    const response = createDeferred<object>();
    const requests = mockApi('patch', '/me', () => response.promise);
    const app = await startSignedInRuntime();
    const request = { profileUpdateRequest: { pushEnabled: false } };
    const update = app.store.dispatch(api.endpoints.updateProfile.initiate(request));
    await waitFor(() => expect(requests).toHaveLength(1));
    await switchUser(app);

    response.resolve(lateResponse);
    await Promise.all([update, app.fetchClaim('claim-a')]);

    expect(requests).toHaveLength(1);
    expect(app.store.getState().readCache.profile?.data).toEqual(OTHER_PROFILE);
  });

  test('the first user’s claim is neither shown nor sent', async () => {
    const uploadResponse = createDeferred();
    const uploads = mockApi('post', '/claims/:claimId/documents', () => uploadResponse.promise);
    const actions = mockApi('post', '/claims/:claimId/actions');
    const app = await startSignedInRuntime();
    const firstOutbox = app.getOutbox();
    await queueClaim(firstOutbox, app.services, 'claim-a');
    await waitFor(() => expect(uploads).toHaveLength(1));
    await switchUser(app);

    uploadResponse.resolve();
    await Promise.all([firstOutbox.flush(), app.getOutbox().flush()]);

    expect(actions).toEqual([]);
    expect(JSON.stringify(app.store.getState())).not.toContain('claim-a');
  });

  test('a late token refresh does not replace the new user’s tokens', async () => {
    const response = createDeferred<object>();
    const refreshes = mockApi('post', '/auth/refresh', () => response.promise);
    const app = await startSignedInRuntime({ tokens: EXPIRED_TOKENS });
    const refresh = app.sessionManager.getOpenClient()?.getAccessToken();
    await waitFor(() => expect(refreshes).toHaveLength(1));
    await switchUser(app);

    response.resolve({ access_token: 'late', refresh_token: 'late', expires_in: 900 });
    await refresh;

    expect(app.services.secureStorage.items.get('session')).toContain('refresh-token-user-ravi');
  });
});
