import { restartServices } from '../../../test/helpers/createTestServices';
import { installVoiceModel } from '../../../test/helpers/installVoiceModel';
import {
  createServicesWithDownloadedModel,
  createServicesWithModelServer,
  listRequestedRanges,
  recordModelStates,
  refreshModel,
  writePartialFile,
} from '../../../test/helpers/modelServer';

describe('an installed model', () => {
  test('is ready after a restart without a request', async () => {
    const services = await restartServices(
      await createServicesWithDownloadedModel(),
    );

    expect(await refreshModel(services)).toMatchObject({
      status: 'ready',
      isReady: true,
    });
    expect(listRequestedRanges(services)).toHaveLength(3);
  });

  test.each([
    ['missing', (fileSystem, path) => fileSystem.deletePath(path)],
    [
      'truncated by one byte',
      (fileSystem, path) =>
        fileSystem.writeBytes(path, fileSystem.readBytes(path).subarray(0, -1)),
    ],
  ])('is not ready when its file is %s', async (description, damageFile) => {
    const services = await createServicesWithDownloadedModel();
    await damageFile(services.fileSystem, services.voiceModel.getModelPath());
    services.connectivity.setOnline(false);

    expect(await refreshModel(services)).toMatchObject({
      status: 'paused',
      isReady: false,
      modelPath: null,
      bytesDone: 0,
    });
  });

  test('stays ready throughout a re-download', async () => {
    const services = await createServicesWithDownloadedModel();
    const states = recordModelStates(services);

    await services.voiceModel.downloadModel();

    expect(states.map(state => state.status)).toContain('downloading');
    expect(states.filter(state => !state.isReady)).toEqual([]);
  });

  test('is replaced by a re-download under a new path', async () => {
    const { voiceModel, fileSystem } =
      await createServicesWithDownloadedModel();
    const oldPath = voiceModel.getModelPath();

    await voiceModel.downloadModel();

    expect(voiceModel.getModelPath()).not.toBe(oldPath);
    expect(fileSystem.listAllFiles()).toEqual([voiceModel.getModelPath()]);
  });

  test('survives a re-download with a wrong checksum', async () => {
    const { voiceModel, downloader, fileSystem } =
      await createServicesWithDownloadedModel();
    const modelPath = voiceModel.getModelPath();
    downloader.setServerFault('corrupt');

    await voiceModel.downloadModel();

    expect(voiceModel.store.getState()).toMatchObject({
      status: 'error',
      isReady: true,
      modelPath,
    });
    expect(fileSystem.listAllFiles()).toEqual([modelPath]);
  });

  test('has its interrupted re-download continued after a restart', async () => {
    const services = await createServicesWithDownloadedModel();
    await writePartialFile(services, 4194304);

    await refreshModel(await restartServices(services));

    expect(listRequestedRanges(services).slice(3)).toEqual([
      'bytes=4194304-5242879',
    ]);
  });

  test('works while the different model of an app update downloads', async () => {
    const services = await createServicesWithModelServer({ fault: 'drop' });

    await installVoiceModel(services);

    expect(services.voiceModel.store.getState()).toMatchObject({
      isReady: true,
      status: 'paused',
      bytesDone: 2097152,
    });
  });
});
