import { selectTopicWords, stemWords } from '../wording/words';

export const MAX_KEYWORD_WORD_COUNT = 3;

/** The stemmer removes these, though "parking" is no park and a presentation no present. */
const NOUN_SUFFIX = /(?:ing|ation|ant|ment)s?$/;

const TYPICAL_TOPIC_WORD_COUNT = 2.5;

/** Between summing the evidence of a note's words (0) and averaging it (1). */
const LENGTH_EXPONENT = 0.35;

/** Returns how much each feature of `words` counts: more in a terse note, and less in a long one. */
export function computeLengthFactor(words) {
  const topicWordCount = Math.max(1, selectTopicWords(words).length);
  return (TYPICAL_TOPIC_WORD_COUNT / topicWordCount) ** LENGTH_EXPONENT;
}

/** Returns the key of a phrase in the keyword table. */
export function getKeywordKey(stems) {
  return stems.join('_');
}

function findLongestKeyword(stems, findKeywordRow) {
  for (let length = stems.length; length > 0; length -= 1) {
    const row = findKeywordRow(getKeywordKey(stems.slice(0, length)));
    if (row !== undefined) {
      return { row, length };
    }
  }
  return { row: undefined, length: 1 };
}

/** The longest match wins, so that "cat litter" does not also count as "cat". */
function matchKeywords(stems, findKeywordRow) {
  const matches = [];
  let index = 0;
  while (index < stems.length) {
    const { row, length } = findLongestKeyword(
      stems.slice(index, index + MAX_KEYWORD_WORD_COUNT),
      findKeywordRow,
    );
    if (row !== undefined) {
      matches.push(length > 1 ? `${row}+` : row);
    }
    index += length;
  }
  return matches;
}

/** Letter trigrams let a misspelled or compound word share evidence with known words. */
function listTrigrams(word) {
  const padded = `<${word}>`;
  return word.split('').map((letter, index) => padded.slice(index, index + 3));
}

/**
 * Returns the distinct features of a note's lowercase `words`. The first
 * character of a feature gives its kind: T, topic word's stem; N, derived noun;
 * F, any other word; B, bigram;
 * K, a keyword of a notebook; L, letter trigram.
 */
export function extractFeatures(words, findKeywordRow) {
  const stems = stemWords(words.map(word => word.replace(/^\d+$/, '0')));
  const topicWords = selectTopicWords(words);
  const features = [
    ...stemWords(topicWords).map(stem => `T${stem}`),
    ...topicWords
      .filter(word => NOUN_SUFFIX.test(word))
      .map(word => `N${word.replace(/s$/, '')}`),
    ...words
      .filter(word => !topicWords.includes(word))
      .map(word => `F${word.replace(/\d+/, '0')}`),
    ...stems.map((stem, index) => `B${stems[index - 1] ?? ''}_${stem}`),
    ...matchKeywords(stems, findKeywordRow).map(match => `K${match}`),
    ...topicWords.flatMap(listTrigrams).map(trigram => `L${trigram}`),
  ];
  return [...new Set(features)];
}
