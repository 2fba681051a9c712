import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAllocation,
  buildClaim,
  cannedData,
  mockApi,
  mockExpiredSession,
} from './support/cannedApi';
import { openNewClaim } from './support/claimScreens';
import { pressControl, typeText } from './support/controls';
import { createDeferred } from './support/createDeferred';
import { FakeWebSocket } from './support/FakeWebSocket';
import { renderApp, restartApp, setOnline } from './support/renderApp';

test('a cold start renders the cached Home before any response', async () => {
  const allocations = [buildAllocation({ spentSen: 42_000 })];
  const { services } = await renderApp({ allocations, claims: [buildClaim()] });
  await screen.findByLabelText('Spent RM420.00');
  await screen.findByText('Klinik Seri Mawar');
  const response = createDeferred();
  mockApi('get', '/*', () => response.promise);

  await restartApp(services);

  expect(await screen.findByLabelText('Spent RM420.00')).toBeOnTheScreen();
  expect(screen.getByText('Klinik Seri Mawar')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loading')).toBeNull();
  response.resolve();
});

test('a notification setting changed offline reaches the server after a restart', async () => {
  const { services } = await renderApp();
  await pressControl('Settings');
  await screen.findByText(cannedData.profile.email);
  await setOnline(services, false);
  fireEvent.press(screen.getByRole('switch', { name: 'Notifications' }));
  await restartApp(services);

  await setOnline(services, true);

  await waitFor(() => expect(cannedData.profile.pushEnabled).toBe(false));
});

test('the socket closes in the background and reopens in the foreground', async () => {
  const { services } = await renderApp();
  await screen.findByText('No claims yet');

  await act(async () => services.appLifecycle.setState('background'));
  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);

  await act(async () => services.appLifecycle.setState('active'));
  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('a session that expires during typing keeps the form as a draft', async () => {
  const { services } = await openNewClaim();
  typeText('Provider name', 'Klinik Ri');
  mockExpiredSession();

  await setOnline(services, false);
  await setOnline(services, true);
  await screen.findByText(/session has expired/);

  screen.unmount();
  mockApi('get', '/me', cannedData.profile);
  await renderApp({ services });
  expect(await screen.findByText('Klinik Ri')).toBeOnTheScreen();
});
