import { createDevConfig } from '../../dev/createDevConfig';
import { createModelHandler } from '../../dev/servers/createModelHandler';
import { listenOnLoopback } from '../../dev/servers/listenOnLoopback';
import { createTestServices } from './createTestServices';

const openServers = [];

afterEach(() =>
  Promise.all(openServers.splice(0).map(server => server.close())),
);

/**
 * Creates test services whose voice model is on a real HTTP server, which closes after the test.
 *
 * @param {{fault?: string, requestHandler?: Function}} [options] `fault` is one of `createModelHandler`.
 */
export async function createServicesWithModelServer({
  fault = null,
  requestHandler = createModelHandler(),
} = {}) {
  const server = await listenOnLoopback(requestHandler);
  openServers.push(server);
  const { voiceModel } = createDevConfig(server.origin);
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
