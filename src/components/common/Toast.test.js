import { act, render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { pressControl } from '../../../test/helpers/renderApp';
import { ScreenReaderProvider } from '../../context/ScreenReaderContext';
import { ServicesProvider } from '../../context/ServicesContext';
import { showToast, ToastHost } from './Toast';

const FADE_OUT_MS = 500;

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

async function showUndoToast({ isScreenReaderEnabled }) {
  const services = await createTestServices();
  services.screenReader.setEnabled(isScreenReaderEnabled);
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  render(
    <ServicesProvider services={services}>
      <ScreenReaderProvider>
        <ToastHost />
      </ScreenReaderProvider>
    </ServicesProvider>,
  );
  await act(async () =>
    showToast('Snoozed', { action: { label: 'Undo', onPress: jest.fn() } }),
  );
  return services;
}

afterEach(() => jest.useRealTimers());

test('a toast with an action leaves after 6 seconds', async () => {
  await showUndoToast({ isScreenReaderEnabled: false });

  advanceTime(6000);
  advanceTime(FADE_OUT_MS);

  expect(screen.queryByText('Snoozed')).not.toBeOnTheScreen();
});

test('a toast with an action stays while a screen reader is on', async () => {
  await showUndoToast({ isScreenReaderEnabled: true });

  advanceTime(60_000);
  advanceTime(FADE_OUT_MS);

  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
});

test('Dismiss closes a toast that stays', async () => {
  await showUndoToast({ isScreenReaderEnabled: true });

  await pressControl('Dismiss message');
  advanceTime(FADE_OUT_MS);

  expect(screen.queryByText('Snoozed')).not.toBeOnTheScreen();
});

test('the announcement says where the action is', async () => {
  const { deviceLog } = await showUndoToast({ isScreenReaderEnabled: true });

  expect(deviceLog.listValues('announce')).toEqual([
    'Snoozed\nUndo is at the top of the screen.',
  ]);
});
