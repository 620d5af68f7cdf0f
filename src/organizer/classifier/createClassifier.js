import { stem } from 'porter2';
import { createWordMap } from '../../parsing/tokens/wordLists';
import { selectTopicWords } from '../wording/words';
import { correctSpelling } from './correctSpelling';
import { computeLengthFactor, extractFeatures } from './extractFeatures';
import { decodeWeight } from './quantization';
import { openRowTable } from './rowTable';
import { computeDotProduct } from './wordVectors';

/** The longest training examples; scores summed over more words are overconfident. */
const MAX_WORD_COUNT = 40;

/**
 * Corrects for notebooks whose share of real notes differs from their share of the examples.
 * Expenses is lowest because a note with an amount never reaches the classifier.
 */
const LOG_PRIORS = createWordMap([
  [0.4, 'Shopping Home Calls Errands Health Tech Events'],
  [-0.4, 'Reading Ideas Journal Music Watchlist Hobbies Kids'],
  [-1, 'Expenses'],
]);

export function computeSoftmax(scores) {
  const maxScore = Math.max(...scores);
  const exponentials = scores.map(score => Math.exp(score - maxScore));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map(value => value / total);
}

/** Opens the trained `weights` of the softmax classifier over built-in notebooks. */
export function createClassifier(weights, wordVectors) {
  const findFeatureRow = openRowTable(weights.features);
  const findKeywordRow = openRowTable(weights.keywords);

  const isTrainedWord = word => findFeatureRow(`T${stem(word)}`) !== undefined;
  const isInVocabulary = word =>
    wordVectors.hasWord(word) || isTrainedWord(word);

  function normalizeWord(word) {
    return isInVocabulary(word) || word.includes("'")
      ? word
      : correctSpelling(
          word,
          edit => wordVectors.hasWord(edit) && isTrainedWord(edit),
        );
  }

  /** Returns the most probable `{notebook, probability}` for a note's lowercase `words`. */
  function classifyWords(allWords) {
    const words = allWords.slice(0, MAX_WORD_COUNT).map(normalizeWord);
    const vector = wordVectors.embedWords(selectTopicWords(words));
    const rows = extractFeatures(words, findKeywordRow)
      .map(findFeatureRow)
      .filter(Boolean);
    const featureScale = weights.featureScale * computeLengthFactor(words);
    const scores = weights.vectorWeights.map(
      (vectorWeights, index) =>
        (LOG_PRIORS.get(weights.notebooks[index]) ?? 0) +
        computeDotProduct(vectorWeights, vector) +
        featureScale *
          rows.reduce((sum, row) => sum + decodeWeight(row, index), 0),
    );
    const probabilities = computeSoftmax(scores);
    const probability = Math.max(...probabilities);
    return {
      notebook: weights.notebooks[probabilities.indexOf(probability)],
      probability,
    };
  }

  function isKnownWord(word) {
    return isInVocabulary(normalizeWord(word));
  }

  return { classifyWords, isKnownWord };
}
