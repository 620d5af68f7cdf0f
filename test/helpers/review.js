import { getReviewRange } from '../../src/services/review/reviewRange';
import { captureAndOrganize } from './notes';

/** The week that is `offset` weeks after that of the test clock. */
export const getWeek = offset =>
  getReviewRange({
    period: 'week',
    offset,
    now: Date.parse('2027-01-13T10:00'),
    weekStartsOn: 0,
  });

/** Sunday 10 to Saturday 16 January. */
export const THIS_WEEK = getWeek(0);
export const LAST_WEEK = getWeek(-1);

/** `captureAndOrganize` with the clock briefly at `time`. */
export async function captureAt(services, time, text) {
  const now = services.clock.now();
  services.clock.setTime(time);
  const note = await captureAndOrganize(services, text);
  services.clock.setTime(now);
  return note;
}
