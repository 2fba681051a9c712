const INITIAL_DELAY_MS = 2_000;

/** The delay after `failureCount` consecutive failures: 2 s, 4 s, 8 s, up to `maxDelayMs`. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}
