import {
  decodeVector,
  decodeWeight,
  encodeVector,
  encodeWeights,
  quantizeValue,
} from './quantization';

test.each([
  [2.4, 2],
  [9, 4],
  [-9, -4],
])('quantizeValue(%d, 4) is %d', (value, expected) => {
  expect(quantizeValue(value, 4)).toBe(expected);
});

test('decodeWeight reads back the extreme weights', () => {
  const encoded = encodeWeights([-45, 0, 45]);

  expect([0, 1, 2].map(index => decodeWeight(encoded, index))).toEqual([
    -45, 0, 45,
  ]);
});

test('decodeVector reads back the extreme components', () => {
  const components = [-4, 4, 4, -4, 0, 1];

  expect(decodeVector(encodeVector(components))).toEqual(components);
});
