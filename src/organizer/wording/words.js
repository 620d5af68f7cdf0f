import { stem } from 'porter2';
import { MONTH_NAMES, WEEKDAY_NAMES } from '../../parsing/times/calendarWords';
import { LETTER_RANGES } from '../../parsing/tokens/tokenizeText';
import {
  AUXILIARY_VERBS,
  CONJUNCTIONS,
  DETERMINERS,
  NEGATIONS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
} from '../../parsing/tokens/vocabulary';
import { createWordSet } from '../../parsing/tokens/wordLists';
import { PARTICLES } from './grammarWords';

const WORD = new RegExp(`[\\d${LETTER_RANGES}]+(?:'[a-z]+)?`, 'g');

/** Lowercases `text` and straightens the apostrophes that phone keyboards curl. */
export function normalizeCase(text) {
  return text.toLowerCase().replaceAll('’', "'");
}

/** Closes the gaps that removed words leave in `text`, and keeps its line breaks. */
export function normalizeSpacing(text) {
  return text
    .replace(/\s+/g, gap => (gap.includes('\n') ? '\n' : ' '))
    .replace(/ ([,.;:!?])(?=\s|$)/g, '$1')
    .replace(/,([,.;!?])/g, '$1')
    .trim();
}

/** Returns the lowercase words of `text`, contractions kept whole. */
export function splitWords(text) {
  return normalizeCase(text).match(WORD) ?? [];
}

/** Words that say nothing about a topic. The weights depend on this list: retrain after a change. */
export const STOP_WORDS = new Set([
  ...AUXILIARY_VERBS,
  ...CONJUNCTIONS,
  ...DETERMINERS,
  ...NEGATIONS,
  ...PARTICLES,
  ...PREPOSITIONS,
  ...SUBJECT_PRONOUNS,
  ...createWordSet(`
    both all across against along behind beside inside onto outside past per
    there they've am being than what why how whether what's let's me us him them
    myself im ive s here too also just really very still again already maybe
    probably actually definitely finally please ok okay oh um uh yeah well now soon later
    asap yet more thing things stuff something gonna gotta`),
]);

/** Words that say when, and not what. */
export const TIME_WORDS = new Set([
  ...WEEKDAY_NAMES,
  ...MONTH_NAMES,
  ...createWordSet(`
    today tomorrow tonight yesterday morning afternoon evening noon midnight
    next last week weekend month year am pm o'clock daily weekly monthly`),
]);

/** Returns the words of `words` that carry its topic, without a possessive ending. */
export function selectTopicWords(words) {
  return words
    .filter(word => !STOP_WORDS.has(word))
    .map(word => (word.endsWith("'s") ? word.slice(0, -2) : word))
    .filter(word => !TIME_WORDS.has(word) && !/^\d+(?:[ap]m)?$/.test(word));
}

/** Returns the Porter2 stem of each word. */
export function stemWords(words) {
  return words.map(word => stem(word));
}
