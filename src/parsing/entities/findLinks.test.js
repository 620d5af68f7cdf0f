import { parseText } from '../../../test/helpers/parsing';

test.each([
  ['see http://example.com/a?b=1.', ['http://example.com/a?b=1']],
  ['(https://example.com/a_(b))', ['https://example.com/a_(b)']],
  ['example.org has it', ['https://example.org']],
  ["see example.com/docs's index", ['https://example.com/docs']],
  ['try example.so', ['https://example.so']],
])('a written link: %j', (text, expected) => {
  expect(parseText(text).links.map(({ value }) => value)).toEqual(expected);
});

test.each([
  ['example dot com', ['https://example.com']],
  ['w w w dot example dot co dot uk', ['https://www.example.co.uk']],
  ['look at example dot com slash pricing', ['https://example.com/pricing']],
  ['example.com slash help', ['https://example.com/help']],
])('a spoken link: %j', (text, expected) => {
  expect(parseText(text).links.map(({ value }) => value)).toEqual(expected);
});

test.each([
  'ana@example.com',
  'ana at gmail dot com',
  'ana dot lee at example dot org',
])('an email address is no link: %j', text => {
  expect(parseText(text).links).toEqual([]);
});

test.each([
  'open notes.md and photos.zip',
  'rang the shop.No reply',
  'the dot com bubble',
  'polka dot shoes',
])('a file name or ordinary wording is no link: %j', text => {
  expect(parseText(text).links).toEqual([]);
});

test.each([
  'ftp://example.com/file',
  'file:///notes/a.txt',
  'http://no-ending',
])('only a valid http or https address is a link: %j', text => {
  expect(parseText(text).links).toEqual([]);
});
