import type { Coordinates } from './LocationProvider';

/** Hands over to another app. Each call rejects when the device has no app for it. */
export interface LinkOpener {
  /** `phoneNumber` holds digits and an optional leading plus sign. */
  openDialler(phoneNumber: string): Promise<void>;
  openDirections(destination: Coordinates & { name: string }): Promise<void>;
  openAppSettings(): Promise<void>;
}
