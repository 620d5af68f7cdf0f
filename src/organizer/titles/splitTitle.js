import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { getAction, isTaskVerb } from '../wording/actions';
import {
  AUXILIARY_VERBS,
  DETERMINERS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  createWordSet,
  splitWords,
} from '../wording/words';

/** About two lines of a card. A longer sentence is cut at a clause, if it has one. */
const PREFERRED_TITLE_LENGTH = 36;

const ABBREVIATION =
  /^(?:dr|mr|mrs|ms|prof|st|mt|vs|approx|appt|no|[a-z]|e\.g|i\.e)\.$/i;
const SENTENCE_END = /[.!?…。！？]["”)]?$/;
const DASH = /^[-–—]+$/;

const CONJUNCTIONS = createWordSet('and or but so');
const SUBORDINATORS = createWordSet(`
  because although unless before after while when if once since until where
  which`);
const AFTERTHOUGHT_WORDS = createWordSet(`
  then also maybe probably preferably especially otherwise plus not just only
  which because but so`);

/** A phrase that ends in one of these is unfinished. */
const DANGLING_WORDS = new Set([
  ...CONJUNCTIONS,
  ...SUBORDINATORS,
  ...AUXILIARY_VERBS,
  ...createWordSet(`
    a an the my our your their i we to of for with at from about not just only
    even right what that said says think thinking thought know wonder wondering
    remember forget sure more worried excited nervous minutes hour hours day days
    week`),
]);

function createTokens(text) {
  return Array.from(text.matchAll(/\S+/g), match => ({
    text: match[0],
    word: splitWords(match[0]).join('-'),
    start: match.index,
  }));
}

function endsSentence({ text }) {
  return SENTENCE_END.test(text) && !ABBREVIATION.test(text);
}

function startsClause(token, nextToken) {
  return (
    nextToken !== undefined &&
    (SUBJECT_PRONOUNS.has(token.word) ||
      (isTaskVerb(token.word) && !token.text.endsWith(',')))
  );
}

/** Tells whether the tokens before `index` can stand alone. */
function isCompleteBefore(tokens, index) {
  const lastWord = tokens[index - 1].word;
  const wordCount = PARTICLES.has(lastWord) ? index - 1 : index;
  const isBareVerb = wordCount === 1 && isTaskVerb(tokens[0].word);
  const isBareInfinitive =
    tokens[wordCount - 2]?.word === 'to' &&
    isTaskVerb(tokens[wordCount - 1].word);
  return (
    !DANGLING_WORDS.has(lastWord) &&
    !isBareVerb &&
    !isBareInfinitive &&
    tokens[index].start <= MAX_TITLE_LENGTH
  );
}

function hasPauseBefore(tokens, index) {
  return /[;]$/.test(tokens[index - 1].text) || DASH.test(tokens[index].text);
}

/** Finds a comma that starts a remark, unlike one inside a series or after "If it rains". */
function hasRemarkAt(tokens, index) {
  if (index < 2 || !/[,:]$/.test(tokens[index - 1].text)) {
    return false;
  }
  const firstWord = tokens[0].word;
  const endsOpeningPhrase =
    (SUBORDINATORS.has(firstWord) || PREPOSITIONS.has(firstWord)) &&
    tokens.findIndex(({ text }) => /[,:]$/.test(text)) === index - 1;
  if (endsOpeningPhrase) {
    return false;
  }
  const remark = tokens.slice(index);
  if (tokens[index - 1].text.endsWith(':')) {
    return true;
  }
  if (AFTERTHOUGHT_WORDS.has(remark[0].word) || startsClause(...remark)) {
    return true;
  }
  const conjunctionIndex = remark.findIndex(
    ({ word }) => word === 'and' || word === 'or',
  );
  return (
    conjunctionIndex === -1 ||
    startsClause(...remark.slice(conjunctionIndex + 1)) ||
    remark
      .slice(0, conjunctionIndex)
      .some(({ word }) => AUXILIARY_VERBS.has(word))
  );
}

function hasClauseAt(tokens, index) {
  const { word } = tokens[index];
  if (word === 'about' || word === 'regarding' || word === 're') {
    return index >= 2 && getAction(tokens[0].word) === 'contact';
  }
  if (index < 3 || index > tokens.length - 3) {
    return false;
  }
  if (CONJUNCTIONS.has(word)) {
    return (
      word === 'but' ||
      AFTERTHOUGHT_WORDS.has(tokens[index + 1].word) ||
      startsClause(tokens[index + 1], tokens[index + 2])
    );
  }
  if (word === 'to') {
    return tokens[0].word === 'call' && isTaskVerb(tokens[index + 1].word);
  }
  return SUBORDINATORS.has(word);
}

function hasPhraseAt(tokens, index) {
  const { word } = tokens[index];
  return (
    index >= 4 &&
    word !== 'of' &&
    !DETERMINERS.has(tokens[index - 1].word) &&
    (PREPOSITIONS.has(word) || ['and', 'that', 'who'].includes(word))
  );
}

function findCutIndexes(tokens, hasBoundary) {
  return tokens
    .map((token, index) => index)
    .filter(
      index =>
        index > 0 &&
        hasBoundary(tokens, index) &&
        isCompleteBefore(tokens, index),
    );
}

/** Returns the index of the first token of `sentence` that is left out of the title. */
function findTitleEnd(sentence) {
  const lastToken = sentence[sentence.length - 1];
  const length = lastToken.start + lastToken.text.length;
  const [remarkIndex] = findCutIndexes(
    sentence,
    (tokens, index) =>
      hasPauseBefore(tokens, index) || hasRemarkAt(tokens, index),
  );
  if (remarkIndex !== undefined) {
    return findTitleEnd(sentence.slice(0, remarkIndex));
  }
  if (length <= PREFERRED_TITLE_LENGTH) {
    return sentence.length;
  }
  const [clauseIndex] = findCutIndexes(sentence, hasClauseAt);
  if (clauseIndex !== undefined || length <= MAX_TITLE_LENGTH) {
    return clauseIndex ?? sentence.length;
  }
  return findCutIndexes(sentence, hasPhraseAt).pop() ?? sentence.length;
}

/** Splits non-blank `text` into the opening words that make a title, and the rest. */
export function splitTitle(text) {
  const tokens = createTokens(text);
  const sentenceLength = tokens.findIndex(endsSentence) + 1 || tokens.length;
  const titleEnd = findTitleEnd(tokens.slice(0, sentenceLength));
  const offset = tokens[titleEnd]?.start ?? text.length;
  return { head: text.slice(0, offset), tail: text.slice(offset) };
}
