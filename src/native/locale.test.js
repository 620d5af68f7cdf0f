import { getTimeZone } from 'react-native-localize';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'GB',
  getCurrencies: () => ['GBP', 'EUR'],
  getTimeZone: jest.fn(() => 'Europe/London'),
  uses24HourClock: () => true,
}));

const HERMES_OFFSET_CACHE_SIZE = 32;

/** The number of UTC offsets that `getRegion` reads when the zone changes from London to `timeZone`. */
function countOffsetReads(timeZone) {
  locale.getRegion();
  getTimeZone.mockReturnValueOnce(timeZone);
  const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  locale.getRegion();
  const readCount = getTimezoneOffset.mock.calls.length;
  getTimezoneOffset.mockRestore();
  return readCount;
}

test('the region has the first of the phone’s currencies', () => {
  expect(locale.getRegion()).toEqual({
    countryCode: 'GB',
    currency: 'GBP',
    uses24HourClock: true,
    timeZone: 'Europe/London',
  });
});

test('a change of time zone reads more UTC offsets than Hermes caches', () => {
  expect(countOffsetReads('Asia/Tokyo')).toBeGreaterThan(
    HERMES_OFFSET_CACHE_SIZE,
  );
});

test('an unchanged time zone keeps the cached offsets', () => {
  expect(countOffsetReads('Europe/London')).toBe(0);
});
