async function typeAndWait(app, text, expectedText) {
  await app.typeNote(text);
  await app.waitForText(expectedText);
}

async function fillTypeSheet(app, text) {
  await app.press('Type a note');
  await app.fill('Note text', text);
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  { name: 'home-empty', run: app => app.waitForText('What’s on your mind?') },
  {
    name: 'home-notes',
    hasSampleNotes: true,
    run: app => app.waitForText('Vet visit for Miso'),
  },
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
    name: 'type-sheet',
    hasSampleNotes: true,
    run: app =>
      fillTypeSheet(
        app,
        'Return the library books on Saturday at 11, and ask if the Lisbon guide is back',
      ),
  },
  {
    name: 'type-sheet-too-long',
    run: app => fillTypeSheet(app, 'A very long pasted text. '.repeat(170)),
  },
  {
    name: 'type-sheet-save-failed',
    async run(app) {
      await fillTypeSheet(app, 'Buy cat food');
      await app.page.waitForTimeout(300);
      await app.callService('writeFaults.fillDisk');
      await app.press('Save');
      await app.waitForText(/out of storage/);
    },
  },
];
