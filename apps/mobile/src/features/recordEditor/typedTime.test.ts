import { parseLocalTime } from "@meantime/dev/builders";
import { describe, expect, it } from "vitest";

import { resolveTypedTime } from "./typedTime";

const parseJanuaryTime = (dayAndTime) => parseLocalTime(`2027-01-${dayAndTime}`);

function resolveTime({ now, initial = now, hour, minute, ...choices }) {
  const typed = { hour, minute, hour24: true, day: null, isAfternoon: null, ...choices };
  return resolveTypedTime(typed, parseJanuaryTime(initial), parseJanuaryTime(now));
}

describe("on a 24-hour clock", () => {
  it("takes 23:50 as last night for a record logged just after midnight", () => {
    expect(resolveTime({ now: "14 00:25", initial: "14 00:20", hour: 23, minute: 50 })).toBe(
      parseJanuaryTime("13 23:50"),
    );
  });

  it("takes a time a few hours ahead as yesterday", () => {
    expect(resolveTime({ now: "14 07:00", hour: 18, minute: 30 })).toBe(
      parseJanuaryTime("13 18:30"),
    );
  });

  it("takes a time a few minutes ahead as today", () => {
    expect(resolveTime({ now: "14 15:27", hour: 15, minute: 30 })).toBe(
      parseJanuaryTime("14 15:30"),
    );
  });

  it("keeps a scheduled record in the future", () => {
    expect(resolveTime({ now: "14 15:20", initial: "14 18:00", hour: 19, minute: 0 })).toBe(
      parseJanuaryTime("14 19:00"),
    );
  });

  it("keeps an older record on its day", () => {
    expect(resolveTime({ now: "14 15:20", initial: "05 08:00", hour: 23, minute: 0 })).toBe(
      parseJanuaryTime("05 23:00"),
    );
  });

  it("keeps a day that the user has chosen", () => {
    const day = parseJanuaryTime("14 00:00");

    expect(resolveTime({ now: "14 00:20", hour: 23, minute: 50, day })).toBe(
      parseJanuaryTime("14 23:50"),
    );
  });
});

describe("on a 12-hour clock", () => {
  it.each([
    ["14 00:20", 11, 50, "13 23:50"],
    ["14 13:10", 11, 30, "14 11:30"],
    ["14 15:20", 2, 0, "14 14:00"],
    ["14 15:20", 6, 0, "14 06:00"],
  ])("at %s takes %i:%i as %s", (now, hour, minute, expected) => {
    expect(resolveTime({ now, hour, minute, hour24: false })).toBe(parseJanuaryTime(expected));
  });

  it("keeps PM when the user has chosen it", () => {
    expect(
      resolveTime({ now: "14 15:20", hour: 6, minute: 0, hour24: false, isAfternoon: true }),
    ).toBe(parseJanuaryTime("13 18:00"));
  });
});
