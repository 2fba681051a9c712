import type { PermissionRequester } from './types';

export interface Coordinates {
  lat: number;
  lng: number;
}

export type PositionResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'servicesOff' }
  | { status: 'unavailable' };

export interface LocationProvider extends PermissionRequester {
  /**
   * Coordinates are rounded to three decimals. A failure or a timeout resolves to `unavailable`.
   */
  getPosition(): Promise<PositionResult>;
}
