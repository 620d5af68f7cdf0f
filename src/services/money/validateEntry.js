import { z } from 'zod/v3';
import {
  MAX_AMOUNT_MINOR,
  MAX_MONEY_LABEL_LENGTH,
  MIN_AMOUNT_MINOR,
} from '../../constants/limits';
import { UserFacingError } from '../../utils/errors';
import { sanitizeLine } from '../../utils/text';
import { validateText } from '../../utils/validateText';

/**
 * What the user can set on a money entry.
 *
 * @typedef {{amountMinor: number, sign: 1|-1, currency: string, label: string, at: number}} EntryValues
 */

export const SIGN_NAMES = { 1: 'Income', '-1': 'Expense' };

export const LABEL_RULE = {
  label: 'A label',
  maxLength: MAX_MONEY_LABEL_LENGTH,
  isOptional: true,
};

const entrySchema = z.object({
  amountMinor: z.number().int(),
  sign: z.union([z.literal(1), z.literal(-1)]),
  currency: z.string().regex(/^[A-Z]{3}$/),
  label: z.string(),
  at: z.number().int(),
});

/** Tells the user why `amountMinor` is out of range. Returns null when it is not. */
export function describeRangeError(amountMinor) {
  if (amountMinor < MIN_AMOUNT_MINOR) {
    return 'An amount must be at least 0.01.';
  }
  return amountMinor > MAX_AMOUNT_MINOR
    ? 'An amount can be up to 10,000,000.'
    : null;
}

export function isAmountInRange(amountMinor) {
  return describeRangeError(amountMinor) === null;
}

/** An entry with no label of its own is labelled "Income" or "Expense", following its sign. */
export function resolveLabel({ label, sign }) {
  const isDefaultLabel = ['', ...Object.values(SIGN_NAMES)].includes(label);
  return isDefaultLabel ? SIGN_NAMES[sign] : label;
}

/**
 * Returns `values` ready to store, or throws.
 *
 * @param {EntryValues} values
 */
export function validateEntry(values) {
  const entry = entrySchema.parse(values);
  const rangeError = describeRangeError(entry.amountMinor);
  if (rangeError) {
    throw new UserFacingError(rangeError);
  }
  const label = validateText(sanitizeLine(entry.label), LABEL_RULE);
  return { ...entry, label: resolveLabel({ label, sign: entry.sign }) };
}
