import { text as readText } from 'stream/consumers';
import { setTimeout as delay } from 'timers/promises';
import { createFakeOrganizer } from '../fakes/createFakeOrganizer';
import { STAND_IN_KEY } from './organizerFaults';

const SLOW_REPLY_DELAY_MS = 3000;

/** Status, `error.type` and `error.message`, in llama-server's format. */
const ERRORS = {
  invalidKey: [401, 'authentication_error', 'Invalid API Key'],
  unknownPath: [404, 'not_found_error', 'File Not Found'],
  rateLimit: [429, 'rate_limit_error', 'Too Many Requests'],
  loading: [503, 'unavailable_error', 'Loading model'],
  crash: [500, 'server_error', 'Internal Server Error'],
  overflow: [
    400,
    'exceed_context_size_error',
    'request (9020 tokens) exceeds the available context size (8192 tokens), try increasing it',
  ],
};

/** Faults that arrive with status 200. */
const FAULTY_CHOICES = {
  refuse: {
    finish_reason: 'stop',
    message: { content: null, refusal: 'I cannot help with that.' },
  },
  truncate: {
    finish_reason: 'length',
    message: { content: '{"notebook" :"Inbox","' },
  },
  prose: {
    finish_reason: 'stop',
    message: { content: 'Sure! I would file this in Shopping.' },
  },
};

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

function sendError(response, [status, type, message]) {
  sendJson(response, status, { error: { code: status, type, message } });
}

function askOrganizer(organizer, { messages, response_format: format }) {
  const input = JSON.parse(messages.at(-1).content);
  if (format.json_schema.name === 'review') {
    return organizer.review(input);
  }
  const recentNotes = Object.entries(input.recentNotes).map(([id, title]) => ({
    id,
    title,
  }));
  return organizer.organize(input.text, input.notebooks, recentNotes.reverse());
}

/**
 * Serves `POST /chat/completions` from the canned JSON of `organizer`. Each request
 * selects its own fault with `?fault=`, so clients do not affect each other:
 *
 * - `slow` answers after three seconds, `stall` never, and `drop` closes the connection.
 * - `redirect` answers 307, with the same path as its target.
 * - `requireKey` answers 401 to any key but `STAND_IN_KEY`.
 * - The others are in `ERRORS` and `FAULTY_CHOICES`.
 *
 * @param {{organizer?: object, onRequest?: (request: {method, url, headers, body: string, response}) => void}} [options]
 */
export function createOrganizerHandler({
  organizer = createFakeOrganizer(),
  onRequest,
} = {}) {
  async function sendCompletion(response, body, fault) {
    if (fault === 'slow') {
      await delay(SLOW_REPLY_DELAY_MS);
    }
    const content = JSON.stringify(await askOrganizer(organizer, body));
    const choice = FAULTY_CHOICES[fault] ?? {
      finish_reason: 'stop',
      message: { role: 'assistant', content },
    };
    sendJson(response, 200, {
      object: 'chat.completion',
      model: body.model,
      choices: [{ index: 0, ...choice }],
    });
  }

  async function handleRequest(request, response) {
    const { method, url, headers } = request;
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    const fault = searchParams.get('fault');
    const body = await readText(request);
    onRequest?.({ method, url, headers, body, response });

    if (fault === 'drop') {
      response.destroy();
    } else if (fault === 'redirect') {
      response.writeHead(307, { Location: 'completions' }).end();
    } else if (method === 'OPTIONS') {
      response.end();
    } else if (method !== 'POST' || pathname !== '/chat/completions') {
      sendError(response, ERRORS.unknownPath);
    } else if (
      fault === 'requireKey' &&
      headers.authorization !== `Bearer ${STAND_IN_KEY}`
    ) {
      sendError(response, ERRORS.invalidKey);
    } else if (fault in ERRORS) {
      sendError(response, ERRORS[fault]);
    } else if (fault !== 'stall') {
      await sendCompletion(response, JSON.parse(body), fault);
    }
  }

  return (request, response) =>
    handleRequest(request, response).catch(error =>
      sendError(response, [500, 'server_error', error.message]),
    );
}
