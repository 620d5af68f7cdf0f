import { z } from 'zod/v3';
import { truncateText } from '../../../utils/text';

// Lowercase only: a photo's id names its file, and a file system may ignore case.
const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** No NUL or unpaired surrogate, which the SQLite bindings corrupt. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
/** Inside the range of `Date`, with room for date arithmetic. */
const MAX_TIMESTAMP_MS = 8e15;

export const createIntegerSchema = (min, max = Number.MAX_SAFE_INTEGER) =>
  z.number().int().min(min).max(max);

export const textSchema = z
  .string()
  .refine(text => !UNSTORABLE_CHARACTER.test(text));
export const requiredTextSchema = textSchema.refine(text => text.trim() !== '');

/** Text over `maxLength` is shortened, because one long title must not cost the user a whole backup. */
export const limitLength = (schema, maxLength) =>
  schema.transform(text =>
    text.length > maxLength ? truncateText(text, maxLength) : text,
  );

export const idSchema = z.string().regex(UUID);
export const timestampSchema = createIntegerSchema(
  -MAX_TIMESTAMP_MS,
  MAX_TIMESTAMP_MS,
);
