import { createServerModeServices } from '../../../test/helpers/createServerModeServices';
import { captureAndOrganize, createNote } from '../../../test/helpers/notes';

/** Runs `change(noteId)` on the newest note while its request is in flight. */
function changeDuringRequest({ services, organizer }, change) {
  organizer.overrideResult(async () => {
    const { items } = await services.notes.listNotes();
    await change(items[0].id);
  });
}

describe('filing', () => {
  test.each([
    [
      'a known notebook files the note',
      { notebook: 'pets ' },
      { notebookId: 'pets' },
    ],
    [
      'an unknown notebook means Inbox',
      { notebook: 'Nope' },
      { notebookId: 'inbox', aiStatus: 'done' },
    ],
    [
      'a long title is shortened',
      { title: 'a'.repeat(200) },
      { title: `${'a'.repeat(79)}…` },
    ],
    [
      'a summary that repeats the title is dropped',
      { summary: 'Buy cat food.' },
      { summary: '' },
    ],
    [
      'a malformed result fails',
      { money: 'none' },
      { aiStatus: 'failed', aiFailureCode: 'malformed' },
    ],
  ])('%s', async (title, resultFields, expectedNote) => {
    const { services, organizer } = await createServerModeServices();
    organizer.overrideResult(() => resultFields);

    expect(await captureAndOrganize(services, 'buy cat food')).toMatchObject(
      expectedNote,
    );
  });

  test('a title that the user wrote wins over a late result', async () => {
    const { services, organizer } = await createServerModeServices();
    changeDuringRequest({ services, organizer }, noteId =>
      services.notes.updateHeading(noteId, { title: 'Mine', summary: '' }),
    );

    const note = await captureAndOrganize(services, 'buy cat food');

    expect(note).toMatchObject({ title: 'Mine', notebookId: 'shopping' });
  });

  test('a notebook that the user chose wins over a late result', async () => {
    const { services, organizer } = await createServerModeServices();
    changeDuringRequest({ services, organizer }, noteId =>
      services.notes.moveNote(noteId, 'pets'),
    );

    const note = await captureAndOrganize(services, 'buy cat food');

    expect(note).toMatchObject({ title: 'Buy cat food', notebookId: 'pets' });
  });

  test('a result for a deleted note is dropped without an error', async () => {
    const { services, organizer } = await createServerModeServices();
    changeDuringRequest({ services, organizer }, services.notes.deleteNote);

    expect(await captureAndOrganize(services, 'buy cat food')).toBeNull();
    expect(services.deviceLog.listValues('error')).toEqual([]);
  });
});

describe('merging', () => {
  test('a merge moves the utterance and keeps the target’s title', async () => {
    const { services, organizer } = await createServerModeServices();
    const target = await captureAndOrganize(services, 'buy cat food');
    organizer.overrideResult(() => ({ title: 'Other title' }));

    const note = await captureAndOrganize(services, 'need cat food');

    expect(note).toMatchObject({
      id: target.id,
      title: 'Buy cat food',
      utterances: [{ text: 'buy cat food' }, { text: 'need cat food' }],
    });
  });

  test('a target that was not offered is refused', async () => {
    const { services, organizer } = await createServerModeServices({
      now: '2027-01-01T10:00',
    });
    const oldNote = await captureAndOrganize(services, 'buy cat food');
    services.clock.setTime('2027-03-01T10:00');
    organizer.overrideResult(() => ({ mergeIntoNoteId: oldNote.id }));

    await captureAndOrganize(services, 'need cat food');

    expect(await services.notes.countNotes()).toBe(2);
  });

  test('a target that was completed during the request is refused', async () => {
    const { services, organizer } = await createServerModeServices();
    const target = await captureAndOrganize(services, 'buy cat food');
    organizer.overrideResult(() => services.notes.setNoteDone(target.id, true));

    await captureAndOrganize(services, 'need cat food');

    expect(await services.notes.countNotes()).toBe(2);
  });

  test('a note whose target was deleted during the request is filed', async () => {
    const { services, organizer } = await createServerModeServices();
    const target = await captureAndOrganize(services, 'buy cat food');
    organizer.overrideResult(() => services.notes.deleteNote(target.id));

    expect(
      (await captureAndOrganize(services, 'need cat food')).notebookId,
    ).toBe('shopping');
  });

  test('a target with 50 utterances is refused', async () => {
    const { services } = await createServerModeServices();
    await createNote(services, Array(50).fill('buy cat food'));

    await captureAndOrganize(services, 'need cat food');

    expect(await services.notes.countNotes()).toBe(2);
  });

  test('a note that the user moved is not merged away', async () => {
    const { services, organizer } = await createServerModeServices();
    await captureAndOrganize(services, 'buy cat food');
    changeDuringRequest({ services, organizer }, noteId =>
      services.notes.moveNote(noteId, 'pets'),
    );

    await captureAndOrganize(services, 'need cat food');

    expect(await services.notes.countNotes()).toBe(2);
  });

  test('a second payment is not merged into the first', async () => {
    const { services } = await createServerModeServices();
    await captureAndOrganize(services, 'taxi, 45');

    await captureAndOrganize(services, 'taxi, 45');

    expect(await services.notes.countNotes()).toBe(2);
  });
});
