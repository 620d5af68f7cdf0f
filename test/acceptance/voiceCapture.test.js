import { screen, waitFor } from '@testing-library/react-native';
import { dictate, tapRecordButton } from '../helpers/dictate';
import { pressControl, renderApp } from '../helpers/renderApp';
import { createVoiceServices } from '../helpers/speech';

test('acceptance 1: saying "buy cat food" files a note to Shopping', async () => {
  const services = await renderApp(await createVoiceServices());

  await dictate(services, 'buy cat food');

  expect(await screen.findByText('Filed to Shopping')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Buy cat food, Shopping'),
  ).toBeOnTheScreen();
});

test('acceptance 2: "need cat food" merges, and Undo merge makes two notes', async () => {
  const services = await renderApp(await createVoiceServices());
  const listCards = () =>
    screen.getAllByLabelText(/cat food, (2 merged, )?Shopping$/i);
  await dictate(services, 'buy cat food');
  await screen.findByText('Filed to Shopping');

  await dictate(services, 'need cat food');
  expect(
    await screen.findByText('Merged into ‘Buy cat food’'),
  ).toBeOnTheScreen();
  await waitFor(() => expect(listCards()).toHaveLength(1));
  await pressControl('Undo merge');

  await waitFor(() => expect(listCards()).toHaveLength(2));
});

test('acceptance 8: with the microphone denied, tapping the hold button opens the keyboard sheet', async () => {
  const services = await createVoiceServices();
  services.microphonePermission.setState('denied');
  await renderApp(services);

  await tapRecordButton(services);

  expect(await screen.findByLabelText('Note text')).toBeOnTheScreen();
});

test('acceptance 12: in Driving mode, "fill up the tank" is answered aloud with its notebook', async () => {
  const services = await renderApp(await createVoiceServices());
  await pressControl('Driving mode');
  await screen.findByText('Hold to exit');

  await dictate(services, 'fill up the tank');

  await waitFor(() =>
    expect(services.deviceLog.listValues('speak')).toEqual(['Filed to Car.']),
  );
});
