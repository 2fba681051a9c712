export interface CrashReporter {
  /** Never throws. The report carries the error's type and stack frames, but not its message. */
  reportError(error: unknown): void;
}
