import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { downloader } from './downloader';

jest.mock('react-native-fs', () => ({
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  completeHandlerIOS: jest.fn(),
}));

const JOB_ID = 7;
const NEVER_SETTLES = new Promise(() => {});

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

function startDownload(libraryPromise, controller = new AbortController()) {
  RNFS.downloadFile.mockReturnValue({ jobId: JOB_ID, promise: libraryPromise });
  const onActivity = jest.fn();
  const result = downloader.downloadFile({
    url: 'https://models.example/base.bin',
    headers: { Range: 'bytes=0-99' },
    targetPath: '/documents/chunk',
    signal: controller.signal,
    onActivity,
  });
  return { result, controller, onActivity };
}

const getLibraryOptions = () => RNFS.downloadFile.mock.lastCall[0];

test('downloadFile sends the headers in a background session', () => {
  startDownload(NEVER_SETTLES);

  expect(getLibraryOptions()).toMatchObject({
    fromUrl: 'https://models.example/base.bin',
    toFile: '/documents/chunk',
    headers: { Range: 'bytes=0-99' },
    background: true,
  });
});

test.each([206, 416])(
  'downloadFile resolves with status %i',
  async statusCode => {
    const { result } = startDownload(
      Promise.resolve({ jobId: JOB_ID, statusCode }),
    );

    expect(await result).toEqual({ statusCode });
  },
);

test.each(['begin', 'progress'])('a %s event counts as activity', eventName => {
  const { onActivity } = startDownload(NEVER_SETTLES);

  getLibraryOptions()[eventName]({ jobId: JOB_ID });

  expect(onActivity).toHaveBeenCalledTimes(1);
});

test('downloadFile passes on the rejection of the library', async () => {
  const { result } = startDownload(Promise.reject(new Error('ENOSPC')));

  await expect(result).rejects.toThrow('ENOSPC');
});

test('a resumable event rejects although the library promise never settles', async () => {
  const { result } = startDownload(NEVER_SETTLES);

  getLibraryOptions().resumable({ jobId: JOB_ID });

  await expect(result).rejects.toThrow('interrupted');
});

test('an abort stops the job and rejects although the library promise never settles', async () => {
  const { result, controller } = startDownload(NEVER_SETTLES);

  controller.abort();

  await expect(result).rejects.toThrow('interrupted');
  expect(RNFS.stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('an aborted signal starts no job', async () => {
  const controller = new AbortController();
  controller.abort();

  const { result } = startDownload(NEVER_SETTLES, controller);

  await expect(result).rejects.toThrow('aborted');
  expect(RNFS.downloadFile).not.toHaveBeenCalled();
});

test('the completion handler, which only iOS has, is called 10 s after the response', async () => {
  await startDownload(Promise.resolve({ statusCode: 206 })).result;
  expect(RNFS.completeHandlerIOS).not.toHaveBeenCalled();

  jest.advanceTimersByTime(10_000);

  expect(RNFS.completeHandlerIOS.mock.calls).toEqual(
    Platform.select({ ios: [[JOB_ID]], android: [] }),
  );
});
