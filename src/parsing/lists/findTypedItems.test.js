import { parseText } from '../../../test/helpers/parsing';

test.each([
  ['tape\nglue\nstring', ['Tape', 'Glue', 'String']],
  ['Packing:\n- socks\n- 2 shirts', ['Socks', '2 shirts']],
  ['Pack for Rome\nsocks\nhat', ['Socks', 'Hat']],
  ['1. call vet\n2. pay tax', ['Call vet', 'Pay tax']],
  ['- [ ] tape\n- [ ] glue\n- [ ] Tape', ['Tape', 'Glue']],
])('a typed list has one item a line: %j', (text, expected) => {
  expect(parseText(text).listItems).toEqual(expected);
});

test.each([
  'Good day.\nWalked far.\nSlept well.',
  'Ana\nfrom the gym',
  'coffee 4\nlunch 12\ntaxi 20',
])('lines of prose or of expenses are no list: %j', text => {
  expect(parseText(text).listItems).toEqual([]);
});
