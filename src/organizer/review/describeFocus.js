import { joinWithAnd, quoteText } from './phrasing';

/** More tied notebooks than this are a spread, not a lead. */
const MAX_LEADER_COUNT = 3;

function listLeaders(notebooks) {
  return notebooks.filter(
    ({ noteCount }) => noteCount === notebooks[0].noteCount,
  );
}

function describeAllNotes(noteCount, formatter) {
  return (
    { 1: 'Your one note', 2: 'Both notes' }[noteCount] ??
    `All ${formatter.formatNumber(noteCount)} notes`
  );
}

/** "Work led the week with 9 of 30 notes", with no final period. */
export function describeNotebookShare(
  { range, noteCount, notebooks },
  formatter,
) {
  const leaders = listLeaders(notebooks);
  const names = joinWithAnd(leaders.map(({ name }) => name));
  const total = formatter.formatNumber(noteCount);
  if (notebooks.length === 1) {
    return `${describeAllNotes(noteCount, formatter)} of the ${range.period} went to ${names}`;
  }
  if (leaders.length > MAX_LEADER_COUNT) {
    return `Your ${total} notes were spread over ${notebooks.length} notebooks, with none in the lead`;
  }
  if (leaders.length === notebooks.length) {
    return `Your ${total} notes were split evenly between ${names}`;
  }
  const share = `${formatter.formatNumber(leaders[0].noteCount)} of ${total} notes`;
  return `${names} led the ${range.period} with ${share}${leaders.length > 1 ? ' each' : ''}`;
}

function describeSubject({ notebooks, focusNotes }, topic) {
  const [{ noteCount }] = notebooks;
  if (listLeaders(notebooks).length > 1) {
    return '';
  }
  if (topic) {
    return `, ${topic.noteIds.size > noteCount / 2 ? 'mostly' : 'several'} about ${topic.name}`;
  }
  return `${noteCount === 1 ? ':' : ', including'} ${quoteText(focusNotes[0].title)}`;
}

/** @param {?{name: string, noteIds: Set<string>}} topic Of the busiest notebook. */
export function describeFocus(stats, topic, formatter) {
  return `${describeNotebookShare(stats, formatter)}${describeSubject(stats, topic)}.`;
}
