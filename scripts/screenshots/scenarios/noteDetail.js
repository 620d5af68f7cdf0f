import { dictate } from '../../../test/browser/dictate';
import { createLongTitledNote, createNote } from '../../../test/browser/notes';
import { stallAtWrite } from '../../../test/browser/stallAtWrite';

const VET_NOTE = 'Vet visit for Miso';
const LIST_NOTE = 'Weekend groceries';
const FULL_NOTE_TEXTS = [
  'Ideas for the novel',
  ...Array(49).fill('The lighthouse keeper never learned to swim'),
];
const LONG_NOTE_TEXTS = [
  'Paid $10,000,000 for the accommodation and the transportation',
  'Call +44 20 7946 0958 every Wednesday at 11:30am, or see example.com/reservations/mediterranean/confirmation',
  'اتصل بالفندق على الرقم 555-0142 لتأكيد الحجز',
];

async function waitForNote(app) {
  await app.waitForText('What you said');
}

async function scrollToEnd(app) {
  await app.getText('What you said').hover();
  await app.page.mouse.wheel(0, 2000);
}

async function pressControls(app, ...labels) {
  for (const label of labels) {
    await app.press(label);
  }
}

async function getNewestNote(app) {
  const { items } = await app.callService('notes.listNotes');
  return app.callService('notes.getNote', items[0].id);
}

/** A scenario that opens the sample note `title`, and then runs `run`. */
function onSampleNote(name, title, run) {
  return {
    name,
    hasSampleNotes: true,
    async run(app) {
      await app.press(new RegExp(`^${title}`));
      await waitForNote(app);
      await run?.(app);
    },
  };
}

/** A scenario that runs `prepare`, opens a note made of `texts`, and then runs `run`. */
function onNewNote(name, texts, { prepare, run } = {}) {
  return {
    name,
    async prepare(app) {
      await prepare?.(app);
      await createNote(app, texts);
    },
    async run(app) {
      const note = await getNewestNote(app);
      await app.pressText(note.title);
      await waitForNote(app);
      await run?.(app, note);
    },
  };
}

/** A scenario that opens a note of extreme contents, and then runs `run`. */
function onLongNote(name, run) {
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
  onSampleNote('note-detail', VET_NOTE),
  onSampleNote('note-timeline', VET_NOTE, scrollToEnd),
  onLongNote('note-long-heading'),
  onLongNote('note-long-timeline', scrollToEnd),
  onSampleNote('note-checklist', LIST_NOTE),
  onSampleNote('note-checklist-editing', LIST_NOTE, app =>
    app.press('Edit list'),
  ),
  onNewNote('note-checklist-started', ['Things to pack for Lisbon'], {
    run: app => pressControls(app, 'More', 'Start a list'),
  }),
  onNewNote('note-done', ['Call the plumber tomorrow at 3 about the tap'], {
    run: app => app.press('Mark as done'),
  }),
  onNewNote('note-repeating', ['Take the pills every day at 8am']),
  onNewNote('note-several-reminders', [
    'Dentist on Friday at 9am',
    'Check-up on January 29 at 2pm',
  ]),
  onNewNote(
    'note-several-numbers',
    ['Call the garage on 555-0142 or Lena on +1 555 0100 177'],
    {
      run: app => app.press('Call'),
    },
  ),
  onNewNote('note-past-time', ['Call the plumber today at 8am']),
  onNewNote('note-amount-out-of-range', ['Paid $25,000,000 for the sofa']),
  onNewNote('note-full', FULL_NOTE_TEXTS, {
    async run(app) {
      await app.typeNote('The storm should come in chapter two');
      await app.waitForText(/went into a new one/);
    },
  }),
];

