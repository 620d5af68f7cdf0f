import { screen } from '@testing-library/react-native';
import { collapseWhitespace } from '../../src/utils/text';
import { dictate } from '../helpers/dictate';
import { renderNote } from '../helpers/openNote';
import { pressControl, renderApp } from '../helpers/renderApp';
import { createVoiceServices } from '../helpers/speech';

test('acceptance 3: a merged matter lists its 2 utterances with their timestamps in order', async () => {
  const services = await createVoiceServices({ now: '2027-01-13T10:00' });
  await renderApp(services);
  await dictate(services, 'buy cat food');
  await screen.findByText('Filed to Shopping');
  services.clock.setTime('2027-01-13T10:05');
  await dictate(services, 'need cat food');
  await screen.findByText(/^Merged/);

  await pressControl('Open');

  await screen.findByText('2 merged');
  const lines = screen.getAllByText(/^(Today, .*|buy cat food|need cat food)$/);
  expect(lines.map(line => collapseWhitespace(line.children.join('')))).toEqual(
    ['Today, 10:00 AM', 'buy cat food', 'Today, 10:05 AM', 'need cat food'],
  );
});

test('acceptance 6: Call opens the dialer with the note’s number', async () => {
  const { services } = await renderNote(['The vet is on +1 555 0100 123']);

  await pressControl('Call');

  expect(services.deviceLog.listValues('openUrl')).toEqual([
    'tel:+15550100123',
  ]);
});

test('acceptance 10: adding a photo to a note with 10 is blocked with a message', async () => {
  await renderNote(['Paint the hallway'], { photoCount: 10 });

  await pressControl('Add photo');

  expect(
    await screen.findByText(
      'A note holds up to 10 photos. Delete one to add another.',
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Take a photo')).not.toBeOnTheScreen();
  expect(screen.getByText('10 of 10')).toBeOnTheScreen();
});
