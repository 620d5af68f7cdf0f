import { NOTEBOOK_NAMES } from '../notebookNames';
import { selectTopicWords, splitWords, stemWords } from '../wording/words';
import { createFilingLearner } from './createFilingLearner';

/** Below this probability the classifier is wrong more often than right. */
const MIN_FILING_PROBABILITY = 0.4;

/** The score that moved notes need to file a note that the classifier is unsure of. */
const MIN_LEARNED_SCORE = 0.45;

/** What they need on top of that to overrule a classifier that is certain. */
const OVERRULE_MARGIN = 0.2;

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

function predictNotebook(note, words, model) {
  if (note.money.length > 0) {
    return { notebook: NOTEBOOK_NAMES.expenses, probability: 1 };
  }
  return model.classifyWords(words)[0];
}

/** Returns `chooseNotebook(note, notebookNames, filingExamples)`, for a note from `analyzeNote`. */
export function createNotebookChooser(model) {
  const findNearestNotebook = createFilingLearner(model);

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
    const { notebook, probability } = predictNotebook(note, words, model);
    const learned = findNearestNotebook(
      note.content,
      filingExamples.filter(example =>
        notebookNames.includes(example.notebook),
      ),
    );
    if (learned.score >= MIN_LEARNED_SCORE + OVERRULE_MARGIN * probability) {
      return learned.notebook;
    }
    return probability >= MIN_FILING_PROBABILITY
      ? notebook
      : NOTEBOOK_NAMES.inbox;
  };
}
