import { z } from "zod";

import { readDecimal } from "./decimals";
import { MAX_NOTE_LENGTH } from "./records";
import { createTextSchema } from "./text";
import {
  MAX_REMINDER_MINUTES,
  MAX_REMINDER_TEXT_LENGTH,
  MAX_TOPIC_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  RECORD_TYPES,
} from "./topics";

/** The issue messages of the form schemas. Screens translate them. */
export const VALIDATION_CODES = [
  "required",
  "tooLong",
  "notANumber",
  "tooManyDigits",
  "reminderOutOfRange",
] as const;

/** Text to a number; blank text is null unless `isRequired`. */
function createValueSchema(locale: string, isRequired: boolean): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (!isRequired && text.trim() === "") return null;
    const { value, error } = readDecimal(text, locale);
    if (error) context.addIssue({ code: "custom", message: error });
    return value ?? null;
  });
}

export type RecordFormValues = { value: string; note: string };
export type RecordFormOutput = { value: number | null; note: string | null };
export type RequiredRecordFields = { value: boolean; note: boolean };

export function createRecordFormSchema(
  requiredFields: RequiredRecordFields,
  locale: string,
): z.ZodType<RecordFormOutput, RecordFormValues> {
  return z.object({
    value: createValueSchema(locale, requiredFields.value),
    note: createTextSchema(MAX_NOTE_LENGTH)
      .min(requiredFields.note ? 1 : 0, "required")
      .transform((note) => note || null),
  });
}

export const reminderMinutesSchema = z
  .int("reminderOutOfRange")
  .min(1, "reminderOutOfRange")
  .max(MAX_REMINDER_MINUTES, "reminderOutOfRange");

const topicFieldsSchema = z.object({
  name: createTextSchema(MAX_TOPIC_NAME_LENGTH).min(1, "required"),
  icon: z.string(),
  color: z.string(),
  unit: createTextSchema(MAX_UNIT_LENGTH),
  recordType: z.enum(RECORD_TYPES),
  noteOptional: z.boolean(),
  cumulative: z.boolean(),
  categoryId: z.string().nullable(),
  reminderEnabled: z.boolean(),
  reminderMinutes: reminderMinutesSchema,
  reminderText: createTextSchema(MAX_REMINDER_TEXT_LENGTH),
});

type TopicFields = z.infer<typeof topicFieldsSchema>;
export type TopicFormValues = TopicFields & { defaultValue: string };
export type TopicFormOutput = TopicFields & { defaultValue: number | null };

export function createTopicFormSchema(locale: string): z.ZodType<TopicFormOutput, TopicFormValues> {
  return topicFieldsSchema.extend({ defaultValue: createValueSchema(locale, false) });
}
