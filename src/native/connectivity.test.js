import NetInfo from '@react-native-community/netinfo';
import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the library’s reachability probe is switched off on import', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.calls[0];

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('isOnline for %j is %s', async (state, expected) => {
  NetInfo.fetch.mockResolvedValue(state);

  expect(await connectivity.isOnline()).toBe(expected);
});

test.each([
  [[true, true], 0],
  [[true, false, true, true], 1],
])(
  'the connection states %j count as %d reconnects',
  (states, expectedCount) => {
    const listener = jest.fn();
    connectivity.onReconnect(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    states.forEach(isConnected => emitState({ isConnected }));

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);
