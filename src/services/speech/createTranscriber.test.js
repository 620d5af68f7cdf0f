import fc from 'fast-check';
import { createAudioSynthesizer } from '../../../dev/fakes/createAudioSynthesizer';
import { splitIntoBuffers } from '../../../dev/fakes/createFakeRecorder';
import { flushPromises } from '../../../test/helpers/speech';
import { createTranscriber } from './createTranscriber';

/** A transcriber whose decodes end when the test calls `completeDecode`. */
function createHarness() {
  const { createSpeech, createSilence } = createAudioSynthesizer();
  const jobs = [];
  const onText = jest.fn();
  const transcriber = createTranscriber({
    decode: samples =>
      new Promise((resolve, reject) => jobs.push({ samples, resolve, reject })),
    onText,
    onError() {},
  });
  const appendSamples = samples =>
    splitIntoBuffers(samples).forEach(transcriber.append);
  return {
    transcriber,
    jobs,
    onText,
    appendSpeech: durationMs => appendSamples(createSpeech(durationMs)),
    appendSilence: durationMs => appendSamples(createSilence(durationMs)),
    async completeDecode(output) {
      await flushPromises();
      jobs.at(-1).resolve(output);
      await flushPromises();
    },
  };
}

test('a preview appears while the user is speaking', async () => {
  const { onText, appendSpeech, completeDecode } = createHarness();

  appendSpeech(1500);
  await completeDecode('Buy cat');

  expect(onText).toHaveBeenCalledWith({ text: 'Buy cat', isPreview: true });
});

test('no decode starts while one is running', () => {
  const { jobs, appendSpeech, appendSilence } = createHarness();

  appendSpeech(8000);
  appendSilence(3000);

  expect(jobs).toHaveLength(1);
});

test('silence is never decoded', async () => {
  const { transcriber, jobs, appendSilence } = createHarness();

  appendSilence(5000);
  await transcriber.finish();

  expect(jobs).toEqual([]);
});

test('finish needs no decode when the last one covers all the speech', async () => {
  const { transcriber, jobs, appendSpeech, appendSilence, completeDecode } =
    createHarness();
  appendSpeech(500);
  appendSilence(1500);
  await completeDecode('Milk');

  const { text } = await transcriber.finish();

  expect({ text, decodeCount: jobs.length }).toEqual({
    text: 'Milk',
    decodeCount: 1,
  });
});

test('the final decode replaces the preview', async () => {
  const { transcriber, appendSpeech, completeDecode } = createHarness();
  appendSpeech(1500);
  await completeDecode('Buy cat foot');

  const finishing = transcriber.finish();
  await completeDecode('Buy cat food');

  expect((await finishing).text).toBe('Buy cat food');
});

test('a failed final decode leaves the preview', async () => {
  const { transcriber, jobs, appendSpeech, completeDecode } = createHarness();
  appendSpeech(1500);
  await completeDecode('Buy cat');

  const finishing = transcriber.finish();
  await flushPromises();
  jobs.at(-1).reject(new Error('Transcription failed'));

  expect(await finishing).toEqual({ text: 'Buy cat', hasFailed: true });
});

test('a blank decode does not erase the finished words of its segment', async () => {
  const { transcriber, appendSpeech, appendSilence, completeDecode } =
    createHarness();
  appendSpeech(500);
  appendSilence(500);
  await completeDecode('Milk');

  appendSpeech(500);
  appendSilence(500);
  await completeDecode('[BLANK_AUDIO]');

  expect((await transcriber.finish()).text).toBe('Milk');
});

test('a decode that ends after discard reports no text', async () => {
  const { transcriber, onText, appendSpeech, completeDecode } = createHarness();
  appendSpeech(1500);

  transcriber.discard();
  await completeDecode('Buy cat');

  expect(onText).not.toHaveBeenCalled();
});

describe('with any pauses and any engine speed', () => {
  const FIRST_WORD_AMPLITUDE = 5000;

  /** 300 ms of a square wave whose amplitude identifies the word. */
  const createWord = wordIndex =>
    new Int16Array(300 * 16).map(
      (_, index) =>
        (index % 20 < 10 ? 1 : -1) * (FIRST_WORD_AMPLITUDE + wordIndex),
    );

  const recognizeWords = samples =>
    [...new Set(samples.filter(sample => sample >= FIRST_WORD_AMPLITUDE))]
      .map(amplitude => amplitude - FIRST_WORD_AMPLITUDE)
      .join(' ');

  async function transcribeWords(pausesMs, buffersPerDecode) {
    const { transcriber, jobs, completeDecode } = createHarness();
    const { createSilence } = createAudioSynthesizer();
    const buffers = pausesMs
      .flatMap((pauseMs, index) => [createWord(index), createSilence(pauseMs)])
      .flatMap(splitIntoBuffers);
    let completedCount = 0;
    const completeJob = () =>
      completeDecode(recognizeWords(jobs[completedCount++].samples));

    for (const [index, buffer] of buffers.entries()) {
      transcriber.append(buffer);
      if (index % buffersPerDecode === 0 && completedCount < jobs.length) {
        await completeJob();
      }
    }
    const finishing = transcriber.finish();
    await flushPromises();
    while (completedCount < jobs.length) {
      await completeJob();
    }
    return (await finishing).text;
  }

  test('every word is in the text once and in order', async () => {
    const pauses = fc.array(
      fc.constantFrom(120, 120, 120, 310, 470, 900, 2600),
      { minLength: 1, maxLength: 30, size: 'max' },
    );

    await fc.assert(
      fc.asyncProperty(
        pauses,
        fc.integer({ min: 5, max: 150 }),
        async (pausesMs, buffersPerDecode) => {
          expect(await transcribeWords(pausesMs, buffersPerDecode)).toBe(
            [...pausesMs.keys()].join(' '),
          );
        },
      ),
      { seed: 1, numRuns: 20, examples: [[new Array(80).fill(120), 40]] },
    );
  });
});
