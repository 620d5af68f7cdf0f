import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';

const DEFAULT_FAILURE_MESSAGE = 'That couldn’t be saved. Try again.';

/**
 * Wraps the async handler of a control. `run` ignores a second tap while the
 * first is running, and never rejects: a failure becomes a toast or, with
 * `isInline`, an `errorMessage` for a form to show.
 *
 * @param {(...parameters: any[]) => Promise<void>} action
 * @param {{failureMessage?: string, isInline?: boolean}} [options]
 *   `failureMessage` describes an unexpected error.
 */
export function useAction(
  action,
  { failureMessage = DEFAULT_FAILURE_MESSAGE, isInline = false } = {},
) {
  const { errors } = useServices();
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function run(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...parameters);
    } catch (error) {
      if (isInline) {
        setErrorMessage(errors.describeError(error, failureMessage));
      } else {
        errors.reportError(error, failureMessage);
      }
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return {
    run,
    isRunning,
    errorMessage,
    clearError: () => setErrorMessage(null),
  };
}
