import { NativeModules } from 'react-native';
import { calendar } from './calendar';

test('presentEvent passes the title, start and end to the native module in that order', async () => {
  const presentEvent = jest.fn().mockResolvedValue(null);
  NativeModules.CalendarEventEditor = { presentEvent };

  await calendar.presentEvent({ title: 'Dentist', startAt: 1000, endAt: 2000 });

  expect(presentEvent).toHaveBeenCalledWith('Dentist', 1000, 2000);
});
