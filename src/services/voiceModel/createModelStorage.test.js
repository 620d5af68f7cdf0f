import { STAND_IN_MODEL } from '../../../dev/servers/standInModel';
import { restartServices } from '../../../test/helpers/createTestServices';
import { createServicesWithModelServer } from '../../../test/helpers/modelServer';

/** The directory and the partial file, four writes for each of three chunks, and the rename. */
const DOWNLOAD_WRITE_COUNT = 15;
/** It also deletes the old model. */
const REDOWNLOAD_WRITE_COUNT = DOWNLOAD_WRITE_COUNT + 1;

// The timers of a killed process must not outlive it.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const listIndexes = count => [...Array(count).keys()];

async function restartAndRefresh(services, options) {
  const { voiceModel } = await restartServices(services, options);
  await voiceModel.refreshModel();
  return voiceModel.store.getState();
}

test('the write counts cover every write of a download and a re-download', async () => {
  const { voiceModel, writeFaults } = await createServicesWithModelServer();
  const initialWriteCount = writeFaults.getWriteCount();

  await voiceModel.downloadModel();
  await voiceModel.downloadModel();

  expect(writeFaults.getWriteCount() - initialWriteCount).toBe(
    DOWNLOAD_WRITE_COUNT + REDOWNLOAD_WRITE_COUNT,
  );
});

test.each(listIndexes(DOWNLOAD_WRITE_COUNT))(
  'a download killed at write %i finishes after a restart, with no stray file',
  async writeIndex => {
    const services = await createServicesWithModelServer();
    const crash = services.writeFaults.crashAtWrite(writeIndex);
    services.voiceModel.refreshModel();
    await crash;

    const { status, modelPath } = await restartAndRefresh(services);

    expect(status).toBe('ready');
    expect(services.fileSystem.listAllFiles()).toEqual([modelPath]);
  },
);

test.each(listIndexes(REDOWNLOAD_WRITE_COUNT))(
  'a re-download killed at write %i leaves a model that works offline',
  async writeIndex => {
    const services = await createServicesWithModelServer();
    await services.voiceModel.refreshModel();
    const crash = services.writeFaults.crashAtWrite(writeIndex);
    services.voiceModel.downloadModel();
    await crash;
    services.connectivity.setOnline(false);

    const { modelPath } = await restartAndRefresh(services);

    expect(await services.fileSystem.computeSha256(modelPath)).toBe(
      STAND_IN_MODEL.sha256,
    );
  },
);

test.each(listIndexes(DOWNLOAD_WRITE_COUNT))(
  'a failure of write %i is an error that a retry recovers from',
  async writeIndex => {
    const { voiceModel, writeFaults } = await createServicesWithModelServer();
    writeFaults.failWrite(writeIndex);

    await voiceModel.refreshModel();
    expect(voiceModel.store.getState()).toMatchObject({
      status: 'error',
      failureCode: 'unexpected',
      isReady: false,
    });

    await voiceModel.downloadModel();
    expect(voiceModel.store.getState().status).toBe('ready');
  },
);

test('too little free space is an error before any request', async () => {
  const { voiceModel, fileSystem, deviceLog } =
    await createServicesWithModelServer();
  fileSystem.setFreeBytes(STAND_IN_MODEL.sizeBytes);

  await voiceModel.refreshModel();

  expect(voiceModel.store.getState()).toMatchObject({
    status: 'error',
    failureCode: 'storageFull',
  });
  expect(deviceLog.listValues('download')).toEqual([]);
});

test.each([
  ['a write reports it', ({ writeFaults }) => writeFaults.fillDisk()],
  [
    'only the free space shows it',
    ({ fileSystem }) => fileSystem.setFreeBytes(0),
  ],
])(
  'a disk that fills after the first chunk is an error when %s',
  async (description, fillDisk) => {
    const services = await createServicesWithModelServer();
    const { store, refreshModel } = services.voiceModel;
    store.subscribe(({ bytesDone }) => bytesDone > 0 && fillDisk(services));

    await refreshModel();

    expect(store.getState()).toMatchObject({
      status: 'error',
      failureCode: 'storageFull',
      bytesDone: 2097152,
    });
  },
);

test('the partial file of a model that is no longer configured is not continued', async () => {
  const services = await createServicesWithModelServer({ fault: 'drop' });
  await services.voiceModel.refreshModel();
  services.connectivity.setOnline(false);
  const voiceModel = { ...services.config.voiceModel, sha256: 'f'.repeat(64) };

  const state = await restartAndRefresh(services, { config: { voiceModel } });

  expect(state.bytesDone).toBe(0);
  expect(services.fileSystem.listAllFiles()).toEqual([
    `/app/documents/voice-model/${voiceModel.sha256}.partial`,
  ]);
});
