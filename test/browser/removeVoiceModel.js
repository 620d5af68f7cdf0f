/** Deletes the voice model and takes the phone offline, so that it is not downloaded again. */
export async function removeVoiceModel(app) {
  await app.callService('connectivity.setOnline', false);
  await app.callService(
    'fileSystem.deletePath',
    await app.callService('voiceModel.getModelPath'),
  );
  await app.callService('voiceModel.refreshModel');
}
