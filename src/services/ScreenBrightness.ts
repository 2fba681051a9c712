/** Calls apply in order, are safe to repeat, and never reject. */
export interface ScreenBrightness {
  maximize(): Promise<void>;
  /** Returns to the brightness that `maximize` found. */
  restore(): Promise<void>;
}
