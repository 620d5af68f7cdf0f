import { dictate } from '../../../test/browser/dictate';
import { createLongTitledNote, createNote } from '../../../test/browser/notes';
import {
  LIST_NOTE,
  createNewNoteScenario,
  createSampleNoteScenario,
  pressControls,
  VET_NOTE,
  waitForNote,
} from '../noteScenarioSteps';

const FULL_NOTE_TEXTS = [
  'Ideas for the novel',
  ...Array(49).fill('The lighthouse keeper never learned to swim'),
];
const LONG_NOTE_TEXTS = [
  'Paid $10,000,000 for the accommodation and the transportation',
  'Call +44 20 7946 0958 every Wednesday at 11:30am, or see example.com/reservations/mediterranean/confirmation',
  'اتصل بالفندق على الرقم 555-0142 لتأكيد الحجز',
];

async function scrollToEnd(app) {
  await app.getText('What you said').hover();
  await app.page.mouse.wheel(0, 2000);
}

/** A scenario that opens a note of extreme contents, and then runs `run`. */
function createLongNoteScenario(name, run) {
  return {
    name,
    prepare: app => createLongTitledNote(app, LONG_NOTE_TEXTS),
    async run(app) {
      await app.pressText(/^اتصل/);
      await waitForNote(app);
      await run?.(app);
    },
  };
}

const switchAiOff = app =>
  app.callService('settings.update', { aiEnabled: false });

const contentScenarios = [
  createSampleNoteScenario('note-detail', VET_NOTE),
  createSampleNoteScenario('note-timeline', VET_NOTE, scrollToEnd),
  createLongNoteScenario('note-long-heading'),
  createLongNoteScenario('note-long-timeline', scrollToEnd),
  createSampleNoteScenario('note-checklist', LIST_NOTE),
  createSampleNoteScenario('note-checklist-editing', LIST_NOTE, app =>
    app.press('Edit list'),
  ),
  createNewNoteScenario(
    'note-checklist-started',
    ['Things to pack for Lisbon'],
    {
      run: app => pressControls(app, 'More', 'Start a list'),
    },
  ),
  createNewNoteScenario(
    'note-done',
    ['Call the plumber tomorrow at 3 about the tap'],
    {
      run: app => app.press('Mark as done'),
    },
  ),
  createNewNoteScenario('note-repeating', ['Take the pills every day at 8am']),
  createNewNoteScenario('note-several-reminders', [
    'Dentist on Friday at 9am',
    'Check-up on January 29 at 2pm',
  ]),
  createNewNoteScenario(
    'note-several-numbers',
    ['Call the garage on 555-0142 or Lena on +1 555 0100 177'],
    {
      run: app => app.press('Call'),
    },
  ),
  createNewNoteScenario('note-past-time', ['Call the plumber today at 8am']),
  createNewNoteScenario('note-amount-out-of-range', [
    'Paid $25,000,000 for the sofa',
  ]),
  createNewNoteScenario('note-full', FULL_NOTE_TEXTS, {
    async run(app) {
      await app.typeNote('The storm should come in chapter two');
      await app.waitForText(/went into a new one/);
    },
  }),
];

const editingScenarios = [
  createSampleNoteScenario('note-added-by-voice', LIST_NOTE, async app => {
    await dictate(app, 'Also tomatoes and basil');
    await app.waitForText('Added to this note');
  }),
  createSampleNoteScenario('note-more-menu', VET_NOTE, app =>
    app.press('More'),
  ),
  createSampleNoteScenario('note-edit-heading', VET_NOTE, app =>
    app.pressText(VET_NOTE),
  ),
  createNewNoteScenario('note-edit-heading-invalid', ['Buy cat food'], {
    async run(app) {
      await app.press('Buy cat food');
      await app.fill('Title', '');
    },
  }),
  createSampleNoteScenario('note-edit-sentence', VET_NOTE, app =>
    app.press('Edit sentence 2'),
  ),
  createSampleNoteScenario('note-merge-picker', VET_NOTE, app =>
    pressControls(app, 'More', 'Merge into another note'),
  ),
  createSampleNoteScenario('note-merge-confirmation', VET_NOTE, async app => {
    await pressControls(app, 'More', 'Merge into another note');
    await app.fill('Find a note', 'sitter');
    await app.pressText('Find a cat sitter');
  }),
  createNewNoteScenario('note-merge-no-other-notes', ['Buy cat food'], {
    run: app => pressControls(app, 'More', 'Merge into another note'),
  }),
  createNewNoteScenario(
    'note-merged-while-open',
    ['Ask about the loft insulation'],
    {
      prepare: app => createNote(app, ['Get a quote from the roofer']),
      async run(app, note) {
        const { items } = await app.callService('notes.listNotes');
        await app.callService('notes.mergeNotes', note.id, items[1].id);
        await app.waitForText('Merged into this note');
      },
    },
  ),
  createSampleNoteScenario('note-delete-confirmation', VET_NOTE, app =>
    pressControls(app, 'More', 'Delete'),
  ),
  createNewNoteScenario('note-deleted-while-open', ['Buy cat food'], {
    run: (app, note) => app.callService('notes.deleteNote', note.id),
  }),
  createSampleNoteScenario('note-no-app', VET_NOTE, async app => {
    await app.callService('linking.setHasHandlerApp', false);
    await app.press('Navigate');
  }),
];

const organizingScenarios = [
  createNewNoteScenario('note-skipped', ['return the library books'], {
    prepare: switchAiOff,
  }),
  createNewNoteScenario('note-pending', ['return the library books'], {
    prepare: switchAiOff,
    async run(app) {
      await app.page.evaluate(
        'window.saykeep.services.organizers.device = { organize: () => new Promise(() => {}), loadModel() {} }',
      );
      await app.callService('settings.update', { aiEnabled: true });
      await app.press('Organize');
    },
  }),
  createNewNoteScenario('note-failed', ['return the library books'], {
    async prepare(app) {
      await app.callService('settings.update', { organizerMode: 'server' });
      await app.callService('connectivity.setOnline', false);
    },
  }),
  createNewNoteScenario('note-local-only', ['return the library books'], {
    prepare: switchAiOff,
    run: app =>
      app.callService('settings.update', {
        aiEnabled: true,
        organizerMode: 'server',
      }),
  }),
];

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  ...contentScenarios,
  ...editingScenarios,
  ...organizingScenarios,
];
