export const MAX_TOPIC_NAME_LENGTH = 40;
export const MAX_UNIT_LENGTH = 12;
export const MAX_REMINDER_TEXT_LENGTH = 120;
export const MAX_REMINDER_MINUTES = 30 * 24 * 60;
export const DEFAULT_REMINDER_MINUTES = 6 * 60;

export const RECORD_TYPES = ["numberNote", "number", "note"] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** Timestamps are epoch milliseconds. The backup format writes them as ISO strings. */
export type Topic = {
  id: string;
  name: string;
  icon: string;
  /** The light-theme hex value of one of the topic colours. */
  color: string;
  unit: string;
  recordType: RecordType;
  /** Applies to the "numberNote" record type only. */
  noteOptional: boolean;
  cumulative: boolean;
  defaultValue: number | null;
  categoryId: string | null;
  /** Set while the topic still uses its template's unit, which is then pluralised. */
  templateKey: string | null;
  reminderEnabled: boolean;
  reminderMinutes: number;
  /** Empty means the default text in the current language. */
  reminderText: string;
  sortOrder: number;
  createdAt: number;
  updatedAt: number;
};

/** The fields that the Topic Editor sets. */
export type TopicDraft = Omit<Topic, "id" | "sortOrder" | "createdAt" | "updatedAt">;

export function hasValueField(topic: Pick<Topic, "recordType">): boolean {
  return topic.recordType !== "note";
}

export function hasNoteField(topic: Pick<Topic, "recordType">): boolean {
  return topic.recordType !== "number";
}

export function isNoteRequired(topic: Pick<Topic, "recordType" | "noteOptional">): boolean {
  return hasNoteField(topic) && !(hasValueField(topic) && topic.noteOptional);
}

/** The value that the one-tap button saves, or null when `topic` has no such button. */
export function getOneTapValue(topic: Topic): number | null {
  return isNoteRequired(topic) ? null : topic.defaultValue;
}
