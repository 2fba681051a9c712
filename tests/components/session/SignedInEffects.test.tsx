import { act, screen, waitFor } from '@testing-library/react-native';

import type { PushMessage } from '~/services/PushGateway';

import {
  buildAllocation,
  buildClaim,
  buildNotification,
  buildProfile,
  cannedData,
  FIXTURE_REFERENCE_NO,
  mockApi,
  mockExpiredSession,
} from '../../support/cannedApi';
import { pressControl } from '../../support/controls';
import { createFakeServices, type FakeServices } from '../../support/createFakeServices';
import { FakeWebSocket } from '../../support/FakeWebSocket';
import { renderApp, type RenderOptions, restartApp } from '../../support/renderApp';
import { submitCredentials } from '../../support/sessionActions';

const CLAIM = buildClaim({ id: 'claim-a' });
const TAP: PushMessage = { claimId: CLAIM.id, audience: 'member', isOpened: true };
const REVIEWER_DATA = {
  profile: buildProfile({ roles: ['member', 'verifier'] }),
  claims: [
    buildClaim({
      id: CLAIM.id,
      memberId: 'member-tan',
      member: { name: 'Tan Wei Ming', memberNo: 'S2', staffCategory: 'Support', locale: 'en' },
      availableSen: 85_000,
      allowedActions: ['verify', 'return', 'reject'],
    }),
  ],
};

function findClaimHeading() {
  return screen.findByRole('heading', { name: FIXTURE_REFERENCE_NO });
}

function emitPush({ pushGateway }: FakeServices, message: PushMessage) {
  return act(async () => pushGateway.emitMessage(message));
}

describe('push registration', () => {
  async function renderAppWithUndeterminedPermission() {
    const services = createFakeServices();
    services.pushGateway.permission = 'undetermined';
    return renderApp({ services });
  }

  test('follows the user’s acceptance of the reason', async () => {
    const requests = mockApi('put', '/me/push-token');
    const { services } = await renderAppWithUndeterminedPermission();

    await pressControl('Turn on notifications');

    const expectedBody = { token: services.pushGateway.token, platform: 'android' };
    await waitFor(() => expect(requests).toMatchObject([{ body: expectedBody }]));
  });

  test('is not offered again, or requested, after "Not now"', async () => {
    const { services } = await renderAppWithUndeterminedPermission();
    await pressControl('Not now');

    await restartApp(services);

    await screen.findByText('No claims yet');
    expect(screen.queryByText('Turn on notifications')).toBeNull();
    expect(services.pushGateway.permission).toBe('undetermined');
  });

  test('sends a changed token', async () => {
    const requests = mockApi('put', '/me/push-token');
    const { services } = await renderApp();
    await waitFor(() => expect(requests).toHaveLength(1));

    services.pushGateway.emitToken('rotated-token');

    await waitFor(() => expect(requests[1]?.body).toMatchObject({ token: 'rotated-token' }));
  });
});

describe('a tapped push', () => {
  async function signInAfterExpiry() {
    await screen.findByText(/session has expired/);
    mockApi('get', '/me', () => cannedData.profile);
    await submitCredentials();
  }

  function launchAppFromTap(options: RenderOptions = {}) {
    const services = createFakeServices();
    services.pushGateway.emitMessage(TAP);
    return renderApp({ services, claims: [CLAIM], ...options });
  }

  function launchExpiredAppFromTap() {
    mockExpiredSession();
    return launchAppFromTap();
  }

  test('opens a reviewer’s review detail', async () => {
    const { services } = await renderApp(REVIEWER_DATA);

    await emitPush(services, { ...TAP, audience: 'reviewer' });

    expect(await screen.findByText('Verify')).toBeOnTheScreen();
  });

  test('opens the claim from the background', async () => {
    const { services } = await renderApp({ claims: [CLAIM] });
    await act(async () => services.appLifecycle.setState('background'));

    await emitPush(services, TAP);
    await act(async () => services.appLifecycle.setState('active'));

    expect(await findClaimHeading()).toBeOnTheScreen();
  });

  test.each([false, true])('opens the claim from a cold start (locked: %s)', async (isLocked) => {
    await launchAppFromTap({ isBiometricUnlockEnabled: isLocked });

    expect(await findClaimHeading()).toBeOnTheScreen();
  });

  test('opens the claim after sign-in when the session had expired', async () => {
    await launchExpiredAppFromTap();

    await signInAfterExpiry();

    expect(await findClaimHeading()).toBeOnTheScreen();
  });

  test('is dropped when another user signs in', async () => {
    await launchExpiredAppFromTap();
    Object.assign(cannedData, { profile: buildProfile({ id: 'user-ravi' }), claims: [] });

    await signInAfterExpiry();

    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
  });
});

test('a push that arrives in the foreground updates the bell', async () => {
  const { services } = await renderApp();
  await screen.findByText('No claims yet');
  cannedData.notifications = [buildNotification()];

  await emitPush(services, { ...TAP, isOpened: false });

  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});

describe('live updates', () => {
  const HINT = { type: 'refetch', topics: ['claims', 'allocations'], claimId: null };

  function emitSocketMessage(message: object) {
    return act(async () => FakeWebSocket.instances[0].emitMessage(message));
  }

  test.each([HINT, { type: 'ready' }])('refresh Home on a $type message', async (message) => {
    await renderApp();
    await screen.findByText('No claims yet');
    cannedData.allocations = [buildAllocation({ spentSen: 12_000 })];

    await emitSocketMessage(message);

    expect(await screen.findByText('RM880.00')).toBeOnTheScreen();
  });

  test('leave an open review detail at its version', async () => {
    const { services } = await renderApp(REVIEWER_DATA);
    await emitPush(services, { ...TAP, audience: 'reviewer' });
    await screen.findByText('Verify');
    const claimRequests = mockApi('get', '/claims/:claimId');
    const listRequests = mockApi('get', '/claims');

    await emitSocketMessage(HINT);

    await waitFor(() => expect(listRequests).not.toEqual([]));
    expect(claimRequests).toEqual([]);
  });
});
