import { inspect } from 'util';
import { startOrganizerServer } from '../../test/helpers/organizerServer';
import { serveDuringTest } from '../../test/helpers/serveDuringTest';
import { createOrganizePrompt } from './createOrganizePrompt';
import { requestCompletion } from './requestCompletion';

const PROMPT = createOrganizePrompt({
  text: 'private note',
  capturedAt: 0,
  notebookNames: ['Inbox'],
  titlesById: {},
});

const sendPrompt = url =>
  requestCompletion({ url, model: 'small', key: 'private-key' }, PROMPT);

async function sendWithFault(fault) {
  const { origin } = await startOrganizerServer();
  return sendPrompt(`${origin}/v1/chat/completions?fault=${fault}`);
}

async function sendWithResponse(status, body) {
  const origin = await serveDuringTest((_request, response) =>
    response.writeHead(status).end(body),
  );
  return sendPrompt(`${origin}/v1/chat/completions`);
}

const formatCompletion = (finishReason, content) =>
  JSON.stringify({
    choices: [{ finish_reason: finishReason, message: { content } }],
  });

test('a request names the model and asks for a strict JSON schema', async () => {
  const server = await startOrganizerServer();

  await sendPrompt(`${server.origin}/v1/chat/completions`);

  expect(JSON.parse(server.getLastPost().body)).toEqual({
    model: 'small',
    temperature: 0,
    max_tokens: 1024,
    messages: [
      { role: 'system', content: PROMPT.instructions },
      { role: 'user', content: JSON.stringify(PROMPT.input) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'filing', strict: true, schema: PROMPT.replySchema },
    },
  });
});

test.each([
  ['drop', 'unreachable'],
  ['redirect', 'redirected'],
  ['requireKey', 'unauthorized'],
  ['rateLimit', 'rateLimited'],
  ['loading', 'unavailable'],
  ['crash', 'serverError'],
  ['overflow', 'tooLarge'],
  ['refuse', 'refused'],
  ['truncate', 'truncated'],
  ['prose', 'malformed'],
])('the server fault %s fails with %s', async (fault, expectedCode) => {
  await expect(sendWithFault(fault)).rejects.toMatchObject({
    code: expectedCode,
  });
});

test.each([
  [
    400,
    '{"message":"This model\'s maximum context length is 4096 tokens."}',
    'tooLarge',
  ],
  [400, '{"error":"invalid format"}', 'badRequest'],
  [401, '{"error":"Unauthorized"}', 'unauthorized'],
  [403, '', 'unauthorized'],
  [404, '{"error":{"message":"model not found"}}', 'notFound'],
  [413, '<html>Request Entity Too Large</html>', 'tooLarge'],
  [502, '<html>Bad Gateway</html>', 'serverError'],
  [504, '', 'timeout'],
  [200, '<html>Sign in to the Wi-Fi</html>', 'malformed'],
  [200, '{"choices":[]}', 'malformed'],
  [200, formatCompletion('content_filter', ''), 'refused'],
  [200, formatCompletion('length', '{}'), 'truncated'],
])(
  'status %i with the body %j fails with %s',
  async (status, body, expectedCode) => {
    await expect(sendWithResponse(status, body)).rejects.toMatchObject({
      code: expectedCode,
    });
  },
);

test('an address that redirects receives neither the text nor the key', async () => {
  const server = await startOrganizerServer();

  await expect(
    sendPrompt(`${server.origin}/v1/chat/completions?fault=redirect`),
  ).rejects.toThrow();

  expect(server.requests).toMatchObject([{ method: 'OPTIONS', body: '' }]);
  expect(server.requests[0].headers).not.toHaveProperty('authorization');
});

test.each([
  ['a lost connection', () => sendWithFault('drop')],
  [
    'an error that echoes the request',
    () => sendWithResponse(500, 'private note, private-key'),
  ],
  [
    'a reply that echoes the note',
    () => sendWithResponse(200, formatCompletion('stop', 'private note')),
  ],
])(
  'the error for %s holds neither the key nor the text',
  async (_description, sendRequest) => {
    const [{ reason }] = await Promise.allSettled([sendRequest()]);

    expect(reason.name).toBe('OrganizerError');
    expect(inspect(reason, { depth: null, showHidden: true })).not.toMatch(
      /private[ -]/,
    );
  },
);
