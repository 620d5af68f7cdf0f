import seedrandom from 'seedrandom';
import { computeSoftmax } from '../../src/organizer/classifier/createClassifier';

const EPOCH_COUNT = 20;
const INITIAL_LEARNING_RATE = 0.25;

/** Limits the first steps of a weight, before it has a history of gradients. */
const ADAGRAD_DAMPING = 0.3;

/** Hiding inputs at random spreads the weight over all the evidence in a note. */
const DROPOUT_RATE = 0.25;

function shuffleSamples(samples, random) {
  return samples
    .map(sample => ({ sample, sortKey: random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ sample }) => sample);
}

function applyDropout(inputs, random) {
  return inputs
    .filter(() => random() >= DROPOUT_RATE)
    .map(({ index, value }) => ({ index, value: value / (1 - DROPOUT_RATE) }));
}

function computeScores(weights, inputs) {
  const scores = new Float64Array(weights[0].length);
  for (const { index, value } of inputs) {
    for (let label = 0; label < scores.length; label += 1) {
      scores[label] += value * weights[index][label];
    }
  }
  return scores;
}

/** AdaGrad takes large steps for a rare word, which few samples can teach. */
function updateRow(row, squaredGradientSums, errors, scale, learningRate) {
  for (let label = 0; label < row.length; label += 1) {
    const gradient = scale * errors[label];
    squaredGradientSums[label] += gradient * gradient;
    row[label] -=
      (learningRate * gradient) /
      Math.sqrt(ADAGRAD_DAMPING + squaredGradientSums[label]);
  }
}

/**
 * Fits softmax regression with AdaGrad; equal arguments give
 * equal weights. A sample is `{inputs: [{index, value}], label, importance}`.
 * Returns, for each input index, its weight for each label.
 */
export function trainSoftmax(samples, { inputCount, labelCount, seed }) {
  const random = seedrandom.alea(seed);
  const createMatrix = () =>
    Array.from({ length: inputCount }, () => new Float64Array(labelCount));
  const weights = createMatrix();
  const squaredGradientSums = createMatrix();

  function fitSample({ inputs, label, importance }, learningRate) {
    const keptInputs = applyDropout(inputs, random);
    const errors = computeSoftmax(computeScores(weights, keptInputs));
    errors[label] -= 1;
    for (const { index, value } of keptInputs) {
      updateRow(
        weights[index],
        squaredGradientSums[index],
        errors,
        importance * value,
        learningRate,
      );
    }
  }

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const sample of shuffleSamples(samples, random)) {
      fitSample(sample, learningRate);
    }
  }
  return weights;
}
