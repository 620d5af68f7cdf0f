import fs from 'fs';
import path from 'path';
import { SAMPLES_PER_MS } from '../../src/constants/audio';
import { splitIntoChunks, sumBy } from '../../src/utils/collections';
import { getPowerDb } from './signals';

const WAV_HEADER_BYTES = 44;
const FRAME_MS = 20;
/** A frame of the clean recording is reference speech when it is within this of the loudest one. */
const SPEECH_RANGE_DB = 20;
const ROOM_TONE_MS = 100;

function readSamples(filePath) {
  const bytes = fs
    .readFileSync(filePath)
    .subarray(filePath.endsWith('.wav') ? WAV_HEADER_BYTES : 0);
  const samples = new Int16Array(new Uint8Array(bytes).buffer);
  const offset = sumBy(samples, sample => sample) / samples.length;
  return Float32Array.from(samples, sample => sample - offset);
}

const splitIntoFrames = (samples, frameMs) =>
  splitIntoChunks(samples, frameMs * SAMPLES_PER_MS).slice(0, -1);

function describeRecording(samples) {
  const frames = splitIntoFrames(samples, FRAME_MS).map((frame, index) => ({
    frame,
    timeMs: (index + 0.5) * FRAME_MS,
    powerDb: getPowerDb(frame),
  }));
  const peakDb = Math.max(...frames.map(({ powerDb }) => powerDb));
  const speechFrames = frames.filter(
    ({ powerDb }) => powerDb > peakDb - SPEECH_RANGE_DB,
  );
  return {
    samples,
    speechTimesMs: speechFrames.map(({ timeMs }) => timeMs),
    speechDb: getPowerDb(speechFrames.flatMap(({ frame }) => [...frame])),
    roomTone: splitIntoFrames(samples, ROOM_TONE_MS).sort(
      (first, second) => getPowerDb(first) - getPowerDb(second),
    )[0],
  };
}

/** Loads every .wav and .raw file below `directory`. They must be mono, 16-bit and 16 kHz. */
export function loadRecordings(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(fileName => /\.(wav|raw)$/.test(fileName))
    .sort()
    .map(fileName =>
      describeRecording(readSamples(path.join(directory, fileName))),
    );
}
