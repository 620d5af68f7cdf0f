import { initWhisper } from 'whisper.rn/index';

/**
 * @typedef {object} SpeechModel
 * @property {(samples: Int16Array) => Promise<string>} transcribe `samples` must be non-empty
 *   and fill its ArrayBuffer. Rejects while another call is running.
 * @property {() => Promise<void>} release
 */

export const speechEngine = {
  /**
   * @param {{useGpu: boolean}} options Only iOS has GPU support.
   * @returns {Promise<SpeechModel>}
   */
  async loadModel(filePath, { useGpu }) {
    const context = await initWhisper({
      filePath,
      useGpu,
      useCoreMLIos: false,
    });
    return {
      // The job's stop() is never called: in whisper.rn 0.7.4 it can abort the next job instead.
      async transcribe(samples) {
        const job = context.transcribeData(samples.buffer, { language: 'en' });
        return (await job.promise).result;
      },
      release: () => context.release(),
    };
  },
};
