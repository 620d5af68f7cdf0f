import { getPrecedingWords } from '../tokens/tokenQueries';
import { REMINDER_WORDS } from '../tokens/vocabulary';
import { createPhraseMatcher } from '../tokens/wordLists';
import { readDuration, scaleDuration } from './durations';

const matchDirection = createPhraseMatcher([
  [
    'earlier',
    'before, beforehand, prior, prior to, ahead, ahead of, early, earlier, in advance',
  ],
  ['later', 'after, from'],
]);
// "Remind me an hour before" refers to a time in the same or the neighboring sentence.
const MAX_LEAD_DISTANCE_TOKENS = 16;

function findShifts(tokens) {
  const shifts = [];
  for (let index = 0; index < tokens.length; index++) {
    const length = readDuration(tokens, index);
    const direction = length && matchDirection(tokens, length.endIndex);
    if (direction) {
      const isEarlier = direction.value === 'earlier';
      shifts.push({
        startIndex: index,
        endIndex: length.endIndex + direction.words.length,
        duration: isEarlier
          ? scaleDuration(length.duration, -1)
          : length.duration,
        isLeadTime:
          isEarlier &&
          getPrecedingWords(tokens, index).some(word =>
            REMINDER_WORDS.has(word),
          ),
      });
      index = length.endIndex;
    }
  }
  return shifts;
}

function overlapsPhrase(shift, phrases) {
  return phrases.some(
    phrase =>
      phrase.startIndex < shift.endIndex && shift.startIndex < phrase.endIndex,
  );
}

function isLeadTimeFor(shift, phrase) {
  // Minutes before a date with no time would count back from the default hour.
  const isMeaningful =
    shift.duration.seconds === 0 || phrase.hour !== undefined;
  return (
    shift.isLeadTime &&
    isMeaningful &&
    Math.abs(shift.startIndex - phrase.startIndex) <= MAX_LEAD_DISTANCE_TOKENS
  );
}

/**
 * Sets `shift` on the phrases that are counted from: "a week from Friday",
 * "meeting at 3, remind me ten minutes before".
 */
export function attachShifts(phrases, tokens) {
  if (phrases.length === 0) {
    return phrases;
  }
  const shifts = findShifts(tokens).filter(
    shift => !overlapsPhrase(shift, phrases),
  );
  return phrases.map(phrase => {
    const prefix = shifts.find(shift => shift.endIndex === phrase.startIndex);
    if (prefix) {
      return {
        ...phrase,
        startIndex: prefix.startIndex,
        shift: prefix.duration,
      };
    }
    return {
      ...phrase,
      shift: shifts.find(shift => isLeadTimeFor(shift, phrase))?.duration,
    };
  });
}
