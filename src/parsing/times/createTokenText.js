import { getWord, joinWords } from '../tokens/tokenQueries';

/**
 * Joins `tokens` into the normalized `text` that chrono reads, and maps chrono's
 * `{index, text}` results back to tokens.
 */
export function createTokenText(tokens) {
  const indexByOffset = new Map();
  let offset = 0;
  tokens.forEach((token, index) => {
    indexByOffset.set(offset, index);
    offset += token.word.length + 1;
  });
  indexByOffset.set(offset, tokens.length);

  const getStartIndex = result => indexByOffset.get(result.index);
  const getEndIndex = result =>
    indexByOffset.get(result.index + result.text.length + 1);

  return {
    tokens,
    text: joinWords(tokens),
    /** Undefined when `result` starts inside a token. */
    getStartIndex,
    /** Exclusive. */
    getEndIndex,
    getPreviousWord: result => getWord(tokens, getStartIndex(result) - 1),
    getWordsBetween: (left, right) =>
      tokens
        .slice(getEndIndex(left), getStartIndex(right))
        .map(token => token.word),
  };
}
