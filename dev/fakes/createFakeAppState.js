import { createEmitter } from '../../src/utils/createEmitter';

export function createFakeAppState() {
  const emitters = {
    active: createEmitter(),
    inactive: createEmitter(),
    background: createEmitter(),
  };
  let currentState = 'active';

  return {
    isInBackground: () => currentState === 'background',
    onForeground: emitters.active.subscribe,
    onBackground: emitters.background.subscribe,
    onInactive: emitters.inactive.subscribe,
    /** @param {'active'|'inactive'|'background'} state */
    setState(state) {
      currentState = state;
      emitters[state].emit();
    },
  };
}
