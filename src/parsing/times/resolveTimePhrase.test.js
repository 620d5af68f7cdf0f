import { getDueTimes } from '../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['vet tomorrow at 1', '2027-01-14 13:00'],
  ['vet tomorrow at 6', '2027-01-14 18:00'],
  ['vet tomorrow at 7', '2027-01-14 07:00'],
  ['vet tomorrow at 11', '2027-01-14 11:00'],
  ['vet tomorrow at 12', '2027-01-14 12:00'],
])(
  'with a date, 1-6 is pm, 7-11 is am and 12 is noon: %j',
  (text, expected) => {
    expect(getDueTimes(text)).toEqual([expected]);
  },
);

test.each([
  ['vet at 6', '2027-01-13 18:00'],
  ['vet at 9', '2027-01-13 21:00'],
  ['vet at 10', '2027-01-13 22:00'],
  ['vet at 10:30', '2027-01-13 10:30'],
  ['vet at 11', '2027-01-13 11:00'],
])(
  'with no date, an hour is its next occurrence from 7:00 to 22:59: %j',
  (text, expected) => {
    expect(getDueTimes(text)).toEqual([expected]);
  },
);

test.each([
  ['vet at 8am', '2027-01-14 08:00'],
  ['vet on Wednesday', '2027-01-20 09:00'],
  ['vet on the 12th', '2027-02-12 09:00'],
  ['vet on January 5', '2028-01-05 09:00'],
  ['vet on February 29', '2028-02-29 09:00'],
])(
  'a time or date already gone means its next occurrence: %j',
  (text, expected) => {
    expect(getDueTimes(text)).toEqual([expected]);
  },
);

test.each([
  ['check the smoker tonight at 1', '2027-01-14 01:00'],
  ['deadline Friday at midnight', '2027-01-16 00:00'],
])('the night runs past midnight: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test('11 said after noon is the next morning', () => {
  expect(
    getDueTimes('vet at 11', { now: Date.parse('2027-01-13T14:00') }),
  ).toEqual(['2027-01-14 11:00']);
});

test('a date with no time uses the default reminder hour', () => {
  expect(getDueTimes('vet on Friday', { defaultReminderHour: 7 })).toEqual([
    '2027-01-15 07:00',
  ]);
});

test('tomorrow keeps its wall-clock time when daylight saving starts', () => {
  expect(
    getDueTimes('vet tomorrow at 9', { now: Date.parse('2027-03-13T23:30') }),
  ).toEqual(['2027-03-14 09:00']);
});
