import { createModelHandler } from '../../../dev/servers/createModelHandler';
import {
  createServicesWithModelServer,
  waitForModelState,
  waitForRequestCount,
} from '../../../test/helpers/modelServer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getState = services => services.voiceModel.store.getState();
const listRequestedRanges = ({ deviceLog }) => deviceLog.listValues('download');

/** Starts the service, and resolves when its first attempt has ended. */
async function runFirstAttempt({ voiceModel }) {
  const stop = voiceModel.start();
  await voiceModel.refreshModel();
  return stop;
}

/** Starts the service, and resolves when its first request is waiting for a server that never responds. */
async function startUnansweredDownload() {
  const services = await createServicesWithModelServer({ requestHandler() {} });
  const stop = services.voiceModel.start();
  await waitForRequestCount(services, 1);
  return { services, stop };
}

describe('resuming', () => {
  test('a paused download retries after 2 s, from the bytes on disk', async () => {
    const services = await createServicesWithModelServer({ fault: 'drop' });
    await runFirstAttempt(services);

    await jest.advanceTimersByTimeAsync(2000);

    expect(listRequestedRanges(services)).toEqual([
      'bytes=0-2097151',
      'bytes=2097152-4194303',
      'bytes=2097152-4194303',
    ]);
  });

  test('an offline phone pauses without a request', async () => {
    const services = await createServicesWithModelServer();
    services.connectivity.setOnline(false);

    await runFirstAttempt(services);

    expect(getState(services)).toMatchObject({
      status: 'paused',
      failureCode: 'offline',
    });
    expect(listRequestedRanges(services)).toEqual([]);
  });

  test('a reconnect resumes without a delay', async () => {
    const services = await createServicesWithModelServer();
    services.connectivity.setOnline(false);
    await runFirstAttempt(services);

    services.connectivity.setOnline(true);

    expect(
      await waitForModelState(services, { status: 'ready' }),
    ).toMatchObject({ isReady: true });
  });

  test('returning to the app after freeing storage resumes', async () => {
    const services = await createServicesWithModelServer();
    services.fileSystem.setFreeBytes(0);
    await runFirstAttempt(services);

    services.fileSystem.setFreeBytes(1e9);
    services.appState.setState('active');

    expect(
      await waitForModelState(services, { status: 'ready' }),
    ).toMatchObject({ failureCode: null });
  });

  test('a checksum error is not retried without the user', async () => {
    const services = await createServicesWithModelServer({ fault: 'corrupt' });
    await runFirstAttempt(services);

    services.appState.setState('active');
    await jest.runAllTimersAsync();

    expect(listRequestedRanges(services)).toHaveLength(3);
  });
});

describe('stalls', () => {
  test('a response that stops at 40% pauses the download there', async () => {
    const services = await createServicesWithModelServer({ fault: 'stall' });
    const attempt = services.voiceModel.refreshModel();
    await waitForRequestCount(services, 2);

    jest.advanceTimersByTime(30_000);
    await attempt;

    expect(getState(services)).toMatchObject({
      status: 'paused',
      failureCode: 'stalled',
      bytesDone: 2097152,
    });
  });

  test('the attempt after a stall waits twice as long', async () => {
    const { services } = await startUnansweredDownload();
    jest.advanceTimersByTime(30_000);
    await services.voiceModel.refreshModel();

    await jest.advanceTimersByTimeAsync(2000 + 59_000);

    expect(getState(services).status).toBe('downloading');
    expect(listRequestedRanges(services)).toHaveLength(2);
  });

  test('time in the background does not count as a stall', async () => {
    const { services } = await startUnansweredDownload();

    services.appState.setState('background');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(getState(services).status).toBe('downloading');
    expect(listRequestedRanges(services)).toHaveLength(1);
  });
});

