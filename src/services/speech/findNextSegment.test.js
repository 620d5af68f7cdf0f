import { findNextSegment } from './findNextSegment';

function findSegment({ speech, durationMs, fromMs = 0, hasEnded = false }) {
  const detector = {
    getDurationMs: () => durationMs,
    getSpeechRanges: () =>
      speech.map(([startMs, endMs]) => ({ startMs, endMs })),
    findQuietestTime: ({ startMs, endMs }) => (startMs + endMs) / 2,
  };
  return findNextSegment(detector, { fromMs, hasEnded });
}

test('there is no segment without new speech', () => {
  expect(
    findSegment({ speech: [[0, 1000]], fromMs: 1300, durationMs: 9000 }),
  ).toBeNull();
});

test.each([
  [100, 'speaking'],
  [2000, 'paused'],
  [2500, 'closed'],
])(
  '%d ms after a short note, its segment is %s',
  (silenceMs, expectedState) => {
    expect(
      findSegment({ speech: [[0, 2000]], durationMs: 2000 + silenceMs }).state,
    ).toBe(expectedState);
  },
);

test('silence is trimmed to a second on each side', () => {
  const segment = findSegment({
    speech: [[5000, 7000]],
    durationMs: 9000,
    hasEnded: true,
  });

  expect(segment).toMatchObject({ startMs: 4000, endMs: 8000 });
});

test('a hesitation does not split a short note', () => {
  const segment = findSegment({
    speech: [
      [0, 2000],
      [3500, 5000],
    ],
    durationMs: 5000,
  });

  expect(segment).toMatchObject({ startMs: 0, endMs: 5000 });
});

test('a long dictation is cut in its latest pause', () => {
  const segment = findSegment({
    speech: [
      [0, 7000],
      [7600, 12_000],
      [12_600, 13_000],
    ],
    durationMs: 13_000,
  });

  expect(segment).toMatchObject({ endMs: 12_300, state: 'closed' });
});

test('speech with no pause is cut at a quiet moment before 30 s', () => {
  const segment = findSegment({
    speech: [[0, 40_000]],
    durationMs: 40_000,
    hasEnded: true,
  });

  expect(segment).toMatchObject({ endMs: 22_000, state: 'closed' });
});
