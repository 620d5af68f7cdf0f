import { getDueTimes, parseText } from '../../../test/helpers/parsing';

test.each([
  'met Ana on Monday',
  'on Monday I went swimming',
  'called the bank at 9',
  'went to bed at 11',
  'got home at 7pm',
  'had a good talk with Raj yesterday',
  'knee sore since Sunday',
  "notes from Monday's meeting",
])('a time in the past tense is neither a reminder nor flagged: %j', text => {
  expect(parseText(text)).toMatchObject({ reminders: [], pastTimes: [] });
});

test.each([
  ['booked the vet for Friday at 3', '2027-01-15 15:00'],
  ['bought tickets for the play on Friday', '2027-01-15 09:00'],
  ['get the tires changed on Friday', '2027-01-15 09:00'],
  ['dropped the car off, ready at 4', '2027-01-13 16:00'],
  ['I was told to come at 4', '2027-01-13 16:00'],
  ['grilled salmon on Friday', '2027-01-15 09:00'],
])('a past verb does not hide a time still ahead: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});
