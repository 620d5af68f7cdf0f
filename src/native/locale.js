import {
  getCountry,
  getCurrencies,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

/** One date in each of these years is twice what Hermes's cache of 32 UTC offsets holds. */
const EVICTION_YEARS = { first: 1972, last: 2035 };

let currentTimeZone = getTimeZone();

/**
 * After a change of time zone, `Date` stays in the previous zone: Hermes reads the
 * system's zone only on a cache miss, and React Native never resets that cache.
 */
function evictCachedUtcOffsets() {
  for (
    let year = EVICTION_YEARS.first;
    year <= EVICTION_YEARS.last;
    year += 1
  ) {
    new Date(Date.UTC(year, 0)).getTimezoneOffset();
  }
}

export const locale = {
  /**
   * Also moves `Date` to the returned `timeZone`.
   *
   * @returns {import('../utils/format/createFormatter').Region}
   */
  getRegion() {
    const timeZone = getTimeZone();
    if (timeZone !== currentTimeZone) {
      currentTimeZone = timeZone;
      evictCachedUtcOffsets();
    }
    return {
      countryCode: getCountry(),
      currency: getCurrencies()[0],
      uses24HourClock: uses24HourClock(),
      timeZone,
    };
  },
};
