import { expect, it } from "vitest";

import { getOneTapValue } from "./topics";

it.each([
  ["number", false, 250, 250],
  ["number", false, 0, 0],
  ["number", false, null, null],
  ["numberNote", true, 250, 250],
  ["numberNote", false, 250, null],
  ["note", true, 250, null],
])(
  "gives a %s topic with noteOptional %s and default %s the one-tap value %s",
  (recordType, noteOptional, defaultValue, expected) => {
    expect(getOneTapValue({ recordType, noteOptional, defaultValue })).toBe(expected);
  },
);
