import { add } from 'date-fns/add';
import { getPrecedingWords, getWord } from '../../tokens/tokenQueries';
import { createPhraseMatcher, createWordSet } from '../../tokens/wordLists';
import { readDuration, scaleDuration } from '../durations';
import { getDayComponents, TAGS } from '../timeFields';
import { createExactClock } from './clockFormat';

const matchPrefix = createPhraseMatcher([
  [
    true,
    `in, within, after, in about, in around, in like, in exactly, in another, in just,
    in roughly, in the next, within the next`,
  ],
]);
const matchSuffix = createPhraseMatcher([
  ['future', 'from now, later'],
  ['past', 'ago'],
  ['none', "time, ' time"],
]);
// "three times in a day", "how many hours in a week"
const RATE_CUES = createWordSet('times twice once many');
// The longest prefix is "in the next".
const PREFIX_LENGTHS = [1, 2, 3];

function findPrefixLength(tokens, index) {
  return PREFIX_LENGTHS.find(
    length => matchPrefix(tokens, index - length)?.words.length === length,
  );
}

function getOffsetComponents(now, duration) {
  const date = add(now, duration);
  if (duration.seconds === 0) {
    return getDayComponents(date);
  }
  return {
    ...getDayComponents(date),
    ...createExactClock(date.getHours(), date.getMinutes()),
    second: date.getSeconds(),
    millisecond: date.getMilliseconds(),
    // The offset tells apart the two 1:30s of the night that daylight saving ends.
    timezoneOffset: -date.getTimezoneOffset(),
  };
}

/** "in half an hour", "three days from now", "two weeks ago"; not "for 30 minutes". */
function readOffset(_groups, { tokens, startIndex, now }) {
  const length = readDuration(tokens, startIndex);
  // A capitalized "Days" belongs to a title: "28 Days Later".
  if (
    !length ||
    (tokens[length.endIndex - 1].isCapitalized &&
      tokens[length.endIndex - 1].word === 'days')
  ) {
    return null;
  }
  const suffix = matchSuffix(tokens, length.endIndex);
  const endIndex = length.endIndex + (suffix?.words.length ?? 0);
  if (suffix?.value === 'past') {
    return {
      ...getOffsetComponents(now, scaleDuration(length.duration, -1)),
      endIndex,
      tags: [TAGS.past],
    };
  }
  const prefixLength = findPrefixLength(tokens, startIndex);
  const isOffset =
    suffix?.value === 'future' ||
    (prefixLength !== undefined &&
      !['of', 'old'].includes(getWord(tokens, endIndex)) &&
      !getPrecedingWords(tokens, startIndex - prefixLength, 3).some(word =>
        RATE_CUES.has(word),
      ));
  return isOffset
    ? {
        ...getOffsetComponents(now, length.duration),
        endIndex,
        tags: [TAGS.offset],
      }
    : null;
}

export const OFFSET_RULES = [
  {
    pattern: '\\d[-\\d./]*|an?|another|half|quarter|couple|½',
    read: readOffset,
  },
];
