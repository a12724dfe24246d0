/** Failures that any request can have. */
export type BackupRequestFailure =
  /** Offline, timed out or disconnected. The server may still have applied the request. */
  | { kind: "unreachable" }
  /** The server, or a proxy in front of it, answered with an unexpected status or response. */
  | { kind: "refused"; httpStatus: number }
  /** This build has no server address. */
  | { kind: "notConfigured" };

export type UploadOutcome = { kind: "ok" | "conflict" | "tooLarge" } | BackupRequestFailure;

export type DownloadOutcome =
  | { kind: "ok"; backupJson: string; revision: string }
  | { kind: "notFound" }
  | BackupRequestFailure;

export type ClaimOutcome = { kind: "ok" | "conflict" | "notFound" } | BackupRequestFailure;

export type DeleteOutcome = { kind: "ok" | "conflict" } | BackupRequestFailure;

export type BackupCredentials = {
  /** The canonical backup code, without separators. */
  code: string;
  /**
   * A random UUID that identifies this phone as the backup's owner. Create one with each new code
   * and for each restore from a code, and persist it before the first upload. It is constant across
   * uploads, so a retry after any number of lost responses is never a conflict.
   */
  ownerToken: string;
};

/** The cloud backup protocol (docs/server.md). Failures are outcomes, not rejections. */
export type BackupClient = {
  /**
   * Compresses `backupJson` and stores it, creating the backup if the code has none.
   * `conflict`: the backup has another owner and is unchanged.
   */
  uploadBackup(request: BackupCredentials & { backupJson: string }): Promise<UploadOutcome>;

  /** Reads the backup without changing its owner. The caller validates `backupJson`. */
  downloadBackup(code: string): Promise<DownloadOutcome>;

  /**
   * Makes `ownerToken` the owner without uploading; the previous owner's uploads and deletions
   * conflict from then on. Call it after the user confirms a restore, before replacing local data.
   * It is idempotent. `conflict`: the backup changed after `revision` was downloaded.
   */
  claimBackup(request: BackupCredentials & { revision: string }): Promise<ClaimOutcome>;

  /**
   * Deletes the backup; `ok` also if the code has none.
   * `conflict`: the backup has another owner and is kept.
   */
  deleteBackup(credentials: BackupCredentials): Promise<DeleteOutcome>;
};
