import { millisecondsInHour } from 'date-fns/constants';
import { createFormatter } from '../../utils/format/createFormatter';
import { formatRangeTitle } from './formatRangeTitle';
import { getReviewRange, listDays } from './reviewRange';

test.each([
  ['week', 0, '2027-01-13T10:00', 1, '2027-01-11', '2027-01-17'],
  ['week', 0, '2027-01-13T10:00', 0, '2027-01-10', '2027-01-16'],
  ['week', 0, '2027-01-17T23:59', 1, '2027-01-11', '2027-01-17'],
  ['week', -2, '2027-01-13T10:00', 1, '2026-12-28', '2027-01-03'],
  ['month', 0, '2027-01-01T00:00', 1, '2027-01-01', '2027-01-31'],
  ['month', -1, '2028-03-31T10:00', 1, '2028-02-01', '2028-02-29'],
])(
  'the %s at offset %i from %s, with weeks from day %i, is %s to %s',
  (period, offset, time, weekStartsOn, startDate, endDate) => {
    expect(
      getReviewRange({ period, offset, now: Date.parse(time), weekStartsOn }),
    ).toMatchObject({ startDate, endDate });
  },
);

test.each([
  ['2027-03-14T12:00', [24, 24, 24, 24, 24, 24, 23]],
  ['2027-11-07T12:00', [24, 24, 24, 24, 24, 24, 25]],
])(
  'listDays follows the clock change in the week of %s',
  (time, expectedHours) => {
    const days = listDays(
      getReviewRange({
        period: 'week',
        now: Date.parse(time),
        weekStartsOn: 1,
      }),
    );

    expect(
      days.map(({ start, end }) => (end - start) / millisecondsInHour),
    ).toEqual(expectedHours);
  },
);

test.each([
  ['GB', 'week', -1, '4 – 10 Jan'],
  ['GB', 'week', -2, '28 Dec – 3 Jan'],
  ['GB', 'week', -3, '21 – 27 Dec 2026'],
  ['US', 'week', -1, 'Jan 3 – 9'],
  ['US', 'week', -3, 'Dec 20 – 26, 2026'],
  ['US', 'month', 0, 'January 2027'],
])(
  'in %s, the %s at offset %i is titled %s',
  (countryCode, period, offset, expectedTitle) => {
    const now = Date.parse('2027-01-13T10:00');
    const formatter = createFormatter({ countryCode });
    const range = getReviewRange({
      period,
      offset,
      now,
      weekStartsOn: formatter.weekStartsOn,
    });

    expect(formatRangeTitle(range, formatter, now)).toBe(expectedTitle);
  },
);
