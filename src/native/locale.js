import {
  getCountry,
  getCurrencies,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

export const locale = {
  /** @returns {import('../utils/format/createFormatter').Region} */
  getRegion: () => ({
    countryCode: getCountry(),
    currency: getCurrencies()[0],
    uses24HourClock: uses24HourClock(),
    timeZone: getTimeZone(),
  }),
};
