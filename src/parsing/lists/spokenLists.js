import { isPastVerb } from '../intent/pastTense';
import { TASK_VERBS } from '../intent/taskWording';
import {
  getPrecedingWords,
  getWord,
  includesAnyWord,
  isContentWord,
  isNumber,
  splitTokens,
  trimTokens,
} from '../tokens/tokenQueries';
import {
  FILLER_WORDS,
  MASK_WORDS,
  NEGATIONS,
  PREPOSITIONS,
} from '../tokens/vocabulary';
import { createPhraseMatcher, createWordSet } from '../tokens/wordLists';
import { isListPunctuation, readThings, splitParts } from './splitItems';

// Each reader takes the tokens of a sentence, with times masked, and returns one token array an item.

const matchListVerb = createPhraseMatcher([
  [
    'shopping',
    `buy, order, reorder, restock, pack, stock up on, shop for, we're out of, i'm out of,
    are out of, ran out of, low on, store for, supermarket for`,
  ],
  ['general', 'get, grab, pick up, bring, need, forget'],
  [
    'heading',
    `list :, list is, list -, groceries :, groceries -, shopping :, ingredients :, supplies :, packing :`,
  ],
]);
const ADD_VERBS = createWordSet('add put include stick');
const LIST_PREPOSITIONS = createWordSet('to on onto in into');
const LIST_NOUNS = createWordSet('list checklist groceries cart basket');
const AFTERTHOUGHT_OPENERS = createWordSet('also and plus add');
// With no verb, a time or a preposition marks a description: "lunch with Sam, Friday, downtown".
const NON_LIST_WORDS = new Set(
  [...MASK_WORDS, ...PREPOSITIONS].filter(word => word !== 'of'),
);
// With no verb or heading, one of these tells a shopping list from "Paris, Rome, Berlin".
const STAPLE_NOUNS = createWordSet(`
  milk eggs bread butter cheese yogurt cream coffee tea juice water beer wine sugar flour
  rice pasta cereal oats oil salt beans chicken beef bacon ham fish salmon tofu apples
  bananas oranges lemons berries avocados tomatoes potatoes onions garlic carrots lettuce
  spinach chips sauce soap shampoo toothpaste detergent paper towels batteries bags
`);
// "get up", "get ready and go"
const NON_OBJECTS = createWordSet(
  'up out off back down ready dressed home going rid better rest sleep',
);
// "to my weekly grocery shopping list"
const MAX_LIST_NAME_TOKENS = 5;
const MIN_BARE_ITEM_COUNT = 3;
const MAX_BARE_ITEM_TOKENS = 3;
// A list's verb comes early; the bound keeps repetitive text linear.
const MAX_VERB_ATTEMPT_COUNT = 4;

/** "add butter to the shopping list", "add to the shopping list: butter" */
export function readNamedListItems(tokens) {
  const verbIndex = tokens.findIndex(token => ADD_VERBS.has(token.word));
  const nounIndex = tokens.findIndex(
    (token, index) => index > verbIndex + 2 && LIST_NOUNS.has(token.word),
  );
  if (verbIndex === -1 || nounIndex === -1 || isNegated(tokens, verbIndex)) {
    return [];
  }
  if (tokens[verbIndex + 1].word === 'to') {
    return readVerbItems(tokens.slice(nounIndex));
  }
  const prepositionIndex = tokens.findIndex(
    (token, index) =>
      index > verbIndex + 1 &&
      index < nounIndex &&
      index >= nounIndex - MAX_LIST_NAME_TOKENS &&
      LIST_PREPOSITIONS.has(token.word),
  );
  return prepositionIndex === -1
    ? []
    : splitParts(tokens.slice(verbIndex + 1, prepositionIndex)).filter(part =>
        part.some(isContentWord),
      );
}

