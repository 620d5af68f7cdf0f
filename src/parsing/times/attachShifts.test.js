import { getDueTimes } from '../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['vet a week from Friday', '2027-01-22 09:00'],
  ['order it two days before March 10', '2027-03-08 09:00'],
])('a time counted from another: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['vet at 3, remind me ten minutes before', '2027-01-13 14:50'],
  ['remind me an hour before my 3pm call tomorrow', '2027-01-14 14:00'],
])('a lead time moves the reminder earlier: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});
