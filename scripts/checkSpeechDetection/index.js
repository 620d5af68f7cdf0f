const { setImmediate } = require('timers/promises');
const { splitIntoBuffers } = require('../../dev/fakes/createFakeRecorder');
const { SAMPLES_PER_MS } = require('../../src/constants/audio');
const {
  createTranscriber,
} = require('../../src/services/speech/createTranscriber');
const {
  hasSpeakerFinished,
} = require('../../src/services/speech/startRecording');
const { sumBy } = require('../../src/utils/collections');
const { loadRecordings } = require('./loadRecordings');
const { applyGain, convertToPcm, createRoadNoise } = require('./signals');

/** Powers are in dB relative to full scale. */
const CONDITIONS = {
  Loud: { speechDb: -18 },
  Quiet: { speechDb: -55 },
  'Road noise, SNR 10 dB': { speechDb: -26, noiseDb: -36 },
  'Road noise, SNR 5 dB': { speechDb: -26, noiseDb: -31 },
  'Road noise, SNR 0 dB': { speechDb: -26, noiseDb: -26 },
  'Road noise, SNR -5 dB': { speechDb: -26, noiseDb: -21 },
};
const LEAD_IN_DURATIONS_MS = [0, 3000];
const LEAD_OUT_MS = 4000;
const NOISE_CLIP_COUNT = 50;
const NOISE_CLIP_MS = 10_000;

/** Places a recording in its own room tone, at the condition's level and with its noise. */
function createMixture(
  { samples, roomTone, speechDb },
  { condition, leadInMs, seed },
) {
  const sampleCount =
    (leadInMs + LEAD_OUT_MS) * SAMPLES_PER_MS + samples.length;
  const padded = Float32Array.from(
    { length: sampleCount },
    (_, index) => roomTone[index % roomTone.length],
  );
  padded.set(samples, leadInMs * SAMPLES_PER_MS);
  const speech = applyGain(padded, condition.speechDb - speechDb);
  if (condition.noiseDb === undefined) {
    return speech;
  }
  const noise = createRoadNoise({
    sampleCount,
    powerDb: condition.noiseDb,
    seed,
  });
  return speech.map((sample, index) => sample + noise[index]);
}

/** Streams `samples` through the app's transcriber, with an engine that notes which audio it is given. */
async function streamAudio(samples) {
  const pcm = convertToPcm(samples);
  const bytesPerMs = SAMPLES_PER_MS * pcm.BYTES_PER_ELEMENT;
  const decodedRanges = [];
  const transcriber = createTranscriber({
    async decode(segment) {
      const startMs =
        Buffer.from(pcm.buffer).indexOf(Buffer.from(segment.buffer)) /
        bytesPerMs;
      decodedRanges.push({
        startMs,
        endMs: startMs + segment.length / SAMPLES_PER_MS,
      });
      return '';
    },
    onText() {},
    onError: console.error,
  });
  let stopTimeMs = Infinity;
  for (const buffer of splitIntoBuffers(pcm)) {
    transcriber.append(buffer);
    await setImmediate();
    if (hasSpeakerFinished(transcriber.detector)) {
      stopTimeMs = Math.min(stopTimeMs, transcriber.detector.getDurationMs());
    }
  }
  await transcriber.finish();
  return { decodedRanges, stopTimeMs };
}

async function checkCondition(recordings, condition) {
  const runs = [];
  for (const recording of recordings) {
    for (const leadInMs of LEAD_IN_DURATIONS_MS) {
      const { decodedRanges, stopTimeMs } = await streamAudio(
        createMixture(recording, {
          condition,
          leadInMs,
          seed: `speech ${runs.length}`,
        }),
      );
      const timesMs = recording.speechTimesMs.map(timeMs => timeMs + leadInMs);
      const isDecoded = timeMs =>
        decodedRanges.some(
          ({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs,
        );
      runs.push({
        frameCount: timesMs.length,
        decodedCount: timesMs.filter(isDecoded).length,
        stopDelayMs: stopTimeMs - timesMs.at(-1),
      });
    }
  }
  const formatShare = predicate =>
    `${runs.filter(predicate).length} of ${runs.length}`;
  const decodedRatio =
    sumBy(runs, run => run.decodedCount) / sumBy(runs, run => run.frameCount);
  return {
    'Speech found': formatShare(run => run.decodedCount > 0),
    'Speech decoded': `${(100 * decodedRatio).toFixed(1)}%`,
    'Stops 1-3 s after': formatShare(
      run => run.stopDelayMs >= 1000 && run.stopDelayMs <= 3000,
    ),
    'Stops in mid-speech': formatShare(run => run.stopDelayMs < 0),
  };
}

async function countFalseDetections() {
  let detectionCount = 0;
  for (let index = 0; index < NOISE_CLIP_COUNT; index += 1) {
    const { decodedRanges } = await streamAudio(
      createRoadNoise({
        sampleCount: NOISE_CLIP_MS * SAMPLES_PER_MS,
        powerDb: -26,
        seed: `noise ${index}`,
      }),
    );
    detectionCount += decodedRanges.length > 0 ? 1 : 0;
  }
  return detectionCount;
}

async function main([recordingDirectory]) {
  if (!recordingDirectory) {
    throw new Error('Usage: npm run check:speech -- <recordingDirectory>');
  }
  const recordings = loadRecordings(recordingDirectory);
  const results = {};
  for (const [name, condition] of Object.entries(CONDITIONS)) {
    results[name] = await checkCondition(recordings, condition);
  }
  console.table(results);
  console.log(
    `Road noise alone reached the engine in ${await countFalseDetections()} of ${NOISE_CLIP_COUNT} clips.`,
  );
}

main(process.argv.slice(2));
