import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { ABBREVIATIONS } from '../../parsing/tokens/spellings';
import { splitWords } from '../wording/words';
import {
  hasClauseAt,
  hasDetailAt,
  hasPauseAt,
  hasPhraseAt,
  hasPredicate,
  isCompleteBefore,
} from './boundaries';

/** About two lines of a card. A longer sentence is cut if it has a detail or a further clause. */
export const PREFERRED_TITLE_LENGTH = 36;

/** About three lines of a card: the limit for a sentence that must be cut between phrases. */
const MAX_PHRASE_CUT_OFFSET = 64;

const TOKEN = /[^\s。！？]+[。！？]*|[。！？]+/g;
const INITIALS = /^(?:[a-z]\.)+$/i;
/** "1." or "Urgent!" */
const OPENING_MARKER = /^\d\.$|!$/;
const SENTENCE_END = /(?:[^.]\.|[!?。！？])["”)]?$/;

function createTokens(text) {
  return Array.from(text.matchAll(TOKEN), ({ 0: token, index }) => ({
    text: token,
    word: splitWords(token).join('-'),
    end: index + token.length,
  }));
}

function endsSentence({ text, word }, index) {
  const isAbbreviation = ABBREVIATIONS.has(word) || INITIALS.test(text);
  const isOpeningMarker = index === 0 && OPENING_MARKER.test(text);
  return SENTENCE_END.test(text) && !isAbbreviation && !isOpeningMarker;
}

function selectFirstSentence(text) {
  const tokens = createTokens(text);
  const lastIndex = tokens.findIndex(
    (token, index) => text[token.end] === '\n' || endsSentence(token, index),
  );
  return lastIndex === -1 ? tokens : tokens.slice(0, lastIndex + 1);
}

function getEndOffset(tokens) {
  return tokens[tokens.length - 1]?.end ?? 0;
}

function findCutIndexes(tokens, hasBoundaryAt, maxOffset) {
  return [...tokens.keys()].filter(
    index =>
      index > 0 &&
      tokens[index - 1].end <= maxOffset &&
      hasBoundaryAt(tokens, index) &&
      isCompleteBefore(tokens, index),
  );
}

function cutAtFirstBoundary(tokens, hasBoundaryAt) {
  const [index] = findCutIndexes(tokens, hasBoundaryAt, MAX_TITLE_LENGTH);
  return tokens.slice(0, index);
}

function cutLongTitle(tokens, hasBoundaryAt) {
  const isQuestion = tokens[tokens.length - 1]?.text.endsWith('?');
  const maxLength = isQuestion ? MAX_TITLE_LENGTH : PREFERRED_TITLE_LENGTH;
  return getEndOffset(tokens) > maxLength
    ? cutAtFirstBoundary(tokens, hasBoundaryAt)
    : tokens;
}

/** Splits `text` into the `head` that makes a title and the `tail` that follows it. */
export function splitTitle(text) {
  const tokens = [hasDetailAt, hasClauseAt].reduce(
    cutLongTitle,
    cutAtFirstBoundary(selectFirstSentence(text), hasPauseAt),
  );
  const phraseIndexes =
    getEndOffset(tokens) > MAX_TITLE_LENGTH
      ? findCutIndexes(tokens, hasPhraseAt, MAX_PHRASE_CUT_OFFSET)
      : [];
  const cutIndex = phraseIndexes.pop() ?? tokens.length;
  const offset = getEndOffset(tokens.slice(0, cutIndex));
  // An ellipsis warns that the point of the sentence, or its negation, comes later.
  const ellipsis = hasPredicate(tokens.slice(cutIndex)) ? '…' : '';
  return {
    head: text.slice(0, offset).replace(/,$/, '') + ellipsis,
    tail: ellipsis + text.slice(offset).trimStart(),
  };
}
