import type { Unsubscribe } from './types';

/** A hint only: the reported state can lag behind the network, so a request's result outranks it. */
export interface Connectivity {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Re-reads the state; a change reaches the listeners. */
  refresh(): Promise<void>;
}
