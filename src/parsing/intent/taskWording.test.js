import { parseText } from '../../../test/helpers/parsing';

test.each([
  'fill up the tank',
  'um, so call the bank',
  'tomorrow, email Ana',
  'the tap is leaking, call the plumber',
  'I need to renew it',
  'remind me about the form',
  "don't forget the keys",
])('task wording: %j', text => {
  expect(parseText(text).isTask).toBe(true);
});

test.each([
  'the view was lovely',
  'book club was fun',
  'call with Ana went well',
  'no need to reply',
  'I should have known',
])('no task wording: %j', text => {
  expect(parseText(text).isTask).toBe(false);
});
