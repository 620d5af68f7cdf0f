import { TASK_VERBS } from '../intent/taskWording';
import { WEEKDAYS } from '../times/calendarWords';
import {
  getSpan,
  getWord,
  isContentWord,
  isNumber,
  isPluralNoun,
} from '../tokens/tokenQueries';
import { CLOCK_SUFFIXES, UNIT_WORDS } from '../tokens/vocabulary';
import {
  AMBIGUOUS_STREET_TYPES,
  COMPASS_POINTS,
  STREET_TYPES,
} from './placeWords';
import { findTownEnd } from './properNames';

const HOUSE_NUMBER = /^\d{1,5}$/;
const ZIP_CODE = /^\d{5}(?:-\d{4})?$/;
// "Martin Luther King Jr"
const MAX_STREET_NAME_TOKENS = 4;

function isStreetNameWord(token) {
  if (
    !isContentWord(token) ||
    CLOCK_SUFFIXES.has(token.word) ||
    WEEKDAYS.has(token.word)
  ) {
    return false;
  }
  if (isNumber(token)) {
    return token.word.endsWith('th');
  }
  return (
    token.isCapitalized ||
    !(
      UNIT_WORDS.has(token.word) ||
      TASK_VERBS.has(token.word) ||
      isPluralNoun(token)
    )
  );
}

function isStreetType(token, previous) {
  return (
    STREET_TYPES.has(token?.word) ||
    (AMBIGUOUS_STREET_TYPES.has(token?.word) && previous.isCapitalized)
  );
}

/** Skips the letter of "221B" and the direction of "40 W. Elm". */
function findStreetNameStart(tokens, numberIndex) {
  const suffix = tokens[numberIndex + 1];
  const hasLetter = suffix?.isAttached && /^[a-d]$/.test(suffix.word);
  const index = numberIndex + (hasLetter ? 2 : 1);
  const hasDirection =
    COMPASS_POINTS.has(getWord(tokens, index)) &&
    getWord(tokens, index + 1) === '.';
  return hasDirection ? index + 2 : index;
}

/** Returns the index after the last street type of the name at `startIndex` ("Notting Hill Road"), or null. */
function findStreetEnd(tokens, startIndex) {
  let endIndex = null;
  for (
    let index = startIndex;
    index < startIndex + MAX_STREET_NAME_TOKENS &&
    isStreetNameWord(tokens[index]);
    index++
  ) {
    if (tokens[index].word === 'broadway') {
      endIndex = index + 1;
    }
    if (isStreetType(tokens[index + 1], tokens[index])) {
      endIndex = index + 2;
    }
  }
  return endIndex;
}

/** Extends a street over "NW, Washington, DC 20500". */
function findAddressEnd(tokens, streetEnd) {
  const quadrantEnd = COMPASS_POINTS.has(getWord(tokens, streetEnd))
    ? streetEnd + 1
    : streetEnd;
  const regionEnd = findTownEnd(tokens, findTownEnd(tokens, quadrantEnd));
  return ZIP_CODE.test(getWord(tokens, regionEnd)) ? regionEnd + 1 : regionEnd;
}

/** Returns the `{start, end}` offsets of each street address in `tokens`. */
export function findAddresses(tokens) {
  const spans = [];
  for (let index = 0; index < tokens.length; index++) {
    const streetEnd =
      HOUSE_NUMBER.test(tokens[index].word) &&
      findStreetEnd(tokens, findStreetNameStart(tokens, index));
    if (streetEnd) {
      const endIndex = findAddressEnd(tokens, streetEnd);
      spans.push(getSpan(tokens.slice(index, endIndex)));
      index = endIndex - 1;
    }
  }
  return spans;
}
