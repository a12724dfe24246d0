import { customType, pgTable, text, timestamp } from "drizzle-orm/pg-core";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const backups = pgTable("backups", {
  codeHash: text("code_hash").primaryKey(),
  /** Null after an upload without an owner token; no token matches it. */
  ownerHash: text("owner_hash"),
  /** A random UUID that changes with every upload. */
  revision: text("revision").notNull(),
  encryptedBackup: bytea("encrypted_backup").notNull(),
  uploadedAt: timestamp("uploaded_at", { withTimezone: true }).notNull(),
});
