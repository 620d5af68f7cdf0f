import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { isStorageFullError } from '../../utils/errors';
import { createModelStorage } from './createModelStorage';
import { DownloadError } from './DownloadError';
import {
  getRetryDelayMs,
  getStallTimeoutMs,
  MAX_BACKGROUND_RETRY_COUNT,
  TEMPORARY_FAILURE_CODES,
} from './retryPolicy';
import { updateModel } from './updateModel';

/**
 * @typedef {object} VoiceModelState
 * @property {boolean} isReady A verified model is on disk. It stays true while another downloads.
 * @property {string|null} modelPath Changes with each download.
 * @property {'checking'|'absent'|'downloading'|'paused'|'verifying'|'ready'|'error'} status
 *   'absent' means that no model is on disk and the build has no URL for one.
 * @property {import('./DownloadError').DownloadErrorCode|'unexpected'|null} failureCode
 * @property {number} bytesDone Counts only bytes that survive a restart.
 * @property {number} bytesTotal
 */

/** Keeps the configured voice model on disk. `store` holds a `VoiceModelState`. */
export function createVoiceModelService(dependencies) {
  const { backgroundTask, connectivity, appState, errors, config } =
    dependencies;
  const storage = createModelStorage(dependencies);
  const store = createStore(() => ({
    isReady: false,
    modelPath: null,
    status: 'checking',
    failureCode: null,
    bytesDone: 0,
    bytesTotal: config.voiceModel.sizeBytes,
  }));
  let isStarted = false;
  let attempt = null;
  let attemptController = null;
  let retryTimer;
  let retryCount = 0;
  let stallCount = 0;

  function updateState(changes) {
    const state = store.getState();
    if (changes.bytesDone > state.bytesDone) {
      retryCount = 0;
    }
    if (!shallow(state, { ...state, ...changes })) {
      store.setState(changes);
    }
  }

  function recordFailure(error) {
    const failureCode = getFailureCode(error);
    if (failureCode === 'unexpected') {
      errors.logError(error);
    }
    if (failureCode === 'stalled') {
      stallCount += 1;
    }
    const isTemporary = TEMPORARY_FAILURE_CODES.includes(failureCode);
    updateState({ status: isTemporary ? 'paused' : 'error', failureCode });
  }

  const stopBackgroundTask = () => backgroundTask.stop().catch(errors.logError);

  function finishAttempt() {
    attempt = null;
    const willRetry = isStarted && store.getState().status === 'paused';
    if (willRetry) {
      retryTimer = setTimeout(refreshModel, getRetryDelayMs(retryCount));
      retryCount += 1;
    }
    if (!willRetry || retryCount > MAX_BACKGROUND_RETRY_COUNT) {
      stopBackgroundTask();
    }
  }

  /** Joins the running attempt, if any. Never rejects: a failure becomes state. */
  function runAttempt({ isForced }) {
    if (!attempt) {
      clearTimeout(retryTimer);
      attemptController = new AbortController();
      const options = {
        isForced,
        updateState,
        signal: attemptController.signal,
        stallTimeoutMs: getStallTimeoutMs(stallCount),
      };
      attempt = updateModel({ ...dependencies, storage }, options)
        .catch(recordFailure)
        .finally(finishAttempt);
    }
    return attempt;
  }

  /** Derives the state from the files on disk, and downloads what is missing. */
  function refreshModel() {
    return runAttempt({ isForced: false });
  }

  /** The user's Try again and Download again: downloads even when a model is installed. */
  function downloadModel() {
    return runAttempt({ isForced: true });
  }

  function refreshAutomatically() {
    // After a checksum error a retry costs the whole download, so the user decides.
    if (store.getState().failureCode !== 'checksum') {
      refreshModel();
    }
  }

  /** Refreshes now, on each reconnect and on each return to the foreground. Returns the function that stops it. */
  function start() {
    isStarted = true;
    refreshModel();
    const subscriptions = [
      connectivity.onReconnect(refreshAutomatically),
      appState.onForeground(refreshAutomatically),
    ];
    return () => {
      isStarted = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(retryTimer);
      if (!attempt) {
        stopBackgroundTask();
      } else if (!appState.isInBackground()) {
        // In the background the attempt runs on: Android unmounts the app when it destroys the activity.
        attemptController.abort();
      }
    };
  }

  return {
    store,
    getModelPath: () => store.getState().modelPath,
    refreshModel,
    downloadModel,
    registerBackgroundHandlers: () => backgroundTask.register(),
    start,
  };
}

function getFailureCode(error) {
  if (error instanceof DownloadError) {
    return error.code;
  }
  return isStorageFullError(error) ? 'storageFull' : 'unexpected';
}
