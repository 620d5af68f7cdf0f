import {
  createTestServices,
  restartServices,
} from '../../../test/helpers/createTestServices';
import { captureAndOrganize, createNote } from '../../../test/helpers/notes';

const AI_OFF = { settings: { aiEnabled: false } };

describe('captureNote', () => {
  test('with AI off, a note stays in Inbox with a 60-character title', async () => {
    const services = await createTestServices(AI_OFF);

    const note = await captureAndOrganize(services, 'a'.repeat(100));

    expect(note).toMatchObject({
      notebookId: 'inbox',
      aiStatus: 'skipped',
      title: `${'a'.repeat(59)}…`,
    });
  });

  test.each([
    [
      'Dentist tomorrow at 3pm',
      { reminders: [{ dueAt: Date.parse('2027-01-14T15:00') }] },
    ],
    [
      'taxi, 45',
      { moneyEntries: [{ amountMinor: 4500, sign: -1, currency: 'USD' }] },
    ],
    [
      'Ring +1 555 0100 123',
      { entities: [{ type: 'phone', value: '+15550100123' }] },
    ],
    [
      'buy milk, eggs and tea',
      { checklistItems: [{ text: 'Milk' }, { text: 'Eggs' }, { text: 'Tea' }] },
    ],
  ])('with AI off, "%s" is still parsed', async (text, expectedRows) => {
    const services = await createTestServices(AI_OFF);

    expect(await captureAndOrganize(services, text)).toMatchObject(
      expectedRows,
    );
  });

  test.each([
    ['taxi, 45', 'money'],
    ['Dentist tomorrow at 3pm', 'todo'],
    ['Fix the gate', 'todo'],
    ['The gate is green', 'note'],
  ])('"%s" has the kind %s', async (text, expectedKind) => {
    const services = await createTestServices(AI_OFF);

    expect((await captureAndOrganize(services, text)).kind).toBe(expectedKind);
  });

  test.each([
    ["Robert'); DROP TABLE notes;--", "Robert'); DROP TABLE notes;--"],
    ['  one\r\ntwo\0 ', 'one\ntwo'],
    ['cat \uD83D🐈', 'cat 🐈'],
  ])('the text %j is stored as %j', async (text, expectedText) => {
    const services = await createTestServices(AI_OFF);

    const note = await captureAndOrganize(services, text);

    expect(note.utterances[0].text).toBe(expectedText);
  });

  test.each([
    { text: ' \n ', expectedCode: 'empty' },
    { text: 'a'.repeat(4001), expectedCode: 'tooLong' },
  ])(
    'typed text is refused as $expectedCode',
    async ({ text, expectedCode }) => {
      const { capture } = await createTestServices(AI_OFF);

      await expect(
        capture.captureNote({ text, source: 'keyboard' }),
      ).rejects.toMatchObject({ code: expectedCode });
    },
  );

  test('dictated text has no length limit', async () => {
    const { capture, notes } = await createTestServices(AI_OFF);

    const { noteId } = await capture.captureNote({
      text: 'a'.repeat(9000),
      source: 'voice',
    });

    expect((await notes.getNote(noteId)).utterances[0].text).toHaveLength(9000);
  });

  test('a sentence added to a list adds its items', async () => {
    const services = await createTestServices(AI_OFF);

    const note = await createNote(services, [
      'buy milk, eggs and tea',
      'also lemons',
    ]);

    expect(note.checklistItems.map(item => item.text)).toEqual([
      'Milk',
      'Eggs',
      'Tea',
      'Lemons',
    ]);
  });

  test('a sentence added to a note with 50 utterances starts a new note', async () => {
    const services = await createTestServices(AI_OFF);

    await createNote(services, Array(51).fill('More thoughts'));

    expect(await services.notes.countNotes()).toBe(2);
  });

  test('a sentence added to a deleted note starts a new note', async () => {
    const { capture, notes } = await createTestServices(AI_OFF);

    const { noteId } = await capture.captureNote({
      text: 'Late',
      source: 'voice',
      noteId: 'deleted',
    });

    expect((await notes.getNote(noteId)).title).toBe('Late');
  });
});

describe('drafts', () => {
  test('a typed draft survives a restart', async () => {
    const services = await createTestServices();
    await services.capture.saveDraft({
      id: 'draft',
      source: 'keyboard',
      text: 'Half a thought',
    });

    const { capture } = await restartServices(services);

    expect((await capture.findTypedDraft()).text).toBe('Half a thought');
  });

  test('a typed draft follows its note into a merge', async () => {
    const services = await createTestServices(AI_OFF);
    const source = await createNote(services, ['Source']);
    const target = await createNote(services, ['Target']);
    await services.capture.saveDraft({
      id: 'draft',
      source: 'keyboard',
      noteId: source.id,
      text: 'Half',
    });

    await services.notes.mergeNotes(source.id, target.id);

    expect((await services.capture.findTypedDraft(target.id)).text).toBe(
      'Half',
    );
  });

  test('saving a note deletes its draft', async () => {
    const { capture } = await createTestServices(AI_OFF);
    await capture.saveDraft({ id: 'draft', source: 'keyboard', text: 'Half' });

    await capture.captureNote({
      text: 'Whole',
      source: 'keyboard',
      draftId: 'draft',
    });

    expect(await capture.findTypedDraft()).toBeNull();
  });

  test('a voice draft becomes a note dated when it was spoken', async () => {
    const { capture, notes, clock } = await createTestServices({
      ...AI_OFF,
      now: '2027-01-13T10:00',
    });
    await capture.saveDraft({
      id: 'draft',
      source: 'voice',
      text: 'Interrupted',
    });
    clock.setTime('2027-01-15T08:00');

    await capture.recoverVoiceDrafts();

    expect((await notes.listNotes()).items).toMatchObject([
      { title: 'Interrupted', lastCapturedAt: Date.parse('2027-01-13T10:00') },
    ]);
  });

  test('two recoveries at once save a voice draft once', async () => {
    const services = await createTestServices(AI_OFF);
    await services.capture.saveDraft({
      id: 'draft',
      source: 'voice',
      text: 'Interrupted',
    });
    const { capture, notes } = await restartServices(services);

    await Promise.all([
      capture.recoverVoiceDrafts(),
      capture.recoverVoiceDrafts(),
    ]);

    expect(await notes.countNotes()).toBe(1);
  });

  test('a later recovery leaves the draft of a running recording alone', async () => {
    const { capture, notes } = await createTestServices(AI_OFF);
    await capture.recoverVoiceDrafts();
    await capture.saveDraft({
      id: 'draft',
      source: 'voice',
      text: 'Still talking',
    });

    await capture.recoverVoiceDrafts();

    expect(await notes.countNotes()).toBe(0);
  });

  test('a draft is deleted with the note that its own was merged into', async () => {
    const services = await createTestServices(AI_OFF);
    const source = await createNote(services, ['Source']);
    const target = await createNote(services, ['Target']);
    await services.capture.saveDraft({
      id: 'draft',
      source: 'keyboard',
      noteId: source.id,
      text: 'Half',
    });
    await services.notes.mergeNotes(source.id, target.id);

    await services.notes.deleteNote(target.id);

    expect(services.sqlite.query('SELECT * FROM drafts')).toEqual([]);
  });
});
