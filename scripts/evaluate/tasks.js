import { format } from 'date-fns/format';
import { MINOR_UNITS_PER_MAJOR_UNIT } from '../../src/constants/limits';
import { BUILT_IN_NOTEBOOKS } from '../../src/constants/notebooks';
import { createOnDeviceOrganizer } from '../../src/organizer/createOnDeviceOrganizer';
import { parseUtterance } from '../../src/parsing/parseUtterance';
import {
  formatExactScore,
  formatFilingScore,
  formatMergeScore,
} from './scores';

const DEFAULT_NOW = '2027-01-13T10:00:00';
const LOCAL_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm:ss";
const NOTEBOOK_NAMES = BUILT_IN_NOTEBOOKS.map(notebook => notebook.name);
const URL_SCHEME = /^https?:\/\//i;

function parseCase({ text, now = DEFAULT_NOW }) {
  return parseUtterance(text, {
    now: Date.parse(now),
    defaultReminderHour: 9,
    currency: 'USD',
  });
}

const organizer = createOnDeviceOrganizer();

function organizeCase({ text, recentNotes = [], now = DEFAULT_NOW }) {
  return organizer.organize(text, NOTEBOOK_NAMES, recentNotes, {
    capturedAt: Date.parse(now),
  });
}

function getFirstReminder(testCase) {
  const [reminder] = parseCase(testCase).reminders;
  return reminder ? format(reminder.dueAt, LOCAL_TIME_FORMAT) : null;
}

function getMoneyEntries(testCase) {
  return parseCase(testCase).money.map(({ amountMinor, sign, currency }) => ({
    amount: amountMinor / MINOR_UNITS_PER_MAJOR_UNIT,
    sign,
    currency,
  }));
}

function getPhoneNumbers(testCase) {
  return parseCase(testCase).phones.map(phone => phone.value);
}

// Cases give a link as written, without the scheme that the parser adds.
function getLinks(testCase) {
  return parseCase(testCase).links.map(({ raw, value }) =>
    URL_SCHEME.test(raw) ? raw : value.replace(URL_SCHEME, ''),
  );
}

async function getNotebookName(testCase) {
  return (await organizeCase(testCase)).notebook;
}

async function getMergeTargetId(testCase) {
  return (await organizeCase(testCase)).mergeIntoNoteId;
}

/** One task a case file, `<name>.jsonl`. `getActual` returns a value in the form of the case's `expected`. */
export const TASKS = [
  {
    name: 'reminders',
    getActual: getFirstReminder,
    formatScore: formatExactScore,
  },
  { name: 'money', getActual: getMoneyEntries, formatScore: formatExactScore },
  { name: 'phones', getActual: getPhoneNumbers, formatScore: formatExactScore },
  { name: 'links', getActual: getLinks, formatScore: formatExactScore },
  {
    name: 'filing',
    getActual: getNotebookName,
    formatScore: formatFilingScore,
  },
  {
    name: 'merges',
    getActual: getMergeTargetId,
    formatScore: formatMergeScore,
  },
];
