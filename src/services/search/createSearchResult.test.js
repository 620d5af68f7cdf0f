import {
  createServicesWithNotes,
  createTitledNote,
} from '../../../test/helpers/search';

const formatSegments = segments =>
  segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

describe('highlights', () => {
  test.each([
    ['miso', 'Miso’s left eye', '[Miso]’s left eye'],
    ['andre lunch', 'Lunch with André', '[Lunch] with [André]'],
    ['plumbr', 'Call the plumber', 'Call the [plumber]'],
    ['5550100', 'Vet 555 0100 123 today', 'Vet [555 0100 123] today'],
    ['ラーメン', '東京でラーメンを食べる', '東京で[ラーメン]を食べる'],
    ['it', 'Edit it', 'Edit [it]'],
    ['%', 'Up 5%', 'Up 5[%]'],
  ])('"%s" in the title "%s" gives %s', async (query, title, expected) => {
    const services = await createServicesWithNotes([title]);

    const [result] = await services.search.searchNotes({ query });

    expect(formatSegments(result.titleSegments)).toBe(expected);
  });
});

describe('snippets', () => {
  async function getSnippet(note, query) {
    const services = await createServicesWithNotes([]);
    await createTitledNote(services, note);
    const [{ snippet }] = await services.search.searchNotes({ query });
    return {
      text: formatSegments(snippet.segments),
      isUtterance: snippet.isUtterance,
    };
  }

  test('a word deep in a long note is shown with the words around it', async () => {
    const filler = 'We talked for a while. '.repeat(80);
    const note = {
      title: 'Visit',
      texts: [`${filler}The stopcock is under the sink. ${filler}`],
    };

    expect(await getSnippet(note, 'stopcock')).toEqual({
      text: '…talked for a while. The [stopcock] is under the sink. We talked for a…',
      isUtterance: true,
    });
  });

  test('a matching summary is preferred to a sentence', async () => {
    const note = {
      title: 'Salmon',
      summary: 'Glaze with miso.',
      texts: ['Salmon with miso'],
    };

    expect(await getSnippet(note, 'miso')).toEqual({
      text: 'Glaze with [miso].',
      isUtterance: false,
    });
  });

  test('the sentence with the most words of the query is chosen', async () => {
    const note = {
      title: 'Vet',
      texts: ['The cat is ill', 'New cat food helps'],
    };

    expect(await getSnippet(note, 'cat food')).toMatchObject({
      text: 'New [cat] [food] helps',
    });
  });

  test('a sentence that repeats the title is not shown', async () => {
    const note = { title: 'Buy cat food', texts: ['buy cat food.'] };

    expect(await getSnippet(note, 'cat')).toMatchObject({ text: '' });
  });

  test('a matching checklist item is shown, and not as a sentence', async () => {
    const services = await createServicesWithNotes([]);
    const note = await createTitledNote(services, {
      title: 'Paella',
      texts: ['Paella night'],
    });
    await services.checklists.addItem(note.id, 'Saffron threads');

    const [{ snippet }] = await services.search.searchNotes({
      query: 'saffron',
    });

    expect(formatSegments(snippet.segments)).toBe('[Saffron] threads');
    expect(snippet.isUtterance).toBe(false);
  });

  test('a cut never splits an emoji', async () => {
    const note = {
      title: 'Party',
      texts: [`${'🎉'.repeat(40)}-cake${'🎉'.repeat(40)}`],
    };

    expect(await getSnippet(note, 'cake')).toMatchObject({
      text: `…${'🎉'.repeat(12)}-[cake]${'🎉'.repeat(21)}…`,
    });
  });
});