const editingScenarios = [
  onSampleNote('note-added-by-voice', LIST_NOTE, async app => {
    await dictate(app, 'Also tomatoes and basil');
    await app.waitForText('Added to this note');
  }),
  onSampleNote('note-more-menu', VET_NOTE, app => app.press('More')),
  onSampleNote('note-edit-heading', VET_NOTE, app => app.pressText(VET_NOTE)),
  onNewNote('note-edit-heading-invalid', ['Buy cat food'], {
    async run(app) {
      await app.press('Buy cat food');
      await app.fill('Title', '');
    },
  }),
  onSampleNote('note-edit-sentence', VET_NOTE, app =>
    app.press('Edit sentence 2'),
  ),
  onSampleNote('note-merge-picker', VET_NOTE, app =>
    pressControls(app, 'More', 'Merge into another note'),
  ),
  onSampleNote('note-merge-confirmation', VET_NOTE, async app => {
    await pressControls(app, 'More', 'Merge into another note');
    await app.fill('Find a note', 'sitter');
    await app.pressText('Find a cat sitter');
  }),
  onNewNote('note-merge-no-other-notes', ['Buy cat food'], {
    run: app => pressControls(app, 'More', 'Merge into another note'),
  }),
  onNewNote('note-merged-while-open', ['Ask about the loft insulation'], {
    prepare: app => createNote(app, ['Get a quote from the roofer']),
    async run(app, note) {
      const { items } = await app.callService('notes.listNotes');
      await app.callService('notes.mergeNotes', note.id, items[1].id);
      await app.waitForText('Merged into this note');
    },
  }),
  onSampleNote('note-delete-confirmation', VET_NOTE, app =>
    pressControls(app, 'More', 'Delete'),
  ),
  onNewNote('note-deleted-while-open', ['Buy cat food'], {
    run: (app, note) => app.callService('notes.deleteNote', note.id),
  }),
  onSampleNote('note-no-app', VET_NOTE, async app => {
    await app.callService('linking.setHasHandlerApp', false);
    await app.press('Navigate');
  }),
];

const organizingScenarios = [
  onNewNote('note-skipped', ['return the library books'], {
    prepare: switchAiOff,
  }),
  onNewNote('note-pending', ['return the library books'], {
    prepare: switchAiOff,
    async run(app) {
      await app.page.evaluate(
        'window.saykeep.services.organizers.device = { organize: () => new Promise(() => {}), loadModel() {} }',
      );
      await app.callService('settings.update', { aiEnabled: true });
      await app.press('Organize');
    },
  }),
  onNewNote('note-failed', ['return the library books'], {
    async prepare(app) {
      await app.callService('settings.update', { organizerMode: 'server' });
      await app.callService('connectivity.setOnline', false);
    },
  }),
  onNewNote('note-local-only', ['return the library books'], {
    prepare: switchAiOff,
    run: app =>
      app.callService('settings.update', {
        aiEnabled: true,
        organizerMode: 'server',
      }),
  }),
];

async function takePhoto(app, pickerStatus) {
  await app.callService('photoPicker.setStatus', pickerStatus);
  await pressControls(app, 'Add photo', 'Take a photo');
}

async function stallPhotoCopy(app) {
  await stallAtWrite(app, 0);
  await takePhoto(app, 'picked');
  await app.getControl('Add photo').getByRole('progressbar').waitFor();
}

async function deleteFirstPhotoFile(app) {
  const { photos } = await getNewestNote(app);
  await app.callService('photos.deleteFiles', [photos[0]]);
}

const photoScenarios = [
  onSampleNote('photo-source-menu', VET_NOTE, app => app.press('Add photo')),
  onSampleNote('photo-adding', VET_NOTE, stallPhotoCopy),
  onSampleNote('photo-adding-first', LIST_NOTE, stallPhotoCopy),
  onSampleNote('photo-viewer', VET_NOTE, app => app.press('Open photo 1')),
  onSampleNote('photo-delete-confirmation', VET_NOTE, app =>
    pressControls(app, 'Open photo 2', 'Delete'),
  ),
  onSampleNote('photo-permission-denied', VET_NOTE, app =>
    takePhoto(app, 'cameraDenied'),
  ),
  onSampleNote('photo-copy-failed', VET_NOTE, app =>
    takePhoto(app, 'missingFile'),
  ),
  onSampleNote('photo-limit-reached', VET_NOTE, async app => {
    await app.callService('photoPicker.setSelectionCount', 8);
    await pressControls(app, 'Add photo', 'Choose from your photos');
    await app.waitForText('10 of 10');
    await app.press('Add photo');
  }),
  {
    ...onSampleNote('photo-missing-thumbnail', VET_NOTE),
    prepare: deleteFirstPhotoFile,
  },
  {
    ...onSampleNote('photo-missing-viewer', VET_NOTE, app =>
      app.press('Open photo 1'),
    ),
    prepare: deleteFirstPhotoFile,
  },
];

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  ...contentScenarios,
  ...editingScenarios,
  ...organizingScenarios,
  ...photoScenarios,
];
