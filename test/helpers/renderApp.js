import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { App } from '../../App';
import { createTestServices } from './createTestServices';

/**
 * Renders the whole app on Home, after first run, and resolves with its services.
 *
 * @param {object} [services] From `createTestServices`; pass them to add notes before rendering.
 */
export async function renderApp(services) {
  const appServices = services ?? (await createTestServices());
  await appServices.settings.update({ hasCompletedFirstRun: true });
  render(<App services={appServices} />);
  await screen.findByLabelText('Type a note');
  return appServices;
}

/** Waits for the control with this accessibility label, and presses it. */
export async function pressControl(label) {
  await userEvent.press(await screen.findByLabelText(label));
}

/** Waits for the input with this accessibility label, and replaces its text. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Saves `text` through Home's type sheet. */
export async function typeNote(text) {
  await pressControl('Type a note');
  await fillField('Note text', text);
  await pressControl('Save');
}
