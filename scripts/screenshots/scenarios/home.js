import { createLongTitledNote, createNote } from '../../../test/browser/notes';
import { selectStandInServer } from '../../../test/browser/selectStandInServer';

/** Creates a done, a skipped, a failed and a pending note. */
async function createNoteInEachState(app) {
  const doneNoteId = await createNote(app, ['Pick up the dry cleaning']);
  await app.callService('notes.setNoteDone', doneNoteId, true);

  await app.callService('settings.update', { aiEnabled: false });
  await createNote(app, ['Ask if the Lisbon guide is back on the shelf yet']);
  await app.callService('settings.update', { aiEnabled: true });

  await selectStandInServer(app, 'crash');
  await createNote(app, ['Fill up the tank']);

  await selectStandInServer(app, 'stall');
  await app.callService('capture.captureNote', {
    text: 'Buy cat food',
    source: 'voice',
  });
}

async function createLongNotes(app) {
  await createNote(app, ['اشتري الحليب والخبز من السوق في طريق العودة']);
  await createLongTitledNote(app, [
    'Call on September 30 at 10:30',
    'Ask about the ferry',
  ]);
  await createNote(app, ['Received $10,000,000 for the company']);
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
    name: 'home-scrolled',
    hasSampleNotes: true,
    prepare: app => app.callService('clock.setTime', '2027-01-13T14:00'),
    async run(app) {
      await app.getText('See all').hover();
      await app.page.mouse.wheel(0, 228);
    },
  },
  {
    name: 'home-card-states',
    prepare: createNoteInEachState,
    run: app => app.waitForText('Organizing…'),
  },
  {
    name: 'home-long-content',
    prepare: createLongNotes,
    run: app => app.waitForText('+$10,000,000.00'),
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
