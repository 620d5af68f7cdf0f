import { createClassifier } from './createClassifier';
import { openWordVectors } from './wordVectors';

/**
 * Loads the bundled word vectors and classifier as one object. The
 * `require` calls are inline so that startup does not evaluate the assets.
 */
export function loadFilingModel() {
  const wordVectors = openWordVectors(
    require('../../assets/classifier/wordVectors.json'),
  );
  const classifier = createClassifier(
    require('../../assets/classifier/weights.json'),
    wordVectors,
  );
  return { ...wordVectors, ...classifier };
}
