import { tokenizeText } from './tokenizeText';

function getWords(text) {
  return tokenizeText(text).map(token => token.word);
}

test.each([
  ['forty-five', ['45']],
  ['a hundred and six', ['106']],
  ['twelve hundred', ['1200']],
  ['two thousand three hundred ten', ['2310']],
  ['1.5 million', ['1500000']],
  ['two and a half thousand', ['2500']],
  ['three point two five', ['3.25']],
  ['twenty-first', ['21th']],
])('number words become one token: %j', (text, expected) => {
  expect(getWords(text)).toEqual(expected);
});

test.each([
  ['two thirty', ['2', '30']],
  ['eight hundred five five', ['800', '5', '5']],
  ['two hundred and three hundred', ['200', 'and', '300']],
])('number words that do not add up stay apart: %j', (text, expected) => {
  expect(getWords(text)).toEqual(expected);
});

test.each([
  ['Tmrw 3 P.M.', ['tomorrow', '3', 'pm']],
  ['Thurs @5', ['thursday', 'at', '5']],
  ['Sam’s 2nd', ["sam's", '2th']],
])('spellings are normalized: %j', (text, expected) => {
  expect(getWords(text)).toEqual(expected);
});

test.each([
  ['Dr. Lee!', ['dr', 'lee', '.']],
  ['milk\neggs', ['milk', '.', 'eggs']],
  ['$1,250.50.', ['$', '1,250.50', '.']],
])('only a real sentence end becomes a period: %j', (text, expected) => {
  expect(getWords(text)).toEqual(expected);
});

test.each([
  ['at, um, 4', ['at', '4']],
  ['Uh, milk', ['milk']],
  ['milk, um, eggs', ['milk', ',', 'eggs']],
])('hesitations are dropped: %j', (text, expected) => {
  expect(getWords(text)).toEqual(expected);
});

test('a joined number keeps the offsets of its words', () => {
  expect(tokenizeText('pay forty-five')[1]).toMatchObject({
    start: 4,
    end: 14,
    isSpelled: true,
  });
});
