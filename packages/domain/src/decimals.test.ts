import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { formatDecimalInput, parseDecimal, readDecimal, roundToValuePrecision } from "./decimals";
import { LANGUAGES } from "./settings";

describe("parseDecimal", () => {
  it.each([
    ["2,7", "de", 2.7],
    ["2,7", "en", 2.7],
    ["17.2", "fr", 17.2],
    ["۷۲٫۵", "en", 72.5],
    ["१२.५", "hi", 12.5],
    ["７２．５", "ja", 72.5],
    ["７２，５", "zh-Hans", 72.5],
    ["٧٢،٥", "ar", 72.5],
    ["12,345", "en", 12345],
    ["12,345", "de", 12.345],
    ["12.345", "de", 12345],
    ["0,345", "en", 0.345],
    ["1.234,5", "en", 1234.5],
    ["1,234.5", "de", 1234.5],
    ["1,234,567", "de", 1234567],
    ["12,34,567.5", "hi", 1234567.5],
    ["1\u202f234,5", "fr", 1234.5],
    ["1’234.5", "de", 1234.5],
    ["١٬٢٣٤٫٥", "ar", 1234.5],
    [" −3.5 ", "en", -3.5],
    ["\u200e-5", "ar", -5],
    ["+4", "en", 4],
    [".5", "en", 0.5],
    ["5.", "en", 5],
    ["0", "en", 0],
    ["-0", "en", 0],
    ["007", "en", 7],
    ["1.500000000", "en", 1.5],
  ])("reads %j in %s as %d", (text, locale, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  it("does not count leading zeros as significant digits", () => {
    expect(parseDecimal("00123456789012345", "en")).toBe(123456789012345);
  });

  it.each([
    "",
    " ",
    "-",
    ".",
    "12abc",
    "1.2.3",
    "Infinity",
    "NaN",
    "1e5",
    "0x10",
    "1 2",
    "1,23,4",
    "--1",
    "5²",
    "1.234.567,8,9",
  ])("rejects %j", (text) => {
    expect(readDecimal(text, "en")).toEqual({ error: "notANumber" });
  });

  it.each(["1234567890123456", "0.1234567", "1234567890.123456"])(
    "rejects %s for its digit count",
    (text) => {
      expect(readDecimal(text, "en")).toEqual({ error: "tooManyDigits" });
    },
  );
});

describe("any value within the digit limits", () => {
  const storedValue = fc
    .tuple(fc.integer({ min: -(10 ** 15) + 1, max: 10 ** 15 - 1 }), fc.integer({ min: 0, max: 6 }))
    .map(([digits, fractionLength]) => Number(`${digits}e-${fractionLength}`));
  const language = fc.constantFrom(...LANGUAGES);

  it("is unchanged by editing and saving in any language", () => {
    fc.assert(
      fc.property(storedValue, language, (value, locale) => {
        expect(parseDecimal(formatDecimalInput(value, locale), locale)).toBe(value);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it("is read back from the form in which its language displays it", () => {
    fc.assert(
      fc.property(storedValue, language, (value, locale) => {
        const text = value.toLocaleString(locale, { maximumFractionDigits: 6 });
        expect(parseDecimal(text, locale)).toBe(value);
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});

describe("roundToValuePrecision", () => {
  it("removes floating-point noise from a sum", () => {
    expect(roundToValuePrecision(5.5 + 3.3 + 4.4)).toBe(13.2);
  });

  it("never returns negative zero", () => {
    expect(roundToValuePrecision(-1e-9)).toBe(0);
  });
});
