import { readFileSync, writeFileSync } from 'node:fs';
import { openWordVectors } from '../../src/organizer/classifier/wordVectors';
import { trainClassifier } from './trainClassifier';
import {
  WEIGHTS_PATH,
  WORD_VECTORS_PATH,
  readTrainingData,
} from './trainingData';

const examples = readTrainingData('examples');
const keywords = readTrainingData('keywords');
const wordVectors = openWordVectors(
  JSON.parse(readFileSync(WORD_VECTORS_PATH, 'utf8')),
);

const weights = trainClassifier({ examples, keywords, wordVectors });
writeFileSync(WEIGHTS_PATH, JSON.stringify(weights));
console.log(
  `Trained on ${examples.length} examples and ${keywords.length} keywords; wrote ${WEIGHTS_PATH}`,
);
