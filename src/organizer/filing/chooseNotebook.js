import { INBOX_NOTEBOOK_NAME } from '../../constants/notebooks';
import { splitWords } from '../wording/words';

const MIN_FILING_PROBABILITY = 0.4;

/** Returns the name of the notebook for a note from `analyzeNote`. */
export function chooseNotebook(note, model) {
  if (note.money.length > 0) {
    return 'Expenses';
  }
  const words = splitWords(note.content);
  if (words[0] === 'buy') {
    return 'Shopping';
  }
  const [{ notebook, probability }] = model.classifyWords(words);
  return probability >= MIN_FILING_PROBABILITY ? notebook : INBOX_NOTEBOOK_NAME;
}
