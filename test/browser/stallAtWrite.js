import { waitForVoiceModel } from './waitForVoiceModel';

/** Holds the next operation in its progress state: its write `writeIndex` never returns. */
export async function stallAtWrite(app, writeIndex) {
  // The download's writes would be counted too.
  await waitForVoiceModel(app);
  await app.page.evaluate(
    `void window.saykeep.services.writeFaults.crashAtWrite(${writeIndex})`,
  );
}
