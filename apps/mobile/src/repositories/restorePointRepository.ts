import { type CloudBackupState, cloudBackupStateSchema } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";

/** Several are kept, so that a second wrong restore does not discard the original data. */
const MAX_RESTORE_POINTS = 3;

/** What one restore replaced. */
export type RestorePoint = { backupJson: string; cloudState: CloudBackupState | null };

export type RestorePointSummary = { id: number; createdAt: number; recordCount: number };

export async function insertRestorePoint(
  executor: SqlExecutor,
  { backupJson, cloudState }: RestorePoint,
  { createdAt, recordCount }: Omit<RestorePointSummary, "id">,
): Promise<void> {
  await executor.run(
    `DELETE FROM restore_points WHERE id NOT IN (
       SELECT id FROM restore_points ORDER BY id DESC LIMIT ${MAX_RESTORE_POINTS - 1}
     )`,
  );
  await executor.run(
    `INSERT INTO restore_points (created_at, record_count, cloud_state, backup_json)
     VALUES ($createdAt, $recordCount, $cloudState, $backupJson)`,
    { createdAt, recordCount, cloudState: JSON.stringify(cloudState), backupJson },
  );
}

export async function findLatestRestorePoint(
  executor: SqlExecutor,
): Promise<RestorePointSummary | null> {
  const [summary] = await executor.query<RestorePointSummary>(
    `SELECT id, created_at AS createdAt, record_count AS recordCount FROM restore_points
     ORDER BY id DESC LIMIT 1`,
  );
  return summary ?? null;
}

export async function readRestorePoint(executor: SqlExecutor, id: number): Promise<RestorePoint> {
  const [row] = await executor.query<{ backupJson: string; cloudState: string }>(
    "SELECT backup_json AS backupJson, cloud_state AS cloudState FROM restore_points WHERE id = $id",
    { id },
  );
  if (!row) throw new Error(`restore_points has no row with id ${id}`);
  return { ...row, cloudState: cloudBackupStateSchema.parse(JSON.parse(row.cloudState)) };
}

export function deleteRestorePoint(executor: SqlExecutor, id: number): Promise<void> {
  return executor.run("DELETE FROM restore_points WHERE id = $id", { id });
}
