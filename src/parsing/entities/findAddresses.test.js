import { parseText } from '../../../test/helpers/parsing';

test.each([
  ['keys to 48 Maple Avenue on Friday', ['48 Maple Avenue']],
  ['party at 221B Baker Street, London at 8', ['221B Baker Street, London']],
  ['350 5th ave', ['350 5th ave']],
  ['9 Lake Drive NW, Salem, MA 01970', ['9 Lake Drive NW, Salem, MA 01970']],
  ['7 Elm Road, Ana has the key', ['7 Elm Road']],
])('a street address: %j', (text, expected) => {
  expect(parseText(text).places.map(({ value }) => value)).toEqual(expected);
});

test.each(['a 2 hour drive', 'at 3 walk down the street', 'a 5 day road trip'])(
  'a number near a street word is no address: %j',
  text => {
    expect(parseText(text).places).toEqual([]);
  },
);
