import { isSameSentence } from '../../utils/text';
import { createExcerpt, splitIntoSegments } from './highlightMatches';
import { listRowTexts } from './indexNote';

/**
 * @typedef {object} SearchResult
 * @property {import('../../database/repositories/notePreviewRepository').NotePreview} note
 * @property {import('./highlightMatches').Segment[]} titleSegments
 * @property {{segments: import('./highlightMatches').Segment[], isUtterance: boolean}} snippet
 *   From the summary, an utterance, an item or a label. It has no segments when it would only repeat the title.
 */

const countQueryTerms = ranges =>
  new Set(ranges.map(range => range.queryTerm)).size;

/** Quotes the text that matches the most words of the query; the summary wins a tie. */
function createSnippet(note, utteranceTexts, findRanges) {
  const bodyTexts = [...utteranceTexts, ...listRowTexts(note)].filter(
    bodyText => !isSameSentence(bodyText, note.title),
  );
  const { text, ranges } = [note.summary, ...bodyTexts]
    .map(sourceText => ({ text: sourceText, ranges: findRanges(sourceText) }))
    .reduce((best, source) =>
      countQueryTerms(source.ranges) > countQueryTerms(best.ranges)
        ? source
        : best,
    );

  return {
    segments:
      ranges.length > 0
        ? createExcerpt(text, ranges)
        : splitIntoSegments(text, []),
    isUtterance: text !== note.summary && utteranceTexts.includes(text),
  };
}

/** @returns {SearchResult} */
export function createSearchResult(note, utteranceTexts, findRanges) {
  return {
    note,
    titleSegments: splitIntoSegments(note.title, findRanges(note.title)),
    snippet: createSnippet(note, utteranceTexts, findRanges),
  };
}
