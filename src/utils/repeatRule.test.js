import { createRepeatRule, getNextOccurrence } from './repeatRule';

test.each([
  ['daily', {}],
  ['weekdays', {}],
  ['weekly', { weekday: 3 }],
  ['monthly', { dayOfMonth: 13 }],
  ['yearly', { dayOfMonth: 13, month: 0 }],
])(
  'createRepeatRule stores the local fields of a %s rule',
  (frequency, fields) => {
    expect(createRepeatRule(frequency, Date.parse('2027-01-13T08:30'))).toEqual(
      {
        frequency,
        hour: 8,
        minute: 30,
        ...fields,
      },
    );
  },
);

test('createRepeatRule rejects an unknown frequency', () => {
  expect(() => createRepeatRule('hourly', 0)).toThrow('hourly');
});

test.each([
  [
    'is later the same day',
    { frequency: 'daily' },
    '2027-01-13T07:00',
    '2027-01-13T08:00',
  ],
  [
    'excludes the given moment',
    { frequency: 'daily' },
    '2027-01-13T08:00',
    '2027-01-14T08:00',
  ],
  [
    'keeps its time when daylight saving starts',
    { frequency: 'daily' },
    '2027-03-13T08:00',
    '2027-03-14T08:00',
  ],
  [
    'keeps its time when daylight saving ends',
    { frequency: 'daily' },
    '2027-11-06T08:00',
    '2027-11-07T08:00',
  ],
  [
    'skips the weekend',
    { frequency: 'weekdays' },
    '2027-01-15T08:00',
    '2027-01-18T08:00',
  ],
  [
    'falls on the weekday',
    { frequency: 'weekly', weekday: 0 },
    '2027-01-13T10:00',
    '2027-01-17T08:00',
  ],
  [
    'falls on the last day of a short month',
    { frequency: 'monthly', dayOfMonth: 31 },
    '2027-01-31T08:00',
    '2027-02-28T08:00',
  ],
  [
    'returns to the 31st after a short month',
    { frequency: 'monthly', dayOfMonth: 31 },
    '2027-02-28T08:00',
    '2027-03-31T08:00',
  ],
  [
    'falls on February 28 in a common year',
    { frequency: 'yearly', month: 1, dayOfMonth: 29 },
    '2027-01-13T10:00',
    '2027-02-28T08:00',
  ],
  [
    'returns to February 29 in a leap year',
    { frequency: 'yearly', month: 1, dayOfMonth: 29 },
    '2027-02-28T08:00',
    '2028-02-29T08:00',
  ],
])('the next occurrence %s', (_title, fields, after, expected) => {
  const rule = { hour: 8, minute: 0, ...fields };

  expect(getNextOccurrence(rule, Date.parse(after))).toBe(Date.parse(expected));
});

test('a time that daylight saving skips fires an hour later that day', () => {
  const rule = { frequency: 'daily', hour: 2, minute: 30 };

  expect(getNextOccurrence(rule, Date.parse('2027-03-13T12:00'))).toBe(
    Date.parse('2027-03-14T03:30'),
  );
});
