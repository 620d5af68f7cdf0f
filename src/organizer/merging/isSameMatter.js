import { createWordSet } from '../../parsing/tokens/wordLists';
import { getAction, isContactVerb } from '../wording/actions';
import { hasConflict } from './conflicts';
import { BROAD_TERMS, OPTIONAL_TERMS, getTerm } from './terms';

/** Pairs of actions that usually describe one task: calling the dentist books the dentist. */
const RELATED_ACTIONS = createWordSet(`
  acquire+collect acquire+arrange acquire+find arrange+call arrange+find
  arrange+move arrange+prepare ask+call ask+message call+message message+send
  repair+replace prepare+write complete+write complete+prepare complete+send
  complete+clean complete+read complete+repair complete+arrange complete+renew
  complete+pay complete+view drop+send drop+take drop+return`);

/** Actions on a piece of work that has many steps. */
const PROJECT_ACTIONS = createWordSet('prepare write complete');

/** Actions that a title with no verb can imply: "Dentist", "Printer ink". */
const IMPLIED_ACTIONS = createWordSet('acquire arrange complete move pay view');

const LIGHT_VERBS = createWordSet('do get go make need put take');
const DEFINITE_WORDS = createWordSet('the that those my our');

function isOptional(term) {
  return OPTIONAL_TERMS.has(term);
}

function isNumeric(term) {
  return /^\d/.test(term);
}

function includesTerms(statement, terms) {
  return terms.every(
    term => statement.terms.includes(term) || isOptional(term),
  );
}

export function countSharedTerms(note, title) {
  return title.terms.filter(term => note.terms.includes(term)).length;
}

/** The last term of a phrase names the thing, and the others describe it. */
function getHeadTerms(phrase) {
  return phrase
    .map(({ term }) => term)
    .filter(term => !isOptional(term))
    .slice(-1);
}

/** With two terms shared, descriptions may go: "Ann's gift" for "a birthday gift for Ann". */
function namesSubject(note, title) {
  return (
    includesTerms(note, title.terms) ||
    (countSharedTerms(note, title) > 1 &&
      includesTerms(note, title.phrases.flatMap(getHeadTerms)) &&
      includesTerms(note, title.terms.filter(isNumeric)))
  );
}

function addsNothing(note, title) {
  return includesTerms(
    title,
    note.mainTerms.filter(term => !isNumeric(term)),
  );
}

function startsWithSubject(note, title) {
  return note.phrases[0].some(({ term }) => title.terms.includes(term));
}

function areActionsRelated(left, right) {
  return (
    RELATED_ACTIONS.has(`${left}+${right}`) ||
    RELATED_ACTIONS.has(`${right}+${left}`)
  );
}

/** "Grab some tea on the way home" for "Buy tea". */
function restatesTask(note, title) {
  if (!title.action || !startsWithSubject(note, title)) {
    return false;
  }
  if (note.action === title.action) {
    return true;
  }
  const namesAction = note.action
    ? areActionsRelated(note.action, title.action)
    : note.words.some(word => getAction(word) === title.action);
  return namesAction && (title.terms.length > 1 || addsNothing(note, title));
}

/** "Take the dog for a walk" for "Walk the dog", but not "feed the cat and walk the dog". */
function repeatsVerbLater(note, title) {
  if (!title.action || LIGHT_VERBS.has(title.words[0])) {
    return false;
  }
  const verbTerm = getTerm(title.words[0]);
  const verbIndex = note.words.findIndex(word => getTerm(word) === verbTerm);
  return (
    verbIndex > 0 &&
    (!note.action ||
      note.words[verbIndex - 1] === 'to' ||
      startsWithSubject(note, title) ||
      note.phrases[0][0].term === verbTerm)
  );
}

/** "The plumber can come on Friday" for "Call the plumber". */
function remarksOnSubject(note, title) {
  if (note.action) {
    return false;
  }
  if (title.terms.length > 1) {
    return countSharedTerms(note, title) > 1;
  }
  return (
    !BROAD_TERMS.has(title.terms[0]) &&
    startsWithSubject(note, title) &&
    (DEFINITE_WORDS.has(note.words[0]) || addsNothing(note, title))
  );
}

/** "Move the dentist to Friday" for "Dentist appointment". */
function actsOnSubject(note, title) {
  return (
    !title.action &&
    (title.terms.length > 1 || IMPLIED_ACTIONS.has(note.action)) &&
    addsNothing(note, title)
  );
}

/** "Put a chart in the budget report" for "Write the budget report". */
function addsProjectStep(note, title) {
  return (
    PROJECT_ACTIONS.has(title.action) &&
    title.terms.length > 1 &&
    !startsWithSubject(note, title)
  );
}

/** "Send the contract" for "Send the signed contract to Omar". */
function abbreviatesTask(note, title) {
  // The object of "call" or "ask" is only a person, who has many matters.
  if (
    !title.action ||
    note.action !== title.action ||
    isContactVerb(title.words[0])
  ) {
    return false;
  }
  const [object] = title.phrases;
  const refersBack = title.action !== 'acquire' && note.words[1] === 'the';
  const requiredTerms = refersBack
    ? getHeadTerms(object)
    : object.map(({ term }) => term);
  return (
    startsWithSubject(note, title) &&
    includesTerms(note, requiredTerms) &&
    includesTerms(title, note.mainTerms)
  );
}

const RULES_FOR_A_SHARED_SUBJECT = [
  restatesTask,
  repeatsVerbLater,
  remarksOnSubject,
  actsOnSubject,
  addsProjectStep,
];

/** Tells whether `note` restates or adds to `title`; both come from `parseStatement`. */
export function isSameMatter(note, title) {
  if (countSharedTerms(note, title) === 0 || hasConflict(note, title)) {
    return false;
  }
  return namesSubject(note, title)
    ? RULES_FOR_A_SHARED_SUBJECT.some(matchesRule => matchesRule(note, title))
    : abbreviatesTask(note, title);
}
