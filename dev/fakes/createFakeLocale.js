const DEFAULT_REGION = {
  countryCode: 'US',
  currency: 'USD',
  uses24HourClock: false,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function createFakeLocale(overrides) {
  let region = { ...DEFAULT_REGION, ...overrides };
  return {
    getRegion: () => region,
    updateRegion(changes) {
      region = { ...region, ...changes };
    },
  };
}
