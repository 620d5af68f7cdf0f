import { getReviewRange } from '../../services/review/reviewRange';
import { createFormatter } from '../../utils/format/createFormatter';
import { createChartDays } from './createChartDays';

const formatter = createFormatter({ countryCode: 'GB' });

function createDays(period, dailyCounts, time) {
  const range = getReviewRange({
    period,
    now: Date.parse('2027-01-13T10:00'),
    weekStartsOn: 1,
  });
  return createChartDays(range, dailyCounts, {
    now: Date.parse(time),
    formatter,
  });
}

test.each([
  ['week', '2027-01-13T10:00', 'Mon Tue Today Thu Fri Sat Sun'],
  ['month', '2027-01-13T10:00', '1 7 Today 19 25 31'],
  ['month', '2027-01-16T10:00', '1 7 Today 25 31'],
  ['month', '2027-02-01T10:00', '1 7 13 19 25 31'],
])('the axis of a %s at %s reads %j', (period, time, expectedLabels) => {
  const labels = createDays(period, Array(31).fill(0), time).map(
    day => day.axisLabel,
  );

  expect(labels.filter(Boolean).join(' ')).toBe(expectedLabels);
});

test.each([
  ['week', [2, 7, 7]],
  ['month', [7]],
])('a %s shows the values %j', (period, expectedCounts) => {
  const days = createDays(
    period,
    [2, 0, 7, 7, ...Array(27).fill(0)],
    '2027-02-01T10:00',
  );

  expect(days.filter(day => day.hasValueLabel).map(day => day.count)).toEqual(
    expectedCounts,
  );
});
