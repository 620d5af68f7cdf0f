import { parseListAddition } from '../../parsing/lists/parseListAddition';
import { NOTEBOOK_NAMES } from '../notebookNames';
import { splitWords } from '../wording/words';
import { getTerm } from './terms';

/** "And butter too" continues a list only while the user is still dictating it. */
const CONTINUATION_WINDOW_MS = 10 * 60 * 1000;

const CONTINUATION =
  /^(?:oh,? )?(?:and|also|plus|add)\b|\b(?:too|as well)\W*$/i;
const LIST_TITLE = /^(?:\w+ ){0,2}(?:list|groceries)$/i;
const SHOPPING_LIST_NAME = /\b(?:shopping|grocery|groceries)\b/i;

function hasName({ title, notebook = '' }, listName) {
  const description = `${title} ${notebook}`;
  if (SHOPPING_LIST_NAME.test(listName)) {
    return SHOPPING_LIST_NAME.test(description);
  }
  const terms = splitWords(description).map(getTerm);
  return splitWords(listName).every(word => terms.includes(getTerm(word)));
}

function findNamedList(recentNotes, listName) {
  return recentNotes.find(
    recentNote =>
      (recentNote.hasOpenList || LIST_TITLE.test(recentNote.title)) &&
      hasName(recentNote, listName),
  );
}

function continuesList(note, recentNote, capturedAt) {
  return (
    capturedAt - recentNote.updatedAt <= CONTINUATION_WINDOW_MS &&
    (note.listName === '' || CONTINUATION.test(note.text)) &&
    parseListAddition(note.text).length > 0
  );
}

/** Returns the recent checklist that `note` adds items to, or undefined. */
export function findOpenList(note, recentNotes, capturedAt) {
  if (note.listName) {
    return findNamedList(recentNotes, note.listName);
  }
  // Once another note has come between them, the topic must agree too.
  const latestList = recentNotes.find(
    (recentNote, index) =>
      recentNote.hasOpenList &&
      (index === 0 || recentNote.notebook === note.notebook),
  );
  if (latestList && continuesList(note, latestList, capturedAt)) {
    return latestList;
  }
  // "Add tea to the list" means the shopping list, and "add ironing to my list" does not.
  return note.listName === '' && note.notebook === NOTEBOOK_NAMES.shopping
    ? findNamedList(recentNotes, 'shopping')
    : undefined;
}
