import { getDueTimes } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['vet Friday evening at 7', '2027-01-15 19:00'],
  ['vet at 6 in the morning on Saturday', '2027-01-16 06:00'],
  ['vet Friday, March 5, 2pm', '2027-03-05 14:00'],
])('neighboring fragments make one time: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test('a day after a comma goes with the hour that follows it', () => {
  expect(getDueTimes('gym at 6, tomorrow at 9 dentist')).toEqual([
    '2027-01-13 18:00',
    '2027-01-14 09:00',
  ]);
});
