import { AppState } from 'react-native';
import { appState } from './appState';

test.each([
  ['onForeground', 'active'],
  ['onBackground', 'background'],
  ['onInactive', 'inactive'],
])('%s fires only for the state "%s"', (methodName, expectedState) => {
  const firedStates = [];
  let currentState;
  appState[methodName](() => firedStates.push(currentState));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  for (currentState of ['inactive', 'background', 'active']) {
    emitChange(currentState);
  }

  expect(firedStates).toEqual([expectedState]);
});
