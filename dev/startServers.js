const { createHash } = require('crypto');
const fs = require('fs');
const { parseArgs } = require('util');
const connect = require('connect');
const { DEV_SERVERS_PORT } = require('./createDevConfig');
const { createModelHandler } = require('./servers/createModelHandler');
const { createStandInApp } = require('./servers/createStandInApp');
const { listenOnLoopback } = require('./servers/listenOnLoopback');
const { createStandInModelBytes } = require('./servers/standInModel');

/** Usage: npm run dev:servers -- [--model <ggmlFile>] */
async function main() {
  const { values } = parseArgs({ options: { model: { type: 'string' } } });
  const isRealModel = values.model !== undefined;
  const modelBytes = isRealModel
    ? fs.readFileSync(values.model)
    : createStandInModelBytes();
  const model = {
    sizeBytes: modelBytes.length,
    sha256: createHash('sha256').update(modelBytes).digest('hex'),
  };

  const app = connect()
    .use('/model-info', (request, response) =>
      response.end(JSON.stringify({ model, isRealModel })),
    )
    .use('/voice-model', createModelHandler(modelBytes))
    .use(createStandInApp());
  const { origin } = await listenOnLoopback(app, DEV_SERVERS_PORT);

  console.log(`Stand-in servers: ${origin}`);
  console.log(`Voice model: ${values.model ?? 'stand-in, with fake speech'}`);
  console.log(`  sizeBytes: ${model.sizeBytes}\n  sha256: ${model.sha256}`);
  console.log(
    `For Android, run: adb reverse tcp:${DEV_SERVERS_PORT} tcp:${DEV_SERVERS_PORT}`,
  );
}

main();
