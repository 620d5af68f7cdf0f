import { stem } from 'porter2';
import { selectTopicWords } from '../wording/words';
import { extractFeatures } from './extractFeatures';
import { decodeWeight } from './quantization';
import { openRowTable } from './rowTable';
import { computeDotProduct } from './wordVectors';

/** The longest training examples; scores summed over more words are overconfident. */
const MAX_WORD_COUNT = 40;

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

  /** Returns the most probable `{notebook, probability}` for a note's lowercase `words`. */
  function classifyWords(allWords) {
    const words = allWords.slice(0, MAX_WORD_COUNT);
    const vector = wordVectors.embedWords(selectTopicWords(words));
    const rows = extractFeatures(words, findKeywordRow)
      .map(findFeatureRow)
      .filter(Boolean);
    const scores = weights.vectorWeights.map(
      (vectorWeights, index) =>
        computeDotProduct(vectorWeights, vector) +
        weights.featureScale *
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
    return (
      wordVectors.hasWord(word) ||
      findFeatureRow(`T${stem(word)}`) !== undefined
    );
  }

  return { classifyWords, isKnownWord };
}
