import { z } from 'zod/v3';
import { parseEndpointUrl } from '../../api/endpointUrl';
import { sanitizeLine } from '../../utils/text';

/** What an HTTP header can carry as one token. */
const KEY_PATTERN = /^[!-~]*$/;

const modelSchema = z
  .string()
  .transform(sanitizeLine)
  .pipe(z.string().min(1, 'Enter the model’s name.'));
const keySchema = z
  .string()
  .trim()
  .regex(
    KEY_PATTERN,
    'A key has no spaces or accented letters. Paste it again.',
  );

function createAddressSchema(allowedSchemes) {
  return z
    .string()
    .trim()
    .min(1, 'Enter your server’s address.')
    .transform((address, context) => {
      try {
        return parseEndpointUrl(address, allowedSchemes);
      } catch (error) {
        context.addIssue({ code: 'custom', message: error.message });
        return z.NEVER;
      }
    });
}

/**
 * Validates each field that the user typed. An invalid field is undefined in
 * `server`, and has its message in `errorMessages`.
 *
 * @param {{address: string, model: string, key: string}} form
 * @returns {{isValid: boolean, server: {url?: string, model?: string, key?: string},
 *   errorMessages: {address?: string, model?: string, key?: string}}}
 */
export function parseServerForm(form, allowedSchemes) {
  const address = createAddressSchema(allowedSchemes).safeParse(form.address);
  const model = modelSchema.safeParse(form.model);
  const key = keySchema.safeParse(form.key);
  const getMessage = ({ error }) => error?.issues[0].message;
  return {
    isValid: address.success && model.success && key.success,
    server: { url: address.data, model: model.data, key: key.data },
    errorMessages: {
      address: getMessage(address),
      model: getMessage(model),
      key: getMessage(key),
    },
  };
}
