import { DeviceEventEmitter, NativeModules } from 'react-native';

const nativeModule = {
  init: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNLiveAudioStream = nativeModule;
const { recorder } = require('./recorder');

const emitBytes = bytes =>
  DeviceEventEmitter.emit('data', Buffer.from(bytes).toString('base64'));

afterEach(() => jest.clearAllMocks());

test('every start first initializes mono 16-bit audio at 16 kHz', async () => {
  const options = {
    sampleRate: 16_000,
    channels: 1,
    bitsPerSample: 16,
    bufferSize: 2048,
  };

  await recorder.start(jest.fn());
  await recorder.stop();
  await recorder.start(jest.fn());

  expect(nativeModule.init.mock.calls).toEqual([[options], [options]]);
});

test('data arrives as signed little-endian samples', async () => {
  const onSamples = jest.fn();
  await recorder.start(onSamples);

  emitBytes([0x01, 0x00, 0xff, 0xff, 0x00, 0x80]);

  expect(onSamples).toHaveBeenCalledWith(Int16Array.of(1, -1, -32768));
});

test('data is delivered until the native stop resolves, and not afterwards', async () => {
  const onSamples = jest.fn();
  nativeModule.stop.mockImplementationOnce(async () => emitBytes([1, 0]));
  await recorder.start(onSamples);

  await recorder.stop();
  emitBytes([2, 0]);

  expect(onSamples.mock.calls).toEqual([[Int16Array.of(1)]]);
});

test('start rejects with the native code when the microphone is busy', async () => {
  nativeModule.start.mockRejectedValueOnce({ code: 'start_failed' });

  await expect(recorder.start(jest.fn())).rejects.toEqual({
    code: 'start_failed',
  });
});
