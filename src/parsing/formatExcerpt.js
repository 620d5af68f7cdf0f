import {
  capitalizeFirstLetter,
  collapseWhitespace,
  truncateText,
} from '../utils/text';

const CASE_SENSITIVE_START = /^(?:[a-z][A-Z]|\S+[.@/]\w)/;

/** Capitalizes `text`, unless its first word's case matters: "iPhone", "example.com". */
export function applySentenceCase(text) {
  return CASE_SENSITIVE_START.test(text) ? text : capitalizeFirstLetter(text);
}

/** Formats part of a note as one capitalized line of at most `maxLength` characters. */
export function formatExcerpt(excerpt, maxLength) {
  return truncateText(
    applySentenceCase(collapseWhitespace(excerpt)),
    maxLength,
  );
}
