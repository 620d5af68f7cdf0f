import { NOTEBOOK_NAMES } from '../notebookNames';
import { splitTitle } from '../titles/splitTitle';
import { selectTopicWords, splitWords, stemWords } from '../wording/words';
import { createFilingLearner } from './createFilingLearner';

/** Below this probability the classifier is wrong about as often as right. */
const MIN_FILING_PROBABILITY = 0.48;

/** The score that moved notes need to file a note that the classifier is unsure of. */
const MIN_LEARNED_SCORE = 0.22;

/** What they need on top of that to overrule a classifier that is certain. */
const OVERRULE_MARGIN = 0.2;

/** At this score a moved note has the same topic words as the new one. */
const SAME_TOPIC_SCORE = 0.9;

const BUILT_IN_NAMES = new Set(Object.values(NOTEBOOK_NAMES));

/** Returns the user's own notebook with the longest name among `words`, if any. */
function findMentionedNotebook(words, notebookNames) {
  const joinStems = phrase => ` ${stemWords(phrase).join(' ')} `;
  const noteStems = joinStems(words);
  return notebookNames
    .filter(name => !BUILT_IN_NAMES.has(name))
    .filter(name => selectTopicWords(splitWords(name)).length > 0)
    .sort((left, right) => right.length - left.length)
    .find(name => noteStems.includes(joinStems(splitWords(name))));
}

/** The opening clause decides when it names a topic more clearly than the whole note does. */
function classifyNote(note, words, model) {
  const whole = model.classifyWords(words);
  const { head, tail } = splitTitle(note.content);
  if (tail === '') {
    return whole;
  }
  const opening = model.classifyWords(splitWords(head));
  const namesTopic = ![NOTEBOOK_NAMES.inbox, NOTEBOOK_NAMES.calls].includes(
    opening.notebook,
  );
  return namesTopic && opening.probability > whole.probability
    ? opening
    : whole;
}

function predictNotebook(note, words, model) {
  if (note.isMoneyNote) {
    return { notebook: NOTEBOOK_NAMES.expenses, probability: 1 };
  }
  const { notebook, probability } = classifyNote(note, words, model);
  const isConfident =
    probability >= MIN_FILING_PROBABILITY && selectTopicWords(words).length > 0;
  return {
    notebook: isConfident ? notebook : NOTEBOOK_NAMES.inbox,
    probability,
  };
}

/**
 * A move to a built-in notebook corrects one mistake of the classifier, so it
 * overrules a confident prediction only where the same mistake recurs.
 */
function followsExample({ example, score }, prediction, model) {
  if (score < MIN_LEARNED_SCORE + OVERRULE_MARGIN * prediction.probability) {
    return false;
  }
  return (
    !BUILT_IN_NAMES.has(example.notebook) ||
    score >= SAME_TOPIC_SCORE ||
    prediction.notebook === NOTEBOOK_NAMES.inbox ||
    prediction.notebook ===
      model.classifyWords(splitWords(example.text)).notebook
  );
}

/** Returns `chooseNotebook(note, notebookNames, filingExamples)`, for a note from `analyzeNote`. */
export function createNotebookChooser(model) {
  const findNearestExample = createFilingLearner(model);

  return function chooseNotebook(note, notebookNames, filingExamples) {
    const words = splitWords(note.content);
    const namedNotebook =
      note.requestedNotebook ?? findMentionedNotebook(words, notebookNames);
    if (namedNotebook) {
      return namedNotebook;
    }
    if (note.isForeign) {
      return NOTEBOOK_NAMES.inbox;
    }
    const prediction = predictNotebook(note, words, model);
    const nearest = findNearestExample(
      note.content,
      filingExamples.filter(({ notebook }) => notebookNames.includes(notebook)),
    );
    return followsExample(nearest, prediction, model)
      ? nearest.example.notebook
      : prediction.notebook;
  };
}
