import { OrganizerError } from '../../src/api/OrganizerError';
import { capitalizeFirstLetter } from '../../src/utils/text';

const CANNED_RESULTS = [
  { keyword: 'cat food', notebook: 'Shopping', title: 'Buy cat food' },
  { keyword: 'plumber', notebook: 'Repairs', title: 'Call the plumber' },
  { keyword: 'tank', notebook: 'Car', title: 'Fill up the tank' },
  { keyword: 'taxi', notebook: 'Expenses', title: 'Taxi' },
  { keyword: 'salary', notebook: 'Expenses', title: 'Salary' },
];

function createCannedResult(text, recentNotes) {
  const canned = CANNED_RESULTS.find(({ keyword }) =>
    text.toLowerCase().includes(keyword),
  );
  const title = canned?.title ?? capitalizeFirstLetter(text);
  return {
    notebook: canned?.notebook ?? 'Inbox',
    title,
    summary: '',
    mergeIntoNoteId: recentNotes.find(note => note.title === title)?.id ?? null,
    reminderAt: null,
    money: [],
    places: [],
  };
}

function createCannedRemarks({ notes }) {
  const overdueNote = notes.find(note => note.dueState === 'overdue');
  const otherNote = notes.find(note => note.dueState !== 'overdue');
  const nextNote = overdueNote ?? otherNote;
  return {
    focus: otherNote ? `Your latest was “${otherNote.title}”.` : '',
    overdue: overdueNote ? 'It’s worth clearing soon.' : '',
    spending: '',
    nextStep: nextNote ? `Start with “${nextNote.title}”.` : '',
  };
}

/** An `Organizer` that returns canned JSON, and can be told to delay, fail or refuse. */
export function createFakeOrganizer() {
  const calls = [];
  let failureCode = null;
  let delayMs = 0;
  let getOverrides = () => ({});

  async function applyFaults() {
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (failureCode) {
      throw new OrganizerError(failureCode);
    }
  }

  return {
    async organize(text, notebookNames, recentNotes, context) {
      const call = { text, notebookNames, recentNotes, ...context };
      calls.push(call);
      await applyFaults();
      return {
        ...createCannedResult(text, recentNotes),
        ...(await getOverrides(call)),
      };
    },

    async review(digest, context) {
      const call = { digest, ...context };
      calls.push(call);
      await applyFaults();
      return { ...createCannedRemarks(digest), ...(await getOverrides(call)) };
    },

    calls,
    /** `getFields(call)` returns fields that replace the canned ones. It runs while the call is in flight. */
    overrideResult(getFields) {
      getOverrides = getFields;
    },
    /** @param {?string} code An organizer failure code, such as 'refused'. */
    setFailure(code) {
      failureCode = code;
    },
    setDelay(durationMs) {
      delayMs = durationMs;
    },
  };
}
