import { BackupError } from "@meantime/domain";

import type { BackupRequestFailure } from "../../platform/backupClient";

export function createRequestError(
  kind: BackupRequestFailure["kind"] | "notFound" | "conflict",
): BackupError {
  if (kind === "conflict") return new BackupError("outdatedRevision");
  return new BackupError(kind === "notConfigured" ? "refused" : kind);
}
