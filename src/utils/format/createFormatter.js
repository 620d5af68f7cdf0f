import { createDateFormatter } from './createDateFormatter';
import { createNumberFormatter } from './createNumberFormatter';

/**
 * @typedef {object} Region
 * @property {string} countryCode ISO 3166.
 * @property {string} currency ISO 4217.
 * @property {boolean} uses24HourClock
 * @property {string} timeZone IANA name.
 */

/**
 * Formats dates and amounts in English, by the conventions of `region`.
 *
 * @param {Region} region
 */
export function createFormatter(region) {
  const languageTag = `en-${region.countryCode}`;
  return {
    ...createDateFormatter(languageTag, region),
    ...createNumberFormatter(languageTag),
  };
}
