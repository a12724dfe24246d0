import type { Backup, CloudBackupState, Settings } from "@meantime/domain";

import type { SqlExecutor } from "../../db/database";
import type { AppServices } from "../../platform/appServices";
import { countData, replaceAllData } from "../../repositories/backupRepository";
import { upsertCategory } from "../../repositories/categoryRepository";
import { readCloudState, writeCloudState } from "../../repositories/cloudBackupRepository";
import { insertRecords } from "../../repositories/recordRepository";
import {
  deleteRestorePoint,
  insertRestorePoint,
  readRestorePoint,
} from "../../repositories/restorePointRepository";
import { upsertTopic } from "../../repositories/topicRepository";
import { dismissToast } from "../../state/toastStore";
import { publishDataChange } from "../dataChanges";
import type { ProgressListener } from "../progress";
import { applySettings, loadSettings, writeAppearance, writeFormats } from "../settings";
import { createBackupJson } from "./createBackup";
import { readBackupJson } from "./readBackup";

const RECORDS_PER_INSERT = 2500;

/** A backup that has been validated, and changes nothing until `commitRestore` is called. */
export type PreparedRestore = {
  backup: Backup;
  commitRestore(onProgress?: ProgressListener): Promise<void>;
};

/** A setting that the backup does not change keeps following the device. */
function getChangedSettings(current: Settings, restored: Partial<Settings>): Partial<Settings> {
  const currentValues = new Map(Object.entries(current));
  return Object.fromEntries(
    Object.entries(restored).filter(([key, value]) => currentValues.get(key) !== value),
  );
}

async function insertBackup(
  executor: SqlExecutor,
  { categories, topics, records }: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  for (const category of categories) await upsertCategory(executor, category);
  for (const topic of topics) await upsertTopic(executor, topic);
  for (let index = 0; index < records.length; index += RECORDS_PER_INSERT) {
    onProgress?.(index / records.length);
    await insertRecords(executor, records.slice(index, index + RECORDS_PER_INSERT));
  }
}

/** Replaces all data in one transaction, which starts with `updateRestorePoints`. */
async function replaceData(
  services: AppServices,
  backup: Backup,
  updateRestorePoints: (executor: SqlExecutor, currentSettings: Settings) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  const currentSettings = await loadSettings(services);
  const changedSettings = getChangedSettings(currentSettings, backup.settings);
  // A toast's Undo would write a replaced record into the restored data.
  dismissToast();

  await services.database.runTransaction(async (executor) => {
    await updateRestorePoints(executor, currentSettings);
    await replaceAllData(executor, () => insertBackup(executor, backup, onProgress));
    await writeFormats(executor, changedSettings);
  });

  // The restore has committed and must not be reported as failed. applySettings comes last because
  // a language change can reload the app.
  try {
    await writeAppearance(services, changedSettings);
    await applySettings({ ...currentSettings, ...changedSettings });
  } catch (error) {
    services.logError("Applying the restored settings failed", error);
  }
  void publishDataChange(services);
}

type RestoreOptions = {
  /** Replaces the phone's cloud backup state, which otherwise stays as it is. */
  cloudState?: CloudBackupState;
  onProgress?: ProgressListener;
};

/** Replaces all data with `backup`, and keeps what it replaces as a restore point. */
export function restoreBackup(
  services: AppServices,
  backup: Backup,
  { cloudState, onProgress }: RestoreOptions = {},
): Promise<void> {
  const now = services.clock.getTime();
  async function saveRestorePoint(executor: SqlExecutor, settings: Settings): Promise<void> {
    const backupJson = await createBackupJson(executor, { exportedAt: now, settings });
    const restorePoint = { backupJson, cloudState: await readCloudState(executor) };
    const { recordCount } = await countData(executor);
    await insertRestorePoint(executor, restorePoint, { createdAt: now, recordCount });
    if (cloudState) await writeCloudState(executor, cloudState);
  }
  return replaceData(services, backup, saveRestorePoint, onProgress);
}

function getUndoneCloudState(
  saved: CloudBackupState | null,
  current: CloudBackupState | null,
): CloudBackupState | null {
  // The same ownerToken means the same cloud copy, which `current` describes more recently.
  if (saved?.ownerToken === current?.ownerToken) return current;
  // Undo never switches on a backup that the user has switched off or deleted since.
  return saved && { ...saved, isEnabled: saved.isEnabled && current?.isEnabled === true };
}

/**
 * Undoing also puts back the cloud state of that time, so that the earlier data is never uploaded
 * over the backup that was restored.
 */
export async function prepareUndoRestore(
  services: AppServices,
  restorePointId: number,
  onProgress?: ProgressListener,
): Promise<PreparedRestore> {
  const { backupJson, cloudState } = await readRestorePoint(services.database, restorePointId);
  const backup = await readBackupJson(backupJson, onProgress);
  async function consumeRestorePoint(executor: SqlExecutor): Promise<void> {
    await deleteRestorePoint(executor, restorePointId);
    await writeCloudState(
      executor,
      getUndoneCloudState(cloudState, await readCloudState(executor)),
    );
  }
  return {
    backup,
    commitRestore: (onCommitProgress) =>
      replaceData(services, backup, consumeRestorePoint, onCommitProgress),
  };
}
