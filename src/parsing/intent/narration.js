import {
  getSpan,
  includesAnyWord,
  isContentWord,
  splitSentences,
  trimTokens,
} from '../tokens/tokenQueries';
import { isAlphanumeric } from '../tokens/tokenizeText';
import { FILLER_WORDS, SUBJECT_PRONOUNS } from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import { isPastVerb } from './pastTense';
import { hasImperative } from './taskWording';

// A long dictation is full of other people's times, prices and enumerations: "the
// farmer sold it for 900". Narration is each of its sentences that leaves the user out.

/** About fifteen seconds of speech. A shorter note is all about one thing to act on. */
export const MIN_DICTATION_CHARACTERS = 200;

/** A sentence as short as "Coffee, $4" or "Early dismissal <time>" tells no story. */
const MAX_FRAGMENT_TOKENS = 4;

const FIRST_PERSON_WORDS = createWordSet(`
  i i'm i've i'll i'd me my we we're we've we'll we'd us our
`);
const OBLIGATION_WORDS = createWordSet(`
  due deadline homework assignment exam midterm quiz appointment reminder gotta list
`);
const REQUEST_OPENERS = createWordSet("need remember don't");
const LECTURE_WORDS = createWordSet(
  'lecture seminar example experiment theory theorem equation century',
);
// These mark a lecture only in its first sentence: "Chem lab notes."
const COURSE_WORDS = createWordSet(`
  accounting anatomy bio biology calculus chapter chem chemistry econ economics history lab
  literature philosophy physics psych psychology revision sociology statistics stats
`);

/** "Paid 40 for the tickets" and "need eggs and rice" leave out an "I". */
function omitsSubject(sentence) {
  const tokens = trimTokens(
    sentence,
    token => FILLER_WORDS.has(token.word) || !isAlphanumeric(token),
  );
  return isPastVerb(tokens, 0) || REQUEST_OPENERS.has(tokens[0]?.word);
}

function isFragment(sentence) {
  return (
    sentence.length <= MAX_FRAGMENT_TOKENS &&
    isContentWord(sentence[0]) &&
    !includesAnyWord(sentence, SUBJECT_PRONOUNS)
  );
}

function concernsUser(sentence) {
  return (
    includesAnyWord(sentence, FIRST_PERSON_WORDS) ||
    includesAnyWord(sentence, OBLIGATION_WORDS) ||
    isFragment(sentence) ||
    omitsSubject(sentence) ||
    hasImperative(sentence)
  );
}

/**
 * Finds the narration in `text`, whose `tokens` have times masked.
 *
 * @returns {{spans: {start: number, end: number}[], isLecture: boolean}}
 */
export function findNarration(text, tokens) {
  if (text.length < MIN_DICTATION_CHARACTERS) {
    return { spans: [], isLecture: false };
  }
  const sentences = splitSentences(tokens);
  return {
    spans: sentences.filter(sentence => !concernsUser(sentence)).map(getSpan),
    isLecture:
      includesAnyWord(tokens, LECTURE_WORDS) ||
      includesAnyWord(sentences[0] ?? [], COURSE_WORDS),
  };
}

export function isInNarration({ spans }, offset) {
  return spans.some(({ start, end }) => start <= offset && offset < end);
}
