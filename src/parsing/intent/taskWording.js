import {
  getWord,
  isNumber,
  splitTokens,
  trimTokens,
} from '../tokens/tokenQueries';
import { isAlphanumeric } from '../tokens/tokenizeText';
import {
  DETERMINERS,
  FILLER_WORDS,
  SUBJECT_PRONOUNS,
  CONJUNCTIONS,
} from '../tokens/vocabulary';
import { createPhraseMatcher, createWordSet } from '../tokens/wordLists';

/** Verbs that commonly open a to-do. */
export const TASK_VERBS = createWordSet(`
  add answer apply arrange ask assemble attend back bake book bring brush build buy call
  cancel change charge chase check choose claim clean clear close collect complete confirm
  contact cook copy create cut decide declutter defrost delete deliver deposit discuss do
  donate download draft drop edit email empty feed fetch file fill find finish fix fold
  follow forward get give go grab hang hire install invite iron learn leave listen lock look
  mail make measure meet message mop move mow notify order organise organize pack paint
  pay phone pick ping plan plant post practice practise prep prepare print prune put read
  rebook recycle refill register remove renew reorder repair replace reply repot request
  reschedule research reserve respond restock return review revise ring rsvp scan schedule
  sell send set share ship sign sort start stop study submit sweep switch take talk tell
  text thank throw tidy transfer trim try turn unload unpack update upgrade upload vacuum
  visit wake walk wash watch water wipe wrap write
`);

const matchTaskPhrase = createPhraseMatcher([
  [
    true,
    `need, needs to, have to, has to, have got to, i've got to, gotta, i must, we must,
     i should, we should, ought to, supposed to, remind me, reminder, remember to,
     don't forget, do not forget, don't let me forget, make sure, be sure to, todo,
     to do :, to do list, we're out of, i'm out of, running low on`,
  ],
  [
    false,
    "no need, don't need, didn't need, not need, don't have to, didn't have to, i should have, we should have, i must have, i must say",
  ],
]);

const STATEMENT_VERBS = createWordSet(
  'is are was were went has had took costs arrived came',
);
// The longest subject that a verb-like noun opens: "Call with Sam went well".
const SUBJECT_LENGTH_TOKENS = 3;

/** "Book club was fun" opens with a noun; "Check if it was sent" does not. */
function opensWithSubject(tokens) {
  for (let index = 1; index <= SUBJECT_LENGTH_TOKENS; index++) {
    const word = getWord(tokens, index);
    if (
      DETERMINERS.has(word) ||
      SUBJECT_PRONOUNS.has(word) ||
      CONJUNCTIONS.has(word)
    ) {
      return false;
    }
    if (STATEMENT_VERBS.has(word)) {
      return true;
    }
  }
  return ['number', 'idea', '#'].includes(getWord(tokens, 1));
}

function isImperative(sentence) {
  const tokens = trimTokens(
    sentence,
    token =>
      FILLER_WORDS.has(token.word) || !isAlphanumeric(token) || isNumber(token),
  );
  const firstWord = getWord(tokens, 0);
  if (['must', 'should'].includes(firstWord)) {
    return TASK_VERBS.has(getWord(tokens, 1));
  }
  return TASK_VERBS.has(firstWord) && !opensWithSubject(tokens);
}

/** The end of a sentence, or the comma of "the tap is leaking, call the plumber". */
function precedesClause(tokens, index) {
  const object = tokens[index + 2];
  return (
    tokens[index].word === '.' ||
    ([',', ':', 'so'].includes(tokens[index].word) &&
      (DETERMINERS.has(object?.word) || Boolean(object?.isCapitalized)) &&
      TASK_VERBS.has(tokens[index + 1].word))
  );
}

/** Whether a sentence or clause of `tokens`, with times masked, opens with a task verb. */
export function hasImperative(tokens) {
  return splitTokens(tokens, (_token, index) =>
    precedesClause(tokens, index),
  ).some(isImperative);
}

function hasTaskPhrase(tokens) {
  let index = 0;
  while (index < tokens.length) {
    const phrase = matchTaskPhrase(tokens, index);
    if (phrase?.value) {
      return true;
    }
    index += phrase?.words.length ?? 1;
  }
  return false;
}

/** Whether `tokens`, with times masked, hold an imperative or a phrase such as "need to". */
export function hasTaskWording(tokens) {
  return hasTaskPhrase(tokens) || hasImperative(tokens);
}
