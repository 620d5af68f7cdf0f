import { MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { applySentenceCase } from '../../parsing/formatExcerpt';
import { collapseWhitespace, sanitizeText } from '../../utils/text';

const LOWERCASE_PRONOUN_I = /(^|\s)i(?=\s|['’])/g;

const SUMMARY_CONNECTIVE =
  /^(?:[\s,.;:]+|[-–—] |(?:and|so(?! (?:that|far|much|many))|oh|also|okay|anyway|yeah|like),? )+/i;

/** Capitalizes the English pronoun, which people type in lowercase. */
export function capitalizePronounI(text) {
  return text.replace(LOWERCASE_PRONOUN_I, '$1I');
}

/** Shortens `text` at the last sentence end, or else word end, in the second half of `maxLength`. */
function shortenText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const prefix = text.slice(0, maxLength - 1);
  const sentences = /^.*[a-z]{3}[.!?](?= )/.exec(prefix)?.[0] ?? '';
  if (sentences.length > maxLength / 2) {
    return sentences;
  }
  const wordEnd = prefix.lastIndexOf(' ');
  const words = wordEnd > maxLength / 2 ? prefix.slice(0, wordEnd) : prefix;
  return `${sanitizeText(words).replace(/[,.;:]$/, '')}…`;
}

/** Formats `text` as a title: one capitalized line with no closing full stop, except that of "p.m.". */
export function formatTitle(text) {
  const line = collapseWhitespace(text);
  const title =
    line.replace(/[ ,.;:。]+$/, '').replace(/\b[ap]\.m$/, '$&.') || line;
  return shortenText(applySentenceCase(title), MAX_TITLE_LENGTH);
}

/** Formats `text` as a summary: one line of sentences. */
export function formatSummary(text) {
  const line = collapseWhitespace(
    text
      .replace(/[\s,]+$/, '')
      .replace(/(\w)\n(?=[A-Z])/g, '$1. ')
      .replace(/(\w)\n(?:[-*•] )?/g, '$1, '),
  ).replace(SUMMARY_CONNECTIVE, '');
  // A full stop could be misread as part of a link, a phone number or a code.
  const needsFullStop = /(?:^|\s)[a-z'’-]+(?: \d{1,4})?$/i.test(line);
  return shortenText(
    applySentenceCase(needsFullStop ? `${line}.` : line),
    MAX_SUMMARY_LENGTH,
  );
}
