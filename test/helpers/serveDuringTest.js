import { listenOnLoopback } from '../../dev/servers/listenOnLoopback';

const openServers = [];

afterEach(() =>
  Promise.all(openServers.splice(0).map(server => server.close())),
);

/** Serves `requestHandler` on loopback until the test ends, and resolves with its origin. */
export async function serveDuringTest(requestHandler) {
  const server = await listenOnLoopback(requestHandler);
  openServers.push(server);
  return server.origin;
}
