import { OrganizerError } from '../../api/OrganizerError';
import { ORGANIZER_TIMEOUT_MS } from '../../constants/limits';

/**
 * @typedef {object} Organizer
 * @property {(text: string, notebookNames: string[], recentNotes: {id: string, title: string}[],
 *   context: {capturedAt: number, filingExamples?: object[], signal?: AbortSignal}) => Promise<object>} organize
 * @property {(stats: object, context: {signal?: AbortSignal}) => Promise<object>} review
 */

/**
 * Runs `request` with the organizer that Settings selects. It rejects with an
 * `OrganizerError`, and aborts `signal`, after the timeout or when AI organizing
 * is switched off or changes mode. Load the request's data inside `request`, by
 * `isRemote`, so that data selected for the phone never reaches a server.
 *
 * @param {(call: {organizer: Organizer, isRemote: boolean, signal: AbortSignal}) => Promise<T>} request
 * @returns {Promise<T>}
 * @template T
 */
export async function callOrganizer(
  { settings, connectivity, organizers },
  request,
) {
  const { aiEnabled, organizerMode } = settings.get();
  if (!aiEnabled) {
    throw new OrganizerError('cancelled');
  }
  const isRemote = organizerMode === 'server';
  const isOffline = async () => isRemote && !(await connectivity.isOnline());
  const interruption = watchForInterruption(settings, organizerMode);

  async function sendRequest() {
    if (await isOffline()) {
      throw new OrganizerError('offline');
    }
    return request({
      organizer: organizers[organizerMode],
      isRemote,
      signal: interruption.signal,
    });
  }

  try {
    return await Promise.race([interruption.rejection, sendRequest()]);
  } catch (error) {
    const isNetworkFailure =
      error.code === 'unreachable' || error.code === 'timeout';
    throw isNetworkFailure && (await isOffline())
      ? new OrganizerError('offline', error)
      : error;
  } finally {
    interruption.stopWatching();
  }
}

function watchForInterruption(settings, organizerMode) {
  const controller = new AbortController();
  let timer;
  let unsubscribe;

  const rejection = new Promise((resolve, reject) => {
    function interrupt(code) {
      reject(new OrganizerError(code));
      controller.abort();
    }
    timer = setTimeout(() => interrupt('timeout'), ORGANIZER_TIMEOUT_MS);
    unsubscribe = settings.store.subscribe(current => {
      if (!current.aiEnabled || current.organizerMode !== organizerMode) {
        interrupt('cancelled');
      }
    });
  });

  function stopWatching() {
    clearTimeout(timer);
    unsubscribe();
  }

  return { signal: controller.signal, rejection, stopWatching };
}
