import { UserFacingError } from './errors';
import { countCharacters } from './text';

/**
 * Returns the `UserFacingError` for a text that is empty or too long, or null.
 *
 * @param {string} text Already sanitized.
 * @param {{label: string, maxLength: number, isOptional?: boolean}} rule
 *   `label` starts the message: "A title".
 */
export function findTextError(text, { label, maxLength, isOptional = false }) {
  if (text === '' && !isOptional) {
    return new UserFacingError(`${label} can’t be empty.`, { code: 'empty' });
  }
  if (countCharacters(text) > maxLength) {
    return new UserFacingError(
      `${label} can have up to ${maxLength.toLocaleString('en-US')} characters.`,
      { code: 'tooLong' },
    );
  }
  return null;
}

/** Returns `text`, or throws the result of `findTextError`. */
export function validateText(text, rule) {
  const error = findTextError(text, rule);
  if (error) {
    throw error;
  }
  return text;
}
