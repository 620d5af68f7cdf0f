import {
  MAX_FALLBACK_TITLE_LENGTH,
  MAX_SUMMARY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { collapseWhitespace, truncateText } from '../../utils/text';

export const TITLE_RULE = { label: 'A title', maxLength: MAX_TITLE_LENGTH };
export const SUMMARY_RULE = {
  label: 'A summary',
  maxLength: MAX_SUMMARY_LENGTH,
  isOptional: true,
};

/** The title and summary of a text that no organizer has titled. */
export function createFallbackHeading(text) {
  return {
    title: truncateText(collapseWhitespace(text), MAX_FALLBACK_TITLE_LENGTH),
    summary: '',
  };
}

/** The title and summary that an utterance has as a note of its own. */
export function getUtteranceHeading({
  text,
  suggestedTitle,
  suggestedSummary,
}) {
  return suggestedTitle === null
    ? createFallbackHeading(text)
    : { title: suggestedTitle, summary: suggestedSummary };
}

/** True when the note's title came from `utterance`, not from the user or another utterance. */
export function isTitledAfter(note, utterance) {
  return (
    !note.isTextEdited && note.title === getUtteranceHeading(utterance).title
  );
}
