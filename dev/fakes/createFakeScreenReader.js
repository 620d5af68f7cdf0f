import { createEmitter } from '../../src/utils/createEmitter';

export function createFakeScreenReader({ deviceLog }) {
  const changes = createEmitter();
  let isEnabled = false;

  return {
    isEnabled: async () => isEnabled,
    announce: message => deviceLog.record('announce', message),
    focus() {},
    onChange: changes.subscribe,
    setEnabled(value) {
      isEnabled = value;
      changes.emit(value);
    },
  };
}
