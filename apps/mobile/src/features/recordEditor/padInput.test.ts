import { describe, expect, it } from "vitest";

import { applyTimeKey, applyValueKey, splitTimeDigits } from "./padInput";

describe("applyValueKey", () => {
  it.each([
    ["5", "5"],
    [",", "0,"],
    ["sign", "-250"],
    ["backspace", "25"],
  ])("turns a pre-filled 250 and the key %s into %s", (key, expected) => {
    expect(applyValueKey("250", key, true)).toBe(expected);
  });

  it("keeps the sign of a pre-filled value that a digit replaces", () => {
    expect(applyValueKey("-250", "5", true)).toBe("-5");
  });

  it.each([
    ["25", "0", "250"],
    ["0", "5", "5"],
    ["0.", "0", "0.0"],
    ["1.5", ".", "1.5"],
    ["-", ".", "-0."],
    ["-3", "sign", "3"],
    ["123456789012345", "6", "123456789012345"],
  ])("turns a typed %s and the key %s into %s", (text, key, expected) => {
    expect(applyValueKey(text, key, false)).toBe(expected);
  });
});

describe("typing a time", () => {
  it.each([
    ["9", 9, 0],
    ["15", 15, 0],
    ["930", 9, 30],
    ["0005", 0, 5],
  ])("reads %s as hour %i and minute %i", (digits, hour, minute) => {
    expect(splitTimeDigits(digits)).toEqual({ hour, minute });
  });

  it("starts again at the fifth digit", () => {
    expect(applyTimeKey("1520", "9")).toBe("9");
  });
});
