import path from 'path';
import { createConnectMiddleware } from 'metro';
import serveStatic from 'serve-static';
import { createStandInApp } from '../servers/createStandInApp';
import { listenOnLoopback } from '../servers/listenOnLoopback';
import metroConfig from './metro.config';

const BUNDLE_PATH = '/dev/previewEntry.bundle?platform=web';

const serveDirectory = directory =>
  serveStatic(path.join(metroConfig.projectRoot, directory));

/**
 * Serves the browser preview and the stand-in servers on one origin, and resolves
 * once the bundle is built.
 *
 * @returns {Promise<{url: string, close: () => Promise<void>}>}
 */
export async function startPreviewServer({ port, watchesFiles }) {
  const app = createStandInApp()
    .use(serveDirectory('dev/preview/public'))
    .use('/fonts', serveDirectory('src/assets/fonts'))
    .use('/sql.js', serveDirectory('node_modules/sql.js/dist'));
  const server = await listenOnLoopback(app, port);
  const metro = await createConnectMiddleware(metroConfig, {
    watch: watchesFiles,
  });
  app.use(metro.middleware);
  const close = () => Promise.all([server.close(), metro.end()]);

  const response = await fetch(server.origin + BUNDLE_PATH);
  const body = await response.text();
  if (!response.ok) {
    await close();
    throw new Error(
      `The preview bundle failed to build: ${JSON.parse(body).message}`,
    );
  }
  return { url: `${server.origin}/`, close };
}
