import { computeDotProduct } from '../classifier/wordVectors';
import { createListCache } from '../createListCache';
import { isTaskVerb } from '../wording/actions';
import { removeRequestWording } from '../wording/removeRequestWording';
import { selectTopicWords, splitWords, stemWords } from '../wording/words';

/** Bounds the first call, which reads up to 300 moved notes. */
const EXAMPLE_EXCERPT_LENGTH = 160;

/** The nearest example of a notebook counts most, and the next two corroborate it. */
const NEIGHBOR_WEIGHTS = [1, 0.5, 0.25];

/** Unrelated everyday notes reach about this cosine similarity. */
const BASELINE_VECTOR_SIMILARITY = 0.2;

function describeText(text, model) {
  const words = splitWords(
    removeRequestWording(text.slice(0, EXAMPLE_EXCERPT_LENGTH)),
  );
  const hasLeadingVerb = words.length > 1 && isTaskVerb(words[0]);
  const topicWords = selectTopicWords(words.slice(hasLeadingVerb ? 1 : 0));
  return {
    stems: [...new Set(stemWords(topicWords))],
    vector: model.embedWords(topicWords),
  };
}

/** Returns 0 for unrelated notes and 1 for notes with the same topic words. */
function computeSimilarity(left, right) {
  const sharedCount = left.stems.filter(stem =>
    right.stems.includes(stem),
  ).length;
  const wordSimilarity =
    sharedCount / (Math.sqrt(left.stems.length * right.stems.length) || 1);
  const vectorSimilarity =
    (computeDotProduct(left.vector, right.vector) -
      BASELINE_VECTOR_SIMILARITY) /
    (1 - BASELINE_VECTOR_SIMILARITY);
  return Math.max(wordSimilarity, vectorSimilarity);
}

function sumNearestSimilarities(similarities) {
  const nearest = [...similarities].sort((left, right) => right - left);
  return NEIGHBOR_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (nearest[index] ?? 0),
    0,
  );
}

/**
 * Returns `findNearestNotebook(text, filingExamples)`, which gives the
 * `{notebook, score}` whose moved notes are most like `text`.
 */
export function createFilingLearner(model) {
  const describeExamples = createListCache(text => describeText(text, model));

  return function findNearestNotebook(text, filingExamples) {
    const description = describeText(text, model);
    const examples = describeExamples(
      filingExamples.map(example => example.text),
    );
    const similaritiesByNotebook = new Map(
      filingExamples.map(({ notebook }) => [notebook, []]),
    );
    filingExamples.forEach(({ notebook }, index) =>
      similaritiesByNotebook
        .get(notebook)
        .push(computeSimilarity(description, examples[index])),
    );
    return [...similaritiesByNotebook]
      .map(([notebook, similarities]) => ({
        notebook,
        score: sumNearestSimilarities(similarities),
      }))
      .reduce((best, other) => (other.score > best.score ? other : best), {
        notebook: null,
        score: 0,
      });
  };
}
