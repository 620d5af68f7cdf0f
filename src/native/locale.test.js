import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'GB',
  getCurrencies: () => ['GBP', 'EUR'],
  getTimeZone: () => 'Europe/London',
  uses24HourClock: () => true,
}));

test('the region has the first of the phone’s currencies', () => {
  expect(locale.getRegion()).toEqual({
    countryCode: 'GB',
    currency: 'GBP',
    uses24HourClock: true,
    timeZone: 'Europe/London',
  });
});
