import { hasFigure } from './hasFigure';

const NOTES = [
  { title: 'Send the Q1 budget', summary: 'For 14 people.' },
  { title: 'Order 3 chairs', summary: '' },
];

test.each([
  'You spent $500.',
  'You have 3 overdue notes.',
  'Twenty-five notes were about work.',
  'Half of it went to groceries.',
  'You spent USD500.',
  'You spent ５００.',
  'Start the Q2 budget.',
  'Start with "Order 4 chairs".',
  'Start with "Order 3 chairs" and 2 more.',
])('%j states a figure', remark => {
  expect(hasFigure(remark, NOTES)).toBe(true);
});

test.each([
  'Someone often mentioned money.',
  'Pay the bill first.',
  'You kept coming back to the Q1 budget.',
  'Start with “Order 3 chairs”.',
  'Start with "order 3 chairs."',
])('%j states no figure', remark => {
  expect(hasFigure(remark, NOTES)).toBe(false);
});
