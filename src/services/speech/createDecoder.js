import { Mutex } from 'async-mutex';

/** Keeps the voice model loaded, and gives it one job at a time, across recordings. */
export function createDecoder({ speechEngine, voiceModel, errors }) {
  const mutex = new Mutex();
  let loaded = null;

  async function releaseModel() {
    const model = loaded?.model;
    loaded = null;
    await model?.release();
  }

  async function reloadModel({ useGpu }) {
    await releaseModel();
    const filePath = voiceModel.getModelPath();
    const model = await speechEngine.loadModel(filePath, { useGpu });
    loaded = { model, filePath, useGpu };
  }

  /** Loads the model, unless the current file is loaded already. */
  function loadModel() {
    return mutex.runExclusive(async () => {
      if (loaded?.filePath !== voiceModel.getModelPath() || !loaded.useGpu) {
        await reloadModel({ useGpu: true });
      }
    });
  }

  /**
   * Call `loadModel` first. A failed job is repeated once on the CPU, because iOS
   * refuses GPU work after a screen lock or a switch to another app.
   */
  function decode(samples) {
    return mutex.runExclusive(async () => {
      if (!loaded) {
        throw new Error('decode requires a loaded model');
      }
      try {
        return await loaded.model.transcribe(samples);
      } catch (error) {
        errors.logError(error);
        await reloadModel({ useGpu: false });
        return loaded.model.transcribe(samples);
      }
    });
  }

  return { loadModel, decode };
}
