import { createClassifier } from './createClassifier';
import { openWordVectors } from './wordVectors';

/** Loads the bundled model. The `require` calls are inline so that startup does not evaluate them. */
export function loadFilingModel() {
  const wordVectors = openWordVectors(
    require('../../assets/classifier/wordVectors.json'),
  );
  const classifyWords = createClassifier(
    require('../../assets/classifier/weights.json'),
    wordVectors,
  );
  return { ...wordVectors, classifyWords, isKnownWord: () => true };
}
