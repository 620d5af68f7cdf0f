import { createDevConfig } from '../../dev/createDevConfig';
import { createModelHandler } from '../../dev/servers/createModelHandler';
import { createStandInModelBytes } from '../../dev/servers/standInModel';
import { createModelStorage } from '../../src/services/voiceModel/createModelStorage';
import { createTestServices } from './createTestServices';
import { serveDuringTest } from './serveDuringTest';

/**
 * Creates test services whose voice model is on a real HTTP server, which closes after the test.
 *
 * @param {{fault?: string, requestHandler?: Function}} [options] `fault` is one of `createModelHandler`.
 */
export async function createServicesWithModelServer({
  fault = null,
  requestHandler = createModelHandler(),
} = {}) {
  const { voiceModel } = createDevConfig(await serveDuringTest(requestHandler));
  const services = await createTestServices({ config: { voiceModel } });
  services.downloader.setServerFault(fault);
  return services;
}

/** Returns an array that receives each later state of the voice model. */
export function recordModelStates(services) {
  const states = [];
  services.voiceModel.store.subscribe(state => states.push(state));
  return states;
}

/** Resolves with the next state of the voice model that has all of `expectedFields`. */
export function waitForModelState(services, expectedFields) {
  return new Promise(resolve => {
    const unsubscribe = services.voiceModel.store.subscribe(state => {
      const entries = Object.entries(expectedFields);
      if (entries.every(([name, value]) => state[name] === value)) {
        unsubscribe();
        resolve(state);
      }
    });
  });
}

/** Resolves once the fake phone has sent `requestCount` download requests in total. */
export function waitForRequestCount({ deviceLog }, requestCount) {
  return new Promise(resolve => {
    deviceLog.onCall(() => {
      if (deviceLog.listValues('download').length === requestCount) {
        resolve();
      }
    });
  });
}

export const listRequestedRanges = ({ deviceLog }) =>
  deviceLog.listValues('download');

export const getModelState = ({ voiceModel }) => voiceModel.store.getState();

/** Resolves with the state in which one attempt ends. */
export async function refreshModel({ voiceModel }) {
  await voiceModel.refreshModel();
  return voiceModel.store.getState();
}

export async function createServicesWithDownloadedModel() {
  const services = await createServicesWithModelServer();
  await refreshModel(services);
  return services;
}

/** Leaves the first `byteCount` bytes of the model on disk, as an interrupted download does. */
export async function writePartialFile(services, byteCount) {
  const storage = createModelStorage(services);
  await storage.createPartialFile();
  await services.fileSystem.writeBytes(
    storage.partialPath,
    createStandInModelBytes().subarray(0, byteCount),
  );
}

const stopFunctions = [];

// A service that kept running would schedule its retry during the next test.
afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

/** Starts the service until the test ends, and returns the function that stops it sooner. */
export function startModelService({ voiceModel }) {
  const stop = voiceModel.start();
  stopFunctions.push(stop);
  return stop;
}

/** Starts the service, and resolves when its first attempt has ended. */
export async function runFirstAttempt(services) {
  const stop = startModelService(services);
  await services.voiceModel.refreshModel();
  return stop;
}

/** Starts the service, and resolves when its first request is waiting for a server that never responds. */
export async function startUnansweredDownload() {
  const services = await createServicesWithModelServer({ requestHandler() {} });
  const stop = startModelService(services);
  await waitForRequestCount(services, 1);
  return { services, stop };
}
