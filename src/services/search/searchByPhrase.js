import { searchRepository } from '../../database/repositories/searchRepository';

const LETTER = /[a-z]/;
const FIRST_TO_LAST_LETTER = /[a-z](?:.*[a-z])?/;

/** Lowercases ASCII, as SQLite does, and straightens quotes. Offsets stay the same. */
function normalizeText(text) {
  return text
    .replace(/[A-Z]+/g, letters => letters.toLowerCase())
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Drops the quotes and punctuation around words; a query of only symbols stays whole. */
function createPhrase(query) {
  const text = normalizeText(query);
  const words = text.match(FIRST_TO_LAST_LETTER);
  return { text: words ? words[0] : text, isAtWordStart: words !== null };
}

function findPhraseRanges(originalText, phrase) {
  const text = normalizeText(originalText);
  const ranges = [];
  let start = text.indexOf(phrase.text);
  while (start !== -1) {
    if (!phrase.isAtWordStart || !LETTER.test(text.charAt(start - 1))) {
      ranges.push({
        start,
        end: start + phrase.text.length,
        queryTerm: phrase.text,
      });
    }
    start = text.indexOf(phrase.text, start + 1);
  }
  return ranges;
}

/**
 * Finds `query` as it is written. It serves queries that have no term: stop words, symbols and emoji.
 *
 * @returns {Promise<import('./createSearchService').Matches>}
 */
export async function searchByPhrase(connection, query, scope) {
  const phrase = createPhrase(query);
  return {
    candidates: await searchRepository.listPhraseMatches(
      connection,
      phrase,
      scope,
    ),
    findRanges: text => findPhraseRanges(text, phrase),
  };
}
