import { createFormatter } from './createFormatter';

const NOW = Date.parse('2027-01-13T10:00');
const createFormatterFor = countryCode =>
  createFormatter({ countryCode, uses24HourClock: false });

test.each([
  ['US', '2027-01-12T08:05', 'Yesterday, 8:05 AM'],
  ['US', '2027-01-13T12:00', 'Today, 12:00 PM'],
  ['GB', '2027-01-14T16:30', 'Tomorrow, 4:30 PM'],
  ['GB', '2027-01-15T09:00', 'Fri 15 Jan, 9:00 AM'],
  ['US', '2027-01-15T09:00', 'Fri Jan 15, 9:00 AM'],
  ['GB', '2026-12-01T09:00', '1 Dec 2026, 9:00 AM'],
])('in %s, %s is "%s"', (countryCode, time, expected) => {
  expect(
    createFormatterFor(countryCode).formatDayAndTime(Date.parse(time), NOW),
  ).toBe(expected);
});

test.each([
  ['US', -4500, 'USD', '−$45.00'],
  ['US', 213900, 'USD', '+$2,139.00'],
  ['US', 0, 'USD', '$0.00'],
  ['US', -50000, 'JPY', '−¥500'],
  ['GB', 1250, 'GBP', '+£12.50'],
])(
  'in %s, %d hundredths of %s is "%s"',
  (countryCode, amountMinor, currency, expected) => {
    expect(
      createFormatterFor(countryCode).formatSignedMoney(amountMinor, currency),
    ).toBe(expected);
  },
);

test.each([
  ['US', { weekStartsOn: 0, isDayFirst: false }],
  ['GB', { weekStartsOn: 1, isDayFirst: true }],
])('the calendar conventions of %s are %j', (countryCode, expected) => {
  expect(createFormatterFor(countryCode)).toMatchObject(expected);
});
