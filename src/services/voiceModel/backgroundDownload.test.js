import { createModelHandler } from '../../../dev/servers/createModelHandler';
import {
  createServicesWithModelServer,
  getModelState,
  listRequestedRanges,
  runFirstAttempt,
  startModelService,
  startUnansweredDownload,
  waitForRequestCount,
} from '../../../test/helpers/modelServer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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

    expect(getModelState(services).status).toBe('ready');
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

    startModelService(services);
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

    expect(getModelState(services).status).toBe('ready');
    expect(listRequestedRanges(services).slice(3)).toEqual([
      'bytes=2097152-4194303',
    ]);
  });
});
