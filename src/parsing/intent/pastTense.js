import {
  getPrecedingWords,
  getWord,
  hasPastEnding,
  isContentWord,
  isNumber,
} from '../tokens/tokenQueries';
import {
  FILLER_WORDS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
} from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import { TASK_VERBS } from './taskWording';

const PAST_VERBS = createWordSet(`
  was were had did went came woke slept ate drank ran swam rode drove flew met saw spoke
  felt fell broke took gave sent wrote won paid spent bought sold lent earned received
  refunded charged arrived happened expired visited talked walked died started ended
`);
// Also adjectives or participles, so they count only where a verb must stand.
const AMBIGUOUS_PAST_VERBS = createWordSet('left lost found fed');

// After one of these, the time belongs to something still ahead.
const FUTURE_CUES = createWordSet(`
  is are am it's that's i'm we're he's she's they're there's will i'll we'll he'll she'll
  they'll it'll i'd we'd he'd she'd they'd would can could should must have has need needs
  gotta gonna going coming remind reminder remember forget due please let's about if
  starts begins opens closes ends expires leaves arrives comes wants
  ticket tickets reservation booking invitation deadline
  booked rebooked scheduled rescheduled postponed moved pushed bumped delayed planned
  reserved arranged confirmed invited promised agreed decided asked wanted needed
  told expected supposed registered signed
`);
const FUTURE_PREPOSITIONS = createWordSet('for to by before');
// What an earlier day left behind: "notes from Monday".
const RESULT_NOUNS = createWordSet(`
  notes minutes items takeaways feedback results photos pictures receipt receipts leftovers
  email message voicemail
`);
const VERB_INTRODUCERS = new Set([
  ...FILLER_WORDS,
  '',
  '.',
  ',',
  '-',
  ':',
  'but',
]);

/** Whether `tokens[index]` is a verb in the past tense. */
export function isPastVerb(tokens, index) {
  const word = getWord(tokens, index);
  if (PAST_VERBS.has(word)) {
    // "get paid on Friday", "to be sent on Monday"
    return !['be', 'get', 'gets', 'getting'].includes(
      getWord(tokens, index - 1),
    );
  }
  if (word === 'got') {
    return ['up', 'home', 'back', 'in', 'there'].includes(
      getWord(tokens, index + 1),
    );
  }
  if (!hasPastEnding(word) && !AMBIGUOUS_PAST_VERBS.has(word)) {
    return false;
  }
  // "Grilled the salmon" has a verb; "Grilled salmon" may be a plan for dinner.
  const previousWord = getWord(tokens, index - 1);
  const next = tokens[index + 1];
  const modifiesNoun =
    isContentWord(next) &&
    !next.isCapitalized &&
    !isNumber(next) &&
    !['up', 'out', 'off', 'work', 'home'].includes(next.word);
  return (
    SUBJECT_PRONOUNS.has(previousWord) ||
    (VERB_INTRODUCERS.has(previousWord) && !modifiesNoun)
  );
}

function isFutureCue(tokens, index) {
  const word = getWord(tokens, index);
  const previousWord = getWord(tokens, index - 1);
  return (
    FUTURE_CUES.has(word) ||
    (TASK_VERBS.has(word) &&
      (previousWord === 'to' || VERB_INTRODUCERS.has(previousWord)))
  );
}

/** The comma of "dropped the car off, ready at 4", but not of a list or before an amount. */
function opensVerblessClause(tokens, commaIndex, timeIndex) {
  if (getWord(tokens, commaIndex) !== ',') {
    return false;
  }
  const clause = tokens.slice(commaIndex + 1, timeIndex);
  return (
    clause.some(isContentWord) &&
    !PREPOSITIONS.has(clause[0].word) &&
    !clause.some(token => token.word === 'and' || isNumber(token))
  );
}

/** What follows the time in "on Monday I went"; "Friday was moved" is still ahead. */
function continuesWithPastVerb(tokens, index) {
  const verbIndex = SUBJECT_PRONOUNS.has(getWord(tokens, index))
    ? index + 1
    : index;
  return (
    isPastVerb(tokens, verbIndex) &&
    !isFutureCue(tokens, verbIndex) &&
    !isFutureCue(tokens, verbIndex + 1)
  );
}

/**
 * Whether the time at `tokens[startIndex..endIndex)` dates something that already
 * happened. The nearest verb before it decides, or else the verb right after it.
 */
export function isInPastTense(tokens, startIndex, endIndex) {
  const precedingWords = getPrecedingWords(tokens, startIndex);
  if (FUTURE_PREPOSITIONS.has(precedingWords[0])) {
    return false;
  }
  if (
    precedingWords[0] === 'since' ||
    precedingWords.some(
      (word, index) => word === 'used' && precedingWords[index - 1] === 'to',
    ) ||
    (precedingWords[0] === 'from' && RESULT_NOUNS.has(precedingWords[1]))
  ) {
    return true;
  }
  for (
    let index = startIndex - 1;
    index >= startIndex - precedingWords.length;
    index--
  ) {
    if (
      isFutureCue(tokens, index) ||
      opensVerblessClause(tokens, index, startIndex)
    ) {
      return false;
    }
    if (isPastVerb(tokens, index)) {
      return true;
    }
  }
  const opensSentence = precedingWords.length <= 1;
  return continuesWithPastVerb(
    tokens,
    opensSentence && getWord(tokens, endIndex) === ','
      ? endIndex + 1
      : endIndex,
  );
}
