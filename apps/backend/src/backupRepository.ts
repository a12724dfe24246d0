import { randomUUID } from "node:crypto";

import { and, eq, type SQL, sql } from "drizzle-orm";

import { decryptBackup, encryptBackup, hashCode, hashOwnerToken } from "./backupCrypto";
import type { Database } from "./database";
import { backups } from "./schema";

type StoredBackup = { gzippedJson: Buffer<ArrayBuffer>; revision: string };
type WriteOutcome = "ok" | "conflict" | "notFound";

/** Each write is one conditional statement. Without `ownerToken` it is unconditional. */
export type BackupRepository = {
  findBackup(code: string): Promise<StoredBackup | undefined>;
  saveBackup(code: string, gzipChunks: Buffer[], ownerToken?: string): Promise<"ok" | "conflict">;
  claimBackup(code: string, revision: string, ownerToken: string): Promise<WriteOutcome>;
  deleteBackup(code: string, ownerToken?: string): Promise<WriteOutcome>;
};

export function createBackupRepository({ runQuery }: Database): BackupRepository {
  /** Tells a failed condition from a missing row after a write that affected no rows. */
  async function classifyUnmatchedWrite(code: string): Promise<"conflict" | "notFound"> {
    const rowCount = await runQuery((orm) => orm.$count(backups, matchCode(code)));
    return rowCount > 0 ? "conflict" : "notFound";
  }

  return {
    async findBackup(code) {
      const [row] = await runQuery((orm) => orm.select().from(backups).where(matchCode(code)));
      if (!row) return undefined;
      return { gzippedJson: decryptBackup(code, row.encryptedBackup), revision: row.revision };
    },

    async saveBackup(code, gzipChunks, ownerToken) {
      const columns = {
        ownerHash: ownerToken === undefined ? null : hashOwnerToken(ownerToken),
        revision: randomUUID(),
        uploadedAt: sql`now()`,
      };
      const encryptedBackup = encryptBackup(code, gzipChunks);
      const { count } = await runQuery((orm) =>
        orm
          .insert(backups)
          .values({ ...columns, codeHash: hashCode(code), encryptedBackup })
          .onConflictDoUpdate({
            target: backups.codeHash,
            // `excluded` avoids sending the backup to PostgreSQL a second time.
            set: { ...columns, encryptedBackup: sql`excluded.encrypted_backup` },
            setWhere: matchOwner(ownerToken),
          }),
      );
      return count === 1 ? "ok" : "conflict";
    },

    async claimBackup(code, revision, ownerToken) {
      const { count } = await runQuery((orm) =>
        orm
          .update(backups)
          .set({ ownerHash: hashOwnerToken(ownerToken) })
          .where(and(matchCode(code), eq(backups.revision, revision))),
      );
      return count === 1 ? "ok" : classifyUnmatchedWrite(code);
    },

    async deleteBackup(code, ownerToken) {
      const { count } = await runQuery((orm) =>
        orm.delete(backups).where(and(matchCode(code), matchOwner(ownerToken))),
      );
      return count === 1 ? "ok" : classifyUnmatchedWrite(code);
    },
  };
}

function matchCode(code: string): SQL {
  return eq(backups.codeHash, hashCode(code));
}

function matchOwner(ownerToken: string | undefined): SQL | undefined {
  return ownerToken === undefined ? undefined : eq(backups.ownerHash, hashOwnerToken(ownerToken));
}
