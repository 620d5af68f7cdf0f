import { getListPeriod } from './getListPeriod';

const MONDAY = 1;
const SUNDAY = 0;
const WEDNESDAY_13_JANUARY = Date.parse('2027-01-13T10:00');

test.each([
  ['2027-02-01T00:00', MONDAY, 'thisWeek', '2027-01-11T00:00'],
  ['2027-01-11T00:00', MONDAY, 'thisWeek', '2027-01-11T00:00'],
  ['2027-01-10T23:59', MONDAY, 'lastWeek', '2027-01-04T00:00'],
  ['2027-01-10T23:59', SUNDAY, 'thisWeek', '2027-01-10T00:00'],
  ['2027-01-03T23:59', MONDAY, 'partialMonth', '2027-01-01T00:00'],
  ['2026-12-31T23:59', MONDAY, 'month', '2026-12-01T00:00'],
])(
  'on 13 January, %s with weekStartsOn %i is in the %s from %s',
  (time, weekStartsOn, kind, start) => {
    const period = getListPeriod(Date.parse(time), {
      now: WEDNESDAY_13_JANUARY,
      weekStartsOn,
    });

    expect(period).toMatchObject({ kind, start: Date.parse(start) });
  },
);

test('a month ends where last week starts', () => {
  const period = getListPeriod(Date.parse('2026-12-20T12:00'), {
    now: Date.parse('2027-01-06T10:00'),
    weekStartsOn: MONDAY,
  });

  expect(period.end).toBe(Date.parse('2026-12-28T00:00'));
});

test('last week starts at local midnight across a daylight saving change', () => {
  const period = getListPeriod(Date.parse('2027-03-10T12:00'), {
    now: Date.parse('2027-03-17T10:00'),
    weekStartsOn: MONDAY,
  });

  expect(period.start).toBe(Date.parse('2027-03-08T00:00'));
});
