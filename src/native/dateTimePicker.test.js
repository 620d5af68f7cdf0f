import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { dateTimePicker } from './dateTimePicker';

// Only the native modules are replaced, so the library's own JavaScript runs.
jest.mock('@react-native-community/datetimepicker', () => {
  for (const name of [
    'RNCDatePicker',
    'RNCTimePicker',
    'RNCMaterialDatePicker',
    'RNCMaterialTimePicker',
  ]) {
    require('react-native').NativeModules[name] = {
      open: jest.fn(),
      dismiss: jest.fn(),
    };
  }
  return jest.requireActual('@react-native-community/datetimepicker');
});

const { Picker } = dateTimePicker;
const VALUE = Date.parse('2027-01-14T15:00');
const PICKED_VALUE = Date.parse('2027-01-14T16:30');

function renderPicker(mode = 'time') {
  const props = {
    mode,
    value: VALUE,
    onChange: jest.fn(),
    onClose: jest.fn(),
    onError: jest.fn(),
  };
  render(<Picker {...props} />);
  return props;
}

if (Platform.OS === 'android') {
  const openDialog = NativeModules.RNCTimePicker.open;
  beforeEach(() => openDialog.mockReset());

  test.each([
    ['timeSetAction', [[PICKED_VALUE]]],
    ['dismissedAction', []],
  ])(
    'the dialog result %s closes it with the changes %j',
    async (action, expectedCalls) => {
      openDialog.mockResolvedValue({ action, timestamp: PICKED_VALUE });

      const { onChange, onClose } = renderPicker();

      await waitFor(() => expect(onClose).toHaveBeenCalled());
      expect(onChange.mock.calls).toEqual(expectedCalls);
    },
  );

  test('a dialog that fails to open reports the error', async () => {
    const error = new Error('No activity');
    openDialog.mockRejectedValue(error);

    const { onError } = renderPicker();

    await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
  });

  test('a render with new callbacks does not open the dialog again', () => {
    openDialog.mockReturnValue(new Promise(() => {}));
    const props = renderPicker();

    screen.rerender(<Picker {...props} onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
} else {
  test.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ])('mode %s is displayed as %s', (mode, displayIOS) => {
    renderPicker(mode);

    expect(screen.root.props).toMatchObject({ mode, displayIOS, date: VALUE });
  });

  test('a change is reported as a timestamp', () => {
    const { onChange } = renderPicker();

    fireEvent(screen.root, 'change', {
      nativeEvent: { timestamp: PICKED_VALUE },
    });

    expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
  });
}
