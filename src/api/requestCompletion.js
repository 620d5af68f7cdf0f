import { z } from 'zod/v3';
import { OrganizerError } from './OrganizerError';
import { validateOrganizerResult } from './organizerResult';
import { postJson } from './postJson';

/** Several times the longest English reply that either reply schema allows. */
const MAX_REPLY_TOKENS = 1024;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string(),
        message: z.object({
          content: z.string().nullish(),
          refusal: z.string().nullish(),
        }),
      }),
    )
    .min(1),
});

/**
 * @typedef {object} Prompt
 * @property {string} name
 * @property {string} instructions The same in every request, so that a server can cache it.
 * @property {object} input The user's data. As JSON, no note can close its own quotation.
 * @property {object} replySchema A JSON schema.
 */

function parseCompletion(completion) {
  const { choices } = validateOrganizerResult(completionSchema, completion);
  const [{ finish_reason: finishReason, message }] = choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new OrganizerError('refused');
  }
  if (finishReason !== 'stop') {
    throw new OrganizerError('truncated');
  }
  try {
    return JSON.parse(message.content);
  } catch {
    // The SyntaxError quotes the content, which can repeat note text.
    throw new OrganizerError(
      'malformed',
      new Error('message.content is not JSON'),
    );
  }
}

/**
 * Sends `prompt` to a chat-completions endpoint, and resolves with the JSON that the model wrote.
 *
 * @param {{url: string, model: string, key: ?string}} server
 * @param {Prompt} prompt
 * @param {AbortSignal} [signal]
 */
export async function requestCompletion(
  server,
  { name, instructions, input, replySchema },
  signal,
) {
  const body = {
    model: server.model,
    temperature: 0,
    max_tokens: MAX_REPLY_TOKENS,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: JSON.stringify(input) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name, strict: true, schema: replySchema },
    },
  };
  return parseCompletion(await postJson(server, body, signal));
}
