import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createTestAdapters } from '../helpers/createTestServices';
import { dictate } from '../helpers/dictate';
import { pressControl, renderApp } from '../helpers/renderApp';
import { createVoiceServices } from '../helpers/speech';

// As on iOS, these have no `isInternetReachable`, which by default makes NetInfo probe a host.
const WIFI_STATE = { type: 'wifi', isConnected: true };
const AIRPLANE_MODE_STATE = { type: 'none', isConnected: false };
const TEXT =
  'Return the library books and ask if the Lisbon guide is back on the shelf yet';

NativeModules.RNCNetInfo = {
  configure() {},
  getCurrentState: async () => WIFI_STATE,
  addListener() {},
  removeListeners() {},
};
const { connectivity } = require('../../src/native/connectivity');

const setNetworkState = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

/** Stands in for both of the app's ways to the network: axios, and the `fetch` of NetInfo's probe. */
const sendRequest = jest.fn(() => Promise.reject(new Error('Network Error')));
global.fetch = sendRequest;
axios.defaults.adapter = sendRequest;

/** Starts online and in Server mode, with the real connectivity adapter and library. */
async function renderServerModeApp() {
  sendRequest.mockClear();
  setNetworkState(WIFI_STATE);
  return renderApp(
    await createVoiceServices({
      adapters: { ...(await createTestAdapters()), connectivity },
      config: {
        organizer: {
          url: 'https://organizer.invalid/v1/chat/completions',
          model: 'model',
        },
        defaultOrganizerMode: 'server',
      },
    }),
  );
}

test.each([
  ['in airplane mode', AIRPLANE_MODE_STATE],
  ['on Wi-Fi', WIFI_STATE],
])(
  'acceptance 7: with AI off and %s, a dictation goes to Inbox with a truncated title and no request',
  async (_, networkState) => {
    const services = await renderServerModeApp();
    await pressControl('Settings');
    await pressControl('AI organizing');
    await pressControl('Back');
    setNetworkState(networkState);

    await dictate(services, TEXT);

    expect(await screen.findByText('Saved to Inbox')).toBeOnTheScreen();
    expect(
      await screen.findByText(
        'Return the library books and ask if the Lisbon guide is bac…',
      ),
    ).toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
  },
);

test('with AI left on, the same dictation makes a request', async () => {
  const services = await renderServerModeApp();

  await dictate(services, TEXT);

  await waitFor(() => expect(sendRequest).toHaveBeenCalledTimes(1));
});
