import { AUXILIARY_VERBS, DETERMINERS } from '../../parsing/tokens/vocabulary';
import { createWordSet } from '../../parsing/tokens/wordLists';
import { capitalizeFirstLetter } from '../../utils/text';
import { isTaskVerb } from '../wording/actions';
import { PARTICLES } from '../wording/grammarWords';
import { splitWords, STOP_WORDS, TIME_WORDS } from '../wording/words';
import { quoteText } from './phrasing';

/** Verbs that rarely open a title as a noun, unlike "book" in "Book club" or "water" in "Water bill". */
const UNAMBIGUOUS_VERBS = createWordSet(`
  add apply arrange ask bring buy cancel choose clean collect confirm find finish
  fix get give invite learn make pay prepare renew replace reply reschedule sell
  send submit take tell write`);

/** Verbs whose object is the thing that is due: "Pay the bill", but not "Feed the cat". */
const DUE_OBJECT =
  /^(?:complete|file|finish|pay|send|submit) (?:the|my|our) (.+)$/i;

const FIRST_PERSON_WORDS = createWordSet(
  "i i'm i've i'll me mine myself we we're us ours",
);

/** True for a title with no punctuation or time that would break a sentence around it. */
function isPlainPhrase(title) {
  return (
    !/[,:;!?…()"“]|\.$/.test(title) &&
    !splitWords(title).some(word => TIME_WORDS.has(word))
  );
}

/** Returns `title` as an instruction to the user, or null when it does not read as one. */
export function parseInstruction(title) {
  const words = splitWords(title);
  const [verb, nextWord] = words;
  const startsWithVerb =
    UNAMBIGUOUS_VERBS.has(verb) ||
    (isTaskVerb(verb) &&
      (DETERMINERS.has(nextWord) ||
        PARTICLES.has(nextWord) ||
        /^\S+ [A-Z]/.test(title)));
  const isStatement = words.some(
    word => FIRST_PERSON_WORDS.has(word) || AUXILIARY_VERBS.has(word),
  );
  return startsWithVerb &&
    words.length > 1 &&
    !isStatement &&
    isPlainPhrase(title)
    ? capitalizeFirstLetter(title.replace(/ (?:my|our) /g, ' your '))
    : null;
}

/** Names a task inside a sentence: "the electricity bill" for "Pay the electricity bill", otherwise the quoted title. */
export function formatTaskName(title) {
  const object = DUE_OBJECT.exec(title)?.[1];
  const isNounPhrase =
    object &&
    isPlainPhrase(object) &&
    !splitWords(object).some(word => STOP_WORDS.has(word));
  return isNounPhrase ? `the ${object}` : quoteText(title);
}
