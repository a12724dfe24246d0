import {
  type Category,
  DEFAULT_REMINDER_MINUTES,
  type LogRecord,
  type Topic,
} from "@meantime/domain";
import type { Database } from "@meantime/mobile/src/db/database";
import { upsertCategory } from "@meantime/mobile/src/repositories/categoryRepository";
import { insertRecords } from "@meantime/mobile/src/repositories/recordRepository";
import { upsertTopic } from "@meantime/mobile/src/repositories/topicRepository";

const INSERT_CHUNK_SIZE = 10_000;

/** Epoch milliseconds of "2027-01-14 08:00" in the local time zone. */
export function parseLocalTime(text: string): number {
  return new Date(text.replace(" ", "T")).getTime();
}

/** A number-only topic with the id "water". */
export function buildTopic(overrides: Partial<Topic> = {}): Topic {
  return {
    id: "water",
    name: "Water",
    icon: "droplet",
    color: "#0369a1",
    unit: "ml",
    recordType: "number",
    noteOptional: false,
    cumulative: false,
    defaultValue: null,
    categoryId: null,
    templateKey: null,
    reminderEnabled: false,
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    reminderText: "",
    sortOrder: 0,
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}

let recordSequence = 0;

/** A record of the topic "water". `time` is a local time, or epoch milliseconds. */
export function buildRecord(time: string | number, overrides: Partial<LogRecord> = {}): LogRecord {
  const loggedAt = typeof time === "string" ? parseLocalTime(time) : time;
  return {
    id: `record-${++recordSequence}`,
    topicId: "water",
    loggedAt,
    value: 1,
    note: null,
    createdAt: loggedAt,
    updatedAt: loggedAt,
    ...overrides,
  };
}

export type Dataset = { categories?: Category[]; topics?: Topic[]; records?: LogRecord[] };

export function seedDatabase(
  database: Database,
  { categories = [], topics = [], records = [] }: Dataset,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    for (const category of categories) await upsertCategory(executor, category);
    for (const topic of topics) await upsertTopic(executor, topic);
    for (let index = 0; index < records.length; index += INSERT_CHUNK_SIZE) {
      await insertRecords(executor, records.slice(index, index + INSERT_CHUNK_SIZE));
    }
  });
}
