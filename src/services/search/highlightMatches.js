/**
 * @typedef {{start: number, end: number, queryTerm: string}} MatchRange `end` is exclusive.
 * @typedef {{text: string, isMatch: boolean}} Segment
 */

/** Keeps the first match on the first line of a narrow phone. */
const SNIPPET_LEAD_LENGTH = 24;
/** About two lines. */
const SNIPPET_LENGTH = 72;
const LOW_SURROGATE = /[\udc00-\udfff]/;

/**
 * Splits `text` at the edges of `ranges`, joining those that touch or overlap.
 *
 * @returns {Segment[]}
 */
export function splitIntoSegments(text, ranges) {
  const segments = [];
  let offset = 0;
  for (const { start, end } of mergeRanges(ranges)) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter(segment => segment.text !== '');
}

function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const { start, end } of [...ranges].sort(
    (first, second) => first.start - second.start,
  )) {
    const previous = mergedRanges.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

function alignToCodePoint(text, offset) {
  return LOW_SURROGATE.test(text.charAt(offset)) ? offset - 1 : offset;
}

function findExcerptStart(text, match) {
  const minStart = Math.min(
    match.start - SNIPPET_LEAD_LENGTH,
    text.length - SNIPPET_LENGTH / 2,
  );
  if (minStart <= 0) {
    return 0;
  }
  const spaceIndex = text.indexOf(' ', minStart - 1);
  return spaceIndex !== -1 && spaceIndex < match.start
    ? spaceIndex + 1
    : alignToCodePoint(text, minStart);
}

function findExcerptEnd(text, match, start) {
  const maxEnd = start + SNIPPET_LENGTH;
  if (maxEnd >= text.length) {
    return text.length;
  }
  const spaceIndex = text.lastIndexOf(' ', maxEnd);
  return spaceIndex >= match.end ? spaceIndex : alignToCodePoint(text, maxEnd);
}

/**
 * The words around the first of `ranges` on one line, with an ellipsis where `multilineText` was cut.
 *
 * @returns {Segment[]}
 */
export function createExcerpt(multilineText, ranges) {
  const text = multilineText.replace(/\s/g, ' ');
  const matches = mergeRanges(ranges);
  const start = findExcerptStart(text, matches[0]);
  const end = findExcerptEnd(text, matches[0], start);
  const prefix = start > 0 ? '…' : '';
  const suffix = end < text.length ? '…' : '';
  const toExcerptOffset = offset =>
    Math.min(offset, end) - start + prefix.length;
  return splitIntoSegments(
    prefix + text.slice(start, end) + suffix,
    matches
      .filter(match => match.start < end)
      .map(match => ({
        start: toExcerptOffset(match.start),
        end: toExcerptOffset(match.end),
      })),
  );
}
