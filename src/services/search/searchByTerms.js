import { stem } from 'porter2';
import { noteRepository } from '../../database/repositories/noteRepository';
import { searchRepository } from '../../database/repositories/searchRepository';
import { extractTerms } from './extractTerms';
import { listCorrections } from './listCorrections';

/** Each `[ending, replacement]` turns a plural into its singular, or a singular into its plural. */
const NUMBER_INFLECTIONS = [
  [/(..[^s])s$/, '$1'],
  [/(..)ies$/, '$1y'],
  [/(s|x|ch|sh|o)es$/, '$1'],
  [/([a-z][^s])$/, '$1s'],
  [/([^aeiou])y$/, '$1ies'],
  [/(s|x|ch|sh|o)$/, '$1es'],
];

/** Scores are integers, so that equal matches compare as equal. */
const INVERSE_FREQUENCY_SCALE = 100;

function listInflections(term) {
  const inflections = NUMBER_INFLECTIONS.map(([ending, replacement]) =>
    term.replace(ending, replacement),
  );
  return [...new Set([term, ...inflections])];
}

/** Adds the inverse document frequency to `matcher`. Resolves with null when it matches nothing. */
async function weighMatcher(connection, matcher, noteCount) {
  const matchCount = await searchRepository.countMatches(connection, matcher);
  if (matchCount === 0) {
    return null;
  }
  const inverseFrequency = Math.ceil(
    INVERSE_FREQUENCY_SCALE * Math.log(1 + noteCount / matchCount),
  );
  return { ...matcher, inverseFrequency };
}

/** Matches `term` as it was typed or, when no note holds that, by its stem and corrections. */
async function createMatcher(connection, term, noteCount) {
  const literalMatcher = await weighMatcher(
    connection,
    { prefix: term, exactTerms: listInflections(term) },
    noteCount,
  );
  if (literalMatcher) {
    return literalMatcher;
  }
  const exactTerms = await listCorrections(connection, term);
  return weighMatcher(
    connection,
    { prefix: stem(term), exactTerms },
    noteCount,
  );
}

function findMatchRanges(text, matchers) {
  const occurrences = extractTerms(text);
  return matchers.flatMap(({ prefix, exactTerms }) =>
    occurrences
      .filter(
        ({ term }) => term.startsWith(prefix) || exactTerms.includes(term),
      )
      .map(({ start, end }) => ({ start, end, queryTerm: prefix })),
  );
}

/**
 * Looks `terms` up in the term table.
 *
 * @returns {Promise<import('./createSearchService').Matches>}
 */
export async function searchByTerms(connection, terms, scope) {
  const noteCount = await noteRepository.countAll(connection);
  const matchers = [];
  for (const term of terms) {
    const matcher = await createMatcher(connection, term, noteCount);
    if (matcher) {
      matchers.push(matcher);
    }
  }
  return {
    candidates:
      matchers.length > 0
        ? await searchRepository.listTermMatches(connection, matchers, scope)
        : [],
    findRanges: text => findMatchRanges(text, matchers),
  };
}
