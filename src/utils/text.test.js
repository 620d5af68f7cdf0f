import { sanitizeLine, truncateText } from './text';

test.each([
  ['abc', 3, 'abc'],
  ['ab cd', 4, 'ab…'],
  ['🐈🐈🐈🐈', 3, '🐈🐈…'],
])('truncateText(%j, %d) is %j', (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});

test.each([
  [' a\r\n\tb ', 'a b'],
  ['Andre\u0301', 'André'],
  ['a\0\uDC00b', 'ab'],
])('sanitizeLine(%j) is %j', (text, expected) => {
  expect(sanitizeLine(text)).toBe(expected);
});
