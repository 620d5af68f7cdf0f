import { parseListAddition } from '../../parsing/lists/parseListAddition';
import { splitWords } from '../wording/words';
import { getTerm } from './terms';

/** "And butter too" continues a list only while the user is still dictating it. */
const CONTINUATION_WINDOW_MS = 10 * 60 * 1000;

const CONTINUATION =
  /^(?:oh,? )?(?:and|also|plus|add)\b|\b(?:too|as well)\W*$/i;
const SHOPPING_LIST_NAME = /\b(?:shopping|grocery|groceries)\b/i;

function hasName({ title, notebook = '' }, listName) {
  const description = `${title} ${notebook}`;
  if (SHOPPING_LIST_NAME.test(listName)) {
    return SHOPPING_LIST_NAME.test(description);
  }
  const terms = splitWords(description).map(getTerm);
  return splitWords(listName).every(word => terms.includes(getTerm(word)));
}

function isOpenList({ title, hasOpenList }) {
  return hasOpenList || /\b(?:list|groceries)$/i.test(title);
}

/** Returns the recent checklist that `note` adds items to, or undefined. */
export function findOpenList(note, recentNotes, capturedAt) {
  if (note.listName !== null) {
    return recentNotes.find(
      recentNote =>
        isOpenList(recentNote) && hasName(recentNote, note.listName),
    );
  }
  const [newestNote] = recentNotes;
  const continuesList =
    newestNote?.hasOpenList &&
    capturedAt - newestNote.updatedAt <= CONTINUATION_WINDOW_MS &&
    CONTINUATION.test(note.text) &&
    parseListAddition(note.text).length > 0;
  return continuesList ? newestNote : undefined;
}
