import { z } from 'zod/v3';
import {
  MAX_AMOUNT_MINOR,
  MAX_CHECKLIST_ITEM_LENGTH,
  MAX_MONEY_LABEL_LENGTH,
  MAX_PHOTOS_PER_NOTE,
  MAX_SUMMARY_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_UTTERANCES_PER_NOTE,
  MIN_AMOUNT_MINOR,
} from '../../../constants/limits';
import { getPhotoFilePath } from '../../photos/photoStorage';
import { settingsSchema } from '../../settings/createSettingsService';
import {
  createIntegerSchema,
  idSchema,
  limitLength,
  requiredTextSchema,
  textSchema,
  timestampSchema,
} from './fieldSchemas';

const titleSchema = limitLength(requiredTextSchema, MAX_TITLE_LENGTH);
const summarySchema = limitLength(textSchema, MAX_SUMMARY_LENGTH);

const utteranceSchema = z
  .strictObject({
    id: idSchema,
    text: requiredTextSchema,
    source: z.enum(['voice', 'keyboard']),
    capturedAt: timestampSchema,
    mergedFromNoteId: idSchema.nullable(),
    isLocalOnly: z.boolean(),
    isTask: z.boolean(),
    isListAddition: z.boolean(),
    outOfRangeAmount: textSchema.nullable(),
    suggestedNotebookId: z.string().nullable(),
    suggestedTitle: titleSchema.nullable(),
    suggestedSummary: summarySchema.nullable(),
  })
  .refine(
    ({ suggestedTitle, suggestedSummary }) =>
      (suggestedTitle === null) === (suggestedSummary === null),
    { path: ['suggestedSummary'] },
  );

const derivedRowSchema = z.strictObject({
  id: idSchema,
  utteranceId: idSchema.nullable(),
  sourceIndex: createIntegerSchema(0).nullable(),
  isUserEdited: z.boolean(),
  createdAt: timestampSchema,
});

const ENTITY_VALUE_CHECKS = {
  phone: value => /^\+?\d+$/.test(value),
  place: value => value !== '',
  link: value => /^https?:\/\//i.test(value),
  datetime: value => new Date(value).toJSON() === value,
};

const entitySchema = derivedRowSchema
  .extend({
    type: z.enum(Object.keys(ENTITY_VALUE_CHECKS)),
    raw: textSchema,
    value: textSchema,
    isPast: z.boolean(),
  })
  .refine(({ type, value }) => ENTITY_VALUE_CHECKS[type](value), {
    path: ['value'],
  });

const createRuleSchema = (frequencies, dayFields) =>
  z.strictObject({
    frequency: z.enum(frequencies),
    hour: createIntegerSchema(0, 23),
    minute: createIntegerSchema(0, 59),
    ...dayFields,
  });

const dayOfMonthSchema = createIntegerSchema(1, 31);

const repeatRuleSchema = z.discriminatedUnion('frequency', [
  createRuleSchema(['daily', 'weekdays']),
  createRuleSchema(['weekly'], { weekday: createIntegerSchema(0, 6) }),
  createRuleSchema(['monthly'], { dayOfMonth: dayOfMonthSchema }),
  createRuleSchema(['yearly'], {
    dayOfMonth: dayOfMonthSchema,
    month: createIntegerSchema(0, 11),
  }),
]);

const statedFieldsSchema = z.union([
  z.object({
    year: z.number().int(),
    month: createIntegerSchema(0, 11),
    date: dayOfMonthSchema,
  }),
  z.object({
    hours: createIntegerSchema(0, 23),
    minutes: createIntegerSchema(0, 59),
  }),
]);

const reminderSchema = derivedRowSchema.extend({
  dueAt: timestampSchema,
  originalDueAt: timestampSchema,
  repeatRule: repeatRuleSchema.nullable(),
  state: z.enum(['scheduled', 'fired', 'done', 'snoozed', 'cancelled']),
  isReschedule: z.boolean(),
  statedFields: statedFieldsSchema.nullable(),
  isSuperseded: z.boolean(),
  isDoneWithNote: z.boolean(),
});

const moneyEntrySchema = derivedRowSchema.extend({
  amountMinor: createIntegerSchema(MIN_AMOUNT_MINOR, MAX_AMOUNT_MINOR),
  sign: z.union([z.literal(-1), z.literal(1)]),
  currency: settingsSchema.shape.currency,
  label: limitLength(textSchema, MAX_MONEY_LABEL_LENGTH),
  at: timestampSchema,
});

const checklistItemSchema = derivedRowSchema.extend({
  text: limitLength(textSchema, MAX_CHECKLIST_ITEM_LENGTH),
  isChecked: z.boolean(),
  isSuperseded: z.boolean(),
});

const photoSchema = z
  .strictObject({
    id: idSchema,
    utteranceId: idSchema.nullable(),
    filePath: z.string(),
    width: createIntegerSchema(0),
    height: createIntegerSchema(0),
    addedAt: timestampSchema,
  })
  .refine(({ id, filePath }) => filePath === getPhotoFilePath(id), {
    path: ['filePath'],
  });

export const noteSchema = z.strictObject({
  id: idSchema,
  notebookId: z.string(),
  title: titleSchema,
  summary: summarySchema,
  kind: z.enum(['note', 'todo', 'money', 'log']),
  isDone: z.boolean(),
  // A pending or failed note would enter the organizing queue, and so be sent without the user asking.
  aiStatus: z.enum(['done', 'skipped']),
  aiAttemptCount: createIntegerSchema(0),
  isUserEdited: z.boolean(),
  isTextEdited: z.boolean(),
  movedAt: timestampSchema.nullable(),
  lastCapturedAt: timestampSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  utterances: z.array(utteranceSchema).min(1).max(MAX_UTTERANCES_PER_NOTE),
  entities: z.array(entitySchema),
  reminders: z.array(reminderSchema),
  moneyEntries: z.array(moneyEntrySchema),
  checklistItems: z.array(checklistItemSchema),
  photos: z.array(photoSchema).max(MAX_PHOTOS_PER_NOTE),
});

/** The contents of a file in notes/. `checkReferences` covers what spans rows and files. */
export const noteFileSchema = z.strictObject({ notes: z.array(noteSchema) });
