import { scanText } from '../scanText';
import { findListItems } from './findListItems';

/** Returns the items that `text` adds to an existing checklist: "also lemons" gives `['Lemons']`. */
export function parseListAddition(text) {
  return findListItems(text, scanText(text).maskedTokens, { hasList: true });
}
