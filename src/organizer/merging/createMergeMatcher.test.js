import { subDays } from 'date-fns/subDays';
import { CAPTURED_AT, organizeText } from '../../../test/helpers/organizer';

const YESTERDAY = subDays(CAPTURED_AT, 1).getTime();

async function findTargetId(text, recentNotes) {
  return (await organizeText(text, { recentNotes })).mergeIntoNoteId;
}

async function isMerged(text, title, fields = {}) {
  return (await findTargetId(text, [{ id: 'a', title, ...fields }])) === 'a';
}

test.each([
  ['need cat food', 'Buy cat food'],
  ["We're almost out of cat food.", 'Buy cat food'],
  ['Give mum a ring tonight.', 'Call mom'],
  ['The hedge needs trimming.', 'Cut the hedge'],
  ['Take the dog for a walk.', 'Walk the dog'],
  ['Put the old desk on Marketplace.', 'Sell the old desk'],
  ['Send the contract.', 'Send the signed contract to Omar'],
  ['Call Steven back.', 'Call Stephen'],
])('the restatement %j joins %j', async (text, title) => {
  expect(await isMerged(text, title)).toBe(true);
});

test.each([
  ['The roofer can come on Thursday at 2.', 'Call the roofer'],
  ['Optician moved to Friday at 4.', 'Optician appointment'],
  ["For Emma's present, maybe a scarf.", 'Buy birthday gift for Emma'],
  ['Mention the award in the cover letter.', 'Write cover letter'],
])('the further detail %j joins %j', async (text, title) => {
  expect(await isMerged(text, title)).toBe(true);
});

test.each([
  ['buy fish food', 'Buy cat food'],
  ['Buy green tea', 'Buy tea'],
  ['Buy a tea strainer', 'Buy tea'],
  ["Get Dad's flu shot", 'Get flu shot'],
  ['Pay invoice 205', 'Pay invoice 204'],
  ['Send the July newsletter', 'Send the June newsletter'],
  ['Budget review Friday', 'Budget review Tuesday'],
  ['Email Tom the photos', 'Email Tom the contract'],
  ['Book a hotel for another night', 'Book a hotel'],
])('%j has another subject than %j', async (text, title) => {
  expect(await isMerged(text, title)).toBe(false);
});

test.each([
  ['Pay the roofer', 'Call the roofer'],
  ['Descale the coffee machine', 'Clean the coffee machine'],
  ['Take Ivy to ballet', 'Pick up Ivy from ballet'],
  ["Don't buy tea", 'Buy tea'],
  ['The dog is limping', 'Walk the dog'],
  ['Priya is allergic to nuts', 'Call Priya'],
])('%j is another matter than %j', async (text, title) => {
  expect(await isMerged(text, title)).toBe(false);
});

test.each([
  ['Drinks with Tom moved to Friday', 'Drinks with Tom at The Crown', true],
  ['haircut moved to 4:30pm', "Noah's haircut", true],
  ['Dinner with Sandra moved to Friday', 'Dinner with Raj', false],
  ['Dentist moved to Friday', 'Dentist insurance form', false],
])(
  'whether the reschedule %j joins %j is %s',
  async (text, title, expected) => {
    expect(await isMerged(text, title)).toBe(expected);
  },
);

test('a remark does not join a ledger line', async () => {
  expect(
    await isMerged('Gas is 4.89 a gallon', 'Gas', { notebook: 'Expenses' }),
  ).toBe(false);
});

test('a long dictation does not join a note with the same title', async () => {
  const text = `History lecture. ${'The banks had lent far more than they held. '.repeat(5)}`;

  expect(await isMerged(text, 'History lecture')).toBe(false);
});

test.each([
  [2, true],
  [20, false],
])(
  'whether a call about a topic joins a call from %i days ago is %s',
  async (dayCount, expected) => {
    const updatedAt = subDays(CAPTURED_AT, dayCount).getTime();

    expect(
      await isMerged('Call Dave about the ladder', 'Call Dave', { updatedAt }),
    ).toBe(expected);
  },
);

test.each(['Coffee', 'Buy coffee'])(
  'an expense does not join %j',
  async title => {
    expect(await isMerged('coffee 5', title)).toBe(false);
  },
);

test('a call about another topic is a new note', async () => {
  expect(
    await isMerged('Call the landlord about the deposit', 'Call the landlord', {
      summary: 'About the broken heater.',
    }),
  ).toBe(false);
});

test("today's record does not join the same words from yesterday", async () => {
  expect(
    await isMerged('Swam 20 lengths', 'Swam 20 lengths', {
      updatedAt: YESTERDAY,
    }),
  ).toBe(false);
});

test('a note that fits two different matters joins neither', async () => {
  const targetId = await findTargetId('Send the contract', [
    { id: 'omar', title: 'Send the contract to Omar' },
    { id: 'lena', title: 'Send the contract to Lena' },
  ]);

  expect(targetId).toBeNull();
});

test('the newest of two equal titles is the target', async () => {
  const targetId = await findTargetId('need cat food', [
    { id: 'newer', title: 'Buy cat food' },
    { id: 'older', title: 'Buy cat food' },
  ]);

  expect(targetId).toBe('newer');
});

test('a note that names a notebook does not join a note in another one', async () => {
  expect(
    await isMerged('Add to Work: buy tea', 'Buy tea', { notebook: 'Shopping' }),
  ).toBe(false);
});

describe('with open lists', () => {
  const lists = [
    { id: 'packing', title: 'Packing list', notebook: 'Travel' },
    { id: 'groceries', title: 'Buy leeks and rice', notebook: 'Shopping' },
  ].map(list => ({ ...list, hasOpenList: true, updatedAt: YESTERDAY }));

  test.each([
    ['Add capers to the shopping list', 'groceries'],
    ['Put flip flops on the packing list', 'packing'],
    ['Add oranges to the list', 'groceries'],
    ['Add rotate the tires to my list', null],
    ['Add Beloved to my reading list', null],
    ['Also capers', null],
  ])('%j has the target %j', async (text, expected) => {
    expect(await findTargetId(text, lists)).toBe(expected);
  });

  test('an afterthought reaches its list past a note on another topic', async () => {
    const targetId = await findTargetId('Oh, and crackers', [
      { id: 'photos', title: 'Picture day', notebook: 'Kids' },
      { ...lists[1], updatedAt: CAPTURED_AT },
    ]);

    expect(targetId).toBe('groceries');
  });

  test('an afterthought joins the list that was just dictated', async () => {
    expect(
      await isMerged('Also capers', 'Buy leeks and rice', {
        hasOpenList: true,
        updatedAt: CAPTURED_AT,
      }),
    ).toBe(true);
  });
});
