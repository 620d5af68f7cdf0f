import { MAX_CHECKLIST_ITEM_LENGTH } from '../../constants/limits';
import { formatExcerpt } from '../formatExcerpt';
import { TASK_VERBS } from '../intent/taskWording';
import {
  getSourceText,
  getWord,
  hasPastEnding,
  includesAnyWord,
  isContentWord,
  isNumber,
  splitTokens,
  trimTokens,
} from '../tokens/tokenQueries';
import { isAlphanumeric } from '../tokens/tokenizeText';
import {
  AUXILIARY_VERBS,
  CONJUNCTIONS,
  FILLER_WORDS,
  MASK_WORDS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
} from '../tokens/vocabulary';
import { createPhraseMatcher, createWordSet } from '../tokens/wordLists';

// "two large cans of chopped tomatoes"; anything longer is a remark.
const MAX_ITEM_TOKENS = 6;

const ITEM_CONJUNCTIONS = createWordSet('and plus +');
const matchCompoundItem = createPhraseMatcher([
  [
    true,
    `mac and cheese, macaroni and cheese, half and half, fish and chips, salt and vinegar,
    sweet and sour, black and white, cookies and cream, ben and jerry's, m and`,
  ],
]);
const PADDING_WORDS = new Set([
  ...FILLER_WORDS,
  ...createWordSet('some more a an the too as like etc thanks'),
]);
const CLAUSE_WORDS = new Set([
  ...SUBJECT_PRONOUNS,
  ...[...AUXILIARY_VERBS].filter(word => word !== 'can'),
  ...createWordSet(`
    me us him them that this there not no what how why never ones remind forget need needs
    preferably ideally especially whichever whatever
  `),
]);
// These open what is said about the whole list: "for the party", "from Costco".
const TAIL_OPENERS = new Set(
  [...PREPOSITIONS, ...CONJUNCTIONS, ...MASK_WORDS].filter(
    word => !['of', 'or', 'and', 'with', 'without'].includes(word),
  ),
);
const PERSON_NOUNS = createWordSet(
  'mom mum dad grandma grandpa sister brother wife husband kids',
);
// Verbs that also open the name of a thing: "paint brushes".
const NOUN_LIKE_VERBS = createWordSet(
  'water paint plant book phone mop iron vacuum watch wrap ring file post',
);

/** Returns `itemText` as a checklist shows it. */
export function formatItem(itemText) {
  return formatExcerpt(itemText, MAX_CHECKLIST_ITEM_LENGTH);
}

function trimItem(tokens) {
  return trimTokens(
    tokens,
    (token, index) =>
      // The "A" of "A4 paper" is no article.
      (PADDING_WORDS.has(token.word) &&
        !(isNumber(tokens[index + 1]) && tokens[index + 1].isAttached)) ||
      !isAlphanumeric(token),
  );
}

/** A comma, or the slash of "milk / eggs" but not of "w/ cheese". */
export function isListPunctuation({ word, isAttached }) {
  return word === ',' || (word === '/' && !isAttached);
}

/** Splits `tokens` at commas and "and", without the padding around each part. */
export function splitParts(tokens) {
  return splitTokens(
    tokens,
    (token, index) =>
      isListPunctuation(token) ||
      (ITEM_CONJUNCTIONS.has(token.word) &&
        !matchCompoundItem(tokens, index - 1)),
  )
    .map(trimItem)
    .filter(part => part.length > 0);
}

function removeTail(part) {
  const tailIndex = part.findIndex(
    token => TAIL_OPENERS.has(token.word) && !token.isAttached,
  );
  return tailIndex === -1 ? part : trimItem(part.slice(0, tailIndex));
}

function opensWithVerb(part) {
  const word = getWord(part, 0);
  return (
    TASK_VERBS.has(word) &&
    !(
      NOUN_LIKE_VERBS.has(word) &&
      (part.length === 1 || isContentWord(part[1]))
    )
  );
}

function isThing(part) {
  const lastWord = getWord(part, part.length - 1);
  // "the salmon one" describes the previous item.
  const isApposition = part.length > 1 && lastWord === '1';
  // "get Ana a present"
  const opensWithRecipient =
    part[0]?.isCapitalized &&
    ['a', 'an'].includes(getWord(part, 1)) &&
    part.length > 2;
  return (
    part.length <= MAX_ITEM_TOKENS &&
    part.some(token => isContentWord(token) && !isNumber(token)) &&
    !isApposition &&
    !opensWithRecipient &&
    // "get the car washed"
    !hasPastEnding(lastWord) &&
    !opensWithVerb(part) &&
    !includesAnyWord(part, CLAUSE_WORDS)
  );
}

/** The "Ella" of "a gift for Sam and Ella". */
function isSecondRecipient(part, previousPart = []) {
  return (
    previousPart.some(token => token.word === 'for') &&
    (part[0].isCapitalized || includesAnyWord(part, PERSON_NOUNS))
  );
}

/** Returns the things that `tokens` enumerate, each as its tokens, up to the first part that is not a thing. */
export function readThings(tokens) {
  const parts = splitParts(tokens);
  const things = parts
    .filter((part, index) => !isSecondRecipient(part, parts[index - 1]))
    .map(removeTail);
  const remarkIndex = things.findIndex(thing => !isThing(thing));
  return remarkIndex === -1 ? things : things.slice(0, remarkIndex);
}

export function formatParts(text, parts) {
  return parts.map(part => formatItem(getSourceText(text, part)));
}
