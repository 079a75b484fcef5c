const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns the exponential backoff after `failureCount` consecutive failures, with jitter of up to half. */
export function computeRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1)) * (1 - Math.random() / 2);
}
