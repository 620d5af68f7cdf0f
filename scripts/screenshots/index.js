const path = require('path');
const { parseArgs } = require('util');
const { startPreviewServer } = require('../../dev/preview/startPreviewServer');
const { launchBrowser } = require('../../test/browser/launchBrowser');
const { PHONES } = require('../../test/browser/openPreview');
const { loadDirectoryExports } = require('../loadDirectoryExports');
const { captureScenario } = require('./captureScenario');

const USAGE =
  'Usage: npm run screenshots -- <outputDirectory> [--filter <pattern>] [--phone small|medium|large] [--url <runningPreview>]';

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      filter: { type: 'string', default: '' },
      phone: { type: 'string', default: 'medium' },
      url: { type: 'string' },
    },
  });
  const [outputDirectory] = positionals;
  const phone = PHONES[values.phone];
  if (!outputDirectory || !phone) {
    throw new Error(USAGE);
  }
  const scenarios = loadDirectoryExports(
    path.join(__dirname, 'scenarios'),
    'scenarios',
  )
    .flat()
    .filter(({ name }) => new RegExp(values.filter).test(name));
  if (scenarios.length === 0) {
    throw new Error(`No scenario name matches --filter "${values.filter}"`);
  }

  const server = values.url
    ? null
    : await startPreviewServer({ port: 0, watchesFiles: false });
  const url = values.url ?? server.url;
  const browser = await launchBrowser();
  for (const scenario of scenarios) {
    try {
      await captureScenario(browser, scenario, { url, phone, outputDirectory });
      console.log('saved', scenario.name);
    } catch (error) {
      console.log('FAILED', scenario.name, error);
      process.exitCode = 1;
    }
  }
  await browser.close();
  await server?.close();
}

main();
