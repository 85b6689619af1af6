const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff, with jitter so that devices do not all reconnect at the same instant. */
export function calculateRetryDelay(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