function isNegated(tokens, verbIndex) {
  const hasNegation = getPrecedingWords(tokens, verbIndex, 3).some(word =>
    NEGATIONS.has(word),
  );
  const hasForget = getPrecedingWords(tokens, verbIndex + 1, 3).includes(
    'forget',
  );
  // "Don't forget" cancels out.
  return hasNegation !== hasForget;
}

function readObjects(tokens, verbIndex) {
  const verb = matchListVerb(tokens, verbIndex);
  const startIndex = verbIndex + (verb?.words.length ?? 1);

  const things = readThings(tokens.slice(startIndex));
  // "pick up Sam and Ella"
  const arePeople =
    verb?.value === 'general' && things.every(thing => thing[0].isCapitalized);
  const isIdiom = NON_OBJECTS.has(things[0]?.[0].word);
  return arePeople || isIdiom || isNegated(tokens, verbIndex) ? [] : things;
}

/** Dictation writes "shopping list, milk, eggs" with a comma. */
function opensList(tokens, index) {
  return (
    matchListVerb(tokens, index) !== undefined ||
    (LIST_NOUNS.has(tokens[index].word) && getWord(tokens, index + 1) === ',')
  );
}

/** "buy milk, eggs and bread", "groceries: rice, beans" */
export function readVerbItems(tokens) {
  const verbIndexes = tokens
    .map((_token, index) => index)
    .filter(index => opensList(tokens, index));
  return (
    verbIndexes
      .slice(0, MAX_VERB_ATTEMPT_COUNT)
      .map(index => readObjects(tokens, index))
      .find(things => things.length > 0) ?? []
  );
}

/** "row 5"; not "lemons x3". */
function endsWithIdentifier(thing) {
  return (
    isNumber(thing[thing.length - 1]) &&
    getWord(thing, thing.length - 2) !== 'x'
  );
}

/** "for the weekend: wash the car, call Ana and pay the rent" */
export function readTaskItems(tokens) {
  const colonIndex = tokens.findIndex(token => token.word === ':');
  const listTokens = tokens.slice(colonIndex + 1);
  if (colonIndex === -1 || !TASK_VERBS.has(getWord(listTokens, 0))) {
    return [];
  }
  return splitTokens(
    listTokens,
    ({ word }, index) =>
      [',', 'and'].includes(word) &&
      TASK_VERBS.has(getWord(listTokens, index + 1)),
  ).map(task => trimTokens(task, isListPunctuation));
}

/** "milk, eggs, bread", "Costco: rice, beans, oil" */
export function readBareItems(tokens) {
  const listTokens = tokens.slice(
    tokens.findIndex(token => token.word === ':') + 1,
  );
  if (
    !listTokens.some(isListPunctuation) ||
    includesAnyWord(listTokens, NON_LIST_WORDS)
  ) {
    return [];
  }
  const things = readThings(listTokens);
  const isList =
    things.length >= MIN_BARE_ITEM_COUNT &&
    (listTokens.length < tokens.length ||
      includesAnyWord(listTokens, STAPLE_NOUNS)) &&
    things.length === splitParts(listTokens).length &&
    things.every(
      thing =>
        thing.length <= MAX_BARE_ITEM_TOKENS &&
        !endsWithIdentifier(thing) &&
        !isPastVerb(thing, 0),
    );
  return isList ? things : [];
}

/** "also lemons and feta", "add butter", "coffee too" */
export function readAfterthoughtItems(tokens) {
  const startIndex = tokens.findIndex(
    token =>
      !FILLER_WORDS.has(token.word) &&
      !AFTERTHOUGHT_OPENERS.has(token.word) &&
      token.word !== ',',
  );
  const isAfterthought =
    includesAnyWord(tokens.slice(0, startIndex), AFTERTHOUGHT_OPENERS) ||
    ['too', 'well'].includes(getWord(tokens, tokens.length - 1));
  const isStatement = tokens.some((_token, index) => isPastVerb(tokens, index));
  return startIndex !== -1 && isAfterthought && !isStatement
    ? readThings(tokens.slice(startIndex))
    : [];
}
