import { STAND_IN_KEY } from '../../../dev/servers/organizerFaults';
import { selectStandInServer } from '../../../test/browser/selectStandInServer';

/** As in a release build that configures no endpoint. */
async function selectNoServer(app) {
  await app.page.evaluate(
    'window.saykeep.services.config.organizer.url = null',
  );
  await app.callService('settings.update', { organizerMode: 'server' });
}

async function openSettings(app, expectedText) {
  await app.press('Settings');
  await app.waitForText(expectedText);
}

async function openServerForm(app) {
  await app.press('Settings');
  await app.press(/^Server settings/);
  await app.waitForText('Test connection');
}

async function testConnection(app, expectedText) {
  await openServerForm(app);
  await app.press('Test connection');
  await app.waitForText(expectedText);
}

async function saveStandInKey(app) {
  await selectStandInServer(app);
  await app.callService('server.saveServer', {
    address: new URL(app.page.url()).origin,
    model: 'stand-in',
    key: STAND_IN_KEY,
  });
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  {
    name: 'organizing-off',
    prepare: app => app.callService('settings.update', { aiEnabled: false }),
    run: app => openSettings(app, /^New notes stay in Inbox/),
  },
  {
    name: 'organizing-server',
    prepare: app => selectStandInServer(app),
    run: app => openSettings(app, 'stand-in'),
  },
  {
    name: 'organizing-server-not-set',
    prepare: selectNoServer,
    run: app => openSettings(app, 'No server set'),
  },
  {
    name: 'organizing-server-unreachable',
    prepare: app => selectStandInServer(app, 'drop'),
    async run(app) {
      await app.typeNote('Buy cat food');
      await openSettings(app, /^The server couldn’t be reached/);
    },
  },
  { name: 'server-form-empty', prepare: selectNoServer, run: openServerForm },
  {
    name: 'server-form-invalid',
    prepare: selectNoServer,
    async run(app) {
      await openServerForm(app);
      await app.fill('Address', 'my server');
      await app.press('Save');
      await app.waitForText('Enter the model’s name.');
    },
  },
  {
    name: 'server-form-discard',
    prepare: saveStandInKey,
    async run(app) {
      await openServerForm(app);
      await app.fill('Model', 'larger-model');
      await app.press('Back');
      await app.waitForText('Discard your changes?');
    },
  },
  {
    name: 'server-form-remove',
    prepare: saveStandInKey,
    async run(app) {
      await openServerForm(app);
      await app.press('Remove this server');
      await app.waitForText('Remove this server?');
    },
  },
  {
    name: 'server-form-remove-key',
    prepare: saveStandInKey,
    async run(app) {
      await openServerForm(app);
      await app.press('Remove key');
      await app.waitForText('Remove this key?');
    },
  },
  {
    name: 'server-test-running',
    prepare: app => selectStandInServer(app, 'stall'),
    run: app => testConnection(app, 'Testing…'),
  },
  {
    name: 'server-test-connected',
    prepare: saveStandInKey,
    run: app => testConnection(app, 'Connected'),
  },
  {
    name: 'server-test-failed',
    prepare: app => selectStandInServer(app, 'redirect'),
    run: app => testConnection(app, /redirects to another/),
  },
];
