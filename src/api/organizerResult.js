import { z } from 'zod/v3';
import {
  MAX_MONEY_LABEL_LENGTH,
  MAX_SUMMARY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../constants/limits';
import { sanitizeLine, truncateText } from '../utils/text';
import { OrganizerError } from './OrganizerError';

/** A schema for one line of an organizer's text, which is shortened rather than refused. */
const createLineSchema = maxLength =>
  z.string().transform(text => truncateText(sanitizeLine(text), maxLength));

export const organizeResultSchema = z.object({
  notebook: z.string(),
  title: createLineSchema(MAX_TITLE_LENGTH).pipe(z.string().min(1)),
  summary: createLineSchema(MAX_SUMMARY_LENGTH),
  mergeIntoNoteId: z.string().nullable(),
  reminderAt: z.string().nullable(),
  money: z.array(
    z.object({
      amount: z.number(),
      sign: z.union([z.literal(1), z.literal(-1)]),
      label: createLineSchema(MAX_MONEY_LABEL_LENGTH),
    }),
  ),
  places: z.array(z.string().transform(sanitizeLine)),
});

/** About three lines of a Review section. */
export const MAX_REMARK_LENGTH = 160;

const remarkSchema = createLineSchema(MAX_REMARK_LENGTH);

export const reviewResultSchema = z.object({
  focus: remarkSchema,
  overdue: remarkSchema,
  spending: remarkSchema,
  nextStep: remarkSchema,
});

/** Returns an organizer's untrusted `result` in the shape of `schema`, or throws "malformed". */
export function validateOrganizerResult(schema, result) {
  const { success, data, error } = schema.safeParse(result);
  if (!success) {
    // Zod's own error quotes the received values, which can repeat note text.
    const issues = error.issues.map(
      ({ code, path }) => `${code} at "${path.join('.')}"`,
    );
    throw new OrganizerError('malformed', new Error(issues.join(', ')));
  }
  return data;
}
