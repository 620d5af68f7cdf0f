import { parseText } from '../../../test/helpers/parsing';

test.each([
  'plumber moved to Friday at 4',
  'push the vet to 5pm',
  'make it Friday instead',
  'Friday instead of Thursday',
  'the vet is now at 4',
  'the vet is actually at 4.30',
])('rescheduling wording: %j', text => {
  expect(parseText(text).isReschedule).toBe(true);
});

test.each([
  'plumber on Friday at 4',
  'move the sofa to the garage tomorrow',
  'use oat milk instead of cream tomorrow',
  'Ana moved to Leeds',
  'work shift Sunday 12 to 6',
])('no rescheduling wording: %j', text => {
  expect(parseText(text).isReschedule).toBe(false);
});
