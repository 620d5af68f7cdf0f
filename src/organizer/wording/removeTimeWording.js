import {
  AUXILIARY_VERBS,
  DETERMINERS,
  NEGATIONS,
} from '../../parsing/tokens/vocabulary';
import { createWordSet } from '../../parsing/tokens/wordLists';
import { findTimeSpans } from '../../parsing/times/findTimeSpans';
import { capitalizeFirstLetter } from '../../utils/text';
import { isFiniteVerb } from './grammarWords';
import { STOP_WORDS, normalizeSpacing, splitWords } from './words';

const CLAUSE_START = /^ (?:i|we|it['’]s|that['’]s)\b/i;
const CLAUSE_END = /[,.;!?]\s|\n/;
const CLOSING_COPULA = /(?: is| are) $/i;

/** What can follow an event's name once its time is gone: nothing, or its venue. */
const EVENT_CONTINUATION = /^(?:$|[.;!\n]| (?:at|in) )/;

/** The "night" of "movie night Friday" names the event as well as its time. */
const EVENT_DAY_PART = /^(?:morning|evening|night) (?!of )/i;

/** After one of these, a time belongs to the request: "set a reminder for noon". */
const REQUEST_NOUNS = createWordSet('reminder alarm alert calendar list');

/** After one of these, a time completes the phrase: "rent is due on Friday". */
const WORDS_NEEDING_A_TIME = new Set([
  ...AUXILIARY_VERBS,
  ...DETERMINERS,
  ...NEGATIONS,
  ...createWordSet(`
    about after before for from of or since than till to until due it's expires
    ends start starts begin begins renews opens closes arrives leaves lands`),
]);

/** Before one of these, a time is a subject or an object: "Friday is fine". */
const WORDS_FOLLOWING_A_NOUN = createWordSet(
  's is was will went felt works has off or instead',
);

/** "Book a table for Friday" says what to book, not when to do it. */
const COMPLEMENT_PREPOSITION = /^(?:for|to|until|till|since) /i;

/** "Don't eat after 8" must not become "Don't eat". */
function isNegated(clauseWords) {
  return (
    clauseWords.some(word => NEGATIONS.has(word)) &&
    !clauseWords.includes('forget')
  );
}

function isRemovable(textBefore, timeText, textAfter) {
  const wordsBefore = splitWords(textBefore.split(CLAUSE_END).pop());
  const previousWord = wordsBefore[wordsBefore.length - 1];
  const [nextWord] = splitWords(textAfter.split(CLAUSE_END, 1)[0]);
  if (REQUEST_NOUNS.has(previousWord)) {
    return true;
  }
  return (
    !WORDS_NEEDING_A_TIME.has(previousWord) &&
    !WORDS_FOLLOWING_A_NOUN.has(nextWord) &&
    !COMPLEMENT_PREPOSITION.test(timeText) &&
    !/['’]s$/.test(timeText) &&
    !isNegated(wordsBefore)
  );
}

/** "The exam is on Friday" is titled "The exam", but "it is on Friday" names nothing. */
function removeClosingCopula(textBefore, textAfter) {
  const subject = textBefore.replace(CLOSING_COPULA, ' ');
  const words = splitWords(subject);
  const namesEvent =
    !CLAUSE_END.test(subject) &&
    !STOP_WORDS.has(words[words.length - 1]) &&
    !words.some(isFiniteVerb) &&
    EVENT_CONTINUATION.test(textAfter);
  return namesEvent ? subject : textBefore;
}

function removeSpan(text, span) {
  const start =
    span.start +
    (EVENT_DAY_PART.exec(text.slice(span.start, span.end))?.[0].length ?? 0);
  const textAfter = text.slice(span.end);
  const textBefore = removeClosingCopula(text.slice(0, start), textAfter);
  if (!isRemovable(textBefore, text.slice(start, span.end), textAfter)) {
    return text;
  }
  if (/[.!?] $/.test(textBefore)) {
    return (
      textBefore + capitalizeFirstLetter(textAfter.replace(/^[\s,.]+/, ''))
    );
  }
  return textBefore + (CLAUSE_START.test(textAfter) ? ',' : ' ') + textAfter;
}

/**
 * Removes each time from `text` where the sentence still reads without it.
 * A card shows the reminder itself, and "tomorrow" in a title is soon wrong.
 */
export function removeTimeWording(text) {
  return normalizeSpacing(findTimeSpans(text).reduceRight(removeSpan, text));
}
