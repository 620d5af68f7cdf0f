import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { createNote } from '../../../test/helpers/notes';
import {
  fillField,
  pressControl,
  renderApp,
} from '../../../test/helpers/renderApp';

async function createServicesWithShoppingNote() {
  const services = await createTestServices();
  await createNote(services, ['buy cat food']);
  return services;
}

async function createNotebook(name) {
  await pressControl('New notebook');
  await fillField('Name', name);
  await pressControl('Create notebook');
}

test('notebooks with notes come before empty ones', async () => {
  await renderApp(await createServicesWithShoppingNote());

  await pressControl('Notebooks');

  const tiles = await screen.findAllByLabelText(/, \d+ notes?$/);
  expect(tiles.slice(0, 2).map(tile => tile.props.accessibilityLabel)).toEqual([
    'Shopping, 1 note',
    'Inbox, 0 notes',
  ]);
});

test('the running total follows the default currency', async () => {
  const services = await createTestServices();
  await createNote(services, ['taxi, 45']);
  await renderApp(services);
  await pressControl('Notebooks');
  await screen.findByText('Running total');

  await services.settings.update({ currency: 'EUR' });

  expect(
    await screen.findByLabelText(
      /running total €0\.00, .* other currencies −\$45\.00$/,
    ),
  ).toBeOnTheScreen();
});

test('a new notebook is saved with the chosen hue and icon', async () => {
  const services = await renderApp();
  await pressControl('Notebooks');
  await pressControl('New notebook');

  await fillField('Name', 'Camping');
  await pressControl('Teal');
  await pressControl('Tent icon');
  await pressControl('Create notebook');

  await screen.findByText('No notes here yet');
  expect((await services.notebooks.listNotebooks()).at(-1)).toMatchObject({
    name: 'Camping',
    hue: 'teal',
    icon: 'tent',
  });
});

test('a duplicate name is refused beside the field, which keeps its text', async () => {
  await renderApp();
  await pressControl('Notebooks');

  await createNotebook('travel');

  expect(
    await screen.findByText('You already have a notebook called “Travel”.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('travel');
});

test('a refused name scrolls the sheet back to its field', async () => {
  await renderApp();
  await pressControl('Notebooks');
  const { scrollTo } = ScrollView.prototype;
  scrollTo.mockClear();

  await createNotebook('travel');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0 }));
});

describe('Move sheet', () => {
  async function openMoveSheet() {
    await renderApp(await createServicesWithShoppingNote());
    await pressControl('Buy cat food, Shopping');
    await pressControl('Move from Shopping');
  }

  test('it marks the current notebook', async () => {
    await openMoveSheet();

    expect(await screen.findByLabelText('Shopping')).toBeChecked();
  });

  test('one tap moves the note', async () => {
    await openMoveSheet();

    await pressControl('Pets');

    expect(await screen.findByLabelText('Move from Pets')).toBeOnTheScreen();
  });

  test('New moves the note to the created notebook', async () => {
    await openMoveSheet();

    await createNotebook('Miso');

    expect(await screen.findByLabelText('Move from Miso')).toBeOnTheScreen();
  });
});
