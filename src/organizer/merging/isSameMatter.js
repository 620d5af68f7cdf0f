import { createWordSet } from '../../parsing/tokens/wordLists';
import { getAction, isContactVerb } from '../wording/actions';
import { isFiniteVerb } from '../wording/grammarWords';
import { hasConflict } from './conflicts';
import {
  addsNothing,
  countSharedTerms,
  getHeadTerms,
  includesTerms,
  namesSubject,
  startsWithSubject,
} from './termOverlap';
import { BROAD_TERMS, getTerm } from './terms';

/** Pairs of actions that usually describe one task: calling the dentist books the dentist. */
const RELATED_ACTIONS = createWordSet(`
  acquire+collect acquire+arrange acquire+search acquire+replace acquire+renew
  arrange+call arrange+search arrange+move arrange+prepare ask+call ask+message
  call+message message+send repair+replace prepare+write pay+move pay+send
  drop+send drop+take drop+return complete+write complete+prepare complete+send
  complete+clean complete+read complete+arrange`);

/** Verbs too general to contradict a task: "put the desk on eBay" is still selling it. */
const VAGUE_ACTIONS = createWordSet('add bring complete give go put set take');

/** Actions on a piece of work that has many steps. */
const PROJECT_ACTIONS = createWordSet('prepare write complete');

/** Actions that a title with no verb can imply: "Dentist", "Printer ink". */
const IMPLIED_ACTIONS = createWordSet('acquire arrange complete move pay view');

const LIGHT_VERBS = createWordSet('do get go make need put take');
const DEFINITE_WORDS = createWordSet('the that those my our');

function areActionsRelated(note, title) {
  return (
    RELATED_ACTIONS.has(`${note.action}+${title.action}`) ||
    RELATED_ACTIONS.has(`${title.action}+${note.action}`)
  );
}

/** Taking vitamins is not buying them, and taking Ivy to school is not collecting her. */
function hasVagueAction(note, title) {
  return (
    VAGUE_ACTIONS.has(note.action) &&
    !['acquire', 'collect', 'cancel'].includes(title.action)
  );
}

function hasSpecificSubject(title) {
  const isPersonName =
    isContactVerb(title.words[0]) && !DEFINITE_WORDS.has(title.words[1]);
  return (
    title.terms.length > 1 || !(BROAD_TERMS.has(title.terms[0]) || isPersonName)
  );
}

/** "Grab some tea on the way home" for "Buy tea". */
function restatesTask(note, title) {
  if (!title.action || !startsWithSubject(note, title)) {
    return false;
  }
  const collectsPurchase =
    title.action === 'acquire' && note.action === 'collect';
  if (note.action === title.action || collectsPurchase) {
    return true;
  }
  const namesAction = note.action
    ? areActionsRelated(note, title)
    : note.words.some(word => getAction(word) === title.action);
  return namesAction && (title.terms.length > 1 || addsNothing(note, title));
}

/** "Put the old desk on eBay" for "Sell the old desk". */
function paraphrasesTask(note, title) {
  return (
    hasVagueAction(note, title) &&
    title.terms.every(
      term => note.mainTerms.includes(term) || !note.terms.includes(term),
    ) &&
    hasSpecificSubject(title) &&
    (countSharedTerms(note, title) > 1 ||
      (title.action !== undefined && startsWithSubject(note, title)))
  );
}

/** "Take the dog for a walk" for "Walk the dog", but not "feed the cat and walk the dog". */
function repeatsVerbLater(note, title) {
  if (!title.action || LIGHT_VERBS.has(title.words[0])) {
    return false;
  }
  const verbIndex = note.words.findIndex(
    word => getTerm(word) === title.verbTerm,
  );
  return (
    verbIndex > 0 &&
    (!note.action ||
      note.words[verbIndex - 1] === 'to' ||
      startsWithSubject(note, title) ||
      note.phrases[0][0].term === title.verbTerm)
  );
}

/** "The plumber can come on Friday" for "Call the plumber". */
function remarksOnSubject(note, title) {
  if (note.action || !hasSpecificSubject(title)) {
    return false;
  }
  if (title.terms.length > 1) {
    return countSharedTerms(note, title) > 1;
  }
  return (
    startsWithSubject(note, title) &&
    (DEFINITE_WORDS.has(note.words[0]) ||
      note.words.slice(1, 3).some(isFiniteVerb) ||
      addsNothing(note, title))
  );
}

/** "Move the dentist to Friday" for "Dentist appointment". */
function actsOnSubject(note, title) {
  if (title.action || !addsNothing(note, title)) {
    return false;
  }
  if (!hasSpecificSubject(title)) {
    return note.words.some(word => getAction(word) === 'move');
  }
  return (
    title.terms.length > 1 || !note.action || IMPLIED_ACTIONS.has(note.action)
  );
}

/** "Mention churn in the budget report" for "Write the budget report". */
function addsProjectStep(note, title) {
  return (
    PROJECT_ACTIONS.has(title.action) &&
    title.terms.length > 1 &&
    !startsWithSubject(note, title)
  );
}

/** "Send the contract" or "the sales contract is ready" for "Send the sales contract to Omar". */
function abbreviatesTask(note, title) {
  // The object of "call" or "ask" is only a person, who has many matters.
  if (
    !title.action ||
    isContactVerb(title.words[0]) ||
    !startsWithSubject(note, title)
  ) {
    return false;
  }
  const [object] = title.phrases;
  const objectTerms = object.map(({ term }) => term);
  if (!note.action) {
    return (
      DEFINITE_WORDS.has(note.words[0]) &&
      object.length > 1 &&
      includesTerms(note, objectTerms)
    );
  }
  const refersBack = title.action !== 'acquire' && note.words[1] === 'the';
  return (
    note.action === title.action &&
    includesTerms(note, refersBack ? getHeadTerms(object) : objectTerms) &&
    includesTerms(title, note.mainTerms)
  );
}

const RULES_FOR_A_SHARED_SUBJECT = [
  restatesTask,
  paraphrasesTask,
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
