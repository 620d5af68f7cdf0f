import { SAMPLES_PER_MS } from '../../src/constants/audio';
import { splitIntoChunks } from '../../src/utils/collections';
import { createAudioSynthesizer } from './createAudioSynthesizer';

const RECORDER_BUFFER_MS = 64;
const SPEECH_START_MS = 200;
/** The quiet audio that is still buffered when the recorder stops. */
const DRAINED_MS = 190;
/** When the speaker stops, for each input that plays in real time. */
const SPEECH_END_MS = { sentence: 3600, continuous: Infinity, silence: 0 };

/** Splits `samples` as the recorder delivers them. */
export function splitIntoBuffers(samples) {
  return splitIntoChunks(samples, RECORDER_BUFFER_MS * SAMPLES_PER_MS);
}

export function createFakeRecorder() {
  const { createSpeech, createSilence } = createAudioSynthesizer();
  let input = 'sentence';
  let isRealTime = true;
  let listener = null;
  let timer;

  function emitSamples(samples) {
    splitIntoBuffers(samples).forEach(buffer => listener?.(buffer));
  }

  function playInRealTime() {
    let elapsedMs = 0;
    timer = setInterval(() => {
      elapsedMs += RECORDER_BUFFER_MS;
      const isSpeaking =
        elapsedMs > SPEECH_START_MS && elapsedMs < SPEECH_END_MS[input];
      const createAudio = isSpeaking ? createSpeech : createSilence;
      emitSamples(createAudio(RECORDER_BUFFER_MS));
    }, RECORDER_BUFFER_MS);
  }

  return {
    async start(onSamples) {
      if (input === 'busy') {
        throw Object.assign(
          new Error('Cannot configure or activate AVAudioSession'),
          { code: 'start_failed' },
        );
      }
      clearInterval(timer);
      listener = onSamples;
      if (isRealTime) {
        playInRealTime();
      }
    },
    async stop() {
      clearInterval(timer);
      emitSamples(createSilence(DRAINED_MS));
      listener = null;
    },

    isRecording: () => listener !== null,
    /** @param {'sentence'|'continuous'|'silence'|'busy'} value */
    setInput(value) {
      input = value;
    },
    /** From the next start, only the `emit…` functions give audio. */
    disableRealTime() {
      isRealTime = false;
    },
    emitSamples,
    emitSpeech: durationMs => emitSamples(createSpeech(durationMs)),
    emitSilence: durationMs => emitSamples(createSilence(durationMs)),
  };
}
