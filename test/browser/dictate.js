import { waitForVoiceModel } from './waitForVoiceModel';

const RECORD_BUTTON_LABEL = /^(Record a note|Search by voice)/;
const PHRASE_MS = 1200;

/** Waits until the running recording is `durationMs` long. */
export async function waitForAudio(app, durationMs) {
  await app.page.waitForFunction(
    `window.saykeep.services.speech.store.getState().durationMs >= ${durationMs}`,
  );
}

/** Presses the mouse on the record button of the current screen. */
export async function holdRecordButton(app) {
  const { mouse } = app.page;
  await waitForVoiceModel(app);
  const button = app.getControl(RECORD_BUTTON_LABEL);
  await button.hover();
  const box = await button.boundingBox();
  await mouse.down();
  return {
    drag: ({ x = 0, y = 0 }) =>
      mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
        steps: 10,
      }),
    release: () => mouse.up(),
  };
}

/** Holds the record button, says `text` and releases. */
export async function dictate(app, text) {
  await app.callService('speechEngine.setPhrase', text);
  const finger = await holdRecordButton(app);
  await app.waitForText('Listening');
  await waitForAudio(app, PHRASE_MS);
  await finger.release();
}
