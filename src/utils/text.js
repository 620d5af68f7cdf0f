const SURROGATE_PAIR_OR_HALF =
  /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const ELLIPSIS = '…';

/**
 * Prepares user text for storage: composes accents, unifies line endings, trims,
 * and removes NUL and unpaired surrogates, which the SQLite bindings corrupt.
 */
export function sanitizeText(text) {
  return text
    .replace(SURROGATE_PAIR_OR_HALF, match => (match.length === 2 ? match : ''))
    .replaceAll('\0', '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();
}

/** Replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** `sanitizeText` for a single-line field. */
export function sanitizeLine(text) {
  return collapseWhitespace(sanitizeText(text));
}

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Shortens `text` to at most `maxLength` code points, the final ellipsis included. */
export function truncateText(text, maxLength) {
  const characters = Array.from(text);
  if (characters.length <= maxLength) {
    return text;
  }
  const prefix = characters.slice(0, maxLength - ELLIPSIS.length).join('');
  return prefix.trimEnd() + ELLIPSIS;
}

/** Compares two texts, ignoring case and the punctuation that ends a sentence. */
export function isSameSentence(first, second) {
  const normalize = text => text.toLowerCase().replace(/[.!?]$/, '');
  return normalize(first) === normalize(second);
}

export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats a count with its noun: "1 note", "3 notes". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
