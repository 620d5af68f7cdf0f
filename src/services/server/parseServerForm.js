import { z } from 'zod/v3';
import { parseEndpointUrl } from '../../api/endpointUrl';
import { sanitizeLine } from '../../utils/text';

/** What an HTTP header can carry as one token. */
const KEY_PATTERN = /^[!-~]*$/;

function createFormSchema(allowedSchemes) {
  function parseAddress(address, context) {
    try {
      return parseEndpointUrl(address, allowedSchemes);
    } catch (error) {
      context.addIssue({ code: 'custom', message: error.message });
      return z.NEVER;
    }
  }

  return z.object({
    address: z
      .string()
      .trim()
      .min(1, 'Enter your server’s address.')
      .transform(parseAddress),
    model: z
      .string()
      .transform(sanitizeLine)
      .pipe(z.string().min(1, 'Enter the model’s name.')),
    key: z
      .string()
      .trim()
      .regex(
        KEY_PATTERN,
        'A key has no spaces or accented letters. Paste it again.',
      ),
  });
}

/**
 * Validates what the user typed.
 *
 * @param {{address: string, model: string, key: string}} form
 * @returns {{server: ?{url: string, model: string, key: string}, errorMessages: Object<string, string>}}
 *   `server` is null when any field has an entry in `errorMessages`.
 */
export function parseServerForm(form, allowedSchemes) {
  const { success, data, error } =
    createFormSchema(allowedSchemes).safeParse(form);
  if (!success) {
    const entries = error.issues.map(({ path, message }) => [path[0], message]);
    return { server: null, errorMessages: Object.fromEntries(entries) };
  }
  return {
    server: { url: data.address, model: data.model, key: data.key },
    errorMessages: {},
  };
}
