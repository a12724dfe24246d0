import dayjs from "dayjs";

import type { Category } from "../categories";
import type { LogRecord } from "../records";
import type { Settings } from "../settings";
import type { Topic } from "../topics";

export const BACKUP_FORMAT_VERSION = 1;

/** A validated backup in the app's types. docs/backup.md describes its JSON form. */
export type Backup = {
  exportedAt: number;
  settings: Partial<Settings>;
  categories: Category[];
  topics: Topic[];
  records: LogRecord[];
};

/** `recordChunks` are comma-separated JSON records, which SQLite writes faster than JavaScript. */
export function serializeBackup(
  { exportedAt, settings, categories, topics }: Omit<Backup, "records">,
  recordChunks: string[],
): string {
  const headerJson = JSON.stringify({
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    settings,
    categories,
    topics: topics.map((topic) => ({
      ...topic,
      createdAt: new Date(topic.createdAt).toISOString(),
      updatedAt: new Date(topic.updatedAt).toISOString(),
    })),
  });
  return `${headerJson.slice(0, -1)},"records":[\n${recordChunks.join(",\n")}\n]}\n`;
}

export function getBackupFileName(exportedAt: number): string {
  return `meantime-backup-${dayjs(exportedAt).format("YYYY-MM-DD-HHmm")}.json`;
}
