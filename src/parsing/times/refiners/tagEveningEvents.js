import { TASK_VERBS } from '../../intent/taskWording';
import { getPrecedingWords, getWord } from '../../tokens/tokenQueries';
import { createWordMap, createWordSet } from '../../tokens/wordLists';
import {
  DAY_PART_FIELDS,
  getStated,
  hasFields,
  hasTag,
  TAGS,
} from '../timeFields';

/** An earlier hour is pm anyway. */
const FIRST_AMBIGUOUS_HOUR = 7;

/** The last hour that each event makes pm. A party or a movie at 10 is as often a child's. */
const LAST_HOUR_BY_EVENT = createWordMap([
  [
    11,
    'dinner supper drinks cocktails beers pub poker karaoke gig concert fireworks',
  ],
  [
    9,
    'party movie movies cinema theater theatre opera barbecue bbq trivia table restaurant',
  ],
]);

/** These make the time that of something else: "a table for breakfast", "concert tickets go on sale". */
const OTHER_OCCASIONS = createWordSet(`
  breakfast brunch about regarding sale money supplies delivery delivered rehearsal tennis
`);

/** Any other task is done ahead of the event: "buy drinks", "defrost the dinner". */
const ATTENDANCE_VERBS = createWordSet(
  'attend meet go move reschedule start watch',
);

/** Returns the words, nearest first, that lead up to `phrase` from the previous clock time or the start of its sentence. */
function getLeadingWords(phrase, previousPhrase, tokenText) {
  const startIndex = tokenText.getStartIndex(phrase);
  const words = getPrecedingWords(tokenText.tokens, startIndex);
  // "The concert is on Friday. It starts at 7."
  if (['it', "it's"].includes(words[words.length - 1])) {
    words.push(
      ...getPrecedingWords(tokenText.tokens, startIndex - words.length - 1),
    );
  }
  return previousPhrase
    ? words.slice(0, tokenText.getWordsBetween(previousPhrase, phrase).length)
    : words;
}

function isAttendanceVerb(verb, nextWord) {
  return (
    ATTENDANCE_VERBS.has(verb) ||
    (['get', 'grab'].includes(verb) && ['dinner', 'drinks'].includes(nextWord))
  );
}

/** "Book a table for Friday at 7" times the table, and "book a table on Friday at 9" the booking. */
function timesOtherTask(leadingWords) {
  return (
    leadingWords[0] !== 'for' &&
    leadingWords.some(
      (word, index) =>
        TASK_VERBS.has(word) &&
        !isAttendanceVerb(word, leadingWords[index - 1]),
    )
  );
}

/** Returns the two words after `phrase`: "Friday at 7, drinks with Sam", "at 7 for dinner". */
function getTrailingWords(phrase, { tokens, getEndIndex }) {
  const words = [0, 1].map(offset =>
    getWord(tokens, getEndIndex(phrase) + offset),
  );
  return ['and', 'then', '.'].includes(words[0]) || TASK_VERBS.has(words[0])
    ? []
    : words;
}

function namesEveningEvent(clockPhrases, index, tokenText) {
  const phrase = clockPhrases[index];
  const leadingWords = getLeadingWords(
    phrase,
    clockPhrases[index - 1],
    tokenText,
  );
  // In "gym at 7, dinner at 8" what follows a time leads up to the next one.
  const words =
    index === clockPhrases.length - 1
      ? [...leadingWords, ...getTrailingWords(phrase, tokenText)]
      : leadingWords;
  return (
    words.some(
      word => LAST_HOUR_BY_EVENT.get(word) >= getStated(phrase, 'hour'),
    ) &&
    !words.some(word => OTHER_OCCASIONS.has(word)) &&
    !timesOtherTask(leadingWords)
  );
}

function hasAmbiguousHour(phrase) {
  return (
    getStated(phrase, 'hour') >= FIRST_AMBIGUOUS_HOUR &&
    !phrase.start.isCertain('meridiem') &&
    !hasFields(phrase, DAY_PART_FIELDS)
  );
}

/** Tags the hour of an evening meal or a night out as evening: "dinner Friday at 7". */
export function tagEveningEvents(phrases, tokenText) {
  const clockPhrases = phrases.filter(
    phrase => phrase.start.isCertain('hour') && !hasTag(phrase, TAGS.ignored),
  );
  clockPhrases.forEach((phrase, index) => {
    if (
      hasAmbiguousHour(phrase) &&
      namesEveningEvent(clockPhrases, index, tokenText)
    ) {
      phrase.addTag('evening');
    }
  });
  return phrases;
}
