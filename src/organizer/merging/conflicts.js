import { MONTH_NAMES, WEEKDAY_NAMES } from '../../parsing/times/calendarWords';
import { createWordSet } from '../../parsing/tokens/wordLists';
import { getAction } from '../wording/actions';
import { CONTRAST_TERMS, OPTIONAL_TERMS } from './terms';

const SEPARATION_WORDS = createWordSet('another separate different');

function isQualifier({ word, term }, title) {
  const namesTitleAction = title.action && getAction(word) === title.action;
  return (
    !title.terms.includes(term) &&
    !OPTIONAL_TERMS.has(term) &&
    !/^\d+$/.test(term) &&
    !namesTitleAction &&
    term !== title.verbTerm
  );
}

/**
 * Tells whether `phrase` narrows the title's subject to something else: "almond
 * milk", "milk frother" or "Ann's passport". A subject of several terms, given in
 * full, survives a description before it: "the leaking kitchen tap".
 */
function namesOtherSubject(phrase, note, title) {
  const allowsDescription =
    title.terms.length > 1 &&
    title.terms.every(term => note.terms.includes(term));
  const firstSharedIndex = phrase.findIndex(({ term }) =>
    title.terms.includes(term),
  );
  return (
    firstSharedIndex !== -1 &&
    phrase.some(
      (token, index) =>
        isQualifier(token, title) &&
        (index > firstSharedIndex ||
          !allowsDescription ||
          token.word.endsWith("'s") ||
          CONTRAST_TERMS.has(token.term)),
    )
  );
}

/** Tells whether both lists of words name a weekday, or both a month, and share none. */
export function hasOtherDate(noteWords, titleWords) {
  return [WEEKDAY_NAMES, MONTH_NAMES].some(dateWords => {
    const noteDates = noteWords.filter(word => dateWords.includes(word));
    const titleDates = titleWords.filter(word => dateWords.includes(word));
    return (
      noteDates.length > 0 &&
      titleDates.length > 0 &&
      !noteDates.some(word => titleDates.includes(word))
    );
  });
}

/** Tells whether `note` shows that it is about something other than `title`. */
export function hasConflict(note, title) {
  return (
    note.isProhibition !== title.isProhibition ||
    note.words.some(
      word => SEPARATION_WORDS.has(word) && !title.words.includes(word),
    ) ||
    note.phrases.some(phrase => namesOtherSubject(phrase, note, title))
  );
}
