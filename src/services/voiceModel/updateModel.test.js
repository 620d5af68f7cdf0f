import { createModelHandler } from '../../../dev/servers/createModelHandler';
import { STAND_IN_MODEL } from '../../../dev/servers/standInModel';
import { createTestServices } from '../../../test/helpers/createTestServices';
import {
  createServicesWithDownloadedModel,
  createServicesWithModelServer,
  listRequestedRanges,
  recordModelStates,
  refreshModel,
  writePartialFile,
} from '../../../test/helpers/modelServer';
import { createModelStorage } from './createModelStorage';

const createFixedHandler = (statusCode, body) => (request, response) =>
  response.writeHead(statusCode).end(body);

describe('a first download', () => {
  test('requests the model in ranges of 2 MiB', async () => {
    const services = await createServicesWithDownloadedModel();

    expect(listRequestedRanges(services)).toEqual([
      'bytes=0-2097151',
      'bytes=2097152-4194303',
      'bytes=4194304-5242879',
    ]);
  });

  test('reports committed bytes, then verifies, then is ready', async () => {
    const services = await createServicesWithModelServer();
    const states = recordModelStates(services);

    await refreshModel(services);

    const steps = states.map(state => `${state.status} ${state.bytesDone}`);
    expect([...new Set(steps)]).toEqual([
      'downloading 0',
      'downloading 2097152',
      'downloading 4194304',
      'downloading 5242880',
      'verifying 5242880',
      'ready 5242880',
    ]);
  });

  test('leaves only the verified model on disk', async () => {
    const { fileSystem, voiceModel } =
      await createServicesWithDownloadedModel();
    const modelPath = voiceModel.getModelPath();

    expect(fileSystem.listAllFiles()).toEqual([modelPath]);
    expect(await fileSystem.computeSha256(modelPath)).toBe(
      STAND_IN_MODEL.sha256,
    );
  });

  test('is not repeated by a second tap', async () => {
    const services = await createServicesWithModelServer();
    const { downloadModel } = services.voiceModel;

    await Promise.all([downloadModel(), downloadModel()]);

    expect(listRequestedRanges(services)).toHaveLength(3);
  });

  test('continues from the last byte of a partly written chunk', async () => {
    const services = await createServicesWithModelServer();
    await writePartialFile(services, 3_000_001);

    expect(await refreshModel(services)).toMatchObject({ status: 'ready' });
    expect(listRequestedRanges(services)).toEqual([
      'bytes=3000001-4194303',
      'bytes=4194304-5242879',
    ]);
  });

  test('is verified offline when every byte is on disk', async () => {
    const services = await createServicesWithModelServer();
    await writePartialFile(services, STAND_IN_MODEL.sizeBytes);
    services.connectivity.setOnline(false);

    expect(await refreshModel(services)).toMatchObject({ status: 'ready' });
  });

  test('does not start in a build with no URL', async () => {
    const services = await createTestServices({
      config: { voiceModel: { url: null, sizeBytes: 0, sha256: null } },
    });

    expect(await refreshModel(services)).toMatchObject({
      status: 'absent',
      isReady: false,
    });
  });
});

describe('server failures', () => {
  test('a dropped connection pauses and keeps the committed bytes', async () => {
    const services = await createServicesWithModelServer({ fault: 'drop' });

    expect(await refreshModel(services)).toMatchObject({
      status: 'paused',
      failureCode: 'unreachable',
      bytesDone: 2097152,
    });
  });

  test('the whole file from a server that ignores Range replaces the partial file', async () => {
    const services = await createServicesWithModelServer({
      fault: 'ignoreRange',
    });
    await writePartialFile(services, 1000);

    expect(await refreshModel(services)).toMatchObject({ status: 'ready' });
    expect(listRequestedRanges(services)).toEqual(['bytes=1000-2097151']);
  });

  test.each([
    [503, 'paused', 'unreachable'],
    [429, 'paused', 'unreachable'],
    [404, 'error', 'badResponse'],
    [200, 'error', 'badResponse'],
    [206, 'error', 'badResponse'],
  ])(
    'a web page with status %i ends as %s (%s) and leaves the partial file alone',
    async (statusCode, status, failureCode) => {
      const services = await createServicesWithModelServer({
        requestHandler: createFixedHandler(statusCode, '<html></html>'),
      });
      const { getSize, partialPath } = createModelStorage(services);
      await writePartialFile(services, 1000);

      expect(await refreshModel(services)).toMatchObject({
        status,
        failureCode,
      });
      expect(await getSize(partialPath)).toBe(1000);
    },
  );

  test('a 416 from a shorter hosted file discards the partial file', async () => {
    const services = await createServicesWithModelServer({
      requestHandler: createModelHandler(Buffer.alloc(500)),
    });
    await writePartialFile(services, 1000);

    expect(await refreshModel(services)).toMatchObject({
      status: 'error',
      failureCode: 'badResponse',
    });
    expect(services.fileSystem.listAllFiles()).toEqual([]);
  });

  test('a wrong checksum is an error and leaves no file', async () => {
    const services = await createServicesWithModelServer({ fault: 'corrupt' });

    expect(await refreshModel(services)).toMatchObject({
      status: 'error',
      failureCode: 'checksum',
      isReady: false,
    });
    expect(services.fileSystem.listAllFiles()).toEqual([]);
  });
});
