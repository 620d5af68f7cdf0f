import { getDueTimes, parseText } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['stretch every day at 4pm', 'daily', '2027-01-13 16:00'],
  ['take vitamins daily', 'daily', '2027-01-14 09:00'],
  ['lock up every night at 10', 'daily', '2027-01-13 22:00'],
  ['stretch every day until Friday', 'daily', '2027-01-14 09:00'],
  ['bus every weekday at 7:30', 'weekdays', '2027-01-14 07:30'],
  ['standup Monday to Friday at 9:15', 'weekdays', '2027-01-14 09:15'],
  ['bins every Tuesday at 7am', 'weekly', '2027-01-19 07:00'],
  ['swim on Saturdays', 'weekly', '2027-01-16 09:00'],
  ['choir Monday evenings', 'weekly', '2027-01-18 18:00'],
  ['back up every week', 'weekly', '2027-01-20 09:00'],
  ['swim every Monday starting tomorrow', 'weekly', '2027-01-18 09:00'],
  ['rent on the first of every month', 'monthly', '2027-02-01 09:00'],
  ['invoice every 15th', 'monthly', '2027-01-15 09:00'],
  ['invoice on the last day of every month', 'monthly', '2027-01-31 09:00'],
  ['anniversary every May 6th', 'yearly', '2027-05-06 09:00'],
])('%j repeats %s from %s', (text, frequency, firstTime) => {
  expect(parseText(text).reminders).toMatchObject([
    { dueAt: Date.parse(firstTime), repeat: { frequency } },
  ]);
});

test.each([
  'write the weekly report',
  'the plan is $15 monthly',
  'I hate Mondays',
  'we swam every day',
])('an adjective, a rate or a past habit is no repeat: %j', text => {
  expect(getDueTimes(text)).toEqual([]);
});

test('the plural of an abbreviated weekday is no repeat', () => {
  expect(getDueTimes('study for SATs')).toEqual([]);
});

test('the 31st stays in the rule when the first month is short', () => {
  const now = Date.parse('2027-02-10T10:00');

  expect(
    parseText('pay the card every month on the 31st', { now }).reminders,
  ).toMatchObject([
    { dueAt: Date.parse('2027-02-28T09:00'), repeat: { dayOfMonth: 31 } },
  ]);
});
