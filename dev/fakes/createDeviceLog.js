import { createEmitter } from '../../src/utils/createEmitter';

/** Records the calls that would leave the app on a phone, for tests and the preview's panel. */
export function createDeviceLog() {
  const calls = [];
  const newCalls = createEmitter();

  return {
    record(name, value) {
      calls.push({ name, value });
      newCalls.emit({ name, value });
    },
    /** The values recorded under `name`, oldest first. */
    listValues: name =>
      calls.filter(call => call.name === name).map(call => call.value),
    onCall: newCalls.subscribe,
  };
}
