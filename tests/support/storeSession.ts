import type { Profile } from '~/store/api';
import { SessionStorage, type StoredSession } from '~/store/session/SessionStorage';

import { buildTokenResponse } from './cannedApi';
import type { FakeServices } from './createFakeServices';

/** Leaves the device as a sign-in during an earlier run of the app would. */
export async function storeSession(
  { secureStorage, keyValueStorage }: FakeServices,
  profile: Profile,
  overrides: Partial<StoredSession> = {},
) {
  const response = buildTokenResponse(profile);
  await new SessionStorage(secureStorage, keyValueStorage).saveSession({
    userId: profile.id,
    tokens: {
      accessToken: response.access_token,
      refreshToken: response.refresh_token,
      expiresAt: Date.now() + response.expires_in * 1000,
    },
    isBiometricUnlockEnabled: false,
    ...overrides,
  });
}
