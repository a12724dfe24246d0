import {
  backupEnvelopeSchema,
  MAX_BACKUP_BYTES,
  ownerTokenSchema,
  serverCodeSchema,
} from "@meantime/domain";
import type {
  BackupClient,
  BackupCredentials,
  BackupRequestFailure,
} from "@meantime/mobile/src/platform/backupClient";

/**
 * - `offline`, `timeout`: requests are `unreachable` at once and have no effect.
 * - `serverError`: requests are refused with 500.
 * - `notFound`: every path answers 404.
 * - `lostResponse`: requests take effect and are then `unreachable`.
 */
export type FailureMode = "offline" | "timeout" | "serverError" | "notFound" | "lostResponse";

type StoredBackup = { backupJson: string; ownerToken: string; revision: string };

export type FakeBackupServer = BackupClient & {
  /** The stored backups by code. */
  readonly backups: Map<string, StoredBackup>;
  /** Applies `failureMode` to every later request; null restores normal operation. */
  setFailureMode(failureMode: FailureMode | null): void;
  /** The number of `uploadBackup` calls, including failed ones. */
  getUploadCount(): number;
};

const BAD_REQUEST = { kind: "refused", httpStatus: 400 } as const;
const ROUTE_NOT_FOUND = { kind: "refused", httpStatus: 404 } as const;

/** An in-memory `BackupClient` that passes the same contract suite as the real server. */
export function createFakeBackupServer(): FakeBackupServer {
  const backups = new Map<string, StoredBackup>();
  let failureMode: FailureMode | null = null;
  let uploadCount = 0;

  async function handleRequest<const Outcome, const NotFoundOutcome>(
    notFoundOutcome: NotFoundOutcome,
    applyRequest: () => Outcome,
  ): Promise<Outcome | NotFoundOutcome | BackupRequestFailure> {
    if (failureMode === "offline" || failureMode === "timeout") return { kind: "unreachable" };
    if (failureMode === "serverError") return { kind: "refused", httpStatus: 500 };
    if (failureMode === "notFound") return notFoundOutcome;
    const outcome = applyRequest();
    return failureMode === "lostResponse" ? { kind: "unreachable" } : outcome;
  }

  function hasOtherOwner({ code, ownerToken }: BackupCredentials): boolean {
    const backup = backups.get(code);
    return backup !== undefined && backup.ownerToken !== ownerToken;
  }

  return {
    backups,
    getUploadCount: () => uploadCount,
    setFailureMode(nextFailureMode) {
      failureMode = nextFailureMode;
    },

    uploadBackup(request) {
      uploadCount += 1;
      return handleRequest(ROUTE_NOT_FOUND, () => {
        const { code, ownerToken, backupJson } = request;
        if (new TextEncoder().encode(backupJson).length > MAX_BACKUP_BYTES) {
          return { kind: "tooLarge" };
        }
        if (!areCredentialsValid(request) || !hasBackupEnvelope(backupJson)) return BAD_REQUEST;
        if (hasOtherOwner(request)) return { kind: "conflict" };
        backups.set(code, { backupJson, ownerToken, revision: `"${uploadCount}"` });
        return { kind: "ok" };
      });
    },

    downloadBackup: (code) =>
      handleRequest({ kind: "notFound" }, () => {
        if (!serverCodeSchema.safeParse(code).success) return BAD_REQUEST;
        const backup = backups.get(code);
        if (!backup) return { kind: "notFound" };
        return { kind: "ok", backupJson: backup.backupJson, revision: backup.revision };
      }),

    claimBackup: (request) =>
      handleRequest({ kind: "notFound" }, () => {
        if (!areCredentialsValid(request)) return BAD_REQUEST;
        const backup = backups.get(request.code);
        if (!backup) return { kind: "notFound" };
        if (backup.revision !== request.revision) return { kind: "conflict" };
        backups.set(request.code, { ...backup, ownerToken: request.ownerToken });
        return { kind: "ok" };
      }),

    deleteBackup: (credentials) =>
      handleRequest(ROUTE_NOT_FOUND, () => {
        if (!areCredentialsValid(credentials)) return BAD_REQUEST;
        if (hasOtherOwner(credentials)) return { kind: "conflict" };
        backups.delete(credentials.code);
        return { kind: "ok" };
      }),
  };
}

function areCredentialsValid({ code, ownerToken }: BackupCredentials): boolean {
  return serverCodeSchema.safeParse(code).success && ownerTokenSchema.safeParse(ownerToken).success;
}

function hasBackupEnvelope(backupJson: string): boolean {
  try {
    return backupEnvelopeSchema.safeParse(JSON.parse(backupJson)).success;
  } catch (error) {
    if (error instanceof SyntaxError) return false;
    throw error;
  }
}
