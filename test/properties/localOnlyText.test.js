import fc from 'fast-check';
import { createBackupFile, restoreFile } from '../helpers/backup';
import { createServerModeServices } from '../helpers/createServerModeServices';
import { captureAndOrganize, captureWithAiOff } from '../helpers/notes';
import { THIS_WEEK } from '../helpers/review';

const SECRET_TEXT = 'Zanzibar visa today at 11am';
const PUBLIC_TEXT = 'buy cat food';

/** Everything that the user can do except Organize, which is the consent to send. */
const OPERATIONS = {
  captureSecret: services => captureWithAiOff(services, SECRET_TEXT),
  appendSecret: (services, { note }) =>
    captureWithAiOff(services, SECRET_TEXT, note.id),
  appendPublic: ({ capture }, { note }) =>
    capture.captureNote({
      text: PUBLIC_TEXT,
      source: 'voice',
      noteId: note.id,
    }),
  async correctToSecret({ settings, notes }, { utterance }) {
    await settings.update({ aiEnabled: false });
    await notes.correctUtterance(utterance.id, SECRET_TEXT);
    await settings.update({ aiEnabled: true });
  },
  removeLastWord: ({ notes }, { utterance }) =>
    notes.correctUtterance(utterance.id, utterance.text.replace(/ \S+$/, '')),
  editSummary: ({ notes }, { note }) =>
    notes.updateHeading(note.id, { title: note.title, summary: 'Urgent' }),
  merge: ({ notes }, { note, otherNoteId }) =>
    note.id !== otherNoteId && notes.mergeNotes(otherNoteId, note.id),
  split: ({ notes }, { note, utterance }) =>
    note.utterances.length > 1 && notes.splitUtterance(utterance.id),
  async deleteAndRestore(services, { note }) {
    const file = await createBackupFile(services);
    await services.notes.deleteNote(note.id);
    await restoreFile(services, file);
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    index: fc.nat(),
    otherIndex: fc.nat(),
  }),
  { minLength: 15, maxLength: 25 },
);

async function applyStep(services, { name, index, otherIndex }) {
  const utterances = services.sqlite.query(
    'SELECT * FROM utterances ORDER BY id',
  );
  const utterance = utterances[index % utterances.length];
  await OPERATIONS[name](services, {
    utterance,
    note: await services.notes.getNote(utterance.noteId),
    otherNoteId: utterances[otherIndex % utterances.length].noteId,
  });
  await services.organizing.processQueue();
}

test('after any sequence of operations, no request holds text captured with AI off', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const { services, organizer } = await createServerModeServices();
      await OPERATIONS.captureSecret(services);
      for (const step of steps) {
        await applyStep(services, step);
      }

      await captureAndOrganize(services, PUBLIC_TEXT);
      await services.review.generateReview(THIS_WEEK);

      expect(JSON.stringify(organizer.calls)).not.toContain('Zanzibar');
    }),
    { seed: 20270113, numRuns: 25 },
  ));
