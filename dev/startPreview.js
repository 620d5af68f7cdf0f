const { startPreviewServer } = require('./preview/startPreviewServer');

const DEFAULT_PORT = 18081;

async function main() {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  console.log('Building the preview. The first build takes a minute or two.');
  const { url } = await startPreviewServer({ port, watchesFiles: true });
  console.log(`Preview: ${url}`);
}

main();
