import connect from 'connect';
import { createDevConfig } from '../../dev/createDevConfig';
import { createFakeOrganizer } from '../../dev/fakes/createFakeOrganizer';
import { createOrganizerHandler } from '../../dev/servers/createOrganizerHandler';
import { createFaultSettings } from '../../dev/servers/organizerFaults';
import { createEmitter } from '../../src/utils/createEmitter';
import { createTestServices } from './createTestServices';
import { serveDuringTest } from './serveDuringTest';

/** Starts the stand-in language model server, which records the `requests` that it receives. */
export async function startOrganizerServer() {
  const organizer = createFakeOrganizer();
  const requests = [];
  const arrivals = createEmitter();
  arrivals.subscribe(request => requests.push(request));
  const origin = await serveDuringTest(
    connect().use(
      '/v1',
      createOrganizerHandler({ organizer, onRequest: arrivals.emit }),
    ),
  );
  const isPost = request => request.method === 'POST';

  return {
    origin,
    organizer,
    requests,
    getLastPost: () => requests.findLast(isPost),
    /** The data of the last prompt: its user message, parsed. */
    getLastInput: () =>
      JSON.parse(
        JSON.parse(requests.findLast(isPost).body).messages.at(-1).content,
      ),
    waitForPost: () =>
      new Promise(resolve =>
        arrivals.subscribe(request => isPost(request) && resolve(request)),
      ),
  };
}

/**
 * Creates test services in Server mode, whose real client reaches the returned `server` over HTTP.
 *
 * @param {{fault?: string}} [options] `fault` is one of `ORGANIZER_FAULTS`.
 */
export async function createServicesWithOrganizerServer({ fault } = {}) {
  const server = await startOrganizerServer();
  const { organizer, allowedServerSchemes } = createDevConfig(server.origin);
  const config = { organizer, allowedServerSchemes };
  const services = await createTestServices({
    config,
    settings: {
      organizerMode: 'server',
      ...(fault && createFaultSettings(config, fault)),
    },
  });
  return { services, server };
}
