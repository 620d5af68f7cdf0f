import { cleanTranscript } from './cleanTranscript';

test.each([
  [' [BLANK_AUDIO]', ''],
  [' (wind blowing)', ''],
  [' ♪ ♪', ''],
  [' [Music].', ''],
  [' *coughs* Buy milk. [ Silence ]', 'Buy milk.'],
  [' Buy (door closes) milk', 'Buy milk'],
  [' Buy milk [BLANK_', 'Buy milk'],
  [' >> - Buy milk', 'Buy milk'],
])('the annotations in %j are removed', (output, expectedText) => {
  expect(cleanTranscript(output)).toBe(expectedText);
});

test.each([
  ' you',
  ' Thank you.',
  ' Thanks for watching!',
  ' [Music] Thank you.',
])('the stock phrase %j alone is discarded', output => {
  expect(cleanTranscript(output)).toBe('');
});

test.each([
  'Thank you card for Gran.',
  'Call (555) 010-0123.',
  '-5 degrees tonight.',
  'Cut it 2 * 4 * 8.',
])('%j is kept as it is', output => {
  expect(cleanTranscript(output)).toBe(output);
});
