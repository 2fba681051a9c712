import type { Persistor } from 'redux-persist';

import type { Outbox } from '~/outbox/Outbox';
import type { AppServices } from '~/services/AppServices';
import type { ApiError, Profile } from '~/store/api';
import { api } from '~/store/api/api';
import { sendRequest } from '~/store/api/sendRequest';
import type { AppStore } from '~/store/createStore';
import { connectivityChanged } from '~/store/slices/connectivitySlice';
import { localeChanged } from '~/store/slices/preferencesSlice';
import { profileReceived } from '~/store/slices/readCacheSlice';
import {
  biometricUnlockChanged,
  restoreFinished,
  sessionEnded,
  sessionStarted,
} from '~/store/slices/sessionSlice';
import { waitWithTimeout } from '~/utils/waitWithTimeout';

import { AuthorizedClient } from './AuthorizedClient';
import { createSession, type Credentials, revokeSession } from './authRequests';
import { createOutbox } from './createOutbox';
import { SessionStorage, type StoredSession } from './SessionStorage';

const SERVER_DELETION_TIMEOUT_MS = 2_000;

/** Everything bound to one sign-in. Nothing in it is reused for the next. */
export interface UserSession {
  userId: string;
  client: AuthorizedClient;
  outbox: Outbox;
}

function throwStorageError(): never {
  throw { code: 'storage_error', status: null } satisfies ApiError;
}

export class SessionManager {
  /** The latest session. It remains, closed, after it ends, because its screens unmount later. */
  userSession: UserSession | null = null;
  private readonly storage: SessionStorage;

  constructor(
    private readonly services: AppServices,
    private readonly store: AppStore,
    private readonly persistor: Persistor,
  ) {
    this.storage = new SessionStorage(services.secureStorage, services.keyValueStorage);
  }

  getOpenClient(): AuthorizedClient | null {
    const client = this.userSession?.client;
    return client && !client.isClosed ? client : null;
  }

  /** Needs no network, so the app opens offline even with an expired access token. */
  async restoreSession(): Promise<void> {
    try {
      const session = await this.storage.loadSession();
      const hasCachedData = this.store.getState().readCache.userId !== null;
      if (session) await this.openSession(session);
      else if (hasCachedData) await this.clearUserData({ hasExpired: false });
    } catch (error) {
      // The session may be readable at the next launch, so it keeps its cache.
      this.reportError(error);
    }
    this.store.dispatch(restoreFinished());
    void this.revokePendingToken();
  }

  /** Rejects with an `ApiError`. */
  async signIn(credentials: Credentials): Promise<void> {
    const { apiUrl, deviceLanguageCode } = this.services;
    const { dispatch, getState } = this.store;
    const { data: tokens, error } = await createSession(apiUrl, credentials);
    if (error) throw error;
    const profile = await sendRequest<Profile>(apiUrl, { url: '/me' }, tokens.accessToken);
    if (profile.error) throw profile.error;

    const session = { userId: profile.data.id, tokens, isBiometricUnlockEnabled: false };
    await this.storage.saveSession(session).catch(throwStorageError);
    dispatch(connectivityChanged(true));
    dispatch(profileReceived({ data: profile.data, fetchedAt: Date.now() }));

    const { lastUserId, locale } = getState().preferences;
    // A phone set to Malay counts as a choice for pushes and emails. English is only the fallback.
    if (locale === null && deviceLanguageCode === 'ms') dispatch(localeChanged('ms'));
    // The previous user's pushes outlive an expiry, and their files an unreadable session.
    if (lastUserId !== session.userId) {
      await Promise.all([this.dismissPushes(), this.deleteCachedFiles()]);
    }
    await this.openSession(session);
    void this.revokePendingToken();
  }

  /** Needs no network. Rejects, and stays signed in, only when the drafts cannot be deleted. */
  async signOut({ deleteDrafts }: { deleteDrafts: boolean }): Promise<void> {
    if (!this.userSession || this.userSession.client.isClosed) return;
    const { client, outbox } = this.userSession;
    if (deleteDrafts) {
      await outbox.deleteAllDrafts();
      // The member may never sign in on this phone again, so the server's copies are deleted now.
      await waitWithTimeout(outbox.flush(), SERVER_DELETION_TIMEOUT_MS);
    }

    this.closeSession();
    await Promise.all([
      this.storage.savePendingRevocationToken(client.tokens.refreshToken).catch(this.reportError),
      this.storage.deleteSession(),
      this.dismissPushes(),
      this.clearUserData({ hasExpired: false }),
    ]);
    void this.revokePendingToken();
  }

  async setBiometricUnlockEnabled(isBiometricUnlockEnabled: boolean): Promise<void> {
    await this.storage.updateSession({ isBiometricUnlockEnabled }).catch(throwStorageError);
    this.store.dispatch(biometricUnlockChanged(isBiometricUnlockEnabled));
  }

  /** Revokes the last signed-out session. Never rejects; the token stays until the server answers. */
  async revokePendingToken(): Promise<void> {
    try {
      const token = await this.storage.getPendingRevocationToken();
      if (token === null) return;
      const { error } = await revokeSession(this.services.apiUrl, token);
      if (!error || error.status === 401) await this.storage.deletePendingRevocationToken(token);
    } catch (error) {
      this.reportError(error);
    }
  }

  /** Stops the session's requests and timers, and leaves stored data as it is. */
  closeSession(): void {
    this.userSession?.client.close();
    this.userSession?.outbox.stop();
  }

  private async openSession(session: StoredSession): Promise<void> {
    const { userId, isBiometricUnlockEnabled } = session;
    const client = new AuthorizedClient(session.tokens, {
      apiUrl: this.services.apiUrl,
      onTokensChange: (tokens) => this.storage.updateSession({ tokens }).catch(this.reportError),
      onSessionExpired: () => void this.expireSession(),
    });
    const outbox = createOutbox(userId, client, this.services, this.store);
    this.closeSession();
    this.userSession = { userId, client, outbox };

    await outbox.loadDrafts();
    this.store.dispatch(sessionStarted({ userId, isBiometricUnlockEnabled }));
    void outbox.flush();
  }

  private async expireSession(): Promise<void> {
    this.closeSession();
    await Promise.all([this.storage.deleteSession(), this.clearUserData({ hasExpired: true })]);
  }

  private async clearUserData(reason: { hasExpired: boolean }): Promise<void> {
    this.store.dispatch(sessionEnded(reason));
    this.store.dispatch(api.util.resetApiState());
    await Promise.all([this.persistor.flush(), this.deleteCachedFiles()]);
  }

  private dismissPushes(): Promise<void> {
    return this.services.pushGateway.dismissAll().catch(this.reportError);
  }

  private async deleteCachedFiles(): Promise<void> {
    await Promise.all([
      this.services.imageCache.clear().catch(this.reportError),
      this.services.fileStorage.deleteTemporaryFiles().catch(this.reportError),
    ]);
  }

  private readonly reportError = (error: unknown): void =>
    this.services.crashReporter.reportError(error);
}
