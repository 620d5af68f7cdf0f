import fc from 'fast-check';
import { sumBy } from '../../src/utils/collections';
import { createTestServices } from '../helpers/createTestServices';
import { listOrphanRows } from '../helpers/databaseChecks';

const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 30 };

/** Each with what it adds to the running total, in cents, worked out independently of the parser. */
const SENTENCES = [
  { text: 'buy cat food', signedAmountMinor: 0 },
  { text: 'need cat food', signedAmountMinor: 0 },
  { text: 'buy milk, eggs and bread', signedAmountMinor: 0 },
  { text: 'add butter to the shopping list', signedAmountMinor: 0 },
  { text: 'call the plumber tomorrow at 3pm', signedAmountMinor: 0 },
  { text: 'call the plumber on Friday instead', signedAmountMinor: 0 },
  { text: 'call the plumber on +1 555 0100 123', signedAmountMinor: 0 },
  { text: 'taxi, 45', signedAmountMinor: -4500 },
  { text: 'paid $12.50 for cat food', signedAmountMinor: -1250 },
  { text: 'salary 1000', signedAmountMinor: 100000 },
];

/** Each applies one operation to the services, and to `model`: the expected sentence by utterance id. */
const OPERATIONS = {
  async capture({ services, model, sentence }) {
    const { utteranceId } = await services.capture.captureNote({
      text: sentence.text,
      source: 'voice',
    });
    model.set(utteranceId, sentence);
  },
  async edit({ services, model, sentence, utterance }) {
    await services.notes.correctUtterance(utterance.id, sentence.text);
    model.set(utterance.id, sentence);
  },
  async delete({ services, model, note }) {
    await services.notes.deleteNote(note.id);
    note.utterances.forEach(({ id }) => model.delete(id));
  },
  move: ({ services, note }) => services.notes.moveNote(note.id, 'work'),
  merge: ({ services, note, otherNoteId }) =>
    note.id !== otherNoteId && services.notes.mergeNotes(note.id, otherNoteId),
  undo: ({ services, note, utterance }) =>
    note.utterances.length > 1 && services.notes.undoMerge(utterance.id),
  split: ({ services, note, utterance }) =>
    note.utterances.length > 1 && services.notes.splitUtterance(utterance.id),
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom('capture', 'capture', ...Object.keys(OPERATIONS)),
    sentence: fc.constantFrom(...SENTENCES),
    utteranceIndex: fc.nat(),
    otherUtteranceIndex: fc.nat(),
  }),
  { minLength: 10, maxLength: 40 },
);

async function applyStep(
  services,
  model,
  { name, sentence, utteranceIndex, otherUtteranceIndex },
) {
  const utterances = services.sqlite.query(
    'SELECT id, noteId FROM utterances ORDER BY id',
  );
  if (utterances.length === 0) {
    await OPERATIONS.capture({ services, model, sentence });
    return;
  }
  const utterance = utterances[utteranceIndex % utterances.length];
  const otherNoteId =
    utterances[otherUtteranceIndex % utterances.length].noteId;
  const note = await services.notes.getNote(utterance.noteId);
  await OPERATIONS[name]({
    services,
    model,
    sentence,
    utterance,
    note,
    otherNoteId,
  });
}

function checkAfterRandomSteps(check) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const services = await createTestServices();
    const model = new Map();
    for (const step of steps) {
      await applyStep(services, model, step);
      await services.organizing.processQueue();
      services.clock.advanceTime(60_000);
    }
    await check(services, model);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

test('no sentence is lost or duplicated', () =>
  checkAfterRandomSteps(({ sqlite }, model) => {
    const expectedRows = [...model].map(([id, { text }]) => ({ id, text }));

    expect(sqlite.query('SELECT id, text FROM utterances ORDER BY id')).toEqual(
      expectedRows,
    );
  }));

test('no row is orphaned', () =>
  checkAfterRandomSteps(services => {
    expect(listOrphanRows(services)).toEqual([]);
  }));

test('the running total equals the sum over the remaining sentences', () =>
  checkAfterRandomSteps(async ({ money }, model) => {
    const expectedTotalMinor = sumBy(
      [...model.values()],
      sentence => sentence.signedAmountMinor,
    );

    const { runningTotal } = await money.getTotals();

    expect(runningTotal.totalMinor).toBe(expectedTotalMinor);
  }));
