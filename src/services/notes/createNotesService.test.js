import { createTestServices } from '../../../test/helpers/createTestServices';
import { createNote } from '../../../test/helpers/notes';
import { listDueTimes } from '../../../test/helpers/reminders';

const createServicesWithAiOff = () =>
  createTestServices({ settings: { aiEnabled: false } });
const getTitles = page => page.items.map(note => note.title);

describe('listNotes', () => {
  test('pages cover every note once, newest first', async () => {
    const services = await createServicesWithAiOff();
    const titles = Array.from(
      { length: 40 },
      (value, index) => `Topic${index}`,
    );
    for (const title of titles) {
      await createNote(services, [title]);
    }

    const firstPage = await services.notes.listNotes();
    const secondPage = await services.notes.listNotes({
      cursor: firstPage.nextCursor,
    });

    expect([...getTitles(firstPage), ...getTitles(secondPage)]).toEqual(
      titles.reverse(),
    );
  });

  test('a note that gains a sentence moves to the top', async () => {
    const services = await createServicesWithAiOff();
    const older = await createNote(services, ['Older']);
    await createNote(services, ['Newer']);
    services.clock.advanceTime(1000);

    await services.capture.captureNote({
      text: 'More',
      source: 'voice',
      noteId: older.id,
    });

    expect(getTitles(await services.notes.listNotes())).toEqual([
      'Older',
      'Newer',
    ]);
  });
});

describe('updateHeading', () => {
  test.each([
    [{ title: ' ', summary: '' }, 'A title can’t be empty.'],
    [
      { title: 'a'.repeat(81), summary: '' },
      'A title can have up to 80 characters.',
    ],
    [
      { title: 'a', summary: 'a'.repeat(141) },
      'A summary can have up to 140 characters.',
    ],
  ])(
    'an invalid heading is refused with its cause (%#)',
    async (heading, expectedMessage) => {
      const services = await createServicesWithAiOff();
      const note = await createNote(services, ['Call the vet']);

      await expect(
        services.notes.updateHeading(note.id, heading),
      ).rejects.toThrow(expectedMessage);
    },
  );
});

describe('setNoteDone', () => {
  async function createDoneNote() {
    const services = await createServicesWithAiOff();
    const { id: noteId } = await createNote(services, ['Vet tomorrow at 3pm']);
    await services.notes.setNoteDone(noteId, true);
    return { ...services, noteId };
  }

  test('completing a note completes its reminders', async () => {
    const { notes, noteId } = await createDoneNote();

    expect(await notes.getNote(noteId)).toMatchObject({
      isDone: true,
      reminders: [{ state: 'done' }],
    });
  });

  test('reopening a note reopens the reminders that it completed', async () => {
    const { notes, noteId } = await createDoneNote();

    await notes.setNoteDone(noteId, false);

    expect((await notes.getNote(noteId)).reminders).toMatchObject([
      { state: 'scheduled' },
    ]);
  });

  test('reopening a note keeps the snooze of a repeating reminder', async () => {
    const services = await createServicesWithAiOff();
    const note = await createNote(services, ['Pills every day at 11am']);
    await services.reminders.snoozeReminder(note.reminders[0].id, 'hour');
    await services.notes.setNoteDone(note.id, true);

    await services.notes.setNoteDone(note.id, false);
    await services.reminders.syncNotifications();

    expect(await listDueTimes(services)).toEqual(['2027-01-13T12:00']);
  });

  test('a replaced time stays hidden in a done note', async () => {
    const services = await createServicesWithAiOff();
    const note = await createNote(services, [
      'Vet tomorrow at 3pm',
      'Vet moved to Friday at 9am',
    ]);

    await services.notes.setNoteDone(note.id, true);

    expect((await services.notes.getNote(note.id)).reminders).toMatchObject([
      { dueAt: Date.parse('2027-01-15T09:00') },
    ]);
  });

  test('a sentence with a new time reopens a done note', async () => {
    const { notes, capture, noteId } = await createDoneNote();

    await capture.captureNote({
      text: 'Again on Friday at 9am',
      source: 'voice',
      noteId,
    });

    expect((await notes.getNote(noteId)).isDone).toBe(false);
  });
});

describe('mergeNotes', () => {
  test('a merge by hand keeps both amounts', async () => {
    const services = await createServicesWithAiOff();
    const target = await createNote(services, ['taxi, 45']);
    const source = await createNote(services, ['taxi, 30']);

    await services.notes.mergeNotes(source.id, target.id);

    expect(
      (await services.notes.getNote(target.id)).moneyEntries,
    ).toMatchObject([{ amountMinor: 4500 }, { amountMinor: 3000 }]);
  });

  test('the id of a merged note leads to its target', async () => {
    const services = await createServicesWithAiOff();
    const target = await createNote(services, ['Target']);
    const source = await createNote(services, ['Source']);

    await services.notes.mergeNotes(source.id, target.id);

    expect((await services.notes.getNote(source.id)).id).toBe(target.id);
  });

  test('a merge past 50 sentences is refused', async () => {
    const services = await createServicesWithAiOff();
    const target = await createNote(services, Array(50).fill('Target'));
    const source = await createNote(services, ['Source']);

    await expect(
      services.notes.mergeNotes(source.id, target.id),
    ).rejects.toThrow('up to 50 sentences');
  });
});
