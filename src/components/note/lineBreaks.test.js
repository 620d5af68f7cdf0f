import { preventBreakInTime, preventLineBreaks } from './lineBreaks';

test('preventLineBreaks replaces spaces and hyphens', () => {
  expect(preventLineBreaks('+1 555-0142')).toBe('+1\u00A0555\u20110142');
});

test.each([
  ['Tomorrow, 4:30 PM', 'Tomorrow, 4:30\u00A0PM'],
  ['Tomorrow, 16:30', 'Tomorrow, 16:30'],
])('preventBreakInTime leaves one break in "%s"', (text, expectedText) => {
  expect(preventBreakInTime(text)).toBe(expectedText);
});
