import type { Unsubscribe } from './types';

/** `inactive` occurs on iOS only: in the app switcher and behind a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
