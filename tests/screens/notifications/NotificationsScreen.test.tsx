import { screen, waitFor } from '@testing-library/react-native';

import type { Notification } from '~/store/api';

import {
  buildClaim,
  buildErrorResponse,
  buildNotification,
  buildPage,
  cannedData,
  FIXTURE_REFERENCE_NO,
  mockApi,
} from '../../support/cannedApi';
import { pressControl } from '../../support/controls';
import { renderApp, type RenderOptions, restartApp, setOnline } from '../../support/renderApp';

const CLAIM = buildClaim({ id: 'claim-a' });

async function openNotifications(options: RenderOptions = {}) {
  const app = await renderApp(options);
  await pressControl(/^Notifications/);
  return app;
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

    await openNotifications({
      notifications: cases.map(([overrides]) => buildNotification(overrides)),
    });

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

    expect(await screen.findByRole('heading', { name: FIXTURE_REFERENCE_NO })).toBeOnTheScreen();
    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { notificationIds: [notification.id] } }]),
    );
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
