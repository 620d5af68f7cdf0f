import { capitalizeFirstLetter } from '../../utils/text';

const ADDITION = /^(?:add|also|buy|we need) (.+?)(?: to .*list| too)?\.?$/i;

/** Returns the items that `text` adds to an existing checklist. */
export function parseListAddition(text) {
  const items = ADDITION.exec(text)?.[1].split(/,? and |, /) ?? [];
  return items.map(capitalizeFirstLetter);
}
