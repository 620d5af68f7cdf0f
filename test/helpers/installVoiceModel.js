import { createModelStorage } from '../../src/services/voiceModel/createModelStorage';

/** Makes the voice model ready without a network. Calling it again changes the model's path, as a download does. */
export async function installVoiceModel(services) {
  const { fileSystem, voiceModel } = services;
  const storage = createModelStorage(services);
  await storage.createPartialFile();
  await fileSystem.writeFile(storage.partialPath, 'model', 'utf8');
  await storage.installPartialFile({
    sizeBytes: await fileSystem.getSize(storage.partialPath),
    sha256: await fileSystem.computeSha256(storage.partialPath),
  });
  await voiceModel.refreshModel();
}
