import { expect, it } from "vitest";

import { applyIntervalKey, createIntervalDraft, getTotalMinutes } from "./intervalDraft";

it.each([
  ["the first digit replaces the value", 360, ["8"], 480],
  ["further digits are appended", 360, ["4", "8"], 2880],
  ["a fourth digit is ignored", 5, ["1", "2", "0", "0"], 120],
  ["backspace removes the last digit", 45, ["backspace"], 4],
  ["clear keeps the other units", 150, ["clear"], 30],
  ["the largest unit in use is selected first", 1441, ["2"], 2881],
])("%s", (_title, initialMinutes, keys, expectedMinutes) => {
  const draft = keys.reduce(applyIntervalKey, createIntervalDraft(initialMinutes));

  expect(getTotalMinutes(draft)).toBe(expectedMinutes);
});
