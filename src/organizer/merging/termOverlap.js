import { OPTIONAL_TERMS } from './terms';

// `note`, `title` and `statement` are results of `parseStatement`.

function isOptional(term) {
  return OPTIONAL_TERMS.has(term);
}

function isNumeric(term) {
  return /^\d/.test(term);
}

/** Tells whether `statement` has all of `terms` that are not optional. */
export function includesTerms(statement, terms) {
  return terms.every(
    term =>
      statement.terms.includes(term) ||
      statement.verbTerm === term ||
      isOptional(term),
  );
}

export function countSharedTerms(note, title) {
  return title.terms.filter(term => note.terms.includes(term)).length;
}

/** The last term of a phrase names the thing, and the others describe it. */
export function getHeadTerms(phrase) {
  return phrase
    .map(({ term }) => term)
    .filter(term => !isOptional(term))
    .slice(-1);
}

/** With two terms shared, descriptions may go: "Ann's gift" for "a birthday gift for Ann". */
export function namesSubject(note, title) {
  // With no verb or no other term, an optional noun is the subject: "Cat checkup".
  if (
    title.terms.some(isOptional) &&
    (!title.action || title.terms.every(isOptional))
  ) {
    return countSharedTerms(note, title) === title.terms.length;
  }
  return (
    includesTerms(note, title.terms) ||
    (countSharedTerms(note, title) > 1 &&
      includesTerms(note, title.phrases.flatMap(getHeadTerms)) &&
      includesTerms(note, title.terms.filter(isNumeric)))
  );
}

/** Tells whether the first clause of `note` names nothing beyond `title`, numbers aside. */
export function addsNothing(note, title) {
  return includesTerms(
    title,
    note.mainTerms.filter(term => !isNumeric(term)),
  );
}

/** Tells whether the subject of `title` is the first thing that `note` names. */
export function startsWithSubject(note, title) {
  return note.phrases[0].some(({ term }) => title.terms.includes(term));
}
