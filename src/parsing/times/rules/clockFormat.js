import { Meridiem } from 'chrono-node/en';

/** One capture group: "7", "7:30", "7.30", "730", "7 30" or "7 oh 5". */
export const CLOCK = '(\\d\\d?(?:[:. ]?[0-5]\\d(?::\\d\\d)?| oh? \\d)?)';
/** One capture group: "a" or "p". */
export const MERIDIEM = '([ap]) ?m';

const CLOCK_PARTS = /^(\d\d??)(?:[:. ]?(\d\d)(?::\d\d)?| oh? (\d))?$/;

/** Returns the components of a 24-hour time; hour 24 is the midnight that ends a day. */
export function createExactClock(hour, minute = 0) {
  return { hour, minute, meridiem: hour % 24 < 12 ? Meridiem.AM : Meridiem.PM };
}

/**
 * Converts the captures of `CLOCK` and, if given, `MERIDIEM` to components, or
 * to null for an impossible time. `meridiem` is absent when the text leaves it open.
 */
export function parseClock(clockText, meridiemLetter) {
  const [, hourText, minuteText, singleMinuteText] =
    CLOCK_PARTS.exec(clockText);
  const hour = Number(hourText);
  const minute = Number(minuteText ?? singleMinuteText ?? 0);
  if (hour > 23) {
    return null;
  }
  if (meridiemLetter && hour <= 12) {
    return createExactClock(
      (hour % 12) + (meridiemLetter === 'p' ? 12 : 0),
      minute,
    );
  }
  if (hour > 12 || hourText.startsWith('0')) {
    // A lone "15" or "0" is far more often a count than a time.
    return clockText === hourText && !meridiemLetter
      ? null
      : createExactClock(hour, minute);
  }
  return { hour, minute };
}
