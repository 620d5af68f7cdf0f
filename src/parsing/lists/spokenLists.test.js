import { parseText } from '../../../test/helpers/parsing';

test.each([
  ['buy milk, eggs and bread', ['Milk', 'Eggs', 'Bread']],
  [
    'get mac and cheese and 2% milk from Costco tomorrow',
    ['Mac and cheese', '2% milk'],
  ],
  ["we're out of soap and paper towels", ['Soap', 'Paper towels']],
  ['Shopping list, apples, oat milk.', ['Apples', 'Oat milk']],
  ['Pack socks and a hat. Also sunscreen.', ['Socks', 'Hat', 'Sunscreen']],
  ['milk, capers, foil', ['Milk', 'Capers', 'Foil']],
  ['milk / eggs / bread', ['Milk', 'Eggs', 'Bread']],
  ['lemons x6, milk x2, foil', ['Lemons x6', 'Milk x2', 'Foil']],
  ['need ink and A4 paper', ['Ink', 'A4 paper']],
])('things after a shopping verb or a heading: %j', (text, expected) => {
  expect(parseText(text).listItems).toEqual(expected);
});

test.each([
  ['add butter to the shopping list', ['Butter']],
  ['Add to shopping list: tea', ['Tea']],
  ['put rice and beans on my grocery list', ['Rice', 'Beans']],
])('things added to a named list: %j', (text, expected) => {
  expect(parseText(text).listItems).toEqual(expected);
});

test.each([
  'buy cat food',
  'buy cat food, the salmon one, and get the big bag',
  'buy milk and call Ana',
  'buy a gift for Sam and Ella',
  'get Lisa a present, maybe earrings',
])('one thing with remarks is no list: %j', text => {
  expect(parseText(text).listItems).toEqual([]);
});

test.each([
  'pick up Sam and Ella',
  'get the car washed and waxed',
  "don't buy milk and eggs",
  'Paris, Rome, Berlin',
  'acheter du lait, des oeufs, du pain',
])('an enumeration of something else is no list: %j', text => {
  expect(parseText(text).listItems).toEqual([]);
});

test('three tasks after a heading are a list', () => {
  expect(
    parseText('Chores: wash the car, buy salt and pepper, and call Ana')
      .listItems,
  ).toEqual(['Wash the car', 'Buy salt and pepper', 'Call Ana']);
});
