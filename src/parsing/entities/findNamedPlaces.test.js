import { parseText } from '../../../test/helpers/parsing';

test.each([
  ["picnic at King's Park on Sunday", ["King's Park"]],
  ["dinner at Luigi's in Brooklyn", ["Luigi's in Brooklyn"]],
  ['lunch at the Museum of Modern Art', ['Museum of Modern Art']],
  ['meet at central park', ['central park']],
  ['fetch Ana from Denver airport', ['Denver airport']],
  ['drive to Leeds', ['Leeds']],
])('a named place: %j', (text, expected) => {
  expect(parseText(text).places.map(({ value }) => value)).toEqual(expected);
});

test.each([
  'stay at home',
  'left it at Work',
  'meet at the park',
  "party at Ana's house",
  "look at Ana's draft",
  'talk to Ana',
])('what a map cannot find is no place: %j', text => {
  expect(parseText(text).places).toEqual([]);
});

test('a capitalized article is part of the name', () => {
  expect(parseText('drinks at The Crown').places).toMatchObject([
    { value: 'The Crown' },
  ]);
});
