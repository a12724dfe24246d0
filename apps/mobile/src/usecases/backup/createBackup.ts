import { type Backup, serializeBackup } from "@meantime/domain";

import type { SqlExecutor } from "../../db/database";
import { countData, readRecordChunk } from "../../repositories/backupRepository";
import { listCategories } from "../../repositories/categoryRepository";
import { listTopics } from "../../repositories/topicRepository";
import type { ProgressListener } from "../progress";

/** `executor` must be a transaction, so that no write falls between two chunks. */
export async function createBackupJson(
  executor: SqlExecutor,
  metadata: Pick<Backup, "exportedAt" | "settings">,
  onProgress?: ProgressListener,
): Promise<string> {
  const { recordCount } = await countData(executor);
  const recordChunks: string[] = [];
  let serializedCount = 0;
  let chunk = await readRecordChunk(executor, 0);
  while (chunk) {
    recordChunks.push(chunk.json);
    serializedCount += chunk.recordCount;
    onProgress?.(serializedCount / recordCount);
    chunk = await readRecordChunk(executor, chunk.lastRowId);
  }
  const categories = await listCategories(executor);
  const topics = await listTopics(executor);
  return serializeBackup({ ...metadata, categories, topics }, recordChunks);
}
