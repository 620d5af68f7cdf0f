import { createPlaceholders } from '../sql';

/**
 * Selects the terms that one word of a query matches.
 *
 * @typedef {object} TermMatcher
 * @property {string[]} exactTerms
 * @property {string} prefix
 */

/** Ranks "car" anywhere in a note above "carpet" in a title. */
const EXACT_TERM_FACTOR = 3;

/** Sorts after every character that a term can hold. */
const MAX_CHARACTER = '\ufffd';

/** Either form of a quote matches, since iOS replaces straight quotes while typing. */
const GLOB_CLASSES = {
  '*': '[*]',
  '?': '[?]',
  '[': '[[]',
  "'": "['‘’]",
  '"': '["“”]',
};

const getPrefixRange = prefix => [prefix, prefix + MAX_CHARACTER];

/** Two searches of the primary key; with OR, older query planners can choose a table scan. */
function createMatchQuery({ exactTerms, prefix }) {
  return {
    sql: `SELECT noteId, weight * ${EXACT_TERM_FACTOR} AS weight FROM noteTerms
          WHERE term IN (${createPlaceholders(exactTerms)})
          UNION ALL
          SELECT noteId, weight FROM noteTerms WHERE term >= ? AND term < ?`,
    parameters: [...exactTerms, ...getPrefixRange(prefix)],
  };
}

function createScoreQuery(matcher) {
  const { sql, parameters } = createMatchQuery(matcher);
  return {
    sql: `SELECT noteId, MAX(weight) * CAST(? AS INTEGER) AS termScore FROM (${sql}) GROUP BY noteId`,
    parameters: [matcher.inverseFrequency, ...parameters],
  };
}

function createNotebookFilter(notebookId) {
  return notebookId
    ? { sql: 'notes.notebookId = ?', parameters: [notebookId] }
    : { sql: '1', parameters: [] };
}

function createGlobPattern({ text, isAtWordStart }) {
  const escapedText = text.replace(
    /[*?['"]/g,
    character => GLOB_CLASSES[character],
  );
  return `*${isAtWordStart ? '[^a-z]' : ''}${escapedText}*`;
}

export const searchRepository = {
  /** The number of rows that a `TermMatcher` selects, as an estimate of its number of notes. */
  async countMatches(connection, { exactTerms, prefix }) {
    const otherTerms = exactTerms.filter(term => !term.startsWith(prefix));
    const { sql, parameters } = createMatchQuery({
      exactTerms: otherTerms,
      prefix,
    });
    const [{ matchCount }] = await connection.execute(
      `SELECT COUNT(*) AS matchCount FROM (${sql})`,
      parameters,
    );
    return matchCount;
  },

  /** The distinct terms that start with `prefix` and have a length in the range. */
  async listVocabulary(connection, { prefix, minLength, maxLength }) {
    const rows = await connection.execute(
      `SELECT DISTINCT term FROM noteTerms
       WHERE term >= ? AND term < ?
         AND LENGTH(term) BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)`,
      [...getPrefixRange(prefix), minLength, maxLength],
    );
    return rows.map(row => row.term);
  },

  /**
   * Scores the notes that any of `matchers` selects: the sum of field weight times the
   * matcher's `inverseFrequency`, multiplied by the number of matchers that the note meets.
   *
   * @returns {Promise<{noteId: string, score: number}[]>} Best first, then newest first.
   */
  listTermMatches(connection, matchers, { notebookId, limit, offset }) {
    const scoreQueries = matchers.map(createScoreQuery);
    const filter = createNotebookFilter(notebookId);
    return connection.execute(
      `SELECT noteId, score FROM (
         SELECT noteId, SUM(termScore) * COUNT(*) AS score
         FROM (${scoreQueries.map(query => query.sql).join(' UNION ALL ')})
         GROUP BY noteId
       ) CROSS JOIN notes ON notes.id = noteId
       WHERE ${filter.sql}
       ORDER BY score DESC, lastCapturedAt DESC, noteId DESC LIMIT ? OFFSET ?`,
      [
        ...scoreQueries.flatMap(query => query.parameters),
        ...filter.parameters,
        limit,
        offset,
      ],
    );
  },

  /**
   * Scans the notes' text, newest first, for a phrase that the term table cannot find.
   *
   * @param {{text: string, isAtWordStart: boolean}} phrase Lowercase, with straight quotes.
   * @returns {Promise<{noteId: string, score: number}[]>}
   */
  listPhraseMatches(connection, phrase, { notebookId, limit, offset }) {
    const pattern = createGlobPattern(phrase);
    const filter = createNotebookFilter(notebookId);
    return connection.execute(
      `SELECT id AS noteId, 0 AS score FROM notes
       WHERE ${filter.sql} AND (
         LOWER(' ' || title || CHAR(10) || summary) GLOB ?
         OR EXISTS (SELECT 1 FROM utterances WHERE utterances.noteId = notes.id AND LOWER(' ' || text) GLOB ?)
         OR EXISTS (SELECT 1 FROM checklistItems WHERE checklistItems.noteId = notes.id AND LOWER(' ' || text) GLOB ?)
         OR EXISTS (SELECT 1 FROM moneyEntries WHERE moneyEntries.noteId = notes.id AND LOWER(' ' || label) GLOB ?)
       )
       ORDER BY lastCapturedAt DESC, id DESC LIMIT ? OFFSET ?`,
      [...filter.parameters, pattern, pattern, pattern, pattern, limit, offset],
    );
  },

  /** `{noteId, text}` for every utterance of the notes, each note's oldest first. */
  listUtteranceTexts: (connection, noteIds) =>
    connection.execute(
      `SELECT noteId, text FROM utterances
       WHERE noteId IN (${createPlaceholders(noteIds)}) ORDER BY noteId, capturedAt, id`,
      noteIds,
    ),
};
