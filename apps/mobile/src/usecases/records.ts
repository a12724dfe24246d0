import type { LogRecord } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import type { AppServices } from "../platform/appServices";
import {
  deleteRecordRow,
  findRecord,
  insertRecords,
  listLastRecords,
} from "../repositories/recordRepository";
import { commitChange } from "./dataChanges";

export type RecordInput = Pick<LogRecord, "id" | "topicId" | "value" | "note"> & {
  /** Null means the moment of saving. */
  loggedAt: number | null;
};

/** What `undoRecordChange` needs. `original` is null when the change created the record. */
export type RecordChange = { recordId: string; original: LogRecord | null };

export type SavedRecordChange = RecordChange & {
  record: LogRecord;
  previousLoggedAt: number | null;
};

async function replaceRecord(
  executor: SqlExecutor,
  id: string,
  record: LogRecord | null,
): Promise<void> {
  await deleteRecordRow(executor, id);
  if (record) await insertRecords(executor, [record]);
}

/** Creates the record `input.id`, or updates it when it exists. */
export function saveRecord(services: AppServices, input: RecordInput): Promise<SavedRecordChange> {
  const now = services.clock.getTime();
  return commitChange(services, async (executor) => {
    const original = await findRecord(executor, input.id);
    const record: LogRecord = {
      ...input,
      loggedAt: input.loggedAt ?? now,
      createdAt: original?.createdAt ?? now,
      updatedAt: now,
    };
    const [previous] = await listLastRecords(executor, [record.topicId], record.loggedAt);
    await replaceRecord(executor, record.id, record);
    return { recordId: record.id, original, record, previousLoggedAt: previous?.loggedAt ?? null };
  });
}

export function deleteRecord(services: AppServices, recordId: string): Promise<RecordChange> {
  return commitChange(services, async (executor) => {
    const original = await findRecord(executor, recordId);
    await deleteRecordRow(executor, recordId);
    return { recordId, original };
  });
}

export function undoRecordChange(
  services: AppServices,
  { recordId, original }: RecordChange,
): Promise<void> {
  return commitChange(services, (executor) => replaceRecord(executor, recordId, original));
}
