import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from './renderApp';

/**
 * Opens a field of `DateTimeFields` and picks `value` in the fake picker.
 *
 * @param {'Date'|'Time'} label
 * @param {string} value "2027-01-14" or "15:00".
 */
export async function pickDateTime(label, value) {
  await pressControl(new RegExp(`^${label}, `));
  const picker = await screen.findByLabelText(`${label} picker`);
  fireEvent(picker, 'change', { target: { value } });
}
