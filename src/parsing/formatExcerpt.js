import {
  capitalizeFirstLetter,
  collapseWhitespace,
  truncateText,
} from '../utils/text';

// "iPhone", "eBay"
const CAMEL_CASE_START = /^[a-z][A-Z]/;

/** Formats part of a note as one capitalized line of at most `maxLength` characters. */
export function formatExcerpt(excerpt, maxLength) {
  const line = collapseWhitespace(excerpt);
  return truncateText(
    CAMEL_CASE_START.test(line) ? line : capitalizeFirstLetter(line),
    maxLength,
  );
}
