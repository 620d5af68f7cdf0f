import { isCalendarWord } from '../times/calendarWords';
import { getWord, isContentWord, isNumber } from '../tokens/tokenQueries';
import { AUXILIARY_VERBS } from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';

// Longer runs of capitals are titles or shouting.
const MAX_NAME_TOKENS = 6;
const NAME_LINKS = createWordSet('of de la del du');

export function isProperNoun(token) {
  return (
    isContentWord(token) && token.isCapitalized && !isCalendarWord(token.word)
  );
}

function isNameLink(token) {
  const isAmpersand = token?.word === 'and' && token.end - token.start === 1;
  return isAmpersand || NAME_LINKS.has(token?.word);
}

/** Returns the index after the capitalized name at `startIndex`, or `startIndex` if there is none. */
export function findNameEnd(tokens, startIndex) {
  let index = startIndex;
  while (index - startIndex < MAX_NAME_TOKENS && isProperNoun(tokens[index])) {
    const continuesAfterLink =
      isNameLink(tokens[index + 1]) && isProperNoun(tokens[index + 2]);
    index += continuesAfterLink ? 2 : 1;
  }
  return index;
}

/** Returns the index after a town at `index` (", Springfield" or "in Springfield"), or `index`. */
export function findTownEnd(tokens, index) {
  const word = getWord(tokens, index);
  const endIndex = findNameEnd(tokens, index + 1);
  // After a comma, a name before a verb is a subject: ", Sam has the key".
  const next = tokens[endIndex];
  const isSubject =
    AUXILIARY_VERBS.has(next?.word) || (isContentWord(next) && !isNumber(next));
  const isTown =
    endIndex > index + 1 && (word === 'in' || (word === ',' && !isSubject));
  return isTown ? endIndex : index;
}
