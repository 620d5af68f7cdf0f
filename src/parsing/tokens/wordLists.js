import { groupBy } from '../../utils/collections';

/** Splits a whitespace-separated list of words. */
export function parseWordList(words) {
  return words.trim().split(/\s+/);
}

/** Returns the set of the whitespace-separated `words`. */
export function createWordSet(words) {
  return new Set(parseWordList(words));
}

/** Maps each word of the `[value, words]` pairs in `entries` to its value. */
export function createWordMap(entries) {
  return new Map(
    entries.flatMap(([value, words]) =>
      parseWordList(words).map(word => [word, value]),
    ),
  );
}

/**
 * Indexes `[value, phrases]` pairs, where `phrases` is comma-separated.
 *
 * @returns {(tokens: object[], index: number) => ({value: *, words: string[]}|undefined)}
 *   A function that finds the longest phrase that starts at `tokens[index]`.
 */
export function createPhraseMatcher(entries) {
  const phrases = entries
    .flatMap(([value, list]) =>
      list.split(',').map(phrase => ({ value, words: parseWordList(phrase) })),
    )
    .sort((left, right) => right.words.length - left.words.length);
  const phrasesByFirstWord = groupBy(phrases, ({ words }) => words[0]);
  return (tokens, index) =>
    phrasesByFirstWord
      .get(tokens[index]?.word)
      ?.find(({ words }) =>
        words.every((word, offset) => tokens[index + offset]?.word === word),
      );
}
