import { BackupError } from "@meantime/domain";
import { i18n, joinFacts } from "@meantime/i18n";

import type { DataCounts } from "../../repositories/backupRepository";
import { getWriteErrorMessage } from "../../state/toastStore";

/** "6 topics · 2,418 logs". */
export function formatDataCounts({ topicCount, recordCount }: DataCounts): string {
  return joinFacts([
    i18n.t("topicCount", { count: topicCount }),
    i18n.t("logCount", { count: recordCount }),
  ]);
}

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
