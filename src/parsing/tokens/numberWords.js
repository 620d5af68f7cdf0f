import { createPhraseMatcher, parseWordList } from './wordLists';

function createNumberMap(wordsFromZero, wordsFromTwenty) {
  return new Map([
    ...parseWordList(wordsFromZero).map((word, index) => [word, index]),
    ...parseWordList(wordsFromTwenty).map((word, index) => [
      word,
      20 + 10 * index,
    ]),
  ]);
}

const CARDINALS = createNumberMap(
  `zero one two three four five six seven eight nine ten eleven twelve thirteen
   fourteen fifteen sixteen seventeen eighteen nineteen`,
  'twenty thirty forty fifty sixty seventy eighty ninety',
);
const ORDINALS = createNumberMap(
  `zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh
   twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`,
  'twentieth thirtieth',
);
const SCALES = [
  { word: 'million', factor: 1_000_000 },
  { word: 'thousand', factor: 1000 },
  { word: 'hundred', factor: 100 },
];
const SCALE_WORDS = new Set(SCALES.map(scale => scale.word));
const DECIMAL_NUMBER = /^\d{1,3}(?:\.\d+)?$/;

const matchMultiplierPhrase = createPhraseMatcher([
  [1, 'a'],
  [2, 'a couple, a couple of'],
]);

/** Matches the half in "two and a half". */
export const matchExtraHalf = createPhraseMatcher([
  [0.5, 'and a half, 1/2, ½'],
]);

function isDigitWord(token) {
  return CARDINALS.get(token?.word) < 10;
}

// Each reader returns `{value, endIndex, isOrdinal?}` with an exclusive `endIndex`, or null.

/** What precedes the scale in "a hundred", "1.5 million" or "two and a half thousand". */
function readMultiplier(tokens, index) {
  const phrase = matchMultiplierPhrase(tokens, index);
  const word = tokens[index]?.word;
  const value =
    phrase?.value ??
    CARDINALS.get(word) ??
    (DECIMAL_NUMBER.test(word) ? Number(word) : undefined);
  if (value === undefined) {
    return null;
  }
  const halfIndex = index + (phrase?.words.length ?? 1);
  const half = matchExtraHalf(tokens, halfIndex);
  const endIndex = halfIndex + (half?.words.length ?? 0);
  return SCALE_WORDS.has(tokens[endIndex]?.word)
    ? { value: value + (half?.value ?? 0), endIndex }
    : null;
}

function readBelowHundred(tokens, index) {
  const word = tokens[index]?.word;
  if (ORDINALS.has(word)) {
    return { value: ORDINALS.get(word), endIndex: index + 1, isOrdinal: true };
  }
  const multiplier = readMultiplier(tokens, index);
  if (multiplier || !CARDINALS.has(word)) {
    return multiplier;
  }
  const value = CARDINALS.get(word);
  const nextWord = tokens[index + 1]?.word;
  const ones = CARDINALS.get(nextWord) ?? ORDINALS.get(nextWord);
  return value >= 20 && ones > 0 && ones < 10
    ? {
        value: value + ones,
        endIndex: index + 2,
        isOrdinal: ORDINALS.has(nextWord),
      }
    : { value, endIndex: index + 1 };
}

/** Reads "<count> <scale> [and] [<remainder>]", where both parts use only smaller scales. */
function readInteger(tokens, index, scaleIndex = 0) {
  if (scaleIndex === SCALES.length) {
    return readBelowHundred(tokens, index);
  }
  const { word, factor } = SCALES[scaleIndex];
  const count = readInteger(tokens, index, scaleIndex + 1);
  if (!count || count.isOrdinal || tokens[count.endIndex]?.word !== word) {
    return count;
  }
  const value = Math.round(count.value * factor);
  const endIndex = count.endIndex + 1;
  // In "eight hundred five five five" the digits continue a phone number.
  if (isDigitWord(tokens[endIndex]) && isDigitWord(tokens[endIndex + 1])) {
    return { value, endIndex };
  }
  const remainderIndex =
    tokens[endIndex]?.word === 'and' ? endIndex + 1 : endIndex;
  const remainder = readInteger(tokens, remainderIndex, scaleIndex + 1);
  // "two hundred and three hundred" is two numbers.
  return remainder &&
    !remainder.isOrdinal &&
    tokens[remainder.endIndex]?.word !== word
    ? { value: value + remainder.value, endIndex: remainder.endIndex }
    : { value, endIndex };
}

function readFractionDigits(tokens, pointIndex) {
  let digits = '';
  if (tokens[pointIndex]?.word === 'point') {
    for (let index = pointIndex + 1; isDigitWord(tokens[index]); index++) {
      digits += CARDINALS.get(tokens[index].word);
    }
  }
  return digits;
}

function readNumber(tokens, index) {
  const integer = readInteger(tokens, index);
  if (!integer) {
    return null;
  }
  const { value, endIndex, isOrdinal } = integer;
  if (isOrdinal) {
    return { word: `${value}th`, endIndex };
  }
  const fraction = readFractionDigits(tokens, endIndex);
  return fraction
    ? { word: `${value}.${fraction}`, endIndex: endIndex + 1 + fraction.length }
    : { word: String(value), endIndex };
}

/**
 * Replaces each number in words with one token in digits, marked `isSpelled`.
 * Words that do not add up stay apart: "two thirty" is "2" and "30".
 */
export function joinNumberWords(tokens) {
  const joinedTokens = [];
  let index = 0;
  while (index < tokens.length) {
    const number = readNumber(tokens, index);
    if (number) {
      const { end } = tokens[number.endIndex - 1];
      joinedTokens.push({
        ...tokens[index],
        word: number.word,
        end,
        isSpelled: true,
      });
      index = number.endIndex;
    } else {
      joinedTokens.push(tokens[index]);
      index += 1;
    }
  }
  return joinedTokens;
}
