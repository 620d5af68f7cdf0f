import {
  AUXILIARY_VERBS,
  NEGATIONS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
} from '../../parsing/tokens/vocabulary';
import { createWordSet } from '../../parsing/tokens/wordLists';
import { isContactVerb, isTaskVerb } from '../wording/actions';
import { PARTICLES, isFiniteVerb } from '../wording/grammarWords';

// Each exported rule takes a sentence as `tokens` of `{text, word}`, and judges a
// cut before `tokens[index]`.

const COORDINATORS = createWordSet('and or but so');
const CONDITION_WORDS = createWordSet(
  'unless before after while when if once until',
);
const SUBORDINATORS = new Set([
  ...CONDITION_WORDS,
  ...createWordSet('because although since'),
]);
const AFTERTHOUGHT_WORDS = createWordSet(`
  then also maybe probably preferably ideally especially otherwise plus which
  because but so`);

const PHRASE_OPENERS = createWordSet(
  'that who where is was based according using including instead like',
);

/** A phrase that ends in one of these is unfinished. */
const DANGLING_WORDS = new Set([
  ...COORDINATORS,
  ...SUBORDINATORS,
  ...AUXILIARY_VERBS,
  ...NEGATIONS,
  ...createWordSet(`
    a an the my our your their i we to of for with at from about next based
    according just only even right what that said says think thinking thought
    need needs want wants know wonder wondering remember forget sure more minutes hour hours day days week`),
]);

function endsWithComma(token) {
  return token.text.endsWith(',');
}

function isVerbToken({ word }) {
  return isFiniteVerb(word);
}

function startsClause([token, nextToken]) {
  return (
    nextToken !== undefined &&
    (SUBJECT_PRONOUNS.has(token.word) ||
      (isTaskVerb(token.word) && !endsWithComma(token)))
  );
}

function hasNegation(tokens) {
  return tokens.some(({ word }) => NEGATIONS.has(word));
}

/** Tells whether `tokens` assert or deny something, unlike a bare phrase. */
export function hasPredicate(tokens) {
  return tokens.some(isVerbToken) || hasNegation(tokens);
}

/** Without what follows, "Don't leave before six" and "Sell it, but not yet" would mislead. */
function startsRestriction(tokens, index) {
  const { word } = tokens[index];
  return word === 'but'
    ? ['not', 'only'].includes(tokens[index + 1]?.word)
    : CONDITION_WORDS.has(word) && hasNegation(tokens.slice(0, index));
}

/** Tells whether the tokens before `index` can stand alone. */
export function isCompleteBefore(tokens, index) {
  const lastWord = tokens[index - 1].word;
  const verbIndex = PARTICLES.has(lastWord) ? index - 2 : index - 1;
  const lacksObject =
    isTaskVerb(tokens[verbIndex]?.word) &&
    (verbIndex === 0 || ['to', 'and'].includes(tokens[verbIndex - 1].word));
  const quoteCount = tokens
    .slice(0, index)
    .flatMap(({ text }) => text.match(/["“”()]/g) ?? []).length;
  return (
    !DANGLING_WORDS.has(lastWord) &&
    !startsRestriction(tokens, index) &&
    !lacksObject &&
    quoteCount % 2 === 0
  );
}

/** "If it rains, bring…", "Do not, ever, open…" and "Ann, the new designer, starts…". */
function isInnerComma(tokens, index) {
  const head = tokens.slice(0, index - 1);
  const { word } = tokens[0];
  const endsOpeningPhrase =
    (index === 1 || SUBORDINATORS.has(word) || PREPOSITIONS.has(word)) &&
    !head.some(endsWithComma);
  const followsNegation = hasNegation(head.filter(endsWithComma));
  const precedesMainVerb = tokens.some(
    (token, other) =>
      other >= index && isVerbToken(token) && endsWithComma(tokens[other - 1]),
  );
  const isAppositive =
    precedesMainVerb && tokens.filter(endsWithComma).length > 1;
  return endsOpeningPhrase || followsNegation || isAppositive;
}

/** A dash, a semicolon, or a comma that a new clause follows. */
export function hasPauseAt(tokens, index) {
  if (
    tokens[index - 1].text.endsWith(';') ||
    /^[-–—]+$/.test(tokens[index].text)
  ) {
    return true;
  }
  const remark = tokens.slice(index, index + 3);
  return (
    endsWithComma(tokens[index - 1]) &&
    !isInnerComma(tokens, index) &&
    (AFTERTHOUGHT_WORDS.has(remark[0].word) ||
      startsClause(remark) ||
      remark.slice(1).some(isVerbToken))
  );
}

/** A colon, or a comma that starts a detail and not the next item of a series. */
export function hasDetailAt(tokens, index) {
  if (tokens[index - 1].text.endsWith(':')) {
    return index > 1 || tokens.filter(endsWithComma).length > 1;
  }
  if (!endsWithComma(tokens[index - 1]) || isInnerComma(tokens, index)) {
    return false;
  }
  const detail = tokens.slice(index);
  const conjunctionIndex = detail.findIndex(
    ({ word }) => word === 'and' || word === 'or',
  );
  return (
    (conjunctionIndex === -1 && detail.length > 1) ||
    startsClause(detail.slice(conjunctionIndex + 1)) ||
    hasPredicate(detail.slice(0, conjunctionIndex))
  );
}

/** Tells whether a conjunction between `head` and `rest` joins clauses, not words. */
function joinsClauses(head, rest) {
  // In "see if we can come and bring Al", the second verb is part of the question.
  if (head.slice(1).some(({ word }) => word === 'if' || word === 'whether')) {
    return false;
  }
  return (
    AFTERTHOUGHT_WORDS.has(rest[0].word) ||
    (rest.length > 2 && startsClause(rest)) ||
    (hasPredicate(head) && rest.slice(1, 4).some(isVerbToken))
  );
}

/** A further clause, or the topic of a call. */
export function hasClauseAt(tokens, index) {
  const { word } = tokens[index];
  const firstWord = tokens[0].word;
  const rest = tokens.slice(index + 1);
  if (['about', 'regarding', 're'].includes(word)) {
    return isContactVerb(firstWord) || tokens[1].word === 'with';
  }
  if (index < 3 || rest.length < 2) {
    return false;
  }
  if (COORDINATORS.has(word)) {
    return joinsClauses(tokens.slice(0, index), rest);
  }
  if (word === 'to') {
    return firstWord === 'call' && isTaskVerb(rest[0].word);
  }
  return SUBORDINATORS.has(word) && !(firstWord === 'ask' && word === 'if');
}

/** The start of any phrase: the last resort for a sentence too long for a title. */
export function hasPhraseAt(tokens, index) {
  const { word } = tokens[index];
  return (
    index >= 4 &&
    word !== 'of' &&
    (PREPOSITIONS.has(word) ||
      COORDINATORS.has(word) ||
      SUBORDINATORS.has(word) ||
      PHRASE_OPENERS.has(word))
  );
}
