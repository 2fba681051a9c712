import { z } from 'zod';

import type { KeyValueStorage, SecureStorage } from '~/services/KeyValueStorage';
import { createMutex } from '~/utils/createMutex';
import { parseJson } from '~/utils/parseJson';

const SESSION_KEY = 'session';
const PENDING_REVOCATION_KEY = 'pendingRevocationToken';
const SESSION_MARKER_KEY = 'hasSession';
const READ_RETRY_DELAY_MS = 300;

const storedSessionSchema = z.object({
  userId: z.string(),
  tokens: z.object({ accessToken: z.string(), refreshToken: z.string(), expiresAt: z.number() }),
  // It is stored with the tokens, so that no failed read can restore a session without its lock.
  isBiometricUnlockEnabled: z.boolean(),
});

export type StoredSession = z.infer<typeof storedSessionSchema>;

/**
 * The Keychain outlives an uninstall and AsyncStorage does not, so a stored session counts only
 * while its marker is in AsyncStorage.
 */
export class SessionStorage {
  private readonly runExclusively = createMutex();

  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly keyValueStorage: KeyValueStorage,
  ) {}

  /** Retries once, because a Keychain or Keystore error can be transient. */
  loadSession(): Promise<StoredSession | undefined> {
    return this.runExclusively(async () => {
      if ((await this.keyValueStorage.getItem(SESSION_MARKER_KEY)) === null) {
        await this.secureStorage.removeItem(SESSION_KEY);
      }
      return this.readSession().catch(async () => {
        await new Promise((resolve) => setTimeout(resolve, READ_RETRY_DELAY_MS));
        return this.readSession();
      });
    });
  }

  saveSession(session: StoredSession): Promise<void> {
    return this.runExclusively(async () => {
      await this.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      await this.keyValueStorage.setItem(SESSION_MARKER_KEY, 'true');
    });
  }

  updateSession(changes: Partial<StoredSession>): Promise<void> {
    return this.runExclusively(async () => {
      const session = await this.readSession();
      if (!session) return;
      await this.secureStorage.setItem(SESSION_KEY, JSON.stringify({ ...session, ...changes }));
    });
  }

  /** Never rejects. Either removal alone prevents the session from being restored. */
  async deleteSession(): Promise<void> {
    await this.runExclusively(() =>
      Promise.allSettled([
        this.secureStorage.removeItem(SESSION_KEY),
        this.keyValueStorage.removeItem(SESSION_MARKER_KEY),
      ]),
    );
  }

  getPendingRevocationToken(): Promise<string | null> {
    return this.runExclusively(() => this.secureStorage.getItem(PENDING_REVOCATION_KEY));
  }

  savePendingRevocationToken(token: string): Promise<void> {
    return this.runExclusively(() => this.secureStorage.setItem(PENDING_REVOCATION_KEY, token));
  }

  deletePendingRevocationToken(token: string): Promise<void> {
    return this.runExclusively(async () => {
      if ((await this.secureStorage.getItem(PENDING_REVOCATION_KEY)) !== token) return;
      await this.secureStorage.removeItem(PENDING_REVOCATION_KEY);
    });
  }

  private async readSession(): Promise<StoredSession | undefined> {
    const text = await this.secureStorage.getItem(SESSION_KEY);
    return text === null ? undefined : parseJson(text, storedSessionSchema);
  }
}
