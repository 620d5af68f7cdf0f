import {
  dictate,
  holdRecordButton,
  waitForAudio,
} from '../../../test/browser/dictate';
import { removeVoiceModel } from '../../../test/browser/removeVoiceModel';
import { waitForVoiceModel } from '../../../test/browser/waitForVoiceModel';

const PHRASE = 'Buy cat food, the salmon one, and get the big bag';
/** Longer than a scenario takes. */
const STALLED_DECODE_MS = 60_000;

async function startTalking(app, phrase) {
  await app.callService('speechEngine.setPhrase', phrase);
  await app.callService('recorder.setInput', 'continuous');
  const finger = await holdRecordButton(app);
  await app.waitForText(phrase);
  return finger;
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  {
    name: 'recording-listening',
    hasSampleNotes: true,
    run: app => startTalking(app, PHRASE),
  },
  {
    name: 'recording-locked',
    hasSampleNotes: true,
    async run(app) {
      const finger = await startTalking(
        app,
        `${PHRASE} this time, because the small one was gone in a week`,
      );
      await finger.drag({ y: -120 });
      await finger.release();
      await app.waitForText('Tap to save');
    },
  },
  {
    name: 'recording-finishing',
    async run(app) {
      await app.callService('speechEngine.setDelay', STALLED_DECODE_MS);
      await dictate(app, PHRASE);
      await app.waitForText('Finishing');
    },
  },
  {
    name: 'recording-nothing-heard',
    async run(app) {
      await app.callService('recorder.setInput', 'silence');
      await dictate(app, PHRASE);
      await app.waitForText('Didn’t catch that.');
    },
  },
  {
    name: 'recording-microphone-busy',
    async run(app) {
      await app.callService('recorder.setInput', 'busy');
      await holdRecordButton(app);
      await app.waitForText(/using the microphone/);
    },
  },
  {
    name: 'recording-microphone-denied',
    prepare: app => app.callService('microphonePermission.setState', 'denied'),
    async run(app) {
      await waitForVoiceModel(app);
      await app.press('Record a note');
      await app.press('Close');
      await app.waitForText('Microphone is off');
    },
  },
  {
    name: 'recording-model-not-ready',
    prepare: removeVoiceModel,
    async run(app) {
      await app.press('Record a note');
      await app.waitForText('The voice model isn’t ready yet.');
    },
  },
  {
    name: 'recording-save-failed',
    async run(app) {
      await waitForVoiceModel(app);
      await app.callService('writeFaults.fillDisk');
      await dictate(app, PHRASE);
      await app.waitForText(/out of storage/);
    },
  },
  {
    name: 'recording-from-shortcut',
    prepare: app =>
      app.callService('linking.setInitialUrl', 'saykeep://record'),
    async run(app) {
      await waitForVoiceModel(app);
      await app.waitForText('Tap to talk');
    },
  },
  {
    name: 'recording-in-note',
    hasSampleNotes: true,
    async run(app) {
      await app.callService('recorder.setInput', 'silence');
      await app.pressText('Vet visit for Miso');
      await holdRecordButton(app);
      await waitForAudio(app, 1000);
    },
  },
];
