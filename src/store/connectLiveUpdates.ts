import type { TagDescription } from '@reduxjs/toolkit/query';
import { z } from 'zod';

import type { Unsubscribe } from '~/services/types';
import { getBackoffDelayMs } from '~/utils/getBackoffDelayMs';
import { parseJson } from '~/utils/parseJson';

import { api, CLAIM_TRANSITION_TAGS } from './api/api';
import type { TagType } from './api/baseApi';
import type { AppDispatch } from './createStore';
import type { AuthorizedClient } from './session/AuthorizedClient';

const MAX_RECONNECT_DELAY_MS = 60_000;
const INVALID_TOKEN_CLOSE_CODE = 4401;

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('refetch'),
    topics: z.array(z.string()),
    claimId: z.string().nullable(),
  }),
]);

function getTopicTags(topic: string, claimId: string | null): TagDescription<TagType>[] {
  switch (topic) {
    case 'claims':
      return ['ClaimList', { type: 'Claim', id: claimId ?? undefined }];
    case 'allocations':
      return ['Allocations'];
    case 'notifications':
      return ['Notifications'];
    case 'reviewQueue':
      return ['ReviewQueue'];
    default:
      return [];
  }
}

/** Keeps a socket open and refetches what its hints name. Returns the function that closes it. */
export function connectLiveUpdates(
  apiUrl: string,
  client: AuthorizedClient,
  dispatch: AppDispatch,
): Unsubscribe {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let refusedToken: string | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleReconnect(): void {
    if (isStopped || client.isClosed) return;
    failureCount += 1;
    // Jitter spreads the reconnections that follow a server restart.
    const jitterFactor = 0.5 + Math.random() / 2;
    const delayMs = getBackoffDelayMs(failureCount, MAX_RECONNECT_DELAY_MS) * jitterFactor;
    reconnectTimer = setTimeout(openSocket, delayMs);
  }

  function handleMessage(text: string): void {
    const message = parseJson(text, messageSchema);
    if (message?.type === 'ready') {
      failureCount = 0;
      // Hints are not replayed, so anything may have changed while no socket was open.
      dispatch(api.util.invalidateTags(['Claim', ...CLAIM_TRANSITION_TAGS]));
    } else if (message?.type === 'refetch') {
      const tags = message.topics.flatMap((topic) => getTopicTags(topic, message.claimId));
      dispatch(api.util.invalidateTags(tags));
    }
  }

  async function openSocket(): Promise<void> {
    const { data: accessToken, error } = await client.getAccessToken(refusedToken);
    if (error) scheduleReconnect();
    if (error || isStopped) return;

    const newSocket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/updates`);
    newSocket.onopen = () => {
      // React Native on Android ignores `close` while the socket is connecting.
      if (isStopped) newSocket.close();
      else newSocket.send(JSON.stringify({ accessToken }));
    };
    newSocket.onmessage = ({ data }) => handleMessage(String(data));
    newSocket.onclose = ({ code }) => {
      if (code === INVALID_TOKEN_CLOSE_CODE) refusedToken = accessToken;
      scheduleReconnect();
    };
    socket = newSocket;
  }

  void openSocket();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
