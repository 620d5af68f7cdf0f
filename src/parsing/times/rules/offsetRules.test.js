import { getDueTimes, parseText } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['tea in ten minutes', '2027-01-13 10:10'],
  ['tea in about half an hour', '2027-01-13 10:30'],
  ['tea in two and a half hours', '2027-01-13 12:30'],
  ['tea in 2 hrs and 15 mins', '2027-01-13 12:15'],
  ['tea 20 minutes from now', '2027-01-13 10:20'],
  ['tea in 5-10 minutes', '2027-01-13 10:05'],
])('an offset in minutes or hours: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['chase it in a couple of days', '2027-01-15 09:00'],
  ['chase it in a fortnight', '2027-01-27 09:00'],
  ['chase it in six months', '2027-07-13 09:00'],
])(
  'an offset in days or longer uses the default hour: %j',
  (text, expected) => {
    expect(getDueTimes(text)).toEqual([expected]);
  },
);

test.each([
  'steep for 4 minutes',
  'takes about 2 hours',
  'ran 5k in 25 minutes',
  'three times in a day',
  'watch 28 Days Later',
])('a duration is no offset: %j', text => {
  expect(getDueTimes(text)).toEqual([]);
});

test('an offset counts elapsed time when daylight saving ends', () => {
  const now = Date.parse('2027-11-07T01:30-04:00');

  expect(parseText('tea in an hour', { now }).reminders[0].dueAt).toBe(
    Date.parse('2027-11-07T01:30-05:00'),
  );
});
