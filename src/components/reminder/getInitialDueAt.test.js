import { getInitialDueAt } from './getInitialDueAt';

const DAILY_AT_8 = { frequency: 'daily', hour: 8, minute: 0 };
const CONTEXT = { now: Date.parse('2027-01-13T10:00'), defaultReminderHour: 9 };

test('a new reminder starts at the next default hour', () => {
  expect(getInitialDueAt(undefined, CONTEXT)).toBe(
    Date.parse('2027-01-14T09:00'),
  );
});

test.each([
  ['snoozed', '2027-01-13T11:00', '2027-01-14T08:00'],
  ['fired', '2027-01-13T08:00', '2027-01-14T08:00'],
  ['scheduled', '2027-01-20T08:00', '2027-01-20T08:00'],
])(
  'a %s daily reminder due at %s starts at %s',
  (state, time, expectedTime) => {
    const reminder = { state, dueAt: Date.parse(time), repeatRule: DAILY_AT_8 };

    expect(getInitialDueAt(reminder, CONTEXT)).toBe(Date.parse(expectedTime));
  },
);
