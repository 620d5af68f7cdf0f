import { PAGE_SIZE } from '../constants/limits';

/** SQLite before 3.32 binds at most this many variables in a statement. */
export const MAX_VARIABLE_COUNT = 999;

/** Returns "?, ?, ?" with one placeholder for each of `values`. */
export function createPlaceholders(values) {
  return values.map(() => '?').join(', ');
}

/** A cursor before every row of a list that is ordered by timestamp and id, descending. */
export const FIRST_PAGE_CURSOR = { timestamp: Number.MAX_SAFE_INTEGER, id: '' };

/**
 * Wraps the rows of a query with `LIMIT PAGE_SIZE` as a page.
 *
 * @returns {{items: object[], nextCursor: ?{timestamp: number, id: string}}}
 */
export function createPage(items, timestampColumn) {
  const lastItem = items[PAGE_SIZE - 1];
  return {
    items,
    nextCursor: lastItem
      ? { timestamp: lastItem[timestampColumn], id: lastItem.id }
      : null,
  };
}
