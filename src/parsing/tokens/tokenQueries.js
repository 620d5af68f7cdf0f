import { isAlphanumeric } from './tokenizeText';
import { FUNCTION_WORDS, UNIT_WORDS } from './vocabulary';

// Bounds every backward search, so that unpunctuated text parses in linear time.
const CONTEXT_WINDOW_TOKENS = 16;

export function hasPluralEnding(word) {
  return /[a-z][^su'i]s$/.test(word);
}

/** "washed"; not "bed" or "need". */
export function hasPastEnding(word) {
  return /..[^e]ed$/.test(word);
}

/** Returns the word at `index`, or '' outside `tokens`. */
export function getWord(tokens, index) {
  return tokens[index]?.word ?? '';
}

export function joinWords(tokens) {
  return tokens.map(token => token.word).join(' ');
}

/** Returns the `{start, end}` offsets that the non-empty `tokens` cover. */
export function getSpan(tokens) {
  return { start: tokens[0].start, end: tokens[tokens.length - 1].end };
}

/** Returns the part of `text` that the non-empty `tokens` cover. */
export function getSourceText(text, tokens) {
  const { start, end } = getSpan(tokens);
  return text.slice(start, end);
}

/** Returns up to `maxCount` words before `index` in its sentence, nearest first. */
export function getPrecedingWords(
  tokens,
  index,
  maxCount = CONTEXT_WINDOW_TOKENS,
) {
  const words = [];
  const firstIndex = Math.max(0, index - maxCount);
  for (
    let cursor = index - 1;
    cursor >= firstIndex && tokens[cursor].word !== '.';
    cursor--
  ) {
    words.push(tokens[cursor].word);
  }
  return words;
}

export function includesAnyWord(tokens, wordSet) {
  return tokens.some(token => wordSet.has(token.word));
}

export function isNumber(token) {
  const firstCharacter = token?.word[0];
  return firstCharacter >= '0' && firstCharacter <= '9';
}

/** Whether `token` is a number or a word other than a function word. */
export function isContentWord(token) {
  return isAlphanumeric(token) && !FUNCTION_WORDS.has(token.word);
}

export function isPluralNoun(token) {
  return (
    isContentWord(token) && !token.isCapitalized && hasPluralEnding(token.word)
  );
}

/** Whether "a month" or "an hour" starts at `tokens[index]`, which makes the number before it a rate. */
export function isPerUnit(tokens, index) {
  return (
    ['a', 'an'].includes(getWord(tokens, index)) &&
    UNIT_WORDS.has(getWord(tokens, index + 1))
  );
}

/** Splits `tokens` at those that satisfy `isSeparator(token, index)`, leaving out separators and empty groups. */
export function splitTokens(tokens, isSeparator) {
  const groups = [[]];
  tokens.forEach((token, index) => {
    if (isSeparator(token, index)) {
      groups.push([]);
    } else {
      groups[groups.length - 1].push(token);
    }
  });
  return groups.filter(group => group.length > 0);
}

export function splitSentences(tokens) {
  return splitTokens(tokens, token => token.word === '.');
}

/** Removes the tokens that satisfy `shouldTrim(token, index)` from both ends. */
export function trimTokens(tokens, shouldTrim) {
  const keepFlags = tokens.map((token, index) => !shouldTrim(token, index));
  return tokens.slice(keepFlags.indexOf(true), keepFlags.lastIndexOf(true) + 1);
}

/**
 * Replaces the tokens inside each of the ordered `spans` with one token whose
 * word is `mask`, so that a later parser cannot read them again.
 */
export function maskSpans(tokens, spans, mask) {
  const maskedTokens = [];
  let spanIndex = 0;
  let lastMaskedSpan;
  for (const token of tokens) {
    while (spans[spanIndex]?.end <= token.start) {
      spanIndex += 1;
    }
    const span = spans[spanIndex];
    if (!span || token.end <= span.start) {
      maskedTokens.push(token);
    } else if (span !== lastMaskedSpan) {
      maskedTokens.push({
        ...token,
        word: mask,
        start: span.start,
        end: span.end,
        isCapitalized: false,
      });
      lastMaskedSpan = span;
    }
  }
  return maskedTokens;
}
