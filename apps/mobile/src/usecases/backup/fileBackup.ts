import { BackupError, getBackupFileName, MAX_BACKUP_BYTES } from "@meantime/domain";

import type { AppServices } from "../../platform/appServices";
import type { FileContent, PickedFile } from "../../platform/fileService";
import type { ProgressListener } from "../progress";
import { loadSettings } from "../settings";
import { createBackupJson } from "./createBackup";
import { readBackupBytes } from "./readBackup";
import { type PreparedRestore, restoreBackup } from "./restoreBackup";

export async function createBackupFile(
  services: AppServices,
  onProgress?: ProgressListener,
): Promise<FileContent> {
  const settings = await loadSettings(services);
  const exportedAt = services.clock.getTime();
  const backupJson = await services.database.runTransaction((executor) =>
    createBackupJson(executor, { exportedAt, settings }, onProgress),
  );
  const bytes = new TextEncoder().encode(backupJson);
  if (bytes.length > MAX_BACKUP_BYTES) throw new BackupError("tooLarge");
  return { name: getBackupFileName(exportedAt), mimeType: "application/json", bytes };
}

/** Rejects with a BackupError when `file` is not a valid backup. */
export async function prepareFileRestore(
  services: AppServices,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<PreparedRestore> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError("tooLarge");
  const backup = await readBackupBytes(await file.readBytes(), onProgress);
  return {
    backup,
    commitRestore: (onCommitProgress) =>
      restoreBackup(services, backup, { onProgress: onCommitProgress }),
  };
}
