import { createAudioSynthesizer } from '../../../dev/fakes/createAudioSynthesizer';
import { createSpeechDetector } from './createSpeechDetector';

const createNoise = (durationMs, noiseAmplitude) =>
  createAudioSynthesizer({ noiseAmplitude }).createSilence(durationMs);

function detectSpeech(parts) {
  const detector = createSpeechDetector();
  parts.forEach(detector.append);
  return detector.getSpeechRanges();
}

test.each([
  ['a loud voice in a quiet room', 25_000, 30],
  ['a voice that is quieter than the noise of other rooms', 150, 3],
  ['a voice in noise that is louder than other voices', 25_000, 1000],
])('%s is found where it is', (_, speechAmplitude, noiseAmplitude) => {
  const { createSpeech, createSilence } = createAudioSynthesizer({
    speechAmplitude,
    noiseAmplitude,
  });

  const ranges = detectSpeech([
    createSilence(2000),
    createSpeech(2000),
    createSilence(2000),
  ]);

  expect(ranges[0].startMs / 1000).toBeCloseTo(2, 0);
  expect(ranges.at(-1).endMs / 1000).toBeCloseTo(4, 0);
});

test.each([0, 3, 300, 10_000])(
  'steady noise of amplitude %d is not speech',
  amplitude => {
    expect(detectSpeech([createNoise(5000, amplitude)])).toEqual([]);
  },
);

test('noise after the zeros of a starting microphone is not speech', () => {
  expect(detectSpeech([createNoise(310, 0), createNoise(3000, 500)])).toEqual(
    [],
  );
});

test('a click is not speech', () => {
  expect(
    detectSpeech([
      createNoise(1000, 30),
      createNoise(40, 20_000),
      createNoise(1000, 30),
    ]),
  ).toEqual([]);
});

test('a sound that starts with the recording is found once quiet follows it', () => {
  const [range] = detectSpeech([createNoise(300, 5000), createNoise(300, 30)]);

  expect(range.startMs).toBe(0);
});

test('a soft last word is found after a loud phrase with no gap', () => {
  const ranges = detectSpeech([
    createNoise(500, 30),
    createNoise(2500, 8000),
    createNoise(500, 1000),
    createNoise(500, 30),
  ]);

  expect(ranges.at(-1).endMs).toBeGreaterThanOrEqual(3500);
});

test('noise that starts suddenly stops counting as speech within 5 s', () => {
  const ranges = detectSpeech([
    createNoise(1000, 30),
    createNoise(15_000, 3000),
  ]);

  expect(ranges.at(-1).endMs / 1000).toBeCloseTo(6, 0);
});

test('ignored audio is not speech', () => {
  const detector = createSpeechDetector();
  detector.append(createNoise(1000, 30));

  detector.ignoreNext(200);
  detector.append(createNoise(180, 5000));
  detector.append(createNoise(1000, 30));

  expect(detector.getSpeechRanges()).toEqual([]);
});

test.each([
  [30, 0],
  [300, 0.5],
  [20_000, 1],
])(
  'over noise of amplitude 30, amplitude %d has level %d',
  (amplitude, expectedLevel) => {
    const detector = createSpeechDetector();

    detector.append(createNoise(1000, 30));
    detector.append(createNoise(100, amplitude));

    expect(detector.getLevel()).toBeCloseTo(expectedLevel, 1);
  },
);
