import { getAction, isTaskVerb } from '../wording/actions';
import {
  MONTHS,
  STOP_WORDS,
  TIME_WORDS,
  WEEKDAYS,
  normalizeCase,
  splitWords,
} from '../wording/words';
import { GENERIC_TERMS, getTerm } from './terms';

/** Rewrites idioms as a plain verb and its object, in this order. */
const PARAPHRASES = [
  [/^(?:(?:i|we|i'm|we're|i've|we've|are|am|still|really|just) )+/, ''],
  [/^(?:want|would like|forgot|keep forgetting|going|try|time) to /, ''],
  [/^(?:haven't|have not|didn't|did not|don't forget) /, ''],
  [/^go (?:and )?(?!to |for |over |through )/, ''],
  [/^(?:start|finish|keep|continue) (?=\w+ing )/, ''],
  [/^(?:nearly |almost |all |run |ran |running )?(?:out of|low on) /, 'buy '],
  [/^(?:stock up on|pick up (?=an? |some |more |new ))/, 'buy '],
  [/^pick (?:up |(.+?) up\b)/, 'collect $1'],
  [/^give (.+?) a (?:call|ring|buzz)\b/, 'call $1'],
  [/^(?:get back to|reach out to|follow up with|get in touch with) /, 'call '],
  [
    /^(?:get|have) (.+?) (\w{2,}[^e]ed|done|cut|sent|paid)\b(?! \w+ed\b)/,
    '$2 $1',
  ],
  [
    /^(.+?) needs? (?:to be |an? )?(\w+ing|\w+ed|wash|clean|cut|trim)\b/,
    '$2 $1',
  ],
  [/^(?:make|get|set up) (?=.*\b(?:appointment|appt|reservation)\b)/, 'book '],
  [/^(?:work on|sort out|deal with|figure out) /, 'do '],
  [/^look (?:for|into|up) /, 'find '],
  [/^go to /, 'visit '],
  [/\bon (?:the|my) way(?: home| back| to \w+)?/, ''],
];

const PUNCTUATION = /[,.;:!?()]+(?:\s|$)/;
const PROHIBITION = /^(?:don't|dont|do not|never|no need to|stop) /;

/** Returns the runs of adjacent topic words in `words`, which approximate noun phrases. */
function groupPhrases(words) {
  const phrases = [[]];
  for (const word of words) {
    if (STOP_WORDS.has(word) || TIME_WORDS.has(word)) {
      phrases.push([]);
    } else {
      phrases[phrases.length - 1].push({ word, term: getTerm(word) });
    }
  }
  return phrases
    .map(phrase => phrase.filter(({ term }) => !GENERIC_TERMS.has(term)))
    .filter(phrase => phrase.length > 0);
}

/**
 * Describes what a note or title asks for: its leading `verb` and that verb's
 * `action`, if any, and the `phrases` (lists of `{word, term}`) that follow.
 */
export function parseStatement(text) {
  const plainText = PARAPHRASES.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    normalizeCase(text),
  );
  const [firstClause, ...otherClauses] = plainText
    .replace(PROHIBITION, '')
    .split(PUNCTUATION)
    .map(splitWords);
  const words = [firstClause, ...otherClauses].flat();
  const action = words.length > 1 ? getAction(words[0]) : undefined;
  const phrases = [firstClause.slice(action ? 1 : 0), ...otherClauses].flatMap(
    groupPhrases,
  );
  return {
    action,
    verb: action && words[0],
    isTask: action !== undefined && isTaskVerb(words[0]),
    isProhibition: PROHIBITION.test(plainText),
    words,
    phrases,
    terms: new Set(phrases.flat().map(({ term }) => term)),
    dates: words.filter(word => WEEKDAYS.has(word) || MONTHS.has(word)),
  };
}
