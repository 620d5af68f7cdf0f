import { BUILT_IN_NOTEBOOKS } from '../../src/constants/notebooks';
import {
  MAX_KEYWORD_WORD_COUNT,
  computeLengthFactor,
  extractFeatures,
  getKeywordKey,
} from '../../src/organizer/classifier/extractFeatures';
import {
  MAX_WEIGHT,
  encodeWeights,
  quantizeValue,
} from '../../src/organizer/classifier/quantization';
import {
  openRowTable,
  packRowTable,
} from '../../src/organizer/classifier/rowTable';
import { VECTOR_SIZE } from '../../src/organizer/classifier/wordVectors';
import { selectTopicWords, stemWords } from '../../src/organizer/wording/words';
import { trainSoftmax } from './trainSoftmax';

const SEED = 'saykeep';

/**
 * By feature kind (see `extractFeatures`): the input `value`, lower for noisier
 * kinds, and the `minCount` of samples that a feature needs to get weights.
 */
const FEATURE_KINDS = {
  T: { value: 1, minCount: 1 },
  N: { value: 0.8, minCount: 2 },
  F: { value: 0.4, minCount: 3 },
  B: { value: 0.6, minCount: 3 },
  K: { value: 0.5, minCount: 1 },
  L: { value: 0.25, minCount: 6 },
};

/** A bare keyword is less like a real note than an example is. */
const KEYWORD_IMPORTANCE = 0.8;

/** The score that one step of a stored weight stands for. */
const FEATURE_SCALE = 0.08;

/** Maps each keyword that only one notebook lists to that notebook's label. */
function buildKeywordTable(keywords) {
  const labelsByKey = new Map();
  for (const { words, label } of keywords) {
    if (words.length <= MAX_KEYWORD_WORD_COUNT) {
      const key = getKeywordKey(stemWords(words));
      labelsByKey.set(key, new Set(labelsByKey.get(key)).add(label));
    }
  }
  const entries = [...labelsByKey]
    .filter(([, labels]) => labels.size === 1)
    .map(([key, labels]) => [key, encodeWeights([...labels])]);
  return packRowTable(new Map(entries));
}

function selectFeatures(featureLists) {
  const counts = new Map();
  for (const feature of featureLists.flat()) {
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts.keys()].filter(
    feature => counts.get(feature) >= FEATURE_KINDS[feature[0]].minCount,
  );
}

/** Folds the feature's input value into its weights, so that the app only adds rows. */
function encodeFeatureRow(feature, weights) {
  const scale = FEATURE_KINDS[feature[0]].value / FEATURE_SCALE;
  return encodeWeights(
    Array.from(weights, weight => quantizeValue(weight * scale, MAX_WEIGHT)),
  );
}

function createSample(
  { words, features, label, importance },
  inputIndexes,
  wordVectors,
) {
  const vectorInputs = wordVectors
    .embedWords(selectTopicWords(words))
    .map((value, index) => ({ index, value }));
  const lengthFactor = computeLengthFactor(words);
  const featureInputs = features
    .filter(feature => inputIndexes.has(feature))
    .map(feature => ({
      index: inputIndexes.get(feature),
      value: FEATURE_KINDS[feature[0]].value * lengthFactor,
    }));
  return { inputs: [...vectorInputs, ...featureInputs], label, importance };
}

/** Trains on lists of `{words, label}`, and returns the weights that `createClassifier` opens. */
export function trainClassifier({ examples, keywords, wordVectors }) {
  const keywordTable = buildKeywordTable(keywords);
  const findKeywordRow = openRowTable(keywordTable);
  const notes = [
    ...examples.map(example => ({
      ...example,
      features: extractFeatures(example.words, findKeywordRow),
      importance: 1,
    })),
    // A keyword that matched itself would make keyword matches look infallible.
    ...keywords.map(keyword => ({
      ...keyword,
      features: extractFeatures(keyword.words, () => undefined),
      importance: KEYWORD_IMPORTANCE,
    })),
  ];

  // The components of the note's vector are the first inputs; features follow.
  const inputIndexes = new Map(
    selectFeatures(notes.map(({ features }) => features)).map(
      (feature, index) => [feature, VECTOR_SIZE + index],
    ),
  );
  const samples = notes.map(note =>
    createSample(note, inputIndexes, wordVectors),
  );
  const weights = trainSoftmax(samples, {
    inputCount: VECTOR_SIZE + inputIndexes.size,
    labelCount: BUILT_IN_NOTEBOOKS.length,
    seed: SEED,
  });

  const featureRows = [...inputIndexes].map(([feature, index]) => [
    feature,
    encodeFeatureRow(feature, weights[index]),
  ]);
  return {
    notebooks: BUILT_IN_NOTEBOOKS.map(({ name }) => name),
    vectorWeights: BUILT_IN_NOTEBOOKS.map((notebook, label) =>
      weights.slice(0, VECTOR_SIZE).map(row => Number(row[label].toFixed(2))),
    ),
    featureScale: FEATURE_SCALE,
    features: packRowTable(new Map(featureRows)),
    keywords: keywordTable,
  };
}
