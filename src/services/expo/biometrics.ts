import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import type { Biometrics } from '~/services/Biometrics';

export const biometrics: Biometrics = {
  async getEnrolledKind() {
    if (!(await isEnrolledAsync())) return null;
    const supportedTypes = await supportedAuthenticationTypesAsync();
    return supportedTypes.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  async authenticate({ message, cancelLabel }) {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: false,
    });
    return result.success;
  },
};
