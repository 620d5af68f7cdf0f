const NO_BREAK_SPACE = '\u00A0';
const NO_BREAK_HYPHEN = '\u2011';

/** Keeps `text` on one line, by replacing its spaces and hyphens with their no-break forms. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE).replaceAll('-', NO_BREAK_HYPHEN);
}

/** Makes "Tomorrow, 4:30 PM" wrap before the hour rather than before "PM". */
export function preventBreakInTime(text) {
  return text.replace(/ [AP]M$/, preventLineBreaks);
}
