import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { dictate } from '../../../test/helpers/dictate';
import { installVoiceModel } from '../../../test/helpers/installVoiceModel';
import { createNote } from '../../../test/helpers/notes';
import {
  fillField,
  pressControl,
  renderApp,
} from '../../../test/helpers/renderApp';

const PLUMBER_RESULT = 'Call the plumber, Repairs, Today';
const CAT_FOOD_RESULT = 'Buy cat food, Shopping, Today';

async function createServicesWithNotes() {
  const services = await createTestServices();
  await createNote(services, ['call the plumber']);
  await createNote(services, ['buy cat food']);
  return services;
}

async function openSearch(services) {
  await renderApp(services ?? (await createServicesWithNotes()));
  await pressControl('Search');
}

test('a result opens its note', async () => {
  await openSearch();
  await fillField('Search notes', 'plumbr');

  await pressControl(PLUMBER_RESULT);

  expect(await screen.findByLabelText('Move from Repairs')).toBeOnTheScreen();
});

test('a query without a match says so', async () => {
  await openSearch();

  await fillField('Search notes', 'zeppelin');

  expect(
    await screen.findByText(/^Nothing matches “zeppelin”/),
  ).toBeOnTheScreen();
});

test('a screen reader hears the number of results', async () => {
  const services = await createServicesWithNotes();
  await openSearch(services);

  await fillField('Search notes', 'cat');

  await waitFor(() =>
    expect(services.deviceLog.listValues('announce')).toContain('1 note found'),
  );
});

test('clearing the query shows the tips again', async () => {
  await openSearch();
  await fillField('Search notes', 'cat');
  await screen.findByLabelText(CAT_FOOD_RESULT);

  await pressControl('Clear search');

  expect(await screen.findByText('Find a note by')).toBeOnTheScreen();
});

test('the end of the list loads the remaining results', async () => {
  const services = await createTestServices({ settings: { aiEnabled: false } });
  for (let index = 0; index < 25; index += 1) {
    await createNote(services, ['Budget']);
  }
  await openSearch(services);
  await fillField('Search notes', 'budget');

  fireEvent(await screen.findByText('20+ notes'), 'endReached');

  expect(await screen.findByText('25 notes')).toBeOnTheScreen();
});

test('a slow earlier query does not replace a later one', async () => {
  const services = await createServicesWithNotes();
  const { searchNotes } = services.search;
  const plumberResults = await searchNotes({ query: 'plumber' });
  let finishSlowQuery;
  services.search.searchNotes = request =>
    request.query === 'plumber'
      ? new Promise(resolve => {
          finishSlowQuery = () => resolve(plumberResults);
        })
      : searchNotes(request);
  await openSearch(services);
  await fillField('Search notes', 'plumber');
  await fillField('Search notes', 'cat');
  await screen.findByLabelText(CAT_FOOD_RESULT);

  finishSlowQuery();

  await expect(
    screen.findByLabelText(PLUMBER_RESULT, {}, { timeout: 200 }),
  ).rejects.toThrow('Unable to find');
  expect(screen.getByLabelText(CAT_FOOD_RESULT)).toBeOnTheScreen();
});

describe('a spoken question', () => {
  async function askAboutPlumber() {
    const services = await createServicesWithNotes();
    await installVoiceModel(services);
    await openSearch(services);
    await dictate(services, 'What did I say about the plumber?');
    return services;
  }

  test('it finds its note', async () => {
    await askAboutPlumber();

    expect(await screen.findByLabelText(PLUMBER_RESULT)).toBeOnTheScreen();
  });

  test('it is not saved as a note', async () => {
    const services = await askAboutPlumber();
    await screen.findByLabelText(PLUMBER_RESULT);

    expect(await services.notes.countNotes()).toBe(2);
  });
});

test('without a voice model, voice search is shown as unavailable', async () => {
  await openSearch();

  expect(
    await screen.findByText('Voice search isn’t ready yet'),
  ).toBeOnTheScreen();
});

describe('from a notebook', () => {
  async function searchShopping(query) {
    await renderApp(await createServicesWithNotes());
    await pressControl('Notebooks');
    await pressControl('Shopping, 1 note');
    await pressControl('Search this notebook');
    await fillField('Search notes', query);
  }

  test('only that notebook is searched', async () => {
    await searchShopping('plumber cat');

    await screen.findByLabelText(CAT_FOOD_RESULT);
    expect(screen.queryByLabelText(PLUMBER_RESULT)).toBeNull();
  });

  test('Search all notes finds a note in another notebook', async () => {
    await searchShopping('plumber');

    await pressControl('Search all notes');

    expect(await screen.findByLabelText(PLUMBER_RESULT)).toBeOnTheScreen();
  });
});
