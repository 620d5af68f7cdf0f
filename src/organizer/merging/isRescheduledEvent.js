import { MOVE_VERBS } from '../../parsing/intent/rescheduleWording';

/** The words of "4pm" and "4:30 p.m.". */
const CLOCK_PART = /^(?:\d|[apm]$)/;

/**
 * Tells whether the reschedule `note` names the event `title` in brief: "drinks with Tom
 * moved to Friday" for "Drinks with Tom at The Crown". Both come from `parseStatement`.
 */
export function isRescheduledEvent(note, title) {
  const [eventPhrase] = title.phrases;
  if (title.action || !eventPhrase) {
    return false;
  }
  const subjectTerms = note.phrases
    .flat()
    .filter(({ word }) => !MOVE_VERBS.has(word) && !CLOCK_PART.test(word))
    .map(({ term }) => term);
  return (
    subjectTerms.includes(eventPhrase[eventPhrase.length - 1].term) &&
    subjectTerms.every(term => title.terms.includes(term))
  );
}
