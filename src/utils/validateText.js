import { UserFacingError } from './errors';
import { countCharacters } from './text';

/**
 * Returns `text`, or throws a `UserFacingError` when it is empty or too long.
 *
 * @param {string} text Already sanitized.
 * @param {{label: string, maxLength: number, isOptional?: boolean}} rule
 *   `label` starts the message: "A title".
 */
export function validateText(text, { label, maxLength, isOptional = false }) {
  if (text === '' && !isOptional) {
    throw new UserFacingError(`${label} can’t be empty.`, { code: 'empty' });
  }
  if (countCharacters(text) > maxLength) {
    throw new UserFacingError(
      `${label} can have up to ${maxLength.toLocaleString('en-US')} characters.`,
      { code: 'tooLong' },
    );
  }
  return text;
}
