import {
  getSpan,
  getWord,
  isContentWord,
  isNumber,
} from '../tokens/tokenQueries';
import { createWordSet } from '../tokens/wordLists';
import {
  NON_LOCATIVE_WORDS,
  NON_PLACE_NAMES,
  PERSONAL_NOUNS,
  STREET_TYPES,
  VENUE_TYPES,
} from './placeWords';
import { findNameEnd, findTownEnd } from './properNames';

const PLACE_PREPOSITIONS = createWordSet(
  'at to in on near from outside opposite behind visit',
);
const TRAVEL_WORDS = createWordSet(`
  drive driving directions navigate head heading go going walk taxi ride
`);
const PERSONAL_TITLES = createWordSet('mr mrs ms dr aunt uncle');

function isPlaceType(word) {
  return VENUE_TYPES.has(word) || STREET_TYPES.has(word);
}

function isPersonalPlace(tokens, startIndex, endIndex) {
  const firstWord = getWord(tokens, startIndex);
  return (
    PERSONAL_TITLES.has(firstWord) ||
    (endIndex === startIndex + 1 && NON_PLACE_NAMES.has(firstWord)) ||
    (getWord(tokens, endIndex - 1).endsWith("'s") &&
      PERSONAL_NOUNS.has(getWord(tokens, endIndex)))
  );
}

/** "at Luigi's", "drive to Leeds", "near Union Station". */
function readCapitalizedPlace(tokens, prepositionIndex) {
  const startIndex =
    prepositionIndex +
    (getWord(tokens, prepositionIndex + 1) === 'the' ? 2 : 1);
  const endIndex = findNameEnd(tokens, startIndex);
  if (
    endIndex === startIndex ||
    isPersonalPlace(tokens, startIndex, endIndex)
  ) {
    return null;
  }
  const preposition = getWord(tokens, prepositionIndex);
  const governingWord = getWord(tokens, prepositionIndex - 1);
  // "Denver airport"
  const nameEnd = isPlaceType(getWord(tokens, endIndex))
    ? endIndex + 1
    : endIndex;
  const isPlace =
    (nameEnd > startIndex + 1 && isPlaceType(getWord(tokens, nameEnd - 1))) ||
    (preposition === 'at' && !NON_LOCATIVE_WORDS.has(governingWord)) ||
    (preposition === 'to' && TRAVEL_WORDS.has(governingWord));
  // "at The Crown"
  const nameStart = tokens[prepositionIndex + 1].isCapitalized
    ? prepositionIndex + 1
    : startIndex;
  return isPlace ? tokens.slice(nameStart, findTownEnd(tokens, nameEnd)) : null;
}

/** "at central park", typed without capitals; "at the park" names none. */
function readLowercasePlace(tokens, prepositionIndex) {
  if (getWord(tokens, prepositionIndex) !== 'at') {
    return null;
  }
  const candidates = tokens.slice(prepositionIndex + 1, prepositionIndex + 4);
  const name = candidates.slice(
    0,
    candidates.findIndex(token => isPlaceType(token.word)) + 1,
  );
  const isPlace =
    name.length > 1 &&
    name.every(
      token =>
        isContentWord(token) &&
        !isNumber(token) &&
        !NON_PLACE_NAMES.has(token.word),
    );
  return isPlace ? name : null;
}

/** Returns the `{start, end}` offsets of each named place in `tokens`, whose times and addresses are masked. */
export function findNamedPlaces(tokens) {
  const spans = [];
  for (let index = 0; index < tokens.length; index++) {
    const name =
      PLACE_PREPOSITIONS.has(tokens[index].word) &&
      (readCapitalizedPlace(tokens, index) ??
        readLowercasePlace(tokens, index));
    if (name) {
      spans.push(getSpan(name));
      index += name.length;
    }
  }
  return spans;
}
