import { parseUtterance } from '../parsing/parseUtterance';
import { sanitizeText } from '../utils/text';
import {
  removeHesitations,
  removeRequestWording,
} from './wording/removeRequestWording';
import { removeTimeWording } from './wording/removeTimeWording';

/** The opening of a note gives its topic, title and summary, and bounds the work. */
const EXCERPT_LENGTH = 400;

/** The organizer reads only what was found, so these settings affect no result. */
const PARSER_SETTINGS = { defaultReminderHour: 9, currency: 'USD' };

/**
 * Prepares a note for filing, titling and merging. Returns the fields of
 * `parseUtterance`, the opening of the note as `text`, and as `content` that
 * opening without hesitations, request wording and reminder times.
 */
export function analyzeNote(fullText, capturedAt) {
  const text = sanitizeText(fullText.trim().slice(0, EXCERPT_LENGTH));
  const parsed = parseUtterance(text, { ...PARSER_SETTINGS, now: capturedAt });
  const fluentText = removeHesitations(text);
  const content = removeRequestWording(
    parsed.reminders.length > 0 ? removeTimeWording(fluentText) : fluentText,
  );
  return { ...parsed, text, content };
}
