import { dictate, holdRecordButton } from '../../../test/browser/dictate';
import { selectStandInServer } from '../../../test/browser/selectStandInServer';
import { removeVoiceModel } from '../../../test/browser/removeVoiceModel';
import { waitForVoiceModel } from '../../../test/browser/waitForVoiceModel';

async function openDrivingMode(app) {
  await waitForVoiceModel(app);
  await app.press('Driving mode');
  await app.waitForText('Hold to exit');
}

async function fileFirstNote(app) {
  await openDrivingMode(app);
  await dictate(app, 'Buy cat food');
  await app.waitForText('Last filed to');
}

async function startSecondNote(app) {
  await app.callService('speechEngine.setPhrase', 'Fill up the tank');
  await app.callService('recorder.setInput', 'continuous');
  await holdRecordButton(app);
  await app.waitForText('Fill up the tank');
}

/** @type {import('../captureScenario').Scenario[]} */
export const scenarios = [
  { name: 'driving-before-first-note', run: openDrivingMode },
  { name: 'driving-idle', run: fileFirstNote },
  {
    name: 'driving-long-notebook-name',
    async run(app) {
      await openDrivingMode(app);
      await app.callService('driving.store.setState', {
        lastNotebook: {
          name: 'Grandmother’s ninetieth birthday journey',
          icon: 'plane',
        },
      });
      await app.waitForText('Last filed to');
    },
  },
  {
    name: 'driving-listening',
    async run(app) {
      await fileFirstNote(app);
      await startSecondNote(app);
    },
  },
  {
    name: 'driving-filing',
    prepare: app => selectStandInServer(app, 'stall'),
    async run(app) {
      await openDrivingMode(app);
      await dictate(app, 'Fill up the tank');
      await app.waitForText('Filing…');
    },
  },
  {
    name: 'driving-landscape',
    async run(app) {
      await fileFirstNote(app);
      await app.rotateToLandscape();
    },
  },
  {
    name: 'driving-landscape-listening',
    async run(app) {
      await fileFirstNote(app);
      await app.rotateToLandscape();
      await startSecondNote(app);
    },
  },
  {
    name: 'driving-nothing-heard',
    async run(app) {
      await openDrivingMode(app);
      await dictate(app, '[BLANK_AUDIO]');
      await app.waitForText('Didn’t catch that.');
    },
  },
  {
    name: 'driving-voice-unavailable',
    prepare: removeVoiceModel,
    async run(app) {
      await app.press('Driving mode');
      await app.waitForText('Voice isn’t ready');
    },
  },
  {
    name: 'driving-speech-unavailable',
    prepare: app => app.callService('textToSpeech.setHasOfflineVoice', false),
    run: fileFirstNote,
  },
];
