import { createNote } from '../../../test/helpers/notes';
import {
  createServicesWithNotes,
  createTitledNote,
} from '../../../test/helpers/search';

async function searchTitles(services, query, options) {
  const results = await services.search.searchNotes({ query, ...options });
  return results.map(({ note }) => note.title);
}

describe('queries', () => {
  let services;

  beforeAll(async () => {
    services = await createServicesWithNotes([
      'Call the plumber about the tap',
      'What did I say to Sam about the party',
      'Lunch with André',
      'Søren flies to Łódź',
      'The vet is on +1 555 0100 123',
      'Garage 02079460958',
      '明天去北京开会',
      '東京でラーメンを食べる',
      'Позвонить маме',
      'Tickets for The Who',
      'Rates rose 5%',
      'Rename it to final_draft',
      'Watch “Dune” again',
      'Ask O’Brien',
      'Spare batteries',
      'Cut a spare key',
      'Thank-you note for Ana',
      'Pizza night 🍕',
      'Reset the Wi-Fi',
      'Sofa quote $1,250',
    ]);
  });

  test.each([
    [
      'a spoken question',
      'what did I say about the plumber?',
      'Call the plumber about the tap',
    ],
    ['a missing letter', 'plumbr', 'Call the plumber about the tap'],
    ['an extra letter', 'plummber', 'Call the plumber about the tap'],
    ['a wrong letter', 'plamber', 'Call the plumber about the tap'],
    ['transposed letters', 'plubmer', 'Call the plumber about the tap'],
    ['a wrong first letter', 'blumber', 'Call the plumber about the tap'],
    [
      'another word with the same stem',
      'plumbing',
      'Call the plumber about the tap',
    ],
    ['a prefix', 'plu', 'Call the plumber about the tap'],
    ['uppercase', 'PLUMBER', 'Call the plumber about the tap'],
    ['a quoted word', '"plumber"', 'Call the plumber about the tap'],
    ['an omitted accent', 'andre', 'Lunch with André'],
    ['a decomposed accent', 'Andre\u0301', 'Lunch with André'],
    ['o for ø', 'soren', 'Søren flies to Łódź'],
    ['l for ł', 'lodz', 'Søren flies to Łódź'],
    ['one group of a phone number', '0100', 'The vet is on +1 555 0100 123'],
    [
      'digits across the groups of a phone number',
      '5550100',
      'The vet is on +1 555 0100 123',
    ],
    ['the end of an ungrouped phone number', '0958', 'Garage 02079460958'],
    ['a Chinese word', '北京', '明天去北京开会'],
    ['the last character of a Chinese sentence', '会', '明天去北京开会'],
    ['a Japanese word', 'ラーメン', '東京でラーメンを食べる'],
    ['a Cyrillic prefix', 'позвон', 'Позвонить маме'],
    ['only stop words', 'the who', 'Tickets for The Who'],
    ['only stop words, as dictated', 'The Who.', 'Tickets for The Who'],
    ['only a filler word', 'note', 'Thank-you note for Ana'],
    ['a percent sign', '%', 'Rates rose 5%'],
    ['an underscore', '_', 'Rename it to final_draft'],
    ['a double quote', '"', 'Watch “Dune” again'],
    ['a single quote', "'", 'Ask O’Brien'],
    ['an omitted apostrophe', 'obrien', 'Ask O’Brien'],
    ['the singular of a plural', 'battery', 'Spare batteries'],
    ['the plural of a singular', 'keys', 'Cut a spare key'],
    ['an omitted hyphen', 'wifi', 'Reset the Wi-Fi'],
    ['an omitted thousands separator', '1250', 'Sofa quote $1,250'],
    ['an emoji', '🍕', 'Pizza night 🍕'],
  ])('%s finds only its note: %s', async (_kind, query, expectedTitle) => {
    expect(await searchTitles(services, query)).toEqual([expectedTitle]);
  });

  test.each([
    '',
    '   ',
    'zeppelin',
    '5550199',
    '*',
    '?',
    '[',
    '\\',
    '\0',
    '\ud83c',
    "'; DROP TABLE x; --",
  ])('%j finds nothing', async query => {
    expect(await searchTitles(services, query)).toEqual([]);
  });

  test('a pasted paragraph is searched by its first words', async () => {
    const unknownWords = Array.from({ length: 2000 }, (_value, index) =>
      'z'.repeat(4 + (index % 40)),
    );

    expect(
      await searchTitles(services, `plumber ${unknownWords.join(' ')}`),
    ).toEqual(['Call the plumber about the tap']);
  });
});

