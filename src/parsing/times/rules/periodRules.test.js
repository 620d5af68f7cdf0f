import { getDueTimes } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['dentist next week', '2027-01-18 09:00'],
  ['dentist next month', '2027-02-01 09:00'],
  ['tidy up this weekend', '2027-01-16 09:00'],
  ['tidy up next weekend', '2027-01-23 09:00'],
])('a period means its first day: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['dentist Thursday next week', '2027-01-21 09:00'],
  ['expenses by the end of the month', '2027-01-31 09:00'],
  ['report by end of week', '2027-01-15 09:00'],
  ['fair on the first Friday of July', '2027-07-02 09:00'],
  ['quiz on the last Friday of the month', '2027-01-29 09:00'],
  ['reunion May 6 next year', '2028-05-06 09:00'],
])('a day within a period: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each(['busy this week', 'learn Greek next year', 'the last week of term'])(
  'a period too vague for a reminder: %j',
  text => {
    expect(getDueTimes(text)).toEqual([]);
  },
);
