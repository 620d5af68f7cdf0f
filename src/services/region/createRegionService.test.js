import { createTestServices } from '../../../test/helpers/createTestServices';

test('a change of clock format applies on return to the foreground', async () => {
  const { region, locale, appState } = await createTestServices();
  region.start();
  locale.updateRegion({ uses24HourClock: true });

  appState.setState('active');

  expect(region.getFormatter().formatTime(Date.parse('2027-01-13T16:30'))).toBe(
    '16:30',
  );
});
