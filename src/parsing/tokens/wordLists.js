/** Splits a whitespace-separated list of words. */
export function splitWords(words) {
  return words.trim().split(/\s+/);
}

/** Returns the set of the whitespace-separated `words`. */
export function createWordSet(words) {
  return new Set(splitWords(words));
}

/** Maps each word of the `[value, words]` pairs in `entries` to its value. */
export function createWordMap(entries) {
  return new Map(
    entries.flatMap(([value, words]) =>
      splitWords(words).map(word => [word, value]),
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
      list.split(',').map(phrase => ({ value, words: splitWords(phrase) })),
    )
    .sort((left, right) => right.words.length - left.words.length);
  const phrasesByFirstWord = new Map();
  for (const phrase of phrases) {
    const group = phrasesByFirstWord.get(phrase.words[0]) ?? [];
    phrasesByFirstWord.set(phrase.words[0], [...group, phrase]);
  }
  return (tokens, index) =>
    phrasesByFirstWord
      .get(tokens[index]?.word)
      ?.find(({ words }) =>
        words.every((word, offset) => tokens[index + offset]?.word === word),
      );
}
