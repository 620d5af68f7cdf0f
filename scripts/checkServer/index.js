import { parseArgs } from 'util';
import { createRemoteOrganizer } from '../../src/api/createRemoteOrganizer';
import { parseEndpointUrl } from '../../src/api/endpointUrl';
import { OrganizerError } from '../../src/api/OrganizerError';
import { requestCompletion } from '../../src/api/requestCompletion';
import {
  MAX_TYPED_TEXT_LENGTH,
  ORGANIZER_TIMEOUT_MS,
} from '../../src/constants/limits';
import { BUILT_IN_NOTEBOOKS } from '../../src/constants/notebooks';

const USAGE =
  'Usage: [SERVER_KEY=<key>] npm run check:server -- <address> <model>';

const NOTEBOOK_NAMES = [
  ...BUILT_IN_NOTEBOOKS.map(({ name }) => name),
  'Café "A" 🐈',
];

/** As many as the app sends. */
const RECENT_NOTES = Array.from({ length: 200 }, (_value, index) => ({
  id: `note-${index}`,
  title: `Send the report to client ${index}`,
}));

const REVIEW_DIGEST = {
  notes: [
    { title: 'Pay the electricity bill', summary: '', dueState: 'overdue' },
    {
      title: 'Send the Q1 budget',
      summary: 'Include travel.',
      dueState: 'open',
    },
  ],
  moneyTotals: [{ currency: 'USD', expenseMinor: 21750, incomeMinor: 0 }],
};

function createRequests({ organize, review }) {
  const fileNote = (text, recentNotes) => signal =>
    organize(text, NOTEBOOK_NAMES, recentNotes, {
      capturedAt: Date.now(),
      signal,
    });
  return {
    'File a first note': fileNote('Buy cat food', []),
    'File quotes and emoji': fileNote('Need "cat" food 🐈\n\\ crème', [
      { id: 'note', title: 'Buy cat food 🐈' },
    ]),
    'File with 200 recent titles': fileNote(
      'Call the plumber tomorrow at 3pm',
      RECENT_NOTES,
    ),
    'File the longest text': fileNote(
      ''.padEnd(MAX_TYPED_TEXT_LENGTH, 'Ask about the boiler. '),
      RECENT_NOTES,
    ),
    'Write a review': signal => review(REVIEW_DIGEST, { signal }),
  };
}

/** Sends each kind of request through the app's client. It checks the protocol and the time limit, not the filing. */
async function main() {
  const [address, model] = parseArgs({ allowPositionals: true }).positionals;
  if (!model) {
    throw new Error(USAGE);
  }
  const server = {
    url: parseEndpointUrl(address, ['https', 'http']),
    model,
    key: process.env.SERVER_KEY,
  };
  const organizer = createRemoteOrganizer((prompt, signal) =>
    requestCompletion(server, prompt, signal),
  );

  for (const [name, sendRequest] of Object.entries(createRequests(organizer))) {
    const startTime = Date.now();
    try {
      await sendRequest(global.AbortSignal.timeout(ORGANIZER_TIMEOUT_MS));
      console.log(`${name}: valid reply in ${Date.now() - startTime} ms`);
    } catch (error) {
      if (!(error instanceof OrganizerError)) {
        throw error;
      }
      console.log(
        `${name}: failed with ${error.code === 'cancelled' ? 'timeout' : error.code}`,
      );
      process.exitCode = 1;
    }
  }
}

main();
