import type { Persistor } from 'redux-persist';

import type { Outbox } from '~/outbox/Outbox';
import type { AppServices } from '~/services/AppServices';
import type { ApiError, Profile } from '~/store/api';
import { api } from '~/store/api/api';
import { sendRequest } from '~/store/api/sendRequest';
import type { AppStore } from '~/store/createStore';
import { connectivityChanged } from '~/store/slices/connectivitySlice';
import { localeChanged, resolveLocale } from '~/store/slices/preferencesSlice';
import { profileReceived } from '~/store/slices/readCacheSlice';
import { biometricUnlockChanged, sessionEnded, sessionStarted } from '~/store/slices/sessionSlice';

import { AuthorizedClient } from './AuthorizedClient';
import { createSession, type Credentials, revokeSession } from './authRequests';
import { createOutbox } from './createOutbox';
import { SessionStorage, type StoredSession } from './SessionStorage';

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
    const session = await this.storage.loadSession().catch(this.reportError);
    if (session) await this.openSession(session);
    else await this.clearUserData({ hasExpired: false });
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
    // Pushes and emails follow the language in which the user signs in.
    const locale = resolveLocale(getState().preferences.locale, deviceLanguageCode);
    if (locale !== profile.data.locale) dispatch(localeChanged(locale));
    await this.openSession(session);
    void this.revokePendingToken();
  }

  /** Needs no network. Rejects, and stays signed in, only when the drafts cannot be deleted. */
  async signOut({ deleteDrafts }: { deleteDrafts: boolean }): Promise<void> {
    const client = this.getOpenClient();
    if (!client) return;
    if (deleteDrafts) await this.userSession?.outbox.deleteAllDrafts();

    this.closeSession();
    await Promise.all([
      this.storage.savePendingRevocationToken(client.tokens.refreshToken).catch(this.reportError),
      this.storage.deleteSession(),
      this.services.pushGateway.dismissAll().catch(this.reportError),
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
    const outbox = createOutbox(userId, client, this.services, this.store.dispatch);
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
    await Promise.all([
      this.persistor.flush(),
      this.services.imageCache.clear().catch(this.reportError),
      this.services.fileStorage.deleteTemporaryFiles().catch(this.reportError),
    ]);
  }

  private readonly reportError = (error: unknown): void =>
    this.services.crashReporter.reportError(error);
}
