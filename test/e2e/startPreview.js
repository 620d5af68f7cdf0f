import { startPreviewServer } from '../../dev/preview/startPreviewServer';

export default async function startPreview() {
  global.previewServer = await startPreviewServer({
    port: 0,
    watchesFiles: false,
  });
  process.env.PREVIEW_URL = global.previewServer.url;
}
