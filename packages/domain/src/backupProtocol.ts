import { z } from "zod";

/** Limit on a backup's uncompressed UTF-8 JSON, for saving, uploading and restoring. */
export const MAX_BACKUP_BYTES = 64 * 1024 * 1024;

export const BACKUP_CODE_LENGTH = 16;

/** Request header that identifies the phone that may replace or delete a cloud backup. */
export const OWNER_TOKEN_HEADER = "Backup-Owner";

const CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const BACKUP_CODE_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{${BACKUP_CODE_LENGTH}}$`);

/** A code as the server accepts it: 16 URL-safe characters, a superset of the app's codes. */
export const serverCodeSchema = z.string().regex(/^[\w-]{16}$/);

export const ownerTokenSchema = z.string().regex(/^[\w-]{16,64}$/);

/** All that the server requires of a backup, so that it also stores future format versions. */
export const backupEnvelopeSchema = z.object({ formatVersion: z.int().positive() });

/** Maps `BACKUP_CODE_LENGTH` secure random bytes to a Crockford base32 code of 80 bits. */
export function createBackupCode(randomBytes: Uint8Array): string {
  if (randomBytes.length !== BACKUP_CODE_LENGTH) {
    throw new RangeError(
      `randomBytes must have ${BACKUP_CODE_LENGTH} bytes, received ${randomBytes.length}`,
    );
  }
  // 256 is a multiple of 32, so the remainder is uniformly distributed.
  return Array.from(randomBytes, (byte) =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  ).join("");
}

/**
 * Returns the canonical code, or null if `typedText` is not one. Ignores case, character width,
 * whitespace, dashes and bidirectional marks, and reads O as 0, and I and L as 1.
 */
export function parseBackupCode(typedText: string): string | null {
  const code = typedText
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u30fc-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
  return BACKUP_CODE_PATTERN.test(code) ? code : null;
}

/** Formats `code` in hyphen-separated groups of four characters. */
export function formatBackupCode(code: string): string {
  return code.replace(/.{4}(?!$)/g, "$&-");
}
