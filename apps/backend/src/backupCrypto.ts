import { createCipheriv, createDecipheriv, createHash, hkdfSync, randomBytes } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/**
 * Codes have 80 random bits, so a slow password hash is unnecessary. Stored backups depend on this
 * derivation, and cannot be migrated to another without their codes.
 */
function deriveKey(code: string, purpose: "lookup" | "encryption"): Buffer {
  return Buffer.from(hkdfSync("sha256", code, "meantime-backup", purpose, KEY_BYTES));
}

export function hashCode(code: string): string {
  return deriveKey(code, "lookup").toString("hex");
}

export function hashOwnerToken(ownerToken: string): string {
  return createHash("sha256").update(ownerToken).digest("hex");
}

/** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
export function encryptBackup(code: string, plaintextChunks: Buffer[]): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(code, "encryption"), nonce);
  const ciphertextChunks = plaintextChunks.map((chunk) => cipher.update(chunk));
  return Buffer.concat([nonce, ...ciphertextChunks, cipher.final(), cipher.getAuthTag()]);
}

/** Throws if `encryptedBackup` was modified or belongs to another code. */
export function decryptBackup(code: string, encryptedBackup: Buffer): Buffer<ArrayBuffer> {
  const nonce = encryptedBackup.subarray(0, NONCE_BYTES);
  const ciphertext = encryptedBackup.subarray(NONCE_BYTES, -AUTH_TAG_BYTES);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(code, "encryption"), nonce);
  decipher.setAuthTag(encryptedBackup.subarray(-AUTH_TAG_BYTES));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}
