import { millisecondsInWeek } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { MIN_DICTATION_CHARACTERS } from '../../parsing/intent/narration';
import { createListCache } from '../createListCache';
import { NOTEBOOK_NAMES } from '../notebookNames';
import { splitWords } from '../wording/words';
import { hasOtherDate } from './conflicts';
import { findOpenList } from './findOpenList';
import { isRescheduledEvent } from './isRescheduledEvent';
import { isSameMatter } from './isSameMatter';
import { parseStatement } from './parseStatement';
import { countSharedTerms } from './termOverlap';

/** After this long, a call about a topic is another call than one that named none. */
const MAX_CALL_AGE_MS = millisecondsInWeek;

const TOPIC = /\b(?:about|regarding) (.+)/i;
const PAST_EVENT =
  /^(?:i |we )?(?:ran|swam|slept|ate|had|took|went|did|felt|\w{2,}[^e ]ed) /i;

/** A payment may settle a task to pay or buy; any other amount is its own ledger entry. */
function canTakeMoney(statement, title) {
  return (
    title.action === 'pay' ||
    (title.action === 'acquire' && statement.action === 'acquire')
  );
}

/** What happened on an earlier day is not what happened today, even in the same words. */
function isEarlierRecord({ title, notebook, updatedAt }, capturedAt) {
  const isRecord =
    notebook === NOTEBOOK_NAMES.journal || PAST_EVENT.test(title);
  return isRecord && !isSameDay(updatedAt ?? capturedAt, capturedAt);
}

/** The title "Call the plumber" leaves its topic to the summary. */
function hasOtherTopic(note, { title, summary = '', updatedAt }, capturedAt) {
  const [noteTerms, targetTerms] = [note.content, `${title} ${summary}`].map(
    text => parseStatement(TOPIC.exec(text)?.[1] ?? '').terms,
  );
  return (
    noteTerms.length > 0 &&
    (targetTerms.length > 0 || capturedAt - updatedAt > MAX_CALL_AGE_MS) &&
    !noteTerms.some(term => targetTerms.includes(term))
  );
}

function canMerge(note, statement, { recentNote, title }, capturedAt) {
  // A ledger line such as "Gas" is finished, and shares its one word with many notes.
  const isExpense = recentNote.notebook === NOTEBOOK_NAMES.expenses;
  const isWeakMatchInOtherNotebook =
    (recentNote.notebook ?? note.notebook) !== note.notebook &&
    statement.action !== title.action &&
    countSharedTerms(statement, title) === 1 &&
    !note.isReschedule;
  const isLongerList = note.listItems.length > title.phrases.length;
  return (
    (note.money.length === 0 || canTakeMoney(statement, title)) &&
    (note.isReschedule || !hasOtherDate(splitWords(note.text), title.words)) &&
    (recentNote.hasOpenList || !isLongerList) &&
    !isExpense &&
    !isWeakMatchInOtherNotebook &&
    !isEarlierRecord(recentNote, capturedAt) &&
    !hasOtherTopic(note, recentNote, capturedAt)
  );
}

/** Picks the match that shares the most terms, unless a different matter shares as many. */
function selectBestMatch(matches, statement) {
  const scoreMatch = ({ title }) =>
    countSharedTerms(statement, title) +
    (title.action === statement.action ? 1 : 0);
  const bestScore = Math.max(...matches.map(scoreMatch));
  const [best, ...rivals] = matches.filter(
    match => scoreMatch(match) === bestScore,
  );
  const isUnambiguous = rivals.every(({ title }) =>
    isSameMatter(title, best.title),
  );
  return isUnambiguous ? best?.recentNote : undefined;
}

/**
 * Returns `findMergeTarget(note, recentNotes, capturedAt)`, which gives the recent
 * note that `note` belongs to, or undefined. `note` is a result of `analyzeNote`
 * with its chosen `notebook`. A missed merge is preferred to a wrong one.
 */
export function createMergeMatcher() {
  const parseTitles = createListCache(parseStatement);

  function findSameMatter(note, recentNotes, capturedAt) {
    // A long dictation touches many matters, and each "History lecture" is a new one.
    if (note.content.length >= MIN_DICTATION_CHARACTERS) {
      return undefined;
    }
    const statement = parseStatement(note.content);
    const matches = parseTitles(recentNotes.map(({ title }) => title))
      .map((title, index) => ({ title, recentNote: recentNotes[index] }))
      .filter(
        ({ title }) =>
          isSameMatter(statement, title) ||
          (note.isReschedule && isRescheduledEvent(statement, title)),
      )
      .filter(match => canMerge(note, statement, match, capturedAt));
    return selectBestMatch(matches, statement);
  }

  return function findMergeTarget(note, recentNotes, capturedAt) {
    const target =
      findOpenList(note, recentNotes, capturedAt) ??
      findSameMatter(note, recentNotes, capturedAt);
    const { requestedNotebook } = note;
    return requestedNotebook && target?.notebook !== requestedNotebook
      ? undefined
      : target;
  };
}
