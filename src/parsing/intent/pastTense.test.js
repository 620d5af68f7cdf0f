import {
  formatTime,
  getDueTimes,
  parseText,
} from '../../../test/helpers/parsing';

test.each([
  ['met Ana on Monday', '2027-01-11 09:00'],
  ['on Monday I went swimming', '2027-01-11 09:00'],
  ['called the bank at 9', '2027-01-13 09:00'],
  ['went to bed at 11', '2027-01-12 23:00'],
  ['got home at 7pm', '2027-01-12 19:00'],
  ['knee sore since Sunday', '2027-01-10 09:00'],
  ["notes from Monday's meeting", '2027-01-11 09:00'],
])(
  'a time in the past tense is its latest occurrence: %j',
  (text, expected) => {
    expect(parseText(text).pastTimes.map(({ at }) => formatTime(at))).toEqual([
      expected,
    ]);
  },
);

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
