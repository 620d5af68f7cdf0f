/** Waits until the preview has downloaded the stand-in model. Call it after the first render. */
export async function waitForVoiceModel(app) {
  await app.page.waitForFunction(
    "window.saykeep.services.voiceModel.store.getState().status === 'ready'",
  );
}
