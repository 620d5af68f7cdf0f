import { getAction } from '../wording/actions';

/** Tells whether `note` restates or adds to `title`; both come from `parseStatement`. */
export function isSameMatter(note, title) {
  return (
    title.terms.size > 0 &&
    note.terms.size === title.terms.size &&
    [...title.terms].every(term => note.terms.has(term)) &&
    note.isProhibition === title.isProhibition &&
    (!note.action ||
      !title.action ||
      note.words.some(word => getAction(word) === title.action))
  );
}
