export type Unsubscribe = () => void;

/** A `denied` permission can be requested again; only the phone's settings change a `blocked` one. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionRequester {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
