/** Hides the app's content in the system's app switcher. On Android it also blocks screenshots. */
export interface AppSwitcherProtection {
  enable(): Promise<void>;
  disable(): Promise<void>;
}
