import { parseText } from '../../../test/helpers/parsing';

test.each([
  ['+1 555 0100 123', ['+15550100123']],
  ['call 555-0109', ['5550109']],
  ['Ana (646) 555-0109', ['6465550109']],
  ['office 646.555.0109 ext. 12', ['6465550109']],
  ['Luc 01 23 45 67 89', ['0123456789']],
  ['home 555-0109, work 555-0110', ['5550109', '5550110']],
  ['call 555 0109 5pm', ['5550109']],
])('a written phone number: %j', (text, expected) => {
  expect(parseText(text).phones.map(({ value }) => value)).toEqual(expected);
});

test.each([
  ['one eight hundred five five five zero one nine nine', ['18005550199']],
  ['oh seven seven double oh nine double oh one two three', ['07700900123']],
  ['Ana, 646, 555, 0109', ['6465550109']],
])('a dictated phone number: %j', (text, expected) => {
  expect(parseText(text).phones.map(({ value }) => value)).toEqual(expected);
});

test.each([
  'order number 112-3456789',
  'order no. 4455667',
  'the confirmation number for the hotel is 83920174',
  'invoice INV-2027001',
  '1234567 steps',
  'sold for $1250000',
])('a number named as something else is no phone: %j', text => {
  expect(parseText(text).phones).toEqual([]);
});

test.each([
  'call Ana on 03-04-2027',
  'due 2027-03-04',
  'router 192.168.1.100',
  'pi is 3.14159265',
  'at college 2008-2012',
  'picks 4 8 15 16 23 42',
  'call 911',
  '4111 1111 1111 1111',
])('a number in another format is no phone: %j', text => {
  expect(parseText(text).phones).toEqual([]);
});

test('raw is the number as written', () => {
  expect(parseText('Ana: +1 (646) 555-0109.').phones[0].raw).toBe(
    '+1 (646) 555-0109',
  );
});
