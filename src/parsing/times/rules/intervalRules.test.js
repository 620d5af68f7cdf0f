import { getDueTimes, parseText } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['bins every other Tuesday', '2027-01-19 09:00', '2027-02-02 09:00'],
  ['pill every other day at 8am', '2027-01-14 08:00', '2027-01-16 08:00'],
  [
    'retro every two weeks on Monday at 10',
    '2027-01-18 10:00',
    '2027-02-01 10:00',
  ],
  ['cleaner fortnightly on Fridays', '2027-01-15 09:00', '2027-01-29 09:00'],
  [
    'filter every 3 months starting the 20th',
    '2027-01-20 09:00',
    '2027-04-20 09:00',
  ],
])('%j is due at %s and then at %s', (text, firstTime, secondTime) => {
  expect(getDueTimes(text).slice(0, 2)).toEqual([firstTime, secondTime]);
});

test('an interval makes six reminders that do not repeat', () => {
  const { reminders } = parseText('cleaner fortnightly on Fridays');

  expect(reminders.map(({ repeat }) => repeat)).toEqual(Array(6).fill(null));
});

test.each([
  'the bus comes every 10 minutes',
  'we used to swim every other week',
])('a description or a past habit is no interval: %j', text => {
  expect(getDueTimes(text)).toEqual([]);
});
