import { randomBytes } from "node:crypto";

import { BACKUP_CODE_LENGTH, createBackupCode } from "@meantime/domain";

export const BACKUP_JSON = '{"formatVersion":1,"records":[{"note":"Ibuprofen 💊"}]}';

export function createRandomCode(): string {
  return createBackupCode(randomBytes(BACKUP_CODE_LENGTH));
}

/** A valid backup of exactly `byteCount` bytes. */
export function createBackupOfSize(byteCount: number): string {
  return '{"formatVersion":1}'.padEnd(byteCount);
}

export function putBackup(
  backupUrl: string,
  body: RequestInit["body"] = BACKUP_JSON,
  headers: Record<string, string> = {},
): Promise<Response> {
  return fetch(backupUrl, {
    method: "PUT",
    body,
    headers: { "Content-Type": "application/json", ...headers },
    duplex: "half",
  });
}

export async function getBackupText(backupUrl: string): Promise<string> {
  const response = await fetch(backupUrl);
  return response.text();
}
