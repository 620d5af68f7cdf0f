import { decodeVector } from './quantization';
import { openRowTable } from './rowTable';

export const VECTOR_SIZE = 100;

export function computeDotProduct(left, right) {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) {
    sum += left[index] * right[index];
  }
  return sum;
}

/** Scales `vector` to length 1. A zero vector stays zero. */
export function normalizeVector(vector) {
  const length = Math.sqrt(computeDotProduct(vector, vector)) || 1;
  return vector.map(component => component / length);
}

/** Opens the packed word vectors. */
export function openWordVectors(table) {
  const findRow = openRowTable(table);

  /** Returns the unit vector of the sum of the known `words`. */
  function embedWords(words) {
    const sum = new Array(VECTOR_SIZE).fill(0);
    for (const word of words) {
      const vector = decodeVector(findRow(word) ?? '');
      for (let index = 0; index < vector.length; index += 1) {
        sum[index] += vector[index];
      }
    }
    return normalizeVector(sum);
  }

  return { embedWords, hasWord: word => findRow(word) !== undefined };
}
