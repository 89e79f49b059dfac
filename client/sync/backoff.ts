const INITIAL_DELAY_MS = 1_000;
const MAX_FOREGROUND_DELAY_MS = 10_000;
const MAX_BACKGROUND_DELAY_MS = 300_000;

/** Returns between half and all of an exponential delay, as `jitter` goes from 0 to 1. */
export function getRetryDelayMs(
  failureCount: number,
  isForeground: boolean,
  jitter: number,
): number {
  const maxDelayMs = isForeground
    ? MAX_FOREGROUND_DELAY_MS
    : MAX_BACKGROUND_DELAY_MS;
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    maxDelayMs,
  );
  return (delayMs * (1 + jitter)) / 2;
}
