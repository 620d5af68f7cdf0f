import { isStorageFullError } from '../../utils/errors';
import { DownloadError } from './DownloadError';

/** How the native downloaders word a failure to write the target file. */
const WRITE_FAILURE_PATTERN =
  /I\/O error|EROFS|ENOENT|cannot (create|write to) file/i;

const isWriteFailure = error =>
  isStorageFullError(error) || WRITE_FAILURE_PATTERN.test(error.message);

/**
 * The requests of one download attempt. All of them fail when `signal` aborts,
 * or when none shows activity for `stallTimeoutMs`. Call `close` afterwards.
 */
export function createRequestGroup(
  { downloader, appState, connectivity },
  { signal, stallTimeoutMs },
) {
  const controller = new AbortController();
  const abortRequests = () => controller.abort();
  let activeRequestCount = 0;
  let hasStalled = false;
  let stallTimer;

  function restartStallTimer() {
    clearTimeout(stallTimer);
    // A timer that is set while iOS suspends the app would fire as soon as it wakes.
    if (activeRequestCount === 0 || appState.isInBackground()) {
      return;
    }
    // iOS reports only the start and end of a range, and concurrent requests share the bandwidth.
    stallTimer = setTimeout(() => {
      hasStalled = true;
      abortRequests();
    }, stallTimeoutMs * activeRequestCount);
  }

  async function getNetworkErrorCode() {
    if (!(await connectivity.isOnline())) {
      return 'offline';
    }
    return hasStalled ? 'stalled' : 'unreachable';
  }

  /** `downloader.downloadFile`, with a `DownloadError` for a network failure. */
  async function downloadFile(request) {
    activeRequestCount += 1;
    restartStallTimer();
    try {
      return await downloader.downloadFile({
        ...request,
        signal: controller.signal,
        onActivity: restartStallTimer,
      });
    } catch (error) {
      throw isWriteFailure(error)
        ? error
        : new DownloadError(await getNetworkErrorCode(), error);
    } finally {
      activeRequestCount -= 1;
      restartStallTimer();
    }
  }

  const subscriptions = [
    appState.onForeground(restartStallTimer),
    appState.onBackground(restartStallTimer),
  ];
  signal.addEventListener('abort', abortRequests);
  if (signal.aborted) {
    abortRequests();
  }

  function close() {
    subscriptions.forEach(unsubscribe => unsubscribe());
    abortRequests();
  }

  return { downloadFile, close };
}
