import type { Category, LogRecord, Topic } from "@meantime/domain";
import type { AppServices } from "@meantime/mobile/src/platform/appServices";
import { listCategories } from "@meantime/mobile/src/repositories/categoryRepository";
import { RECORD_COLUMNS } from "@meantime/mobile/src/repositories/recordRepository";
import { findLatestRestorePoint } from "@meantime/mobile/src/repositories/restorePointRepository";
import { listTopics } from "@meantime/mobile/src/repositories/topicRepository";
import { prepareFileRestore } from "@meantime/mobile/src/usecases/backup/fileBackup";
import { prepareUndoRestore } from "@meantime/mobile/src/usecases/backup/restoreBackup";

type AllData = { categories: Category[]; topics: Topic[]; records: LogRecord[] };

export async function readAllData({ database }: AppServices): Promise<AllData> {
  return {
    categories: await listCategories(database),
    topics: await listTopics(database),
    records: await database.query(`SELECT ${RECORD_COLUMNS} FROM records ORDER BY id`),
  };
}

/** Restores a file as if the user had picked it and confirmed. */
export async function restoreFile(services: AppServices, bytes: Uint8Array): Promise<void> {
  const file = { byteCount: bytes.length, readBytes: async () => bytes };
  await (await prepareFileRestore(services, file)).commitRestore();
}

export async function undoLatestRestore(services: AppServices): Promise<void> {
  const restorePoint = await findLatestRestorePoint(services.database);
  if (!restorePoint) throw new Error("restore_points is empty");
  await (await prepareUndoRestore(services, restorePoint.id)).commitRestore();
}
