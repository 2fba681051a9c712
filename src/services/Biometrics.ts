export type BiometricKind = 'face' | 'fingerprint';

export interface Biometrics {
  /** Resolves to `null` when the device has no enrolled biometric. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  /** Shows the system prompt, which falls back to the passcode. Resolves to `false` on cancel. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
}
