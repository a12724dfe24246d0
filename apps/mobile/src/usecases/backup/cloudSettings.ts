import {
  applyEnabling,
  BACKUP_CODE_LENGTH,
  type CloudBackupState,
  createBackupCode,
  createCloudBackupState,
} from "@meantime/domain";

import type { AppServices } from "../../platform/appServices";
import { readCloudState, writeCloudState } from "../../repositories/cloudBackupRepository";
import { commitChange } from "../dataChanges";
import { runCloudBackupIfDue, waitForUpload } from "./cloudUpload";
import { createRequestError } from "./requestError";

function createStateWithNewCode({ device }: AppServices): CloudBackupState {
  const code = createBackupCode(device.getRandomBytes(BACKUP_CODE_LENGTH));
  return createCloudBackupState(code, device.createId());
}

function updateCloudState(
  services: AppServices,
  update: (state: CloudBackupState | null) => CloudBackupState | null,
): Promise<void> {
  return commitChange(services, async (executor) =>
    writeCloudState(executor, update(await readCloudState(executor))),
  );
}

/** Resolves after the first upload attempt, if one is due. */
export async function enableCloudBackup(services: AppServices): Promise<void> {
  await updateCloudState(services, (state) =>
    state ? applyEnabling(state, services.clock.getTime()) : createStateWithNewCode(services),
  );
  await runCloudBackupIfDue(services);
}

/** Keeps the code and the cloud copy. */
export function disableCloudBackup(services: AppServices): Promise<void> {
  return updateCloudState(services, (state) => state && { ...state, isEnabled: false });
}

/** Resolves a conflict by leaving the backup to its new owner. A repeated call has no effect. */
export async function switchToNewCode(services: AppServices): Promise<void> {
  await updateCloudState(services, (state) =>
    state?.uploadError === "conflict" ? createStateWithNewCode(services) : state,
  );
  await runCloudBackupIfDue(services);
}

/**
 * Switches cloud backup off, deletes the copy and forgets the code. "conflict": the copy has another
 * owner and is kept. After a BackupError the code is kept, so that the user can try again.
 */
export async function deleteCloudBackup(
  services: AppServices,
  { code, ownerToken }: CloudBackupState,
): Promise<"ok" | "conflict"> {
  await disableCloudBackup(services);
  // An upload that arrived after the deletion would create the copy again.
  await waitForUpload(ownerToken);
  const outcome = await services.backupClient.deleteBackup({ code, ownerToken });
  if (outcome.kind !== "ok" && outcome.kind !== "conflict") throw createRequestError(outcome.kind);
  await updateCloudState(services, (state) => (state?.ownerToken === ownerToken ? null : state));
  return outcome.kind;
}
