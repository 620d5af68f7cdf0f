import {
  getDueTimes,
  getSignedAmounts,
  parseText,
} from '../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

const LECTURE =
  'History lecture. The banks had lent far more than they held, and nobody was watching them. When the panic came it spread from the cities to the countryside, and the government was slow to act on it.';
const DIARY =
  'It was a long and rather strange day, and I am glad that it is over. The train was packed, the office was freezing, and I never got to the one thing that I had really meant to get finished before lunch.';

describe('in a long lecture', () => {
  test.each([
    'By March 4th Roosevelt takes office.',
    'The exchange opens at 10 a.m. on Thursday.',
    'Prices recover in 5 years or so after that.',
  ])('the narrated time in %j sets no reminder', sentence => {
    expect(getDueTimes(`${LECTURE} ${sentence}`)).toEqual([]);
  });

  test.each([
    ['The essay on this is due Friday.', '2027-01-15 09:00'],
    ['She wants an outline by March 19th.', '2027-03-19 09:00'],
    ['The guest speaker is here next Monday.', '2027-01-18 09:00'],
    ['Remind me to make flashcards at 4.', '2027-01-13 16:00'],
  ])("the user's own time in %j sets a reminder", (sentence, expected) => {
    expect(getDueTimes(`${LECTURE} ${sentence}`)).toEqual([expected]);
  });

  test.each([
    'A farmer bought a tractor for $300.',
    'A loaf of bread cost 8 cents.',
  ])('the narrated amount in %j makes no entry', sentence => {
    expect(getSignedAmounts(`${LECTURE} ${sentence}`)).toEqual([]);
  });

  test('a narrated enumeration makes no list', () => {
    expect(
      parseText(`${LECTURE} Families need food, coal and clothes.`).listItems,
    ).toEqual([]);
  });

  test('a narrated need makes no to-do', () => {
    expect(
      parseText(`${LECTURE} Families need food, coal and clothes.`).isTask,
    ).toBe(false);
  });
});

describe('in any other long dictation', () => {
  test('a narrated day sets a reminder', () => {
    expect(getDueTimes(`${DIARY} The plumber comes on Friday at 2.`)).toEqual([
      '2027-01-15 14:00',
    ]);
  });

  test('a narrated hour with no day sets no reminder', () => {
    expect(getDueTimes(`${DIARY} The factory runs from 6 to 2.`)).toEqual([]);
  });

  test.each([
    ['I spent $31 on groceries.', [-31]],
    ['Bought an umbrella for 24 dollars.', [-24]],
    ['The taxi home was $18.', [-18]],
    ['They spent $40,000 on the old system.', []],
  ])("only the user's own amount is an entry: %j", (sentence, expected) => {
    expect(getSignedAmounts(`${DIARY} ${sentence}`)).toEqual(expected);
  });

  test("the user's own enumeration is a list", () => {
    expect(
      parseText(`${DIARY} Also need soap, tea and rice.`).listItems,
    ).toEqual(['Soap', 'Tea', 'Rice']);
  });
});
