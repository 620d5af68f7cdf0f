import { screen, waitFor } from '@testing-library/react-native';
import { dictate } from '../helpers/dictate';
import { listScheduledTimes } from '../helpers/reminders';
import { pressControl, renderApp } from '../helpers/renderApp';
import { createVoiceServices } from '../helpers/speech';

test('acceptance 4: a spoken time sets a reminder that is under Today the next day', async () => {
  const services = await createVoiceServices({ now: '2027-01-13T10:00' });
  await renderApp(services);

  await dictate(services, 'call the plumber tomorrow at 3pm');
  await waitFor(() =>
    expect(listScheduledTimes(services)).toEqual(['2027-01-14T15:00']),
  );

  services.clock.setTime('2027-01-14T08:00');
  services.appState.setState('active');
  await pressControl('Today, 1 to do');

  expect(
    await screen.findByRole('heading', { name: 'Today' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Call the plumber, 3:00 PM')).toBeOnTheScreen();
});
