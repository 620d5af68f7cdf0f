import { createListCache } from './createListCache';

test('mapKeys computes only the keys that the previous call lacked', () => {
  const computeValue = jest.fn(key => key.toUpperCase());
  const mapKeys = createListCache(computeValue);
  mapKeys(['a', 'b']);

  expect(mapKeys(['c', 'a'])).toEqual(['C', 'A']);
  expect(computeValue.mock.calls).toEqual([['a'], ['b'], ['c']]);
});

test('mapKeys evicts a key that a call leaves out', () => {
  const computeValue = jest.fn(key => key.toUpperCase());
  const mapKeys = createListCache(computeValue);

  mapKeys(['a']);
  mapKeys(['b']);
  mapKeys(['a']);

  expect(computeValue.mock.calls).toEqual([['a'], ['b'], ['a']]);
});
