import { applyUploadSuccess, createCloudBackupState } from "@meantime/domain";

import type { AppServices } from "../../platform/appServices";
import { readCloudState } from "../../repositories/cloudBackupRepository";
import type { ProgressListener } from "../progress";
import { readBackupJson } from "./readBackup";
import { createRequestError } from "./requestError";
import { type PreparedRestore, restoreBackup } from "./restoreBackup";

async function downloadBackup(
  { backupClient }: AppServices,
  code: string,
): Promise<{ backupJson: string; revision: string }> {
  const download = await backupClient.downloadBackup(code);
  if (download.kind !== "ok") throw createRequestError(download.kind);
  return download;
}

/** When this phone last uploaded under `code`; null if it never has. */
async function getOwnUploadTime({ database }: AppServices, code: string): Promise<number | null> {
  const state = await readCloudState(database);
  return state?.code === code ? state.lastBackupAt : null;
}

/** `commitRestore` also takes the backup over. Both steps can reject with a BackupError. */
export async function prepareCloudRestore(
  services: AppServices,
  code: string,
  onProgress?: ProgressListener,
): Promise<PreparedRestore> {
  const initialUploadTime = await getOwnUploadTime(services, code);
  const download = await downloadBackup(services, code);
  const backup = await readBackupJson(download.backupJson, onProgress);

  async function commitRestore(onCommitProgress?: ProgressListener): Promise<void> {
    // This phone's daily upload may have run since the download, which must not block the restore.
    const hasUploaded = (await getOwnUploadTime(services, code)) !== initialUploadTime;
    const { revision } = hasUploaded ? await downloadBackup(services, code) : download;
    const ownerToken = services.device.createId();
    const claim = await services.backupClient.claimBackup({ code, ownerToken, revision });
    if (claim.kind !== "ok") throw createRequestError(claim.kind);
    const cloudState = {
      ...applyUploadSuccess(createCloudBackupState(code, ownerToken), backup.exportedAt),
      mayHoldRecords: backup.records.length > 0,
    };
    await restoreBackup(services, backup, { cloudState, onProgress: onCommitProgress });
  }
  return { backup, commitRestore };
}
