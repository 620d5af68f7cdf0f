import { parseListAddition } from '../../parsing/lists/parseListAddition';
import { createListCache } from '../createListCache';
import { isSameMatter } from './isSameMatter';
import { parseStatement } from './parseStatement';

/** Returns `findMergeTarget(note, recentNotes)`, which gives a recent note or undefined. */
export function createMergeMatcher() {
  const parseTitles = createListCache(parseStatement);

  return function findMergeTarget(note, recentNotes) {
    if (note.money.length > 0) {
      return undefined;
    }
    if (
      /\blist\b/i.test(note.text) &&
      parseListAddition(note.text).length > 0
    ) {
      return recentNotes.find(({ hasOpenList }) => hasOpenList);
    }
    const statement = parseStatement(note.content);
    const titles = parseTitles(recentNotes.map(({ title }) => title));
    return recentNotes[
      titles.findIndex(title => isSameMatter(statement, title))
    ];
  };
}
