import { createNote } from '../../test/browser/notes';

export const VET_NOTE = 'Vet visit for Miso';
export const LIST_NOTE = 'Weekend groceries';

export async function waitForNote(app) {
  await app.waitForText('What you said');
}

export async function pressControls(app, ...labels) {
  for (const label of labels) {
    await app.press(label);
  }
}

export async function getNewestNote(app) {
  const { items } = await app.callService('notes.listNotes');
  return app.callService('notes.getNote', items[0].id);
}

/** A scenario that opens the sample note `title`, and then runs `run`. */
export function createSampleNoteScenario(name, title, run) {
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
export function createNewNoteScenario(name, texts, { prepare, run } = {}) {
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
