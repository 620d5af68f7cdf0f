import { z } from 'zod/v3';
import { MAX_NOTEBOOK_NAME_LENGTH } from '../../../constants/limits';
import {
  CUSTOM_NOTEBOOK_HUES,
  CUSTOM_NOTEBOOK_ICONS,
} from '../../../constants/notebooks';
import { sanitizeLine } from '../../../utils/text';
import { settingsSchema } from '../../settings/createSettingsService';
import {
  createIntegerSchema,
  idSchema,
  limitLength,
  requiredTextSchema,
  textSchema,
  timestampSchema,
} from './fieldSchemas';
import { FORMAT_NAME, FORMAT_VERSION, MAX_NOTE_FILE_COUNT } from './layout';

/** The settings that a backup carries. The organizer's mode, server and key are not among them. */
export const preferencesSchema = settingsSchema.pick({
  aiEnabled: true,
  reviewCadence: true,
  defaultReminderHour: true,
  currency: true,
  appearance: true,
});

const notebookSchema = z.strictObject({
  id: idSchema,
  name: limitLength(
    requiredTextSchema.transform(sanitizeLine),
    MAX_NOTEBOOK_NAME_LENGTH,
  ),
  icon: z.enum(CUSTOM_NOTEBOOK_ICONS),
  hue: z.enum(CUSTOM_NOTEBOOK_HUES),
  sortOrder: createIntegerSchema(0),
  createdAt: timestampSchema,
});

const reviewSchema = z.strictObject({
  id: idSchema,
  period: z.enum(['week', 'month']),
  startDate: z.string().date(),
  endDate: z.string().date(),
  dailyCounts: z.array(createIntegerSchema(0)).min(7).max(31),
  focus: textSchema,
  overdue: textSchema,
  spending: textSchema,
  nextStep: textSchema,
  createdAt: timestampSchema,
});

/** The contents of backup.json. */
export const manifestSchema = z.strictObject({
  format: z.literal(FORMAT_NAME),
  version: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  noteFileCount: createIntegerSchema(0, MAX_NOTE_FILE_COUNT),
  preferences: preferencesSchema.strict(),
  notebooks: z.array(notebookSchema),
  reviews: z.array(reviewSchema),
});
