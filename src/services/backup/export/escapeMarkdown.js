/** CommonMark's inline syntax, and the tables, strikethrough and math of its common extensions. */
const INLINE_SYNTAX = /[\\`*_[\]<>#|~$&]/g;
/** List markers, rules, heading underlines and table delimiters. */
const LINE_START_SYNTAX = /^[-+=:]/;
const LIST_NUMBER = /^(\d+)([.)])(?=\s|$)/;
const HARD_LINE_BREAK = '  \n';

// Trimmed, because an indented line is a code block.
const escapeLine = line =>
  line
    .trim()
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(LINE_START_SYNTAX, '\\$&')
    .replace(LIST_NUMBER, '$1\\$2');

/** Returns Markdown that renders as `text`, with its line breaks. */
export function escapeMarkdown(text) {
  return text
    .split(/\r\n?|\n/)
    .map(escapeLine)
    .join(HARD_LINE_BREAK);
}
