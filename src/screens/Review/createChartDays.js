import { listDays } from '../../services/review/reviewRange';

/** Labels the 1st, 7th, 13th, 19th, 25th and 31st. */
const MONTH_LABEL_INTERVAL_DAYS = 6;
/** A day number any closer would touch the word "Today" on a small phone. */
const MIN_DISTANCE_FROM_TODAY_DAYS = 4;

function getMonthAxisLabel(index, todayIndex) {
  const isNearToday =
    todayIndex !== -1 &&
    Math.abs(index - todayIndex) < MIN_DISTANCE_FROM_TODAY_DAYS;
  return index % MONTH_LABEL_INTERVAL_DAYS === 0 && !isNearToday
    ? String(index + 1)
    : null;
}

/**
 * Describes each day of the chart. A month has room for the value of its highest bar only.
 *
 * @returns {{start: number, count: number, isToday: boolean, axisLabel: ?string, hasValueLabel: boolean}[]}
 */
export function createChartDays(range, dailyCounts, { now, formatter }) {
  const days = listDays(range);
  const todayIndex = days.findIndex(
    ({ start, end }) => start <= now && now < end,
  );
  const peakIndex = dailyCounts.indexOf(Math.max(...dailyCounts));
  const isWeek = range.period === 'week';

  return days.map(({ start }, index) => {
    const isToday = index === todayIndex;
    const dayLabel = isWeek
      ? formatter.formatWeekday(start)
      : getMonthAxisLabel(index, todayIndex);
    return {
      start,
      count: dailyCounts[index],
      isToday,
      axisLabel: isToday ? 'Today' : dayLabel,
      hasValueLabel: dailyCounts[index] > 0 && (isWeek || index === peakIndex),
    };
  });
}
