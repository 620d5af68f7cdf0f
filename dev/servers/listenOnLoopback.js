import { once } from 'events';
import http from 'http';

const HOST = '127.0.0.1';

/**
 * Serves `requestHandler` on this computer only. Port 0 takes a free port.
 *
 * @returns {Promise<{origin: string, close: () => Promise<void>}>}
 */
export async function listenOnLoopback(requestHandler, port = 0) {
  const server = http.createServer(requestHandler).listen(port, HOST);
  await once(server, 'listening');
  return {
    origin: `http://${HOST}:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
