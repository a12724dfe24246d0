import { z } from "zod";

import { categoryNameSchema } from "../categories";
import { reminderMinutesSchema } from "../forms";
import { settingsSchema } from "../settings";
import { createTextSchema } from "../text";
import {
  MAX_REMINDER_TEXT_LENGTH,
  MAX_TOPIC_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  RECORD_TYPES,
} from "../topics";
import { readId, readTimestamp, readValue } from "./backupFields";

function createFieldSchema<Field>(
  readField: (input: unknown) => Field | undefined,
): z.ZodType<Field> {
  return z.transform((input, context) => {
    const field = readField(input);
    if (field !== undefined) return field;
    context.addIssue({ code: "custom" });
    return z.NEVER;
  });
}

function createOptionalTextSchema(maxLength: number): z.ZodType<string> {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text ?? "");
}

const idSchema = createFieldSchema(readId);
const timestampSchema = createFieldSchema(readTimestamp);

const categorySchema = z.object({ id: idSchema, name: categoryNameSchema, sortOrder: z.int() });

const topicSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_TOPIC_NAME_LENGTH).min(1),
  icon: z.string(),
  color: z.string(),
  unit: createOptionalTextSchema(MAX_UNIT_LENGTH),
  recordType: z.enum(RECORD_TYPES),
  cumulative: z.boolean(),
  noteOptional: z.boolean().default(false),
  defaultValue: createFieldSchema(readValue).default(null),
  categoryId: idSchema.nullable().default(null),
  templateKey: z.string().nullable().default(null),
  reminderEnabled: z.boolean(),
  reminderMinutes: reminderMinutesSchema,
  reminderText: createOptionalTextSchema(MAX_REMINDER_TEXT_LENGTH),
  sortOrder: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Drops a setting that this release does not offer: it is no reason to refuse the records. */
const knownSettingsSchema = z.record(z.string(), z.unknown()).transform((settings) => {
  const partialSchema = settingsSchema.partial();
  const validEntries = Object.entries(settings).filter(
    ([key, value]) => partialSchema.safeParse({ [key]: value }).success,
  );
  return partialSchema.parse(Object.fromEntries(validEntries));
});

/** Format version 1, except for the elements of `records`. Unknown keys are ignored. */
export const backupSchema = z.object({
  exportedAt: timestampSchema,
  settings: knownSettingsSchema.default({}),
  categories: z.array(categorySchema),
  topics: z.array(topicSchema),
  records: z.custom<unknown[]>(Array.isArray),
});
