import {
  applyUploadFailure,
  applyUploadSuccess,
  type CloudBackupState,
  isUploadDue,
} from "@meantime/domain";

import type { AppServices } from "../../platform/appServices";
import type { UploadOutcome } from "../../platform/backupClient";
import { countData } from "../../repositories/backupRepository";
import { readCloudState, writeCloudState } from "../../repositories/cloudBackupRepository";
import { useCloudUploadStore } from "../../state/cloudUploadStore";
import { commitChange } from "../dataChanges";
import { loadSettings } from "../settings";
import { createBackupJson } from "./createBackup";

type UploadResult = UploadOutcome["kind"] | "skipped" | "internal";

const uploadsByOwnerToken = new Map<string, Promise<void>>();

/**
 * Reads the state and the data in one transaction, so that a concurrent restore cannot pair one
 * backup's code with another's records. Null when nothing may be uploaded.
 */
async function createUploadJson(services: AppServices, ownerToken: string): Promise<string | null> {
  const metadata = { exportedAt: services.clock.getTime(), settings: await loadSettings(services) };
  return services.database.runTransaction(async (executor) => {
    const state = await readCloudState(executor);
    if (!state?.isEnabled || state.ownerToken !== ownerToken) return null;
    const hasRecords = (await countData(executor)).recordCount > 0;
    if (!hasRecords && state.mayHoldRecords) return null;
    if (hasRecords && !state.mayHoldRecords) {
      await writeCloudState(executor, { ...state, mayHoldRecords: true });
    }
    return createBackupJson(executor, metadata);
  });
}

async function sendBackup(
  services: AppServices,
  { code, ownerToken }: CloudBackupState,
): Promise<UploadResult> {
  try {
    const backupJson = await createUploadJson(services, ownerToken);
    if (backupJson === null) return "skipped";
    const outcome = await services.backupClient.uploadBackup({ code, ownerToken, backupJson });
    if (outcome.kind === "refused") services.logError("The server refused the upload", outcome);
    return outcome.kind;
  } catch (error) {
    services.logError("Creating the cloud backup failed", error);
    return "internal";
  }
}

function applyResult(state: CloudBackupState, result: UploadResult, now: number): CloudBackupState {
  if (result === "ok") return applyUploadSuccess(state, now);
  if (result === "skipped") return { ...state, status: "idle", failureCount: 0, uploadError: null };
  return applyUploadFailure(state, result === "notConfigured" ? "refused" : result);
}

async function uploadAndStoreResult(services: AppServices, state: CloudBackupState): Promise<void> {
  const result = await sendBackup(services, state);
  await commitChange(services, async (executor) => {
    const currentState = await readCloudState(executor);
    // After a restore or a new code, the result concerns a backup that is no longer this phone's.
    if (currentState?.ownerToken !== state.ownerToken) return;
    await writeCloudState(executor, applyResult(currentState, result, services.clock.getTime()));
  });
}

function startUpload(services: AppServices, state: CloudBackupState): Promise<void> {
  const upload = uploadAndStoreResult(services, state).finally(() => {
    uploadsByOwnerToken.delete(state.ownerToken);
    useCloudUploadStore.setState({ isUploading: uploadsByOwnerToken.size > 0 });
  });
  uploadsByOwnerToken.set(state.ownerToken, upload);
  useCloudUploadStore.setState({ isUploading: true });
  return upload;
}

/** Overlapping calls share one upload. Never rejects: a failure is stored in the cloud state. */
export async function runCloudBackupIfDue(services: AppServices): Promise<void> {
  try {
    const state = await readCloudState(services.database);
    if (!state || !isUploadDue(state, services.clock.getTime())) return;
    await (uploadsByOwnerToken.get(state.ownerToken) ?? startUpload(services, state));
  } catch (error) {
    services.logError("runCloudBackupIfDue failed", error);
  }
}

export async function waitForUpload(ownerToken: string): Promise<void> {
  await uploadsByOwnerToken.get(ownerToken);
}
