import fc from 'fast-check';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { captureAndOrganize, createNote } from '../../../test/helpers/notes';
import { indexNote } from './indexNote';

const listTermRows = ({ sqlite }) =>
  sqlite.query('SELECT * FROM noteTerms ORDER BY term, noteId');

/** Counts the rows that `indexNote` inserts or deletes for `note`. */
async function countChangedRows({ database, sqlite }, note) {
  const getChangeCount = () =>
    sqlite.query('SELECT total_changes() AS count')[0].count;
  const initialCount = getChangeCount();
  await database.runInTransaction(transaction => indexNote(transaction, note));
  return getChangeCount() - initialCount;
}

test('unchanged text writes no row', async () => {
  const services = await createTestServices();
  const note = await createNote(services, ['Call the plumber']);

  expect(await countChangedRows(services, note)).toBe(0);
});

test('one new word writes one row', async () => {
  const services = await createTestServices();
  const note = await createNote(services, ['Call the plumber']);

  expect(await countChangedRows(services, { ...note, summary: 'Urgent' })).toBe(
    1,
  );
});

test('more terms than one statement can bind are inserted and deleted', async () => {
  const services = await createTestServices();
  const note = await createNote(services, ['Call the plumber']);
  const text = Array.from(
    { length: 1200 },
    (_value, index) => `word${index}`,
  ).join(' ');

  expect(
    await countChangedRows(services, { ...note, utterances: [{ text }] }),
  ).toBe(1200);
  expect(await countChangedRows(services, note)).toBe(1200);
});

describe('after any sequence of edits', () => {
  const TEXTS = [
    'Buy cat food',
    'Need cat food',
    'Call André on +1 555 0100 123',
    'Call the plumber tomorrow at 3pm',
    'Buy milk, eggs and bread',
    'Also lemons',
    'taxi, 45',
    '明天去北京开会',
    'it is',
  ];

  const CAPTURE_OPERATIONS = {
    capture: (services, { text }) => captureAndOrganize(services, text),
    addAmount: ({ money }, { text }) =>
      money.addLedgerEntry({
        amountMinor: 100,
        sign: -1,
        currency: 'USD',
        label: text,
        at: 0,
      }),
    toggleAi: ({ settings }) =>
      settings.update({ aiEnabled: !settings.get().aiEnabled }),
  };
  const EDIT_OPERATIONS = {
    append: ({ capture }, { noteId, text }) =>
      capture.captureNote({ noteId, text, source: 'voice' }),
    rename: ({ notes }, { noteId, text, otherText }) =>
      notes.updateHeading(noteId, { title: text, summary: otherText }),
    correct: ({ notes }, { utteranceId, text }) =>
      notes.correctUtterance(utteranceId, text),
    addItem: ({ checklists }, { noteId, text }) =>
      checklists.addItem(noteId, text),
    move: ({ notes }, { noteId }) => notes.moveNote(noteId, 'work'),
    delete: ({ notes }, { noteId }) => notes.deleteNote(noteId),
    merge: ({ notes }, { noteId, otherNoteId }) =>
      noteId !== otherNoteId && notes.mergeNotes(noteId, otherNoteId),
    split: ({ notes }, { utteranceId, hasSiblings }) =>
      hasSiblings && notes.splitUtterance(utteranceId),
    undoMerge: ({ notes }, { utteranceId, hasSiblings }) =>
      hasSiblings && notes.undoMerge(utteranceId),
  };

  const stepArbitrary = fc.record({
    operation: fc.constantFrom(
      ...Object.keys({ ...CAPTURE_OPERATIONS, ...EDIT_OPERATIONS }),
    ),
    text: fc.constantFrom(...TEXTS),
    otherText: fc.constantFrom(...TEXTS),
    index: fc.nat(),
    otherIndex: fc.nat(),
  });

  /** An edit needs notes to act on, so it becomes a capture while there are few. */
  function runStep(services, step) {
    const utterances = services.sqlite.query(
      'SELECT id, noteId FROM utterances ORDER BY rowid',
    );
    const edit = EDIT_OPERATIONS[step.operation];
    if (!edit || utterances.length < 2) {
      return (CAPTURE_OPERATIONS[step.operation] ?? CAPTURE_OPERATIONS.capture)(
        services,
        step,
      );
    }
    const { id: utteranceId, noteId } =
      utterances[step.index % utterances.length];
    return edit(services, {
      ...step,
      noteId,
      utteranceId,
      otherNoteId: utterances[step.otherIndex % utterances.length].noteId,
      hasSiblings:
        utterances.filter(utterance => utterance.noteId === noteId).length > 1,
    });
  }

  function rebuildTermTable({ database, sqlite }) {
    return database.runInTransaction(async transaction => {
      await transaction.execute('DELETE FROM noteTerms');
      for (const note of sqlite.query('SELECT * FROM notes')) {
        const listRows = table =>
          sqlite.query(`SELECT * FROM ${table} WHERE noteId = ?`, [note.id]);
        await indexNote(transaction, {
          ...note,
          utterances: listRows('utterances'),
          checklistItems: listRows('checklistItems'),
          moneyEntries: listRows('moneyEntries'),
        });
      }
    });
  }

  test('the term table equals a fresh rebuild', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' }),
        async steps => {
          const services = await createTestServices();
          for (const step of steps) {
            await runStep(services, step);
            await services.organizing.processQueue();
            const maintainedRows = listTermRows(services);

            await rebuildTermTable(services);

            expect(maintainedRows).toEqual(listTermRows(services));
          }
        },
      ),
      { seed: 20270113, numRuns: 40 },
    ));
});
