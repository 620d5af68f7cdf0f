/** Failures that usually pass by themselves. They pause the download; any other is an error. */
export const TEMPORARY_FAILURE_CODES = ['offline', 'unreachable', 'stalled'];

/** Android's foreground service outlasts this many retries: about four minutes, such as a tunnel. */
export const MAX_BACKGROUND_RETRY_COUNT = 7;

const FIRST_RETRY_DELAY_MS = 2000;
/** Spares the battery while the server is down. */
const MAX_RETRY_DELAY_MS = 300_000;

const FIRST_STALL_TIMEOUT_MS = 30_000;
/** Enough for one chunk at 70 kbit/s. */
const MAX_STALL_TIMEOUT_MS = 240_000;

/** The delay before a retry, after `retryCount` retries that brought no bytes. */
export function getRetryDelayMs(retryCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}

/** Grows with `stallCount`, because on iOS a slow connection looks the same as a stalled one. */
export function getStallTimeoutMs(stallCount) {
  return Math.min(
    FIRST_STALL_TIMEOUT_MS * 2 ** stallCount,
    MAX_STALL_TIMEOUT_MS,
  );
}
