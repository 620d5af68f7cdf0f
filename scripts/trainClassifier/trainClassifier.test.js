import { statSync } from 'node:fs';
import { BUILT_IN_NOTEBOOKS } from '../../src/constants/notebooks';
import { createClassifier } from '../../src/organizer/classifier/createClassifier';
import { loadFilingModel } from '../../src/organizer/classifier/loadFilingModel';
import { trainClassifier } from './trainClassifier';
import { WEIGHTS_PATH, WORD_VECTORS_PATH } from './trainingData';

function labelTexts(notebookId, texts) {
  const label = BUILT_IN_NOTEBOOKS.findIndex(({ id }) => id === notebookId);
  return texts.map(text => ({ words: text.split(' '), label }));
}

const wordVectors = loadFilingModel();
const trainingSet = {
  examples: [
    ...labelTexts('garden', ['prune the roses', 'plant tulips', 'daffodils']),
    ...labelTexts('car', ['check the brakes', 'new tires', 'engine oil']),
  ],
  keywords: labelTexts('car', ['clutch']),
  wordVectors,
};

test('training twice gives the same weights', () => {
  expect(trainClassifier(trainingSet)).toEqual(trainClassifier(trainingSet));
});

test.each([
  ['lilies', 'Garden'],
  ['gearbox', 'Car'],
])('the trained weights file the unseen word %j to %s', (word, expected) => {
  const { classifyWords } = createClassifier(
    trainClassifier(trainingSet),
    wordVectors,
  );

  expect(classifyWords([word]).notebook).toBe(expected);
});

test('the bundled model is at most 4 MB', () => {
  const byteCount =
    statSync(WEIGHTS_PATH).size + statSync(WORD_VECTORS_PATH).size;

  expect(byteCount).toBeLessThanOrEqual(4_000_000);
});
