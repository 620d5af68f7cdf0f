import Fuse from 'fuse.js/basic';
import { searchRepository } from '../../database/repositories/searchRepository';

/** A shorter word is one edit away from too many others, and a number has no spelling. */
const CORRECTABLE_TERM = /^\D{4,}$/;
/** From this length a word may have two errors. */
const LONG_TERM_LENGTH = 8;
const MAX_SIMILAR_TERM_COUNT = 5;
const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz');

/** Fuse counts a transposition as two errors, and is only given terms with the same initial. */
function listExactVariants(term) {
  const transpositions = Array.from(
    term.slice(1),
    (letter, index) =>
      term.slice(0, index) + letter + term[index] + term.slice(index + 2),
  );
  return [...transpositions, ...ALPHABET.map(letter => letter + term.slice(1))];
}

async function findSimilarTerms(connection, term) {
  const vocabulary = await searchRepository.listVocabulary(connection, {
    prefix: term[0],
    minLength: term.length - 1,
    maxLength: term.length + 1,
  });
  const maxErrorCount = term.length < LONG_TERM_LENGTH ? 1 : 2;
  const results = new Fuse(vocabulary, {
    threshold: maxErrorCount / term.length,
    ignoreLocation: true,
    includeScore: true,
  }).search(term, { limit: MAX_SIMILAR_TERM_COUNT });
  return results
    .filter(({ score }) => score === results[0].score)
    .map(({ item }) => item);
}

/** Lists the terms that the user may have meant by `term`, which no note holds. */
export async function listCorrections(connection, term) {
  if (!CORRECTABLE_TERM.test(term)) {
    return [];
  }
  return [
    ...(await findSimilarTerms(connection, term)),
    ...listExactVariants(term),
  ];
}
