import { find } from 'linkifyjs';
import {
  getPrecedingWords,
  getSourceText,
  getSpan,
  getWord,
  isContentWord,
} from '../tokens/tokenQueries';
import { isAlphanumeric } from '../tokens/tokenizeText';
import { createWordMap, createWordSet } from '../tokens/wordLists';

const GENERIC_DOMAINS = createWordSet('com org net edu gov');
// Endings that are neither everyday words ("bank.no answer") nor file types ("notes.md").
const UNAMBIGUOUS_DOMAINS = new Set([
  ...GENERIC_DOMAINS,
  ...createWordSet(`
    io co ai app dev info biz xyz tv fm gg ly mil int mobi wiki tech blog
    uk eu de fr es nl ch se dk fi ie pt cz gr hu ro ru ua tr ca mx br ar cl au nz jp cn kr
    tw hk sg za ng ke il ae
  `),
]);
const MAIL_PROVIDERS = createWordSet(
  'gmail hotmail outlook yahoo icloud aol protonmail',
);
const EMAIL_CUES = createWordSet('email mail emailed');
const SPOKEN_SYMBOLS = createWordMap([
  ['.', 'dot'],
  ['/', 'slash'],
  ['-', 'dash hyphen'],
  ['_', 'underscore'],
]);

const WEB_SCHEME = /^https?:\/\//i;
const ANY_SCHEME = /^[a-z]+:(?!\d)/i;
const LINK_HINT = /\.[^\d\s.]{2}|:\/\//;
// Curly quotes, dashes, ellipses and CJK text end a link even without a space.
const UNBROKEN_TEXT = /[^\s“”«»—…\u3000-\u9fff\uff00-\uffef]+/g;
const TRAILING_POSSESSIVE = /['’]s$/;

function isPlausibleBareLink(link) {
  const [host] = link.split(/[/?#:]/);
  const labels = host.toLowerCase().split('.');
  const ending = host.slice(host.lastIndexOf('.') + 1);
  return (
    link.includes('/') ||
    labels[0] === 'www' ||
    labels.slice(1).some(label => GENERIC_DOMAINS.has(label)) ||
    labels[labels.length - 2] === 'co' ||
    // A capitalized ending opens a sentence whose space is missing.
    UNAMBIGUOUS_DOMAINS.has(
      host === host.toUpperCase() ? ending.toLowerCase() : ending,
    )
  );
}

function createLink(span, address) {
  return {
    ...span,
    value: WEB_SCHEME.test(address) ? address : `https://${address}`,
  };
}

function isWebLink(text, { value, start, end }) {
  if (ANY_SCHEME.test(value)) {
    return WEB_SCHEME.test(value);
  }
  const isPartOfName =
    ['@', '_', '$', '#'].includes(text[start - 1]) || text[end] === '@';
  return !isPartOfName && isPlausibleBareLink(value);
}

function findWrittenLinks(text) {
  // Most notes hold no link, and so never pay for building linkify's scanner.
  const candidates = [...text.matchAll(UNBROKEN_TEXT)].filter(match =>
    LINK_HINT.test(match[0]),
  );
  return candidates.flatMap(candidate =>
    find(candidate[0], 'url')
      .filter(link => isWebLink(candidate[0], link))
      .map(link => {
        const address = link.value.replace(TRAILING_POSSESSIVE, '');
        const start = candidate.index + link.start;
        return createLink({ start, end: start + address.length }, address);
      }),
  );
}

/** Returns the longest run from `index` in which words alternate with "dot", "slash" or "dash". */
function readSpokenAddress(tokens, index) {
  let lastIndex = index;
  while (
    SPOKEN_SYMBOLS.has(getWord(tokens, lastIndex + 1)) &&
    isAlphanumeric(tokens[lastIndex + 2])
  ) {
    lastIndex += 2;
  }
  return tokens.slice(index, lastIndex + 1);
}

function createSpokenLink(text, addressTokens) {
  const address = addressTokens
    .map(
      token =>
        SPOKEN_SYMBOLS.get(token.word) ??
        getSourceText(text, [token]).replace(/\s/g, ''),
    )
    .join('')
    .toLowerCase();
  // "The dot com bubble" names no site.
  const isLink =
    isContentWord(addressTokens[0]) &&
    isPlausibleBareLink(address) &&
    find(address, 'url')[0]?.value === address;
  return isLink ? createLink(getSpan(addressTokens), address) : null;
}

function findSpokenLinks(text, tokens) {
  const links = [];
  for (let index = 0; index < tokens.length; index++) {
    if (SPOKEN_SYMBOLS.has(getWord(tokens, index + 1))) {
      const addressTokens = readSpokenAddress(tokens, index);
      links.push(createSpokenLink(text, addressTokens));
      index += addressTokens.length - 1;
    }
  }
  return links.filter(Boolean);
}

/** "jo at gmail dot com", "her email is jo at example.org". */
function isSpokenEmailDomain(tokens, index, link) {
  if (
    getWord(tokens, index - 1) !== 'at' ||
    !isContentWord(tokens[index - 2])
  ) {
    return false;
  }
  const hasPath = link.value.replace(WEB_SCHEME, '').includes('/');
  const hasEmailCue = getPrecedingWords(tokens, index - 2, 6).some(word =>
    EMAIL_CUES.has(word),
  );
  return !hasPath && (hasEmailCue || MAIL_PROVIDERS.has(tokens[index].word));
}

/** Returns the written and spoken web links in `text`, in order, as `{start, end, value}`. */
export function findLinks(text, tokens) {
  const links = [...findWrittenLinks(text), ...findSpokenLinks(text, tokens)];
  if (links.length === 0) {
    return [];
  }
  const indexByStart = new Map(
    tokens.map((token, index) => [token.start, index]),
  );
  return links
    .filter(
      link => !isSpokenEmailDomain(tokens, indexByStart.get(link.start), link),
    )
    .sort((left, right) => left.start - right.start);
}
