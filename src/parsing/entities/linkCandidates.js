import { find } from 'linkifyjs';
import {
  getPrecedingWords,
  getSourceText,
  getSpan,
  getWord,
  isContentWord,
  maskSpans,
} from '../tokens/tokenQueries';
import { isAlphanumeric } from '../tokens/tokenizeText';
import { MASKS } from '../tokens/vocabulary';
import { createWordMap } from '../tokens/wordLists';

const SPOKEN_SYMBOLS = createWordMap([
  ['.', 'dot'],
  ['/', 'slash'],
  ['-', 'dash hyphen'],
  ['_', 'underscore'],
]);

const LINK_HINT = /\.[^\d\s.]{2}|:\/\//;
// Curly quotes, dashes, ellipses and CJK text end a link even without a space.
const UNBROKEN_TEXT = /[^\s“”«»—…\u3000-\u9fff\uff00-\uffef]+/g;
const TRAILING_POSSESSIVE = /['’]s$/;
// A handle, a hashtag or the middle of a name.
const NAME_PREFIXES = ['@', '_', '$', '#'];

function findWrittenCandidates(text) {
  // Most notes hold no link, and so never pay for building linkify's scanner.
  const chunks = [...text.matchAll(UNBROKEN_TEXT)].filter(match =>
    LINK_HINT.test(match[0]),
  );
  return chunks.flatMap(({ 0: chunk, index }) =>
    find(chunk, 'url')
      .filter(
        link =>
          !NAME_PREFIXES.includes(chunk[link.start - 1]) &&
          chunk[link.end] !== '@',
      )
      .map(link => {
        const address = link.value.replace(TRAILING_POSSESSIVE, '');
        const start = index + link.start;
        return { start, end: start + address.length, address };
      }),
  );
}

/** Returns the longest run from `index` in which words alternate with "dot", "slash" or "dash". */
function readAddressTokens(tokens, index) {
  let lastIndex = index;
  while (
    SPOKEN_SYMBOLS.has(getWord(tokens, lastIndex + 1)) &&
    isAlphanumeric(tokens[lastIndex + 2])
  ) {
    lastIndex += 2;
  }
  return tokens.slice(index, lastIndex + 1);
}

function spellToken(text, token) {
  const source = getSourceText(text, [token]);
  if (token.word === MASKS.link) {
    return source;
  }
  // The last letter of a spelled-out "w w w" stands for all three.
  return token.word === 'w'
    ? 'www'
    : (SPOKEN_SYMBOLS.get(token.word) ??
        source.replace(/\s/g, '').toLowerCase());
}

function createCandidate(text, addressTokens) {
  const address = addressTokens.map(token => spellToken(text, token)).join('');
  const [first] = addressTokens;
  // "The dot com bubble" names no site.
  const isAddress =
    first.word === MASKS.link ||
    (isContentWord(first) && find(address, 'url')[0]?.value === address);
  return isAddress ? { ...getSpan(addressTokens), address } : null;
}

/**
 * Returns everything in `text` that has the form of a written or spoken address, in
 * order, as `{start, end, address, precedingWords}`.
 */
export function findLinkCandidates(text, textTokens) {
  const tokens = maskSpans(textTokens, findWrittenCandidates(text), MASKS.link);
  const candidates = [];
  for (let index = 0; index < tokens.length; index++) {
    if (
      tokens[index].word === MASKS.link ||
      SPOKEN_SYMBOLS.has(getWord(tokens, index + 1))
    ) {
      const addressTokens = readAddressTokens(tokens, index);
      const candidate = createCandidate(text, addressTokens);
      if (candidate) {
        candidates.push({
          ...candidate,
          precedingWords: getPrecedingWords(tokens, index),
        });
      }
      index += addressTokens.length - 1;
    }
  }
  return candidates;
}
