import { getDueTimes } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['vet tmrw', '2027-01-14 09:00'],
  ['vet the day after tomorrow', '2027-01-15 09:00'],
  ["slides for tomorrow's talk", '2027-01-14 09:00'],
  ['bins tonight', '2027-01-13 20:00'],
])('a named day: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['vet tomorrow morning', '2027-01-14 09:00'],
  ['vet this afternoon', '2027-01-13 15:00'],
  ['vet in the evening', '2027-01-13 18:00'],
  ['film Friday night', '2027-01-15 20:00'],
])('a part of the day: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['vet Friday', '2027-01-15 09:00'],
  ['vet this Monday', '2027-01-18 09:00'],
  ['vet next Friday', '2027-01-22 09:00'],
  ['vet on Sat', '2027-01-16 09:00'],
])('a weekday: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  'basil likes full sun',
  'we sat outside',
  'good morning',
  'order night cream',
  'Black Friday deals',
  'watch Saturday Night Live',
])('an ordinary word or a name is no day: %j', text => {
  expect(getDueTimes(text)).toEqual([]);
});
