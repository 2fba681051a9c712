import { waitFor } from '@testing-library/react-native';

import { connectLiveUpdates } from '~/store/connectLiveUpdates';

import { startSignedInRuntime } from './startRuntime';
import { buildErrorResponse, mockApi } from '../support/cannedApi';
import { FakeWebSocket } from '../support/FakeWebSocket';

async function connectSocket() {
  const { services, sessionManager, store } = await startSignedInRuntime();
  const client = sessionManager.getOpenClient();
  if (!client) throw new Error('connectSocket requires a session');
  const disconnect = connectLiveUpdates(services.apiUrl, client, store.dispatch);
  await jest.advanceTimersByTimeAsync(0);
  return { disconnect, socket: FakeWebSocket.instances[0], store };
}

test('the access token travels in the first message, not in the URL', async () => {
  const { socket } = await connectSocket();

  socket.emitOpen();

  expect(socket.url).toBe('ws://127.0.0.1:9/updates');
  expect(socket.sentMessages).toEqual([{ accessToken: 'access-token-user-aisyah' }]);
});

test('reconnection slows down while connections fail', async () => {
  await connectSocket();

  for (let elapsedSeconds = 0; elapsedSeconds < 50; elapsedSeconds += 1) {
    FakeWebSocket.instances.at(-1)?.close(1006);
    await jest.advanceTimersByTimeAsync(1_000);
  }

  // The delays are 2, 4, 8, 16 and 32 s, and jitter shortens each by up to half.
  expect([5, 6]).toContain(FakeWebSocket.instances.length);
});

test('a disconnected socket stays closed', async () => {
  const { disconnect } = await connectSocket();

  disconnect();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
});

test('a socket whose close Android ignores while connecting is closed unauthenticated', async () => {
  const { disconnect, socket } = await connectSocket();
  jest.spyOn(socket, 'close').mockImplementationOnce(() => {});
  disconnect();

  socket.emitOpen();

  expect(socket).toMatchObject({ isClosed: true, sentMessages: [] });
});

test('a refused token is refreshed before the next connection', async () => {
  mockApi('post', '/auth/refresh', {
    access_token: 'renewed',
    refresh_token: 'r',
    expires_in: 900,
  });
  const { socket } = await connectSocket();

  socket.close(4401);
  await waitFor(() => FakeWebSocket.instances[1].emitOpen());

  expect(FakeWebSocket.instances[1].sentMessages).toEqual([{ accessToken: 'renewed' }]);
});

test('a revoked session signs the user out', async () => {
  mockApi('post', '/auth/refresh', buildErrorResponse(401, 'invalid_token'));
  const { socket, store } = await connectSocket();

  socket.close(4401);

  await waitFor(() => expect(store.getState().session.status).toBe('signedOut'));
});
