import { restartServices } from '../../../test/helpers/createTestServices';
import { createNote } from '../../../test/helpers/notes';
import {
  createVoiceServices,
  flushPromises,
  sayPhrase,
  staySilent,
} from '../../../test/helpers/speech';

let services;
let speech;

beforeEach(async () => {
  services = await createVoiceServices({ settings: { aiEnabled: false } });
  speech = services.speech;
});

afterEach(() => speech.cancel());

async function dictateNote(text, options) {
  const dictation = speech.dictateNote(options);
  await sayPhrase(services, text);
  speech.release();
  return dictation;
}

async function getSavedUtterance({ saved }) {
  return (await services.capture.getFiling(saved.utteranceId)).utterance;
}

async function listTitlesAfterRestart() {
  const restarted = await restartServices(services);
  await restarted.capture.recoverVoiceDrafts();
  const { items } = await restarted.notes.listNotes();
  return items.map(note => note.title);
}

const listUnsavedNotes = () => speech.unsavedNotesStore.getState().notes;

test('a dictation is saved as a voice utterance', async () => {
  const result = await dictateNote('Buy cat food');

  expect(await getSavedUtterance(result)).toMatchObject({
    text: 'Buy cat food',
    source: 'voice',
  });
});

test('with noteId, the dictation joins that note', async () => {
  const note = await createNote(services, ['Call the vet']);

  const { saved } = await dictateNote('Ask about her eye', { noteId: note.id });

  expect(saved.noteId).toBe(note.id);
});

test('a dictation may be longer than the limit for typed text', async () => {
  const text = 'word '.repeat(1000).trim();

  expect((await getSavedUtterance(await dictateNote(text))).text).toBe(text);
});

test('an utterance is dated at the end of the recording, however late its text arrives', async () => {
  services.speechEngine.setDelay(30);
  const dictation = speech.dictateNote();
  await sayPhrase(services, 'Dentist tomorrow');
  services.clock.setTime('2027-01-13T23:00');

  services.appState.setState('background');
  await flushPromises();
  services.clock.setTime('2027-01-14T08:00');

  expect((await getSavedUtterance(await dictation)).capturedAt).toBe(
    Date.parse('2027-01-13T23:00'),
  );
});

test('an engine annotation alone saves nothing', async () => {
  expect(await dictateNote('[BLANK_AUDIO]')).toEqual({
    outcome: 'nothingHeard',
    saved: null,
  });
});

describe('the draft', () => {
  test('restores the finished segments after a crash', async () => {
    speech.dictateNote();
    await sayPhrase(services, 'Pack the tent');
    await staySilent(services, 3000);
    await sayPhrase(services, 'before the trip');

    expect(await listTitlesAfterRestart()).toEqual([
      'Pack the tent before the trip',
    ]);
  });

  test('does not duplicate a saved note', async () => {
    await dictateNote('Buy cat food');

    expect(await listTitlesAfterRestart()).toEqual(['Buy cat food']);
  });

  test('is deleted on cancel', async () => {
    const dictation = speech.dictateNote();
    await sayPhrase(services, 'Never mind');

    speech.cancel();
    await dictation;

    expect(await listTitlesAfterRestart()).toEqual([]);
  });
});

describe('an engine failure', () => {
  test('ends the recording and saves what was transcribed before it', async () => {
    const dictation = speech.dictateNote();
    await sayPhrase(services, 'Pack the tent');

    services.speechEngine.setFault('decode');
    await sayPhrase(services, 'before the trip');

    const result = await dictation;
    expect(result.outcome).toBe('incomplete');
    expect((await getSavedUtterance(result)).text).toBe('Pack the tent');
  });

  test('on loading ends the recording before the user says more', async () => {
    services.speechEngine.setFault('load');

    expect(await speech.dictateNote()).toEqual({
      outcome: 'engineFailed',
      saved: null,
    });
  });

  test('does not affect the next dictation', async () => {
    services.speechEngine.setFault('load');
    await speech.dictateNote();

    services.speechEngine.setFault(null);

    expect((await dictateNote('Buy cat food')).outcome).toBe('completed');
  });
});

describe('a failed save', () => {
  test('keeps the text of each dictation with the reason', async () => {
    services.writeFaults.fillDisk();

    await dictateNote('Buy cat food');
    await dictateNote('Call the vet');

    expect(listUnsavedNotes()).toMatchObject([
      {
        text: 'Buy cat food',
        errorMessage: expect.stringContaining('out of storage'),
      },
      { text: 'Call the vet' },
    ]);
  });

  test('of words dictated with AI off keeps them local when it is retried with AI on', async () => {
    services.writeFaults.fillDisk();
    await dictateNote('Call the therapist');
    services.writeFaults.clear();
    await services.settings.update({ aiEnabled: true });

    const saved = await speech.retryUnsavedNote(listUnsavedNotes()[0]);

    expect((await getSavedUtterance({ saved })).isLocalOnly).toBe(true);
  });

  test('is recovered from its draft at the next launch', async () => {
    jest
      .spyOn(services.capture, 'captureNote')
      .mockRejectedValue(new Error('disk I/O error'));

    await dictateNote('Buy cat food');

    expect(await listTitlesAfterRestart()).toEqual(['Buy cat food']);
  });

  test.each([
    ['retryUnsavedNote', ['Buy cat food']],
    ['discardUnsavedNote', []],
  ])('followed by %s leaves the notes %j', async (action, expectedTitles) => {
    jest
      .spyOn(services.capture, 'captureNote')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await dictateNote('Buy cat food');

    await speech[action](listUnsavedNotes()[0]);

    expect(listUnsavedNotes()).toEqual([]);
    expect(await listTitlesAfterRestart()).toEqual(expectedTitles);
  });
});
