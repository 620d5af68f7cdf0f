import Fuse from 'fuse.js/basic';
import { notePreviewRepository } from '../../database/repositories/notePreviewRepository';
import { searchRepository } from '../../database/repositories/searchRepository';
import { groupBy } from '../../utils/collections';
import { sanitizeLine } from '../../utils/text';
import { createSearchResult } from './createSearchResult';
import { extractQueryTerms } from './extractTerms';
import { searchByPhrase } from './searchByPhrase';
import { searchByTerms } from './searchByTerms';
import { QUERY_FILLER_WORDS } from './stopWords';

/**
 * @typedef {object} Matches
 * @property {{noteId: string, score: number}[]} candidates One page, best first.
 * @property {(text: string) => import('./highlightMatches').MatchRange[]} findRanges
 */

/** Fuse's cost grows with every result that it ranks. */
export const SEARCH_PAGE_SIZE = 20;
/** These two bound the cost of a pasted paragraph. */
const MAX_QUERY_LENGTH = 500;
const MAX_QUERY_TERM_COUNT = 8;
/** Fuse scores run from 0, a perfect match, to this. */
const FUSE_MISMATCH_SCORE = 1;

function selectQueryTerms(query) {
  const terms = extractQueryTerms(query);
  const topicTerms = terms.filter(term => !QUERY_FILLER_WORDS.has(term));
  return (topicTerms.length > 0 ? topicTerms : terms).slice(
    0,
    MAX_QUERY_TERM_COUNT,
  );
}

/** Loads the candidates' previews, best first. Among equal scores, the title closest to `pattern` leads. */
async function loadRankedNotes(connection, candidates, pattern) {
  const notes = await notePreviewRepository.listByIds(
    connection,
    candidates.map(({ noteId }) => noteId),
  );
  const notesById = new Map(notes.map(note => [note.id, note]));
  const fuse = new Fuse(notes, {
    keys: ['title'],
    includeScore: true,
    ignoreLocation: true,
    threshold: 0.3,
  });
  const titleScores = new Map(
    fuse.search(pattern).map(({ item, score }) => [item.id, score]),
  );
  const getTitleScore = ({ noteId }) =>
    titleScores.get(noteId) ?? FUSE_MISMATCH_SCORE;

  return [...candidates]
    .sort(
      (first, second) =>
        second.score - first.score ||
        getTitleScore(first) - getTitleScore(second),
    )
    .map(({ noteId }) => notesById.get(noteId));
}

async function loadResults(connection, query, scope) {
  const terms = selectQueryTerms(query);
  const { candidates, findRanges } =
    terms.length > 0
      ? await searchByTerms(connection, terms, scope)
      : await searchByPhrase(connection, query, scope);

  const notes = await loadRankedNotes(
    connection,
    candidates,
    terms.join(' ') || query,
  );
  const utterances = await searchRepository.listUtteranceTexts(
    connection,
    notes.map(note => note.id),
  );
  const utterancesByNote = groupBy(utterances, utterance => utterance.noteId);
  return notes.map(note =>
    createSearchResult(
      note,
      utterancesByNote.get(note.id).map(({ text }) => text),
      findRanges,
    ),
  );
}

/** Searches the notes' text through the term table. It holds nothing in memory. */
export function createSearchService({ database }) {
  /**
   * Resolves with up to `SEARCH_PAGE_SIZE` results from `offset` on, best first.
   *
   * @param {{query: string, notebookId?: string, offset?: number}} request
   * @returns {Promise<import('./createSearchResult').SearchResult[]>}
   */
  async function searchNotes({ query: input, notebookId, offset = 0 }) {
    const query = sanitizeLine(input.slice(0, MAX_QUERY_LENGTH));
    if (query === '') {
      return [];
    }
    return database.read(connection =>
      loadResults(connection, query, {
        notebookId,
        offset,
        limit: SEARCH_PAGE_SIZE,
      }),
    );
  }

  return { searchNotes };
}
