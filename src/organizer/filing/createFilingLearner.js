import { stem } from 'porter2';
import { groupBy } from '../../utils/collections';
import { computeDotProduct, normalizeVector } from '../classifier/wordVectors';
import { createListCache } from '../createListCache';
import { isTaskVerb } from '../wording/actions';
import { removeRequestWording } from '../wording/removeRequestWording';
import { selectTopicWords, splitWords } from '../wording/words';

/** Bounds the first call, which reads up to 300 moved notes. */
const EXAMPLE_EXCERPT_LENGTH = 160;

/** The nearest example of a notebook counts most, and the next two corroborate it. */
const NEIGHBOR_WEIGHTS = [1, 0.5, 0.25];

/** Each doubling of a notebook's examples makes a chance likeness more probable. */
const CHANCE_PENALTY = 0.03;

/** Among hundreds of notes, unrelated ones reach about this cosine similarity. */
const BASELINE_VECTOR_SIMILARITY = 0.35;

/** The verb is left out: moving "book the florist" says nothing about "book the dentist". */
function describeText(text, model) {
  const words = splitWords(
    removeRequestWording(text.slice(0, EXAMPLE_EXCERPT_LENGTH)),
  );
  const hasLeadingVerb = words.length > 1 && isTaskVerb(words[0]);
  const topicWords = selectTopicWords(words.slice(hasLeadingVerb ? 1 : 0));
  const raritiesByStem = new Map(
    topicWords.map(word => [stem(word), model.getRarity(word)]),
  );
  return {
    stems: [...raritiesByStem.keys()],
    stemWeights: normalizeVector([...raritiesByStem.values()]),
    vector: model.embedWords(topicWords),
  };
}

/** Averages shared words and shared meaning: 0 for unrelated notes, 1 for the same topic words. */
function computeSimilarity(left, right) {
  const wordSimilarity = computeDotProduct(
    right.stemWeights,
    right.stems.map(other => left.stemWeights[left.stems.indexOf(other)] ?? 0),
  );
  const vectorSimilarity =
    (computeDotProduct(left.vector, right.vector) -
      BASELINE_VECTOR_SIMILARITY) /
    (1 - BASELINE_VECTOR_SIMILARITY);
  return (wordSimilarity + Math.max(0, vectorSimilarity)) / 2;
}

function scoreNotebook(neighbors) {
  const nearest = [...neighbors].sort(
    (left, right) => right.similarity - left.similarity,
  );
  const similaritySum = computeDotProduct(
    nearest
      .slice(0, NEIGHBOR_WEIGHTS.length)
      .map(({ similarity }) => similarity),
    NEIGHBOR_WEIGHTS,
  );
  return {
    example: nearest[0].example,
    score: similaritySum - CHANCE_PENALTY * Math.log2(neighbors.length),
  };
}

/**
 * Returns `findNearestExample(text, filingExamples)`. It gives the `score` of the
 * notebook whose moved notes are most like `text`, and the nearest `example` in it.
 */
export function createFilingLearner(model) {
  const describeExamples = createListCache(text => describeText(text, model));

  return function findNearestExample(text, filingExamples) {
    const description = describeText(text, model);
    const neighbors = describeExamples(
      filingExamples.map(example => example.text),
    ).map((other, index) => ({
      example: filingExamples[index],
      similarity: computeSimilarity(description, other),
    }));
    // Groups keep the order of the examples, so the newest move wins a tie.
    return [...groupBy(neighbors, ({ example }) => example.notebook).values()]
      .map(scoreNotebook)
      .reduce((best, other) => (other.score > best.score ? other : best), {
        example: null,
        score: 0,
      });
  };
}
