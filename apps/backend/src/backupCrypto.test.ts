import { describe, expect, it } from "vitest";

import { decryptBackup, encryptBackup, hashCode } from "./backupCrypto";

const CODE = "0123456789ABCDEF";

// Stored rows cannot be migrated without their codes, so these values must never change.
const STORED_HASH = "b01c1c874dbf56729e00e5d931a4dd6ea99a4c3fc740a0b6aa3b2497eab69d38";
const STORED_BACKUP = Buffer.from("1tuIDwbOEO5VUPAAAPpOnLLYv7AiXwAUzyWny3T3vq1JrQ==", "base64");

describe("backup encryption", () => {
  it("derives the hash of a stored row", () => {
    expect(hashCode(CODE)).toBe(STORED_HASH);
  });

  it("decrypts a stored row", () => {
    expect(decryptBackup(CODE, STORED_BACKUP).toString()).toBe("backup");
  });

  it("does not decrypt with another code", () => {
    expect(() => decryptBackup("FEDCBA9876543210", STORED_BACKUP)).toThrow("authenticate");
  });

  it("uses a new nonce for each encryption", () => {
    const chunks = [Buffer.from("backup")];

    expect(encryptBackup(CODE, chunks)).not.toEqual(encryptBackup(CODE, chunks));
  });
});
