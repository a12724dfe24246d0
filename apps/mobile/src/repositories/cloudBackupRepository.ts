import { type CloudBackupState, cloudBackupStateSchema } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { readSetting, writeSetting } from "./settingRepository";

const CLOUD_BACKUP_KEY = "cloudBackup";

export async function readCloudState(executor: SqlExecutor): Promise<CloudBackupState | null> {
  return cloudBackupStateSchema.parse((await readSetting(executor, CLOUD_BACKUP_KEY)) ?? null);
}

export function writeCloudState(
  executor: SqlExecutor,
  state: CloudBackupState | null,
): Promise<void> {
  return writeSetting(executor, CLOUD_BACKUP_KEY, state);
}
