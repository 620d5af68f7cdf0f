import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../test/helpers/createTestServices';
import {
  fillField,
  pressControl,
  renderApp,
  typeNote,
} from '../../../test/helpers/renderApp';

describe('the note list', () => {
  test('example phrases are shown while there are no notes', async () => {
    await renderApp();

    expect(
      await screen.findByText('“Buy milk, eggs and bread”'),
    ).toBeOnTheScreen();
  });

  test('a typed note appears as a card in its notebook', async () => {
    await renderApp();

    await typeNote('buy cat food');

    expect(
      await screen.findByLabelText('Buy cat food, Shopping'),
    ).toBeOnTheScreen();
  });
});

describe('the type sheet', () => {
  test('its heading takes the screen reader’s focus', async () => {
    const { screenReader } = await renderApp();
    const focus = jest.spyOn(screenReader, 'focus');

    await pressControl('Type a note');
    await waitFor(() => expect(focus).toHaveBeenCalled());

    expect(focus.mock.calls[0][0].props.role).toBe('heading');
  });

  test('an unsaved draft is restored', async () => {
    await renderApp();
    await pressControl('Type a note');
    await fillField('Note text', 'Half a thought');
    await pressControl('Close');

    await pressControl('Type a note');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('closing it asks first when the draft could not be stored', async () => {
    const services = await renderApp();
    await pressControl('Type a note');
    services.writeFaults.fillDisk();
    await fillField('Note text', 'Half a thought');
    await screen.findByText(/out of storage/);

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('text over the limit is kept, with Save disabled', async () => {
    await renderApp();
    await pressControl('Type a note');

    await fillField('Note text', 'a'.repeat(4001));

    expect(await screen.findByText('4,001 / 4,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('a failed save keeps the text on screen with the cause', async () => {
    const { writeFaults } = await renderApp();
    await pressControl('Type a note');
    await fillField('Note text', 'buy cat food');
    const saveButton = await screen.findByLabelText('Save');
    writeFaults.fillDisk();

    await userEvent.press(saveButton);

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('buy cat food')).toBeOnTheScreen();
  });
});

describe('the filing banner', () => {
  afterEach(() => jest.useRealTimers());

  async function fileNoteAndWait(services, durationMs) {
    // React schedules its own work through these.
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    await renderApp(services);
    await typeNote('buy cat food');
    await screen.findByText('Filed to Shopping');
    act(() => jest.advanceTimersByTime(durationMs));
  }

  test('it leaves after 6 seconds', async () => {
    await fileNoteAndWait(await createTestServices(), 6000);

    expect(screen.queryByText('Filed to Shopping')).not.toBeOnTheScreen();
  });

  test('it stays while a screen reader is on', async () => {
    const services = await createTestServices();
    services.screenReader.setEnabled(true);

    await fileNoteAndWait(services, 7000);

    expect(screen.getByText('Filed to Shopping')).toBeOnTheScreen();
  });

  test('a second capture replaces it', async () => {
    await renderApp();
    await typeNote('buy cat food');

    await typeNote('taxi, 45');

    expect(await screen.findByText('Filed to Expenses')).toBeOnTheScreen();
    expect(screen.queryByText('Filed to Shopping')).not.toBeOnTheScreen();
  });

  test('Move refiles the note', async () => {
    const { notes } = await renderApp();
    await typeNote('buy cat food');

    await pressControl('Move');
    await pressControl('Pets');

    await waitFor(async () =>
      expect((await notes.listNotes()).items[0].notebook.name).toBe('Pets'),
    );
  });
});
