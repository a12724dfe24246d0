import { z } from "zod";

import { DAY_MS } from "../periods";

const MAX_PENDING_FAILURES = 2;

const uploadErrorSchema = z.enum(["unreachable", "refused", "internal", "tooLarge", "conflict"]);

/** Null until cloud backup is first switched on, and again once the cloud copy is deleted. */
export const cloudBackupStateSchema = z
  .object({
    isEnabled: z.boolean(),
    code: z.string(),
    ownerToken: z.string(),
    /** "idle": an upload was due, but would have replaced records with none. */
    status: z.enum(["idle", "pending", "ok", "failed"]),
    lastBackupAt: z.number().nullable(),
    /** Consecutive failed uploads, and the cause of the last. */
    failureCount: z.int(),
    uploadError: uploadErrorSchema.nullable(),
    /** Set before records are sent, because an upload without a response may have been stored. */
    mayHoldRecords: z.boolean(),
  })
  .nullable();

export type CloudBackupState = NonNullable<z.infer<typeof cloudBackupStateSchema>>;
export type UploadError = z.infer<typeof uploadErrorSchema>;

export function createCloudBackupState(code: string, ownerToken: string): CloudBackupState {
  return {
    isEnabled: true,
    code,
    ownerToken,
    status: "pending",
    lastBackupAt: null,
    failureCount: 0,
    uploadError: null,
    mayHoldRecords: false,
  };
}

/** After a conflict, uploads stop until the user chooses between a restore and a new code. */
export function isUploadDue(state: CloudBackupState, now: number): boolean {
  const { isEnabled, status, uploadError, lastBackupAt } = state;
  if (!isEnabled || uploadError === "conflict") return false;
  if (status !== "ok" || lastBackupAt === null) return true;
  // `lastBackupAt` is in the future when the clock has been set back.
  return lastBackupAt > now || now - lastBackupAt >= DAY_MS;
}

/** Keeps the code, and forgets earlier failures. */
export function applyEnabling(state: CloudBackupState, now: number): CloudBackupState {
  const enabledState = { ...state, isEnabled: true, failureCount: 0, uploadError: null };
  return isUploadDue(enabledState, now) ? { ...enabledState, status: "pending" } : enabledState;
}

export function applyUploadSuccess(state: CloudBackupState, time: number): CloudBackupState {
  return { ...state, status: "ok", lastBackupAt: time, failureCount: 0, uploadError: null };
}

/** The third consecutive failure is reported, or the first when a retry cannot succeed. */
export function applyUploadFailure(
  state: CloudBackupState,
  uploadError: UploadError,
): CloudBackupState {
  const failureCount = state.failureCount + 1;
  const isTransient = uploadError !== "tooLarge" && uploadError !== "conflict";
  const status = isTransient && failureCount <= MAX_PENDING_FAILURES ? "pending" : "failed";
  return { ...state, status, failureCount, uploadError };
}

export function hasUploadFailed(state: CloudBackupState): boolean {
  return state.isEnabled && state.status === "failed";
}
