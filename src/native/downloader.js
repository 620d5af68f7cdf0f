import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

/** The library's default of 5 s is too short for a weak mobile signal. Android only. */
const CONNECTION_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 30_000;
/** Without an interval, Android sends an event for every 8 KB. */
const PROGRESS_INTERVAL_MS = 1000;
/** Time for the caller to process the file before iOS suspends the app again. iOS allows about 30 s. */
const SUSPENSION_DELAY_MS = 10_000;

/** iOS wakes the app for a finished request, and expects to be told when it may suspend it. */
function scheduleCompletionHandler(jobId) {
  if (Platform.OS === 'ios') {
    setTimeout(() => RNFS.completeHandlerIOS(jobId), SUSPENSION_DELAY_MS);
  }
}

export const downloader = {
  /**
   * Sends one GET request. A 2xx response replaces the file at `targetPath`; any
   * other leaves it alone. Rejects when the connection fails or `signal` aborts.
   * `onActivity` reports arriving bytes, but on iOS only the first of a 206 response.
   *
   * @param {{url: string, headers: object, targetPath: string, signal: AbortSignal, onActivity: () => void}} request
   * @returns {Promise<{statusCode: number}>}
   */
  async downloadFile({ url, headers, targetPath, signal, onActivity }) {
    if (signal.aborted) {
      throw new Error(`Download of ${url} was aborted before it began`);
    }
    // On iOS the library's promise never settles after a stop or a lost connection that left resume data.
    let interrupt;
    const interruption = new Promise((resolve, reject) => {
      interrupt = () => reject(new Error(`Download of ${url} was interrupted`));
    });
    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile: targetPath,
      headers,
      background: true,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS sends `progress` only when `begin` is set too.
      begin: () => onActivity(),
      progress: () => onActivity(),
      resumable: interrupt,
    });

    function stopJob() {
      RNFS.stopDownload(jobId);
      interrupt();
    }

    signal.addEventListener('abort', stopJob);
    try {
      const { statusCode } = await Promise.race([promise, interruption]);
      return { statusCode };
    } finally {
      signal.removeEventListener('abort', stopJob);
      scheduleCompletionHandler(jobId);
    }
  },
};
