import { createFakeOrganizer } from '../../../dev/fakes/createFakeOrganizer';
import { createTestServices } from '../../../test/helpers/createTestServices';
import {
  createVoiceServices,
  flushPromises,
  sayPhrase,
  staySilent,
} from '../../../test/helpers/speech';

let services;
let organizer;
let leaveMode;

beforeEach(async () => {
  organizer = createFakeOrganizer();
  services = await createVoiceServices({
    now: '2027-01-13T10:00',
    serverOrganizer: organizer,
  });
  leaveMode = services.driving.enterMode();
});

afterEach(() => services.speech.cancel());

const listSpoken = () => services.deviceLog.listValues('speak');

/** Holds, says `text` and releases. It does not wait for a slow organizer. */
async function dictateNote(text) {
  services.driving.dictateNote();
  await sayPhrase(services, text);
  services.speech.release();
  await flushPromises();
}

function tapButton() {
  services.driving.dictateNote();
  services.speech.release();
}

/** Returns the function that lets the organizer answer. */
function holdOrganizer() {
  let resolveAnswer;
  const answer = new Promise(resolve => {
    resolveAnswer = resolve;
  });
  organizer.overrideResult(() => answer);
  return () => {
    resolveAnswer({});
    return flushPromises();
  };
}

test.each([
  ['Fill up the tank', 'Filed to Car.'],
  [
    'Fill up the tank tomorrow at 8am',
    'Filed to Car. Reminder tomorrow at 8 AM.',
  ],
  ['Fill up the tank at 5:30pm', 'Filed to Car. Reminder today at 5:30 PM.'],
  [
    'Fill up the tank on Saturday',
    'Filed to Car. Reminder on Saturday at 9 AM.',
  ],
  [
    'Fill up the tank on March 3rd',
    'Filed to Car. Reminder on March 3 at 9 AM.',
  ],
  [
    'Fill up the tank today at 8am',
    'Filed to Car. That time has passed, so no reminder was set.',
  ],
  ['Taxi, 45', 'Filed to Expenses. Expense of $45.00.'],
  ['Salary 1000', 'Filed to Expenses. Income of $1,000.00.'],
  ['Something else', 'Saved to Inbox.'],
  ['[BLANK_AUDIO]', 'Didn’t catch that.'],
])('"%s" is answered with "%s"', async (text, expectedSpeech) => {
  await dictateNote(text);

  expect(listSpoken()).toEqual([expectedSpeech]);
});

test('a merge is spoken with its note and notebook', async () => {
  await dictateNote('Buy cat food');
  await dictateNote('Need cat food');

  expect(listSpoken().at(-1)).toBe('Merged into Buy cat food, in Shopping.');
});

test.each([
  [1000, []],
  [2000, ['Filed to Car.']],
])(
  'after a tap, a phrase and %d ms more of silence, the phone has said %j',
  async (silenceMs, expectedSpeech) => {
    tapButton();
    await sayPhrase(services, 'Fill up the tank');

    await staySilent(services, silenceMs);

    expect(listSpoken()).toEqual(expectedSpeech);
  },
);

test('after a tap, 8 s without a word ends the recording', async () => {
  tapButton();

  await staySilent(services, 8000);

  expect(listSpoken()).toEqual(['Didn’t catch that.']);
});

test('a result that arrives during the next recording is spoken after it', async () => {
  const releaseOrganizer = holdOrganizer();
  await dictateNote('Fill up the tank');
  services.driving.dictateNote();

  await releaseOrganizer();
  expect(listSpoken()).toEqual([]);
  await sayPhrase(services, 'Buy cat food');
  services.speech.release();
  await flushPromises();

  expect(listSpoken()).toEqual(['Filed to Car.', 'Filed to Shopping.']);
});

test('speaking stops before the recorder starts', async () => {
  services.textToSpeech.setSpeaksUntilStopped(true);
  await dictateNote('Fill up the tank');
  const speakingStates = [services.textToSpeech.isSpeaking()];
  jest
    .spyOn(services.recorder, 'start')
    .mockImplementation(() =>
      speakingStates.push(services.textToSpeech.isSpeaking()),
    );

  services.driving.dictateNote();
  await flushPromises();

  expect(speakingStates).toEqual([true, false]);
});

test('a background retry is not spoken', async () => {
  services.connectivity.setOnline(false);
  await dictateNote('Fill up the tank');

  services.connectivity.setOnline(true);
  await services.organizing.retryFailedNotes();
  await flushPromises();

  expect(organizer.calls).toHaveLength(1);
  expect(listSpoken()).toEqual(['Saved to Inbox.']);
});

test('nothing is spoken after leaving the mode', async () => {
  const releaseOrganizer = holdOrganizer();
  await dictateNote('Fill up the tank');

  leaveMode();
  await releaseOrganizer();

  expect(listSpoken()).toEqual([]);
});

test('nothing is spoken in the background', async () => {
  const dictation = services.driving.dictateNote();
  await sayPhrase(services, 'Fill up the tank');

  services.appState.setState('background');
  await dictation;
  await flushPromises();

  expect(listSpoken()).toEqual([]);
});

test('the screen stays on between recordings, until the mode is left', async () => {
  await dictateNote('Fill up the tank');
  expect(services.keepAwake.isEnabled()).toBe(true);

  leaveMode();

  expect(services.keepAwake.isEnabled()).toBe(false);
});

test('without an offline voice, a note is filed and shown but not spoken', async () => {
  services = await createVoiceServices({ serverOrganizer: organizer });
  services.textToSpeech.setHasOfflineVoice(false);
  services.driving.enterMode();

  await dictateNote('Fill up the tank');

  expect(listSpoken()).toEqual([]);
  expect(services.driving.store.getState()).toMatchObject({
    canSpeak: false,
    lastNotebook: { name: 'Car' },
  });
});

test('speaking resumes after one failure', async () => {
  jest
    .spyOn(services.textToSpeech, 'speak')
    .mockRejectedValueOnce(new Error('failed to request audio focus'));
  await dictateNote('Buy cat food');

  await dictateNote('Fill up the tank');

  expect(listSpoken()).toEqual(['Filed to Car.']);
});

test('a missing voice model is spoken as soon as it is known', async () => {
  services = await createTestServices();
  services.driving.enterMode();

  await services.voiceModel.refreshModel();
  await flushPromises();

  expect(listSpoken()).toEqual(['The voice model isn’t ready yet.']);
});
