import { parseUtterance } from '../parsing/parseUtterance';
import { sanitizeText } from '../utils/text';
import { parseNotebookRequest } from './filing/parseNotebookRequest';
import { isForeignText } from './wording/isForeignText';
import { removeHesitations } from './wording/removeHesitations';
import { removeRequestWording } from './wording/removeRequestWording';
import { removeTimeWording } from './wording/removeTimeWording';
import { STOP_WORDS, splitWords } from './wording/words';

/** The opening of a note gives its topic, title and summary, and bounds the work. */
const EXCERPT_LENGTH = 400;

/** The organizer reads only what was found, so these settings affect no result. */
const PARSER_SETTINGS = { defaultReminderHour: 9, currency: 'USD' };

const APPOINTMENT_LEAD_IN =
  /^(?:(?:i|we)(?: have|['’]ve got) an? (?!lot|few)|add (?:an? )?(?=meeting|appointment|lunch|dinner))/i;
const LIST_REQUEST =
  /\b(?:add|added|put) (?:.+ )?(?:to|on) (?:the |my |our )?(?!(?:my |the |our )?(?:to ?)?do )((?:\w+ ){0,2})list\b(?! of)/i;

/** An amount after the first sentence, or beside a reminder, is only a detail. */
function isMainlyMoney({ money, reminders }, content) {
  if (money.length === 0 || reminders.length > 0) {
    return false;
  }
  const [textBeforeAmount] = content.split(money[0].raw);
  return !/ \w{3,}[.!?]\s+\w/.test(textBeforeAmount);
}

/** A reschedule keeps its time, which is all that it has to say. */
function extractContent(text, { reminders, isReschedule }) {
  const fluentText = removeHesitations(text);
  const content =
    reminders.length > 0 && !isReschedule
      ? removeRequestWording(removeTimeWording(fluentText)).replace(
          APPOINTMENT_LEAD_IN,
          '',
        )
      : removeRequestWording(fluentText);
  return splitWords(content).every(word => STOP_WORDS.has(word))
    ? text
    : content;
}

/**
 * Prepares the opening of a note for filing, titling and merging. Returns the
 * fields of `parseUtterance`, and:
 * - `requestedNotebook`: the notebook that the note names, or null;
 * - `listName`: "shopping" in "add tea to the shopping list", '' for "the list", or null;
 * - `text`: the opening without its notebook request;
 * - `content`: `text` without hesitations, request wording and reminder times;
 * - `isMoneyNote`: whether its point is money paid or received;
 * - `isForeign`: whether it is in another language, which leaves `content` as it was.
 */
export function analyzeNote(fullText, { notebookNames, capturedAt, model }) {
  const excerpt = sanitizeText(fullText.trim().slice(0, EXCERPT_LENGTH));
  const { notebook, text } = parseNotebookRequest(excerpt, notebookNames);
  const parsed = parseUtterance(text, { ...PARSER_SETTINGS, now: capturedAt });
  const isForeign = isForeignText(text, model.isKnownWord);
  const content = isForeign ? text : extractContent(text, parsed);
  return {
    ...parsed,
    requestedNotebook: notebook,
    listName: LIST_REQUEST.exec(text)?.[1].trim() ?? null,
    text,
    content,
    isForeign,
    isMoneyNote: isMainlyMoney(parsed, content),
  };
}
