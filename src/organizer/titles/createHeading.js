import { createWordSet } from '../../parsing/tokens/wordLists';
import { selectTopicWords, splitWords } from '../wording/words';
import {
  capitalizePronounI,
  formatSummary,
  formatTitle,
} from './formatHeading';
import { splitListNote } from './splitListNote';
import { splitTitle } from './splitTitle';

const PAYMENT_WORDS = createWordSet('paid spent got received cost bought');

const ENTITY_INTRODUCTION = /[\s,:]*(?:\b(?:on|at|is|from|to) )?$/i;
const CLOSING_VERB = /\b(?:check|check out|look up|try|use|visit|call|text)$/i;

/** The card shows the amounts, so the title is their labels and the summary is for other details. */
function splitMoneyNote({ content, money }) {
  const labels = [...new Set(money.map(({ label }) => label))].map(label =>
    content.includes(label.toLowerCase()) ? label.toLowerCase() : label,
  );
  const shownWords = money.flatMap(({ label, raw }) =>
    splitWords(`${label} ${raw}`),
  );
  const otherWords = selectTopicWords(splitWords(content)).filter(
    word => !shownWords.includes(word) && !PAYMENT_WORDS.has(word),
  );
  return {
    head: labels.join(', '),
    tail: otherWords.length > 1 ? content : '',
  };
}

function getHostName({ value }) {
  return value.split(/[/?#]/)[2].replace(/^www\./, '');
}

function shortenLinks(text, links) {
  return links.reduce(
    (current, link) => current.replace(link.raw, () => getHostName(link)),
    text,
  );
}

/** Moves a phone number or host name that closes the title to the summary: "Call Al" and "555-0123". */
function moveClosingEntity({ head, tail }, entityText) {
  const offset = head.indexOf(entityText);
  if (offset === -1 || /\w/.test(head.slice(offset + entityText.length))) {
    return { head, tail };
  }
  const subject = head.slice(0, offset).replace(ENTITY_INTRODUCTION, '');
  const entity = head.slice(offset).replace(/\w$/, '$&,');
  // In "said to check out example.com" the entity is the object.
  return selectTopicWords(splitWords(subject)).length > 1 &&
    !CLOSING_VERB.test(subject)
    ? { head: subject, tail: `${entity} ${tail}` }
    : { head, tail };
}

function splitNote(note) {
  if (note.isForeign) {
    return splitTitle(note.content);
  }
  if (note.isMoneyNote) {
    return splitMoneyNote(note);
  }
  const listParts = splitListNote(note);
  if (listParts) {
    return listParts;
  }
  const content = capitalizePronounI(shortenLinks(note.content, note.links));
  return [
    ...note.phones.map(({ raw }) => raw),
    ...note.links.map(getHostName),
  ].reduce(moveClosingEntity, splitTitle(content));
}

/** Returns the `{title, summary}` of a result of `analyzeNote` with its chosen `notebook`. */
export function createHeading(note) {
  const { head, tail } = splitNote(note);
  const titleWords = splitWords(head);
  const repeatsTitle = splitWords(tail).every(word =>
    titleWords.includes(word),
  );
  return {
    title: formatTitle(head),
    summary: repeatsTitle ? '' : formatSummary(tail),
  };
}
