export type BackupErrorCode =
  // The content
  | "malformed"
  | "notABackup"
  | "newerVersion"
  | "invalidField"
  | "duplicateId"
  | "missingReference"
  | "tooLarge"
  // The server
  | "notFound"
  | "unreachable"
  | "refused"
  | "outdatedRevision";

/** An expected failure to create, fetch or read a backup. Screens translate `code`. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** The offending field, such as "records[3].loggedAt". */
  readonly path: string | undefined;

  constructor(code: BackupErrorCode, path?: string) {
    super(path === undefined ? code : `${code} at ${path}`);
    this.code = code;
    this.path = path;
  }
}
