import { type Backup, BackupError, parseBackup } from "@meantime/domain";

import { yieldToEventLoop } from "../../platform/eventLoop";
import type { ProgressListener } from "../progress";

/** Validates `backupJson` without blocking the interface. Rejects with a BackupError. */
export function readBackupJson(backupJson: string, onProgress?: ProgressListener): Promise<Backup> {
  return parseBackup(backupJson, (fraction) => {
    onProgress?.(fraction);
    return yieldToEventLoop();
  });
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    // Removes a byte-order mark. `fatal` refuses another encoding instead of corrupting its text.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError("malformed");
  }
}

/** Validates the content of a backup file. Rejects with a BackupError. */
export async function readBackupBytes(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Backup> {
  return readBackupJson(decodeUtf8(bytes), onProgress);
}
