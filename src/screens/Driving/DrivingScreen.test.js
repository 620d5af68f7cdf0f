import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { dictate, tapRecordButton } from '../../../test/helpers/dictate';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';
import { createVoiceServices, sayPhrase } from '../../../test/helpers/speech';

async function openDrivingMode(existingServices) {
  const services = await renderApp(
    existingServices ?? (await createVoiceServices()),
  );
  await pressControl('Driving mode');
  await screen.findByText('None yet');
  return services;
}

test('the last notebook is shown in 48-point text', async () => {
  const services = await openDrivingMode();

  await dictate(services, 'Fill up the tank');

  expect(await screen.findByText('Car')).toHaveStyle({ fontSize: 48 });
});

test.each([
  [320, 568],
  [430, 932],
])(
  'at %d×%d, the button is at least 60% of the height',
  async (width, height) => {
    await openDrivingMode();
    const button = screen.getByLabelText('Record a note while driving');

    fireEvent(button, 'layout', { nativeEvent: { layout: { width, height } } });

    expect(
      StyleSheet.flatten(button.props.style).height,
    ).toBeGreaterThanOrEqual(0.6 * height);
  },
);

test('a tap starts listening, and a second tap saves', async () => {
  const services = await openDrivingMode();
  await tapRecordButton(services);
  await screen.findByText('Stop talking to save');
  await sayPhrase(services, 'Fill up the tank');

  await tapRecordButton(services);

  expect(await screen.findByText('Last filed to')).toBeOnTheScreen();
});

test('a denied microphone is shown and spoken, and opens no keyboard', async () => {
  const services = await createVoiceServices();
  services.microphonePermission.setState('denied');
  await openDrivingMode(services);

  await tapRecordButton(services);

  expect(await screen.findByText('Microphone is off')).toBeOnTheScreen();
  expect(services.deviceLog.listValues('speak')).toEqual([
    'The microphone is off for Saykeep.',
  ]);
  expect(screen.queryByLabelText('Note text')).toBeNull();
});

test('a long press on the exit button returns to Home', async () => {
  await openDrivingMode();

  fireGestureHandler(getByGestureTestId('Exit Driving mode'));

  expect(await screen.findByLabelText('Type a note')).toBeOnTheScreen();
});