describe('ranking', () => {
  test('a match in the title ranks above the summary, and the summary above a sentence', async () => {
    const services = await createServicesWithNotes([]);
    await createTitledNote(services, { title: 'Boiler', texts: ['One'] });
    await createTitledNote(services, {
      title: 'In summary',
      summary: 'The boiler',
      texts: ['Two'],
    });
    await createTitledNote(services, {
      title: 'In sentence',
      texts: ['The boiler'],
    });

    expect(await searchTitles(services, 'boiler')).toEqual([
      'Boiler',
      'In summary',
      'In sentence',
    ]);
  });

  test('a note with every word ranks above a title with one of them', async () => {
    const services = await createServicesWithNotes([]);
    await createTitledNote(services, {
      title: 'Errands',
      texts: ['Get food for the cat'],
    });
    await createNote(services, ['Cat sitter']);

    expect(await searchTitles(services, 'cat food')).toEqual([
      'Errands',
      'Cat sitter',
    ]);
  });

  test('a rare word ranks above a common one', async () => {
    const services = await createServicesWithNotes([
      'Saffron rice',
      'Buy milk',
      'Buy soap',
      'Buy stamps',
    ]);

    const [firstTitle] = await searchTitles(services, 'buy saffron');

    expect(firstTitle).toBe('Saffron rice');
  });

  test('a whole word ranks above a longer word that starts with it', async () => {
    const services = await createServicesWithNotes(['Wash the car', 'Carpet']);

    expect(await searchTitles(services, 'car')).toEqual([
      'Wash the car',
      'Carpet',
    ]);
  });

  test('among equal scores the closest title comes first', async () => {
    const services = await createServicesWithNotes([
      'Cat food',
      'Food bowl for the old cat',
    ]);

    expect(await searchTitles(services, 'cat food')).toEqual([
      'Cat food',
      'Food bowl for the old cat',
    ]);
  });
});

describe.each([
  ['a word', 'budget'],
  ['a stop word', 'the'],
])('scope of %s', (_kind, query) => {
  test('notebookId limits the results to that notebook', async () => {
    const services = await createServicesWithNotes(['The holiday budget']);
    const note = await createNote(services, ['The team budget']);
    await services.notes.moveNote(note.id, 'work');

    expect(await searchTitles(services, query, { notebookId: 'work' })).toEqual(
      ['The team budget'],
    );
  });

  test('consecutive pages hold every match once', async () => {
    const titles = Array.from(
      { length: 25 },
      (_value, index) => `The budget v${index}`,
    );
    const services = await createServicesWithNotes(titles);

    const firstPage = await searchTitles(services, query);
    const secondPage = await searchTitles(services, query, {
      offset: firstPage.length,
    });

    expect(firstPage).toHaveLength(20);
    expect([...firstPage, ...secondPage].sort()).toEqual(titles.sort());
  });
});

describe.each([
  ['a word', 'saffron'],
  ['an emoji', '🌶'],
])('%s that the user added by hand', (_kind, query) => {
  const text = 'Saffron 🌶';
  const entry = { amountMinor: 900, sign: -1, currency: 'USD', at: 0 };

  test.each([
    [
      'a checklist item',
      ({ checklists }, noteId) => checklists.addItem(noteId, text),
    ],
    [
      'an amount’s label',
      ({ money }, noteId) => money.addEntry(noteId, { ...entry, label: text }),
    ],
  ])('is found in %s', async (_field, addText) => {
    const services = await createServicesWithNotes([]);
    const note = await createNote(services, ['Paella night']);

    await addText(services, note.id);

    expect(await searchTitles(services, query)).toEqual(['Paella night']);
  });
});
