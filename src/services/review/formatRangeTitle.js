import { getDate } from 'date-fns/getDate';
import { isSameMonth } from 'date-fns/isSameMonth';

/** "January 2027", "4 – 10 Jan", "Jan 3 – 9" or "28 Dec – 3 Jan". A week that ends in another year than `now` has its year. */
export function formatRangeTitle({ period, start, end }, formatter, now) {
  if (period === 'month') {
    return formatter.formatMonth(start);
  }
  const lastDay = end - 1;
  const lastDate = formatter.formatDate(lastDay, now);
  return isSameMonth(start, lastDay)
    ? lastDate.replace(/\b\d{1,2}\b/, `${getDate(start)} – ${getDate(lastDay)}`)
    : `${formatter.formatDate(start, start)} – ${lastDate}`;
}
