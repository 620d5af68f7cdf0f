import { organizeText } from '../../../test/helpers/organizer';

async function getHeading(text) {
  const { title, summary } = await organizeText(text);
  return [title, summary];
}

test.each([
  ['buy cat food', 'Buy cat food'],
  ['Okay so, um, I really need to, uh, oil the gate.', 'Oil the gate'],
  ['Can you please remind me to descale the kettle?', 'Descale the kettle'],
  ["Don’t let me forget to, to sign Mia's slip", "Sign Mia's slip"],
  ['Note to self: stretch more', 'Stretch more'],
  [
    'Remind me when I get home to water the ferns',
    'Water the ferns when I get home',
  ],
  ['Remind me to pick up, pick up the parcel', 'Pick up the parcel'],
  ['add weeding to my to do list', 'Weeding'],
])(
  'request wording and hesitations are left out of %j',
  async (text, title) => {
    expect(await getHeading(text)).toEqual([title, '']);
  },
);

test.each([
  ['call the plumber tomorrow at 3pm', 'Call the plumber'],
  ['Tomorrow at 9, drop the van off', 'Drop the van off'],
  ['Remind me every weekday at 7:30 to stretch', 'Stretch'],
  ['Set a reminder for 5pm to ring Noor', 'Ring Noor'],
  ['Soccer every Tuesday and Thursday at 5.30', 'Soccer'],
  ['Recycling every other Tuesday', 'Recycling'],
  ['Out of office April 12th to the 16th', 'Out of office'],
  ['Dentist tomorrow at 8, no wait, 8.30', 'Dentist'],
  ['Ring the bank first thing tomorrow', 'Ring the bank'],
  ['Movie night Saturday at 7', 'Movie night'],
  ['Team lunch is Thursday at noon at Chipotle', 'Team lunch at Chipotle'],
  ['Grandma is coming Friday', 'Grandma is coming'],
  ['I have a fitting with Ines on Thursday at 10', 'Fitting with Ines'],
])('the reminder time is left out of %j', async (text, title) => {
  expect(await getHeading(text)).toEqual([title, '']);
});

test.each([
  'The deposit is due on Friday',
  'Book a table for Friday at 7',
  "Prepare for tomorrow's hearing",
  'Ask Helen for Monday off',
  'The viewing moved to Friday at 4',
  'Dinner is now at 7.30',
  'Finals start May 3rd',
  'The flight lands Friday at 6 p.m.',
])('a time that the sentence needs stays in %j', async text => {
  expect(await getHeading(text)).toEqual([text, '']);
});

test.each([
  ['Remind me not to eat after 8pm', "Don't eat after 8pm"],
  ['I should never have agreed', 'I should never have agreed'],
  [
    'Sell the shares, but not until April',
    'Sell the shares, but not until April',
  ],
  [
    'Tell Sam not to come before the movers have finished',
    'Tell Sam not to come before the movers have finished',
  ],
  [
    'Do not, under any circumstances, open the box in the loft',
    'Do not, under any circumstances, open the box in the loft',
  ],
])('the title of %j keeps the negation and its scope', async (text, title) => {
  expect(await getHeading(text)).toEqual([title, '']);
});

test.each([
  [
    'Vet visit for Miso. Dr. Okafor will check her eye.',
    'Vet visit for Miso',
    'Dr. Okafor will check her eye.',
  ],
  ['Need cat food, Miso is nearly out', 'Need cat food', 'Miso is nearly out.'],
  [
    'Fix the gate - the hinge is rusted',
    'Fix the gate',
    'The hinge is rusted.',
  ],
  [
    'Return the library books, and ask if the guide is back',
    'Return the library books',
    'Ask if the guide is back.',
  ],
  [
    'Order more coffee capsules before we run out',
    'Order more coffee capsules',
    'Before we run out.',
  ],
  [
    'Retro notes\nPriya owns the launch\nBudget is frozen',
    'Retro notes',
    'Priya owns the launch. Budget is frozen.',
  ],
])(
  'what follows the first clause of %j is the summary',
  async (text, title, summary) => {
    expect(await getHeading(text)).toEqual([title, summary]);
  },
);

test.each([
  'If it rains, bring the washing in',
  'Invite Tom, Sara and Priya to the barbecue',
  'My sister, who lives in Leeds, is coming to stay',
  'Buy a big, soft blanket',
])('a comma inside a clause does not cut %j', async text => {
  expect(await getHeading(text)).toEqual([text, '']);
});

test('an ellipsis marks a title whose sentence makes its point in the summary', async () => {
  expect(
    await getHeading(
      'The big blue folder on the very top shelf in the back office is not the one for the audit',
    ),
  ).toEqual([
    'The big blue folder on the very top shelf in the back office…',
    '…is not the one for the audit.',
  ]);
});

test('a long summary ends with a whole sentence', async () => {
  const sentence = 'We walked along the river and talked about everything.';

  expect(await getHeading(`A good day. ${`${sentence} `.repeat(4)}`)).toEqual([
    'A good day',
    `${sentence} ${sentence}`,
  ]);
});

test.each([
  ['taxi, 45', 'Taxi'],
  ['Taxi, 45 dollars', 'Taxi'],
  ['salary 1200', 'Salary'],
  ['Taxi to the client, 45 dollars', 'Taxi to the client'],
])('the money note %j is titled by its label', async (text, title) => {
  expect(await getHeading(text)).toEqual([title, '']);
});

test('a task that mentions a payment keeps its own title', async () => {
  expect(
    await getHeading(
      'Call the garage tomorrow at 9. I paid the 200 dollar deposit.',
    ),
  ).toEqual(['Call the garage', 'I paid the 200 dollar deposit.']);
});

test.each([
  ['Weekend groceries: oat milk, sourdough, lemons', 'Weekend groceries'],
  ['Buy leeks, rice, butter, cheese, tomatoes and onions', 'Shopping list'],
  ['leeks\nrice\nbutter', 'Shopping list'],
  ['Camping\n- tent\n- stove', 'Camping'],
  ['Put flip flops on the packing list', 'Packing list'],
])('the checklist %j is named instead of repeated', async (text, title) => {
  expect(await getHeading(text)).toEqual([title, '']);
});

test.each([
  ['Call Dana on 555-0188', 'Call Dana', '555-0188'],
  [
    'Great article on sleep https://www.example.com/a/b?c=1',
    'Great article on sleep',
    'example.com',
  ],
])(
  'the number or link that closes %j moves to the summary',
  async (text, title, summary) => {
    expect(await getHeading(text)).toEqual([title, summary]);
  },
);

test.each([
  'Morgen um 9 Uhr den Zahnarzt anrufen',
  'iPhone case',
  'Ana said to check out example.com',
  'Tomorrow at 5',
  '🎉🎉🎉',
])('%j is its own title', async text => {
  expect(await getHeading(text)).toEqual([text, '']);
});
