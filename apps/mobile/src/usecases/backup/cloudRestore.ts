import { applyUploadSuccess, createCloudBackupState } from "@meantime/domain";

import type { AppServices } from "../../platform/appServices";
import type { ProgressListener } from "../progress";
import { readBackupJson } from "./readBackup";
import { createRequestError } from "./requestError";
import { type PreparedRestore, restoreBackup } from "./restoreBackup";

/** `commit` also takes the backup over. Both steps can reject with a BackupError. */
export async function prepareCloudRestore(
  services: AppServices,
  code: string,
  onProgress?: ProgressListener,
): Promise<PreparedRestore> {
  const download = await services.backupClient.downloadBackup(code);
  if (download.kind !== "ok") throw createRequestError(download.kind);
  const { revision } = download;
  const backup = await readBackupJson(download.backupJson, onProgress);

  async function commit(onCommitProgress?: ProgressListener): Promise<void> {
    const ownerToken = services.device.createId();
    const claim = await services.backupClient.claimBackup({ code, ownerToken, revision });
    if (claim.kind !== "ok") throw createRequestError(claim.kind);
    const cloudState = {
      ...applyUploadSuccess(createCloudBackupState(code, ownerToken), backup.exportedAt),
      mayHoldRecords: backup.records.length > 0,
    };
    await restoreBackup(services, backup, { cloudState, onProgress: onCommitProgress });
  }
  return { backup, commit };
}
