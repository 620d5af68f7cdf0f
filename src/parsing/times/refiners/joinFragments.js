import { createWordSet } from '../../tokens/wordLists';
import { areCompatible, hasTag, TAGS } from '../timeFields';

// Far more than ten minutes of speech holds; it bounds the work on repetitive text.
const MAX_FRAGMENT_COUNT = 300;
const MAX_CONNECTOR_COUNT = 3;
// "t" is the separator of an ISO timestamp.
const CONNECTORS = createWordSet(
  't at on in the of by for from around about before after like starting beginning between',
);
const PUNCTUATED_CONNECTORS = new Set([...CONNECTORS, ',', '-', ':', '(', ')']);

function getEndOffset(result) {
  return result.index + result.text.length;
}

/** Keeps the earliest of overlapping fragments, and the longest of those that start together. */
export function removeOverlaps(results) {
  const keptResults = [];
  let endOffset = 0;
  results.sort(
    (left, right) =>
      left.index - right.index || right.text.length - left.text.length,
  );
  for (const result of results) {
    if (result.index >= endOffset) {
      keptResults.push(result);
      endOffset = getEndOffset(result);
    }
  }
  return keptResults.slice(0, MAX_FRAGMENT_COUNT);
}

function joinPair(left, right, context) {
  const joined = context.createParsingResult(left.index, getEndOffset(right));
  for (const part of [left, right]) {
    part.start
      .getCertainComponents()
      .forEach(component =>
        joined.start.assign(component, part.start.get(component)),
      );
    joined.addTags([...part.tags()].filter(tag => tag !== TAGS.weak));
  }
  return joined;
}

function joinAcross(connectors, results, tokenText, context) {
  const phrases = [];
  for (const result of results) {
    const previous = phrases[phrases.length - 1];
    const gap = previous && tokenText.getWordsBetween(previous, result);
    if (
      gap?.length <= MAX_CONNECTOR_COUNT &&
      gap.every(word => connectors.has(word)) &&
      areCompatible(previous, result)
    ) {
      phrases[phrases.length - 1] = joinPair(previous, result, context);
    } else {
      phrases.push(result);
    }
  }
  return phrases;
}

/**
 * Joins neighbors such as "Friday", "morning" and "at 8" into one phrase, and drops
 * weak fragments that joined nothing. Punctuation binds less tightly than words, so
 * in "at 6, tomorrow at 9" the day goes with 9.
 */
export function joinFragments(results, tokenText, context) {
  const tightPhrases = joinAcross(CONNECTORS, results, tokenText, context);
  return joinAcross(
    PUNCTUATED_CONNECTORS,
    tightPhrases,
    tokenText,
    context,
  ).filter(phrase => !hasTag(phrase, TAGS.weak));
}
