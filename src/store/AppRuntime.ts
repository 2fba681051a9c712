import { type Persistor, persistStore } from 'redux-persist';

import type { AppServices } from '~/services/AppServices';
import type { Unsubscribe } from '~/services/types';

import { api } from './api/api';
import { TAG_TYPES } from './api/baseApi';
import { type AppStore, createStore } from './createStore';
import { SessionManager } from './session/SessionManager';
import { startLockTimer } from './session/startLockTimer';
import { syncRequested } from './slices/connectivitySlice';
import { startSyncTriggers } from './startSyncTriggers';

function waitForRehydration(persistor: Persistor): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfRehydrated = (): void => {
      if (persistor.getState().bootstrapped) resolve();
    };
    persistor.subscribe(resolveIfRehydrated);
    resolveIfRehydrated();
  });
}

/** The store, the session and their background work, independent of React. */
export class AppRuntime {
  readonly store: AppStore;
  readonly sessionManager: SessionManager;
  private readonly persistor: Persistor;
  private subscriptions: Unsubscribe[] = [];

  constructor(readonly services: AppServices) {
    this.store = createStore(services.keyValueStorage, {
      apiUrl: services.apiUrl,
      getClient: () => this.sessionManager.getOpenClient(),
    });
    this.persistor = persistStore(this.store);
    this.sessionManager = new SessionManager(services, this.store, this.persistor);
  }

  /** Resolves once the session status is no longer `restoring`. */
  async start(): Promise<void> {
    this.subscriptions = [
      startSyncTriggers(this.services, this.store, () => this.runSync()),
      startLockTimer(this.services.appLifecycle, this.store.dispatch),
    ];
    await waitForRehydration(this.persistor);
    await this.sessionManager.restoreSession();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.sessionManager.closeSession();
    this.store.dispatch(api.util.resetApiState());
    void this.persistor.flush();
  }

  private runSync(): void {
    void this.sessionManager.revokePendingToken();
    void this.sessionManager.userSession?.outbox.flush();
    this.store.dispatch(api.util.invalidateTags([...TAG_TYPES]));
    this.store.dispatch(syncRequested());
  }
}
