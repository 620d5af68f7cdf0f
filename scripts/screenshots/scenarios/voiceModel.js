/** The figures of a real model, in place of the small stand-in's. */
const INCOMPLETE = { bytesDone: 23e6, bytesTotal: 57e6 };
const COMPLETE = { bytesDone: 57e6, bytesTotal: 57e6 };

const STATES = {
  downloading: { ...INCOMPLETE, status: 'downloading' },
  offline: { ...INCOMPLETE, status: 'paused', failureCode: 'offline' },
  unreachable: { ...INCOMPLETE, status: 'paused', failureCode: 'unreachable' },
  verifying: { ...COMPLETE, status: 'verifying' },
  ready: { ...COMPLETE, status: 'ready', isReady: true },
  'checksum-error': { ...COMPLETE, status: 'error', failureCode: 'checksum' },
  'storage-full': {
    ...INCOMPLETE,
    status: 'error',
    failureCode: 'storageFull',
  },
  'no-url': { status: 'absent' },
  redownloading: { ...INCOMPLETE, status: 'downloading', isReady: true },
  'redownload-error': {
    ...COMPLETE,
    status: 'error',
    failureCode: 'checksum',
    isReady: true,
  },
};

/** Sets the state after the launch has checked or downloaded the stand-in, so that nothing changes it again. */
async function showState(app, stateName) {
  await app.page.getByRole('button').first().waitFor();
  await app.callService('voiceModel.refreshModel');
  await app.callService('voiceModel.store.setState', {
    isReady: false,
    ...STATES[stateName],
  });
}

const firstRunScenarios = [
  'downloading',
  'offline',
  'verifying',
  'ready',
  'checksum-error',
  'storage-full',
  'no-url',
].map(stateName => ({
  name: `first-run-${stateName}`,
  isFirstRun: true,
  run: app => showState(app, stateName),
}));

const homeScenarios = ['downloading', 'unreachable', 'checksum-error'].map(
  stateName => ({
    name: `home-model-${stateName}`,
    hasSampleNotes: true,
    run: app => showState(app, stateName),
  }),
);

const settingsScenarios = [
  'ready',
  'unreachable',
  'redownloading',
  'redownload-error',
  'no-url',
].map(stateName => ({
  name: `settings-model-${stateName}`,
  async run(app) {
    await showState(app, stateName);
    await app.press('Settings');
    await app.getText('Voice model').scrollIntoViewIfNeeded();
  },
}));

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  ...firstRunScenarios,
  {
    name: 'first-run-server-mode',
    isFirstRun: true,
    prepare: app =>
      app.callService('settings.update', { organizerMode: 'server' }),
    run: app => showState(app, 'downloading'),
  },
  ...homeScenarios,
  ...settingsScenarios,
];
