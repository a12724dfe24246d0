import { BackupError } from "@meantime/domain";
import { i18n } from "@meantime/i18n";

import { getWriteErrorMessage } from "../../state/toastStore";

export function getBackupErrorMessage(error: unknown): string {
  return error instanceof BackupError
    ? i18n.t(`errors.${error.code}`, { ns: "backup", path: error.path })
    : getWriteErrorMessage(error);
}

/** A server that cannot be reached says nothing about whether the backup is readable. */
export function getCheckErrorTitle(error: unknown): string {
  const isServerError =
    error instanceof BackupError && ["unreachable", "refused"].includes(error.code);
  return i18n.t(isServerError ? "restore.failed" : "unreadable", { ns: "backup" });
}