describe('the Android background task', () => {
  test('runs during the download', async () => {
    const { services } = await startUnansweredDownload();

    expect(services.backgroundTask.isRunning()).toBe(true);
  });

  test.each([
    ['stops when the model is ready', null, false],
    ['stops after an error', 'corrupt', false],
    ['keeps running for the retry after a pause', 'drop', true],
  ])('%s', async (description, fault, expectedIsRunning) => {
    const services = await createServicesWithModelServer({ fault });

    await runFirstAttempt(services);

    expect(services.backgroundTask.isRunning()).toBe(expectedIsRunning);
  });

  test('stops after five minutes offline', async () => {
    const services = await createServicesWithModelServer({ fault: 'drop' });
    await runFirstAttempt(services);
    services.connectivity.setOnline(false);

    await jest.advanceTimersByTimeAsync(300_000);

    expect(services.backgroundTask.isRunning()).toBe(false);
  });

  test('is not started from the background', async () => {
    const services = await createServicesWithModelServer();
    services.appState.setState('background');

    await runFirstAttempt(services);

    expect(services.deviceLog.listValues('error')).toEqual([]);
  });

  test('does not fail the download when the system refuses it', async () => {
    const services = await createServicesWithModelServer();
    jest
      .spyOn(services.backgroundTask, 'start')
      .mockRejectedValue(new Error('Not allowed'));

    await runFirstAttempt(services);

    expect(getState(services).status).toBe('ready');
  });
});

describe('in the background on iOS', () => {
  async function createSuspendedServices(options) {
    const services = await createServicesWithModelServer(options);
    services.backgroundTask.preventsSuspension = false;
    services.appState.setState('background');
    return services;
  }

  test('the last range is requested while the one before it is unfinished', async () => {
    const services = await createSuspendedServices({ fault: 'stall' });

    services.voiceModel.start();
    await waitForRequestCount(services, 3);

    expect(listRequestedRanges(services).slice(1)).toEqual([
      'bytes=2097152-4194303',
      'bytes=4194304-5242879',
    ]);
  });

  test('a server that ignores Range receives one request', async () => {
    const services = await createSuspendedServices({ fault: 'ignoreRange' });

    await runFirstAttempt(services);

    expect(listRequestedRanges(services)).toEqual(['bytes=0-2097151']);
  });

  test('a retry reuses the range that arrived after the failed one', async () => {
    const serveModel = createModelHandler();
    let unansweredRange = 'bytes=2097152-4194303';
    const services = await createSuspendedServices({
      requestHandler: (request, response) =>
        request.headers.range !== unansweredRange &&
        serveModel(request, response),
    });
    const downloadFile = jest.spyOn(services.downloader, 'downloadFile');
    const firstAttempt = services.voiceModel.refreshModel();
    await waitForRequestCount(services, 3);
    await downloadFile.mock.results[2].value;
    services.appState.setState('active');
    await jest.advanceTimersByTimeAsync(60_000);
    await firstAttempt;

    unansweredRange = null;
    await services.voiceModel.refreshModel();

    expect(getState(services).status).toBe('ready');
    expect(listRequestedRanges(services).slice(3)).toEqual([
      'bytes=2097152-4194303',
    ]);
  });
});

describe('the stop function', () => {
  test('ends a running download and leaves no timer', async () => {
    const { services, stop } = await startUnansweredDownload();

    stop();
    await services.voiceModel.refreshModel();

    expect(jest.getTimerCount()).toBe(0);
    expect(services.backgroundTask.isRunning()).toBe(false);
  });

  test('cancels a scheduled retry', async () => {
    const services = await createServicesWithModelServer({ fault: 'drop' });
    const stop = await runFirstAttempt(services);

    stop();

    expect(jest.getTimerCount()).toBe(0);
    expect(services.backgroundTask.isRunning()).toBe(false);
  });

  test('lets the download finish when Android unmounts the app in the background', async () => {
    const services = await createServicesWithModelServer();
    const stop = services.voiceModel.start();
    await waitForRequestCount(services, 1);

    services.appState.setState('background');
    stop();

    expect(
      await waitForModelState(services, { status: 'ready' }),
    ).toMatchObject({ isReady: true });
  });
});
