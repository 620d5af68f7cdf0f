const mockNativeAdapters = { speechEngine: 'native speech engine' };
const mockRunRegisteredApp = jest.fn();

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('../../src/native/createNativeAdapters', () => ({
  createNativeAdapters: () => mockNativeAdapters,
}));
jest.mock('../../src/registerApp', () => ({
  registerApp: options =>
    require('react-native').AppRegistry.registerRunnable('Saykeep', () =>
      mockRunRegisteredApp(options),
    ),
}));

const MODEL = { sizeBytes: 1234, sha256: 'abcd' };

afterEach(() => jest.restoreAllMocks());

/** Loads the entry and runs the app at once, as the native side does. Resolves with the options of `registerApp`. */
function launchDebugBuild(fetchModelInfo) {
  jest.resetModules();
  jest.spyOn(global, 'fetch').mockImplementation(fetchModelInfo);
  // AppRegistry logs each launch.
  jest.spyOn(console, 'log').mockImplementation();
  return new Promise(resolve => {
    mockRunRegisteredApp.mockImplementation(resolve);
    require('../../dev/nativeEntry');
    require('react-native').AppRegistry.runApplication('Saykeep', {
      rootTag: 1,
    });
  });
}

const launchWithServer = ({ isRealModel }) =>
  launchDebugBuild(async () => ({
    json: async () => ({ model: MODEL, isRealModel }),
  }));

test('a debug build downloads the model that the stand-in server describes', async () => {
  const { config } = await launchWithServer({ isRealModel: true });

  expect(config.voiceModel).toEqual({
    url: 'http://127.0.0.1:18082/voice-model',
    ...MODEL,
  });
});

test('a real model file gets the native speech engine', async () => {
  const { adapters } = await launchWithServer({ isRealModel: true });

  expect(adapters.speechEngine).toBe('native speech engine');
});

test('the stand-in model gets the fake speech engine', async () => {
  const { adapters } = await launchWithServer({ isRealModel: false });

  expect(adapters.speechEngine).toHaveProperty('setPhrase');
});

test('without the stand-in servers, a debug build warns and uses the release configuration', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  const { config } = await launchDebugBuild(() =>
    Promise.reject(new Error('Network request failed')),
  );

  expect(config).toBe(require('../../src/config/appConfig').appConfig);
  expect(warn).toHaveBeenCalledWith(
    expect.stringContaining('npm run dev:servers'),
  );
});
