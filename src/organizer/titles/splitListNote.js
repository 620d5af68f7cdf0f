import { NOTEBOOK_NAMES } from '../notebookNames';
import { PREFERRED_TITLE_LENGTH } from './splitTitle';

const LIST_TITLES_BY_VERB = [
  [/\b(?:buy|need|grab|get|order|pick up|out of)\b/i, 'Shopping list'],
  [/\bpack\b/i, 'Packing list'],
];

const LIST_LABEL = /^([^:,\n]+):\s/;

/** Names a list that was typed with one item a line. */
function findTypedListTitle({ content, listItems, notebook }) {
  const lines = content.split('\n');
  const firstItemIndex = lines.findIndex(line =>
    line.toLowerCase().endsWith(listItems[0].toLowerCase()),
  );
  if (firstItemIndex > 0) {
    return lines[0];
  }
  if (notebook === NOTEBOOK_NAMES.shopping) {
    return 'Shopping list';
  }
  const startsWithBullet = !/^[a-z]/i.test(content);
  return startsWithBullet ? 'Checklist' : undefined;
}

/** The card shows the items, so a long list is named instead of repeated. */
function findListTitle(note) {
  const { content, listItems, listName } = note;
  if (listItems.length === 0) {
    return undefined;
  }
  const label = listName ? `${listName} list` : LIST_LABEL.exec(content)?.[1];
  if (label) {
    return label;
  }
  if (content.split('\n').length >= Math.max(2, listItems.length)) {
    return findTypedListTitle(note);
  }
  if (listItems.length <= 2 || content.length <= PREFERRED_TITLE_LENGTH) {
    return undefined;
  }
  const [opening] = content.toLowerCase().split(listItems[0].toLowerCase());
  // A list that comes after the first sentence is not what the note is about.
  return /[.!?] /.test(opening)
    ? undefined
    : LIST_TITLES_BY_VERB.find(([verb]) => verb.test(opening))?.[1];
}

function getTextAfterList({ content, listItems }) {
  const lastItem = listItems[listItems.length - 1].toLowerCase();
  const offset = content.toLowerCase().lastIndexOf(lastItem);
  return offset === -1 ? '' : content.slice(offset + lastItem.length);
}

/** Returns a checklist's name as `head` and what follows its items as `tail`, or undefined if it needs no name. */
export function splitListNote(note) {
  const head = findListTitle(note);
  return head && { head, tail: note.listName ? '' : getTextAfterList(note) };
}
