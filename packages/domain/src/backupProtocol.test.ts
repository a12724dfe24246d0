import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  createBackupCode,
  formatBackupCode,
  parseBackupCode,
  serverCodeSchema,
} from "./backupProtocol";

describe("createBackupCode", () => {
  it("maps bytes to Crockford base32", () => {
    const bytes = Uint8Array.of(0, 9, 10, 17, 18, 19, 20, 21, 22, 26, 27, 31, 32, 33, 254, 255);

    expect(createBackupCode(bytes)).toBe("09AHJKMNPTVZ01YZ");
  });

  it("refuses too few bytes", () => {
    expect(() => createBackupCode(new Uint8Array(10))).toThrow("received 10");
  });

  it("creates codes that survive formatting and that the server accepts", () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (bytes) => {
        const code = createBackupCode(bytes);
        expect(serverCodeSchema.parse(parseBackupCode(formatBackupCode(code)))).toBe(code);
      }),
      { seed: 1 },
    );
  });
});

describe("formatBackupCode", () => {
  it("makes four groups", () => {
    expect(formatBackupCode("0123456789ABCDEF")).toBe("0123-4567-89AB-CDEF");
  });
});

describe("parseBackupCode", () => {
  it.each([
    ["lower case and spaces", " 0113 4567 89ab cdef\n"],
    ["look-alike letters", "oIl3-4567-89AB-CDEF"],
    ["typographic dashes", "0113–4567—89AB−CDEF"],
    ["full-width characters", "０１１３ー４５６７－８９ＡＢ　ＣＤＥＦ"],
    ["bidirectional marks", "\u20660113-4567-89AB-CDEF\u2069\u200f"],
  ])("accepts %s", (_name, typedText) => {
    expect(parseBackupCode(typedText)).toBe("0113456789ABCDEF");
  });

  it.each(["", "0123456789ABCDE", "0123456789ABCDEF0", "0123456789ABCDEU", "0123456789ABCDE/"])(
    "refuses %j",
    (typedText) => {
      expect(parseBackupCode(typedText)).toBeNull();
    },
  );
});
