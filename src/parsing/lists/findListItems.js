import { removeDuplicates } from '../removeDuplicates';
import { splitSentences } from '../tokens/tokenQueries';
import { findTypedItems } from './findTypedItems';
import { formatParts } from './splitItems';
import {
  readAfterthoughtItems,
  readBareItems,
  readNamedListItems,
  readTaskItems,
  readVerbItems,
} from './spokenLists';

// Bounds the rows that a paste creates.
const MAX_ITEM_COUNT = 100;

// "Buy cat food" is a to-do, not a list; once a list exists, one thing is enough.
const NEW_LIST_READERS = [
  { read: readNamedListItems, minCount: 1 },
  { read: readTaskItems, minCount: 3 },
  { read: readVerbItems, minCount: 2 },
  { read: readBareItems, minCount: 1 },
];
const ADDITION_READERS = [
  readNamedListItems,
  readVerbItems,
  readAfterthoughtItems,
  readBareItems,
].map(read => ({ read, minCount: 1 }));

function readSentenceItems(sentence, readers) {
  for (const { read, minCount } of readers) {
    const items = read(sentence);
    if (items.length >= minCount) {
      return items;
    }
  }
  return [];
}

function findSpokenItems(text, tokens, hasList) {
  let followsList = hasList;
  return splitSentences(tokens).flatMap(sentence => {
    const items = readSentenceItems(
      sentence,
      followsList ? ADDITION_READERS : NEW_LIST_READERS,
    );
    followsList = hasList || items.length > 0;
    return formatParts(text, items.slice(0, MAX_ITEM_COUNT));
  });
}

/**
 * Returns the checklist items of `text`, whose `tokens` have times masked.
 * `hasList` says that they extend an existing list.
 */
export function findListItems(text, tokens, { hasList = false } = {}) {
  const typedItems = findTypedItems(text);
  const items =
    typedItems.length > 0 ? typedItems : findSpokenItems(text, tokens, hasList);
  return removeDuplicates(items, item => item.toLowerCase()).slice(
    0,
    MAX_ITEM_COUNT,
  );
}
