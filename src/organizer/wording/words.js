import { stem } from 'porter2';
import { createWordSet } from '../../parsing/tokens/wordLists';

// Explicit ranges, because Babel expands \p{L} into a class that is slow without a JIT.
const WORD = /[a-z\d\u00c0-\u1fff\u3040-\ud7ff]+(?:'[a-z]+)?/g;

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
export const STOP_WORDS = createWordSet(`
  a an the this that these those my our your his her their its some any each
  every another both all about across after against along around at before
  behind beside between by during for from in inside into near of on onto
  outside over past per re regarding since through till to toward towards under
  until via with without up down out off back away i we you he she it they there
  i'm i've i'll i'd we're we've we'll we'd you're he's he'll she's she'll it's
  it'll they're they've they'll there's that's am is are was were be been being
  has have had do does did will would can could shall should may might must no
  not never don't dont doesn't didn't can't cant cannot couldn't won't wouldn't
  shouldn't mustn't isn't aren't wasn't weren't hasn't haven't and or but so if
  as because than then when where while which who what why how whether what's
  let's me us him them myself im ive s here too also just really very still
  again already maybe probably actually definitely please ok okay oh um uh yeah
  well now soon later asap yet more thing things stuff something gonna gotta`);

export const WEEKDAYS = createWordSet(
  'monday tuesday wednesday thursday friday saturday sunday',
);

export const MONTHS = createWordSet(`
  january february march april may june july august september october november
  december`);

/** Words that say when, and not what. */
export const TIME_WORDS = new Set([
  ...WEEKDAYS,
  ...MONTHS,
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
