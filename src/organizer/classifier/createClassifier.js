import { selectTopicWords } from '../wording/words';
import { extractFeatures } from './extractFeatures';
import { decodeWeight } from './quantization';
import { openRowTable } from './rowTable';
import { computeDotProduct } from './wordVectors';

export function computeSoftmax(scores) {
  const maxScore = Math.max(...scores);
  const exponentials = scores.map(score => Math.exp(score - maxScore));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map(value => value / total);
}

/** Returns `classifyWords(words)`, which ranks the built-in notebooks as `{notebook, probability}`. */
export function createClassifier(weights, wordVectors) {
  const findFeatureRow = openRowTable(weights.features);

  return function classifyWords(words) {
    const vector = wordVectors.embedWords(selectTopicWords(words));
    const rows = extractFeatures(words).map(findFeatureRow).filter(Boolean);
    const scores = weights.vectorWeights.map(
      (vectorWeights, index) =>
        computeDotProduct(vectorWeights, vector) +
        weights.featureScale *
          rows.reduce((sum, row) => sum + decodeWeight(row, index), 0),
    );
    return computeSoftmax(scores)
      .map((probability, index) => ({
        notebook: weights.notebooks[index],
        probability,
      }))
      .sort((left, right) => right.probability - left.probability);
  };
}
