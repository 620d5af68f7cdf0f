import { isInPastTense } from '../../intent/pastTense';
import {
  CORRECTION_WORDS,
  isMovePreposition,
} from '../../intent/rescheduleWording';
import { getPrecedingWords } from '../../tokens/tokenQueries';
import { createWordSet } from '../../tokens/wordLists';
import {
  ALL_FIELDS,
  DATE_FIELDS,
  CLOCK_FIELDS,
  DAY_PART_FIELDS,
  hasFields,
  inheritFields,
  REPEAT_FIELDS,
  TAGS,
} from '../timeFields';

const CORRECTION_PADDING = createWordSet(', . - at on i it that oh');
const RANGE_CONNECTORS = createWordSet('to - until through or');

/** Tags the phrases that date something which already happened: "met Sam on Monday". */
export function tagPastTense(phrases, { tokens, getStartIndex, getEndIndex }) {
  return phrases.map(phrase =>
    isInPastTense(tokens, getStartIndex(phrase), getEndIndex(phrase))
      ? phrase.addTags([TAGS.past, TAGS.pastTense])
      : phrase,
  );
}

/** "not on Tuesday", "instead of 3pm" */
function isNegated(phrase, { tokens, getStartIndex }) {
  const [first, second] = getPrecedingWords(
    tokens,
    getStartIndex(phrase),
    3,
  ).filter(word => word !== 'on' && word !== 'at');
  return (
    first === 'not' ||
    first === 'except' ||
    (first === 'of' && second === 'instead') ||
    (first === 'than' && second === 'rather')
  );
}

/** "Tuesday's meeting moved to 4pm" */
function isMove(oldPhrase, newPhrase, tokenText) {
  return (
    isMovePreposition(
      tokenText.tokens,
      tokenText.getStartIndex(newPhrase) - 1,
    ) && !tokenText.getWordsBetween(oldPhrase, newPhrase).includes('.')
  );
}

/** "at 3, no wait, at 4" */
function isCorrection(oldPhrase, newPhrase, tokenText) {
  const words = tokenText
    .getWordsBetween(oldPhrase, newPhrase)
    .filter(word => !CORRECTION_PADDING.has(word));
  return words.length > 0 && words.every(word => CORRECTION_WORDS.has(word));
}

/** "from 2pm to 4pm", "between Monday and Friday" */
function isRange(start, end, tokenText) {
  const connector = tokenText.getWordsBetween(start, end).join(' ');
  return (
    RANGE_CONNECTORS.has(connector) ||
    (connector === 'and' &&
      getPrecedingWords(
        tokenText.tokens,
        tokenText.getStartIndex(end),
        6,
      ).includes('between'))
  );
}

/**
 * Tags the phrases that set no reminder: a negated time, a moved or corrected one and
 * the end of a range. The phrase that counts takes what only the other one states.
 */
export function tagIgnoredPhrases(phrases, tokenText) {
  phrases.forEach((phrase, index) => {
    const previous = phrases[index - 1];
    if (isNegated(phrase, tokenText)) {
      phrase.addTag(TAGS.ignored);
    } else if (
      previous &&
      (isMove(previous, phrase, tokenText) ||
        isCorrection(previous, phrase, tokenText))
    ) {
      inheritFields(
        phrase,
        previous,
        hasFields(phrase, DAY_PART_FIELDS)
          ? [DATE_FIELDS]
          : [DATE_FIELDS, CLOCK_FIELDS],
      );
      previous.addTag(TAGS.ignored);
    } else if (previous && isRange(previous, phrase, tokenText)) {
      // "Every day until Friday" does not start on Friday.
      inheritFields(
        previous,
        phrase,
        hasFields(previous, REPEAT_FIELDS) ? [CLOCK_FIELDS] : ALL_FIELDS,
      );
      phrase.addTag(TAGS.ignored);
    }
  });
  return phrases;
}
