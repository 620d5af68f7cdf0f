import { parse } from 'chrono-node/en';

/** Returns the `{start, end}` offsets of time wording in `text`. */
export function findTimeSpans(text) {
  return parse(text).map(result => ({
    start: result.index,
    end: result.index + result.text.length,
  }));
}
