import { z } from "zod";

import { backupEnvelopeSchema } from "../backupProtocol";
import type { LogRecord } from "../records";
import { BackupError } from "./backupError";
import { readId, readNote, readTimestamp, readValue } from "./backupFields";
import { BACKUP_FORMAT_VERSION, type Backup } from "./backupFormat";
import { backupSchema } from "./backupSchema";

const RECORDS_PER_CHUNK = 2000;

function parseJson(backupJson: string): unknown {
  try {
    return JSON.parse(backupJson);
  } catch (error) {
    if (error instanceof SyntaxError) throw new BackupError("malformed");
    throw error;
  }
}

function parseDocument(document: unknown): z.infer<typeof backupSchema> {
  const envelope = backupEnvelopeSchema.safeParse(document);
  if (!envelope.success) throw new BackupError("notABackup");
  if (envelope.data.formatVersion > BACKUP_FORMAT_VERSION) throw new BackupError("newerVersion");
  const result = backupSchema.safeParse(document);
  if (result.success) return result.data;
  throw new BackupError("invalidField", z.core.toDotPath(result.error.issues[0]?.path ?? []));
}

function isObject(input: unknown): input is Record<string, unknown> {
  return typeof input === "object" && input !== null;
}

function requireField<Field>(field: Field | undefined, index: number, name: string): Field {
  if (field === undefined) throw new BackupError("invalidField", `records[${index}].${name}`);
  return field;
}

function parseRecord(input: unknown, index: number): LogRecord {
  if (!isObject(input)) throw new BackupError("invalidField", `records[${index}]`);
  const createdAt = readTimestamp(input.createdAt);
  // Timestamps take most of the parsing time, and most records are neither back-dated nor edited.
  const loggedAt = input.loggedAt === input.createdAt ? createdAt : readTimestamp(input.loggedAt);
  const updatedAt =
    input.updatedAt === input.createdAt ? createdAt : readTimestamp(input.updatedAt);
  return {
    id: requireField(readId(input.id), index, "id"),
    topicId: requireField(readId(input.topicId), index, "topicId"),
    loggedAt: requireField(loggedAt, index, "loggedAt"),
    value: requireField(readValue(input.value), index, "value"),
    note: requireField(readNote(input.note), index, "note"),
    createdAt: requireField(createdAt, index, "createdAt"),
    updatedAt: requireField(updatedAt, index, "updatedAt"),
  };
}

function collectUniqueIds(entities: { id: string }[], listName: string): Set<string> {
  const ids = new Set<string>();
  entities.forEach(({ id }, index) => {
    ids.add(id);
    if (ids.size === index) throw new BackupError("duplicateId", `${listName}[${index}]`);
  });
  return ids;
}

function checkReferences({ categories, topics, records }: Backup): void {
  const categoryIds = collectUniqueIds(categories, "categories");
  const topicIds = collectUniqueIds(topics, "topics");
  collectUniqueIds(records, "records");
  const topicIndex = topics.findIndex(
    ({ categoryId }) => categoryId !== null && !categoryIds.has(categoryId),
  );
  if (topicIndex !== -1) throw new BackupError("missingReference", `topics[${topicIndex}]`);
  const recordIndex = records.findIndex(({ topicId }) => !topicIds.has(topicId));
  if (recordIndex !== -1) throw new BackupError("missingReference", `records[${recordIndex}]`);
}

/**
 * Validates all of `backupJson`, or rejects with a BackupError. It awaits `onProgress` (0–1)
 * between chunks of records, so that the caller can let the interface render.
 */
export async function parseBackup(
  backupJson: string,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<Backup> {
  const { records: inputs, ...header } = parseDocument(parseJson(backupJson));
  const records: LogRecord[] = [];
  for (let index = 0; index < inputs.length; index++) {
    records.push(parseRecord(inputs[index], index));
    if (records.length % RECORDS_PER_CHUNK === 0) await onProgress?.(index / inputs.length);
  }
  const backup = { ...header, records };
  checkReferences(backup);
  return backup;
}
