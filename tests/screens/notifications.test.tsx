import { act, screen, waitFor } from '@testing-library/react-native';

import type { PushMessage } from '~/services/PushGateway';
import type { Notification } from '~/store/api';

import {
  buildAllocation,
  buildClaim,
  buildErrorResponse,
  buildNotification,
  buildPage,
  buildProfile,
  cannedData,
  FIXTURE_REFERENCE_NO,
  mockApi,
} from '../support/cannedApi';
import { pressControl } from '../support/controls';
import { createFakeServices, type FakeServices } from '../support/createFakeServices';
import { FakeWebSocket } from '../support/FakeWebSocket';
import { renderApp, restartApp, setOnline } from '../support/renderApp';
import { submitCredentials } from '../support/sessionActions';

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

async function openNotifications(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await pressControl(/^Notifications/);
  return app;
}

function findClaimHeading() {
  return screen.findByRole('heading', { name: FIXTURE_REFERENCE_NO });
}

function emitPush({ pushGateway }: FakeServices, message: PushMessage) {
  return act(async () => pushGateway.emitMessage(message));
}

describe('the Notifications screen', () => {
  test('describes each kind of notification', async () => {
    const cases: [Partial<Notification>, string][] = [
      [{ toStatus: 'submitted' }, 'Claim submitted, RM150.00 at Klinik Seri Mawar'],
      [{ toStatus: 'verified' }, 'Claim verified, Klinik Seri Mawar is now with an approver'],
      [{ toStatus: 'approved', approvedSen: 15_000 }, 'Claim approved, RM150.00 at'],
      [{ toStatus: 'approved', approvedSen: 13_000 }, 'Claim approved, RM130.00 of RM150.00'],
      [{ toStatus: 'returned', comment: 'Blurred' }, 'Correction needed, Klinik Seri Mawar: Blur'],
      [{ toStatus: 'rejected', comment: '{{claimed}} & <b>' }, 'Mawar: {{claimed}} & <b>'],
      [{ notificationType: 'payment', approvedSen: 13_000 }, 'Claim paid, RM130.00 for Klinik'],
      [{ audience: 'reviewer' }, `Claim to verify, ${FIXTURE_REFERENCE_NO}`],
      [{ audience: 'reviewer', toStatus: 'verified' }, `Claim to approve, ${FIXTURE_REFERENCE_NO}`],
    ];

    await openNotifications({ notifications: cases.map(([each]) => buildNotification(each)) });

    const rows = await screen.findAllByLabelText(/^Unread, /);
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(
      cases.map(([, expectedText]) => expect.stringContaining(expectedText)),
    );
  });

  test('recovers from an error to its empty state', async () => {
    mockApi('get', '/notifications', buildErrorResponse(500, 'server_error'));
    await openNotifications();
    await screen.findByText('We couldn’t load your notifications');
    mockApi('get', '/notifications', { ...buildPage([]), unreadCount: 0 });

    await pressControl('Try again');

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  test('loads earlier notifications as a further page', async () => {
    mockApi('get', '/notifications', ({ query }) =>
      query.cursor
        ? buildPage([buildNotification({ at: '2020-03-01T16:30:00Z' })])
        : buildPage([buildNotification()], 'cursor-2'),
    );
    await openNotifications();

    await pressControl('Load more');

    expect(await screen.findByText('Earlier')).toBeOnTheScreen();
    expect(screen.getByText('2 Mar 2020')).toBeOnTheScreen();
  });

  test('shows the last list after an offline restart', async () => {
    const { services } = await renderApp({ notifications: [buildNotification()] });
    await screen.findByLabelText('Notifications, 1 unread');
    await setOnline(services, false);
    await restartApp(services);

    await pressControl(/^Notifications/);

    expect(await screen.findByText('Claim submitted')).toBeOnTheScreen();
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  });

  test('opens a row’s claim and marks only that row read', async () => {
    const requests = mockApi('post', '/notifications/read');
    const notification = buildNotification({ claimId: CLAIM.id, toStatus: 'verified' });
    await openNotifications({
      claims: [CLAIM],
      notifications: [notification, buildNotification()],
    });

    await pressControl(/Claim verified/);

    expect(await findClaimHeading()).toBeOnTheScreen();
    expect(requests).toMatchObject([{ body: { notificationIds: [notification.id] } }]);
  });

  test('marks all read', async () => {
    await openNotifications({ notifications: [buildNotification(), buildNotification()] });

    await pressControl('Mark all read');

    await waitFor(() => expect(cannedData.notifications.every(({ read }) => read)).toBe(true));
    expect(screen.queryByLabelText(/^Unread, /)).toBeNull();
  });

  test('keeps a notification unread and says why when marking fails', async () => {
    const { services } = await openNotifications({ notifications: [buildNotification()] });
    await screen.findByText('Claim submitted');
    await setOnline(services, false);

    await pressControl('Mark all read');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Unread, /)).toBeOnTheScreen();
  });
});

describe('push registration', () => {
  async function renderBeforePermissionRequest() {
    const services = createFakeServices();
    services.pushGateway.permission = 'undetermined';
    return renderApp({ services });
  }

  test('follows the user’s acceptance of the reason', async () => {
    const requests = mockApi('put', '/me/push-token');
    const { services } = await renderBeforePermissionRequest();

    await pressControl('Turn on notifications');

    const expectedBody = { token: services.pushGateway.token, platform: 'android' };
    await waitFor(() => expect(requests).toMatchObject([{ body: expectedBody }]));
  });

  test('is not offered again, or requested, after "Not now"', async () => {
    const { services } = await renderBeforePermissionRequest();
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

  function launchFromTap(options: Parameters<typeof renderApp>[0] = {}) {
    const services = createFakeServices();
    services.pushGateway.emitMessage(TAP);
    return renderApp({ services, claims: [CLAIM], ...options });
  }

  function launchFromTapWithExpiredSession() {
    mockApi('get', '/me', buildErrorResponse(401, 'invalid_token'));
    mockApi('post', '/auth/refresh', buildErrorResponse(401, 'invalid_token'));
    return launchFromTap();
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
    await launchFromTap({ isBiometricUnlockEnabled: isLocked });

    expect(await findClaimHeading()).toBeOnTheScreen();
  });

  test('opens the claim after sign-in when the session had expired', async () => {
    await launchFromTapWithExpiredSession();

    await signInAfterExpiry();

    expect(await findClaimHeading()).toBeOnTheScreen();
  });

  test('is dropped when another user signs in', async () => {
    await launchFromTapWithExpiredSession();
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
