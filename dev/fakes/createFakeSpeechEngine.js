import { SAMPLES_PER_MS } from '../../src/constants/audio';
import { sumBy } from '../../src/utils/collections';

const SAMPLE_SENTENCES = [
  'Buy cat food, the salmon one.',
  'Call the plumber tomorrow at 3pm.',
  'Taxi, 45 dollars.',
  'Need cat food, Miso is nearly out.',
  'Buy milk, eggs and bread.',
  'Idea: a tool library for our street.',
  'Fill up the tank tomorrow at 8am.',
];
const WORD_MS = 280;
/** The length of audio that is compared at each end of a job. */
const EDGE_SAMPLE_COUNT = 170 * SAMPLES_PER_MS;
/** Audio whose end is this much quieter than its average ends in a pause. */
const PAUSE_AMPLITUDE_RATIO = 0.15;

const getMeanAmplitude = samples => sumBy(samples, Math.abs) / samples.length;

/** Every word for audio that ends in a pause, and otherwise as many as fit. */
function countHeardWords(samples) {
  const endsInPause =
    getMeanAmplitude(samples.subarray(-EDGE_SAMPLE_COUNT)) <
    getMeanAmplitude(samples) * PAUSE_AMPLITUDE_RATIO;
  return endsInPause
    ? Infinity
    : Math.ceil(samples.length / SAMPLES_PER_MS / WORD_MS);
}

/** Recognizes nothing: it answers any audio with the set phrase, or with the next sample sentence. */
export function createFakeSpeechEngine() {
  const loads = [];
  let phrase = '';
  let delayMs = 0;
  let fault = null;
  let sentenceIndex = -1;
  let lastFingerprint = null;
  let wordCount = 0;

  function selectWords(samples) {
    // Jobs that start with the same audio are the same segment, growing.
    const fingerprint = getMeanAmplitude(
      samples.subarray(0, 2 * EDGE_SAMPLE_COUNT),
    );
    if (fingerprint !== lastFingerprint) {
      lastFingerprint = fingerprint;
      sentenceIndex = (sentenceIndex + 1) % SAMPLE_SENTENCES.length;
      wordCount = 0;
    }
    wordCount = Math.max(wordCount, countHeardWords(samples));
    const sentence = phrase || SAMPLE_SENTENCES[sentenceIndex];
    return sentence.split(' ').slice(0, wordCount).join(' ');
  }

  function createModel({ useGpu }) {
    let isBusy = false;
    return {
      async transcribe(samples) {
        if (isBusy) {
          throw new Error('Context is already transcribing');
        }
        if (
          samples.length === 0 ||
          fault === 'decode' ||
          (fault === 'gpu' && useGpu)
        ) {
          throw new Error('Transcription failed');
        }
        isBusy = true;
        const text = selectWords(samples);
        if (delayMs > 0) {
          await new Promise(resolve => setTimeout(resolve, delayMs));
        }
        isBusy = false;
        // Whisper starts its text with a space.
        return ` ${text}`;
      },
      release: async () => {},
    };
  }

  return {
    async loadModel(filePath, options) {
      if (fault === 'load') {
        throw new Error('Failed to load the model');
      }
      loads.push({ filePath, ...options });
      return createModel(options);
    },

    loads,
    setPhrase(text) {
      phrase = text.trim();
    },
    setDelay(durationMs) {
      delayMs = durationMs;
    },
    /** @param {?('load'|'decode'|'gpu')} value What fails from now on. */
    setFault(value) {
      fault = value;
    },
  };
}
