import { getDueTimes } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['on May 6 at the clinic at 11 a.m.', '2027-05-06 11:00'],
  ['a 2pm call with Ana on Friday', '2027-01-15 14:00'],
  ['Dentist on Friday. It starts at 3.', '2027-01-15 15:00'],
  ['next week I see the lawyer on Tuesday', '2027-01-19 09:00'],
])('a date and a time apart make one reminder: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  [
    'call Ana at 5 and pay tax on Friday',
    ['2027-01-13 17:00', '2027-01-15 09:00'],
  ],
  ['Pay tax Friday. Dentist at 3pm.', ['2027-01-15 09:00', '2027-01-13 15:00']],
])('separate tasks keep their own times: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual(expected);
});

test.each([
  ['swim Monday and Friday at 6', ['2027-01-18 18:00', '2027-01-15 18:00']],
  ['pills at 8am and 8pm tomorrow', ['2027-01-14 08:00', '2027-01-14 20:00']],
  [
    'tomorrow gym at 7 and dentist at 3',
    ['2027-01-14 07:00', '2027-01-14 15:00'],
  ],
])('listed times share what only one of them states: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual(expected);
});
