import { selectStandInServer } from '../../../test/browser/selectStandInServer';

async function typeAndWait(app, text, expectedText) {
  await app.typeNote(text);
  await app.waitForText(expectedText);
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  {
    name: 'banner-filed',
    hasSampleNotes: true,
    run: app =>
      typeAndWait(
        app,
        'Buy cat food, the salmon one, and get the big bag',
        'Filed to Shopping',
      ),
  },
  {
    name: 'banner-merged',
    hasSampleNotes: true,
    async run(app) {
      await typeAndWait(app, 'Buy cat food', 'Filed to Shopping');
      await typeAndWait(app, 'Need cat food, Miso is nearly out', 'Undo merge');
    },
  },
  {
    name: 'banner-reminder',
    run: app =>
      typeAndWait(app, 'Call the plumber tomorrow at 3', 'Filed to Repairs'),
  },
  {
    name: 'banner-past-time',
    run: app =>
      typeAndWait(app, 'Call the plumber today at 8am', 'Filed to Repairs'),
  },
  {
    name: 'banner-ai-off',
    prepare: app => app.callService('settings.update', { aiEnabled: false }),
    run: app =>
      typeAndWait(
        app,
        'Return the library books and ask if the Lisbon guide is back on the shelf yet',
        'AI organizing is off',
      ),
  },
  {
    name: 'banner-offline',
    async prepare(app) {
      await app.callService('settings.update', { organizerMode: 'server' });
      await app.callService('connectivity.setOnline', false);
    },
    run: app => typeAndWait(app, 'Buy cat food', 'Not filed yet'),
  },
  {
    name: 'banner-organizing',
    prepare: app => selectStandInServer(app, 'stall'),
    async run(app) {
      await app.typeNote('Buy cat food');
      await app.getControl('Move').waitFor();
    },
  },
  {
    name: 'banner-failed',
    prepare: app => selectStandInServer(app, 'crash'),
    run: app => typeAndWait(app, 'Taxi, 45', 'Saved to Inbox'),
  },
  {
    name: 'banner-screen-reader',
    prepare: app => app.callService('screenReader.setEnabled', true),
    async run(app) {
      const text = 'Call the plumber about the leaking kitchen sink';
      await typeAndWait(app, text, 'Filed to Repairs');
      await typeAndWait(app, `${text} tomorrow at 3`, 'Undo merge');
    },
  },
];
