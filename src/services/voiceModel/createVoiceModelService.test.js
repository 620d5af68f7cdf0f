import {
  createServicesWithModelServer,
  getModelState,
  listRequestedRanges,
  runFirstAttempt,
  startUnansweredDownload,
  waitForModelState,
  waitForRequestCount,
} from '../../../test/helpers/modelServer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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

    expect(getModelState(services)).toMatchObject({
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

    expect(getModelState(services)).toMatchObject({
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

    expect(getModelState(services).status).toBe('downloading');
    expect(listRequestedRanges(services)).toHaveLength(2);
  });

  test('time in the background does not count as a stall', async () => {
    const { services } = await startUnansweredDownload();

    services.appState.setState('background');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(getModelState(services).status).toBe('downloading');
    expect(listRequestedRanges(services)).toHaveLength(1);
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
