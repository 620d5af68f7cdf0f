import { parseListAddition } from './parseListAddition';

test.each([
  ['add butter to the shopping list', ['Butter']],
  ['also lemons and feta', ['Lemons', 'Feta']],
  ['we need coffee too', ['Coffee']],
  ["don't forget the foil", ['Foil']],
  ['capers as well', ['Capers']],
])('one item is enough for an addition: %j', (text, expected) => {
  expect(parseListAddition(text)).toEqual(expected);
});

test.each([
  'the shop closes at six',
  'also it was closed',
  "we don't need milk",
  'and call Ana',
])('a remark adds nothing: %j', text => {
  expect(parseListAddition(text)).toEqual([]);
});
