import { organizeText } from '../../../test/helpers/organizer';

async function getNotebook(text, options) {
  return (await organizeText(text, options)).notebook;
}

test.each([
  ['buy cat food', 'Shopping'],
  ['need cat food', 'Shopping'],
  ['Buy milk, eggs and bread', 'Shopping'],
  ['call the plumber tomorrow at 3pm', 'Repairs'],
  ['taxi, 45', 'Expenses'],
  ['salary 1200', 'Expenses'],
  ['fill up the tank', 'Car'],
  ['The dog has been scratching a lot and it might be fleas again', 'Pets'],
  ['dentsit apointment', 'Health'],
])('%j is filed to %s', async (text, expected) => {
  expect(await getNotebook(text)).toBe(expected);
});

test.each(['the other one', '555-0188', '🎉', 'zxqv'])(
  'the uncertain note %j stays in Inbox',
  async text => {
    expect(await getNotebook(text)).toBe('Inbox');
  },
);

test.each([
  'Comprar leche y pan mañana',
  'Appeler le plombier demain',
  'Позвонить маме завтра',
  '明天给水管工打电话',
  'اتصل بالسباك غدا',
])('%j is in another language and stays in Inbox', async text => {
  expect(await getNotebook(text)).toBe('Inbox');
});

test('foreign names do not make an English note foreign', async () => {
  expect(await getNotebook('Flights to São Paulo and Río')).toBe('Travel');
});

test("a note that mentions the user's own notebook is filed there", async () => {
  expect(
    await getNotebook('Buy snacks for book club', {
      userNotebooks: ['Book Club'],
    }),
  ).toBe('Book Club');
});

describe('after the user moves a note', () => {
  const userNotebooks = ['Wedding'];
  const filingExamples = [
    { text: 'book the florist', notebook: 'Wedding' },
    { text: 'buy cat food', notebook: 'Pets' },
  ];

  test.each([
    ['call the florist about the bouquets', 'Wedding'],
    ['buy cat treats', 'Pets'],
  ])('the similar note %j follows it to %s', async (text, expected) => {
    expect(await getNotebook(text, { userNotebooks, filingExamples })).toBe(
      expected,
    );
  });

  test.each([
    ['book the optician', 'Health'],
    ['buy oat biscuits', 'Shopping'],
  ])('%j shares only its verb and goes to %s', async (text, expected) => {
    expect(await getNotebook(text, { userNotebooks, filingExamples })).toBe(
      expected,
    );
  });

  test('the newest of two conflicting moves wins', async () => {
    const notebook = await getNotebook('buy cat food', {
      filingExamples: [
        { text: 'buy cat food', notebook: 'Errands' },
        { text: 'buy cat food', notebook: 'Pets' },
      ],
    });

    expect(notebook).toBe('Errands');
  });

  test('a move to a notebook that no longer exists is ignored', async () => {
    const notebook = await getNotebook('buy cat food', {
      filingExamples: [{ text: 'buy cat food', notebook: 'Miso' }],
    });

    expect(notebook).toBe('Shopping');
  });
});
