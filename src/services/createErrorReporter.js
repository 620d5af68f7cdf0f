import { createEmitter } from '../utils/createEmitter';
import { getUserMessage, UserFacingError } from '../utils/errors';

/** Logs unexpected errors, and tells the user about failures that have no form to show them in. */
export function createErrorReporter(logger) {
  const messages = createEmitter();

  /** Logs `error` if it is unexpected, and returns its description in the user's words. */
  function describeError(error, fallbackMessage) {
    if (!(error instanceof UserFacingError)) {
      logger.logError(error);
    }
    return getUserMessage(error, fallbackMessage);
  }

  /** `describeError`, shown as a toast. */
  function reportError(error, fallbackMessage) {
    messages.emit(describeError(error, fallbackMessage));
  }

  /** Runs a task that nobody awaits. A failure is reported, so the promise never rejects. */
  async function runInBackground(task, fallbackMessage) {
    try {
      await task();
    } catch (error) {
      reportError(error, fallbackMessage);
    }
  }

  return {
    logError: error => logger.logError(error),
    describeError,
    reportError,
    runInBackground,
    onMessage: messages.subscribe,
  };
}
