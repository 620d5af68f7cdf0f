import { formatExcerpt } from './formatExcerpt';

test('an excerpt fits maxLength when its capital is two letters', () => {
  expect(formatExcerpt('ßabcd', 5)).toBe('SSab…');
});
