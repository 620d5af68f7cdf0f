import { decodeVector, decodeWeight } from './quantization';
import { openRowTable } from './rowTable';

export const VECTOR_SIZE = 100;

/** The rarity of the last words in the vocabulary. */
const MAX_RARITY = 14;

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

/** Opens the packed word vectors. A row is the word's rarity, then its vector. */
export function openWordVectors(table) {
  const findExactRow = openRowTable(table);
  const findRow = word =>
    findExactRow(word) ?? findExactRow(word.replace(/s$/, ''));

  /** Returns the unit vector of the sum of the known `words`, rare words counting more. */
  function embedWords(words) {
    const sum = new Array(VECTOR_SIZE).fill(0);
    for (const row of words.map(findRow).filter(Boolean)) {
      const rarity = decodeWeight(row, 0);
      const vector = decodeVector(row.slice(1));
      for (let index = 0; index < vector.length; index += 1) {
        sum[index] += rarity * vector[index];
      }
    }
    return normalizeVector(sum);
  }

  /** Returns 1 for the most frequent words, up to `MAX_RARITY` for unknown ones. */
  function getRarity(word) {
    const row = findRow(word);
    return row === undefined ? MAX_RARITY : decodeWeight(row, 0);
  }

  return {
    embedWords,
    getRarity,
    hasWord: word => findRow(word) !== undefined,
  };
}
