import { isInNarration } from '../intent/narration';

/** "tomorrow", "next Monday": only the user's own calendar is counted from today. */
const RELATIVE_DAY = /\b(?:today|tonight|tomorrow|this|next)\b/i;

/**
 * Whether a `TimePhrase` only belongs to the story that `narration` tells. A named day
 * does not ("the plumber comes on Friday"), except in a lecture, which is full of dates.
 */
export function isNarratedTime(text, phrase, narration) {
  if (!isInNarration(narration, phrase.start)) {
    return false;
  }
  const namesDay =
    !phrase.isOffset &&
    (phrase.day ?? phrase.weekday ?? phrase.weekOffset) !== undefined;
  if (!namesDay) {
    return true;
  }
  const wording = text.slice(phrase.start, phrase.end);
  // Lowercase, because a sentence that opens "By March 4th" sets no deadline.
  const isDeadline = wording.startsWith('by ');
  return narration.isLecture && !RELATIVE_DAY.test(wording) && !isDeadline;
}
