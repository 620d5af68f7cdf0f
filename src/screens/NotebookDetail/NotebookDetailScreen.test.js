import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../test/helpers/createTestServices';
import {
  fillField,
  pressControl,
  renderApp,
} from '../../../test/helpers/renderApp';

/** Opens a notebook called Camping that holds one note for each of `captureTimes`. */
async function openCampingNotebook(captureTimes = ['2027-01-13T09:00']) {
  const services = await createTestServices({ settings: { aiEnabled: false } });
  const notebook = await services.notebooks.createNotebook({
    name: 'Camping',
    icon: 'tent',
    hue: 'teal',
  });
  for (const [index, time] of captureTimes.entries()) {
    const { noteId } = await services.capture.captureNote({
      text: `Trail A${index}`,
      source: 'keyboard',
      capturedAt: Date.parse(time),
    });
    await services.notes.moveNote(noteId, notebook.id);
  }
  await renderApp(services);
  await pressControl('Notebooks');
  await pressControl(/^Camping, \d+ notes?$/);
}

test('notes are grouped by period, newest first', async () => {
  await openCampingNotebook([
    '2026-12-20T09:00',
    '2027-01-06T09:00',
    '2027-01-12T09:00',
  ]);

  const labels = await screen.findAllByText(
    /^(This week|Last week|December 2026)$/,
  );

  expect(labels.map(label => label.props.children)).toEqual([
    'This week',
    'Last week',
    'December 2026',
  ]);
});

test('a row opens its note', async () => {
  await openCampingNotebook();

  await userEvent.press(await screen.findByText('Trail A0'));

  expect(await screen.findByLabelText('Move from Camping')).toBeOnTheScreen();
});

test('Rename changes the heading', async () => {
  await openCampingNotebook();
  await pressControl('Notebook options');
  await pressControl('Rename');

  await fillField('Name', 'Hiking');
  await pressControl('Save notebook');

  expect(await screen.findByText('Hiking')).toBeOnTheScreen();
});

test('a confirmed Delete returns to Notebooks, with the notes in Inbox', async () => {
  await openCampingNotebook();
  await pressControl('Notebook options');
  await pressControl('Delete');
  await screen.findByText('Its note will move to Inbox.');

  await pressControl('Delete notebook');

  expect(await screen.findByLabelText('Inbox, 1 note')).toBeOnTheScreen();
});

test('a built-in notebook has no options', async () => {
  await renderApp();
  await pressControl('Notebooks');

  await pressControl('Work, 0 notes');

  await screen.findByText('No notes here yet');
  expect(screen.queryByLabelText('Notebook options')).toBeNull();
});
