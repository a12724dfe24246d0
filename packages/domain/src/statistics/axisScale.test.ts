import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { DAY_MS, HOUR_MS } from "../periods";
import { getAxisScale, getTickMultiplier } from "./axisScale";

describe("getAxisScale", () => {
  it.each([
    ["totals from zero", [1250, 2080], { includesZero: true }, [0, 1000, 2000, 3000]],
    ["a level around its values", [72.1, null, 77.6], { includesZero: false }, [72, 74, 76, 78]],
    ["negative values below zero", [-60, 25], { includesZero: true }, [-100, -50, 0, 50]],
    ["only negative values up to zero", [-3], { includesZero: true }, [-3, -2, -1, 0]],
    ["tenths without rounding noise", [0.3], { includesZero: true }, [0, 0.1, 0.2, 0.3]],
    ["the smallest magnitude", [0.000002], { includesZero: true }, [0, 0.000001, 0.000002]],
    ["ten digits", [9876543210], { includesZero: true }, [0, 5e9, 1e10]],
    [
      "an unchanging level in the middle",
      [250, 250],
      { includesZero: false },
      [246, 248, 250, 252, 254],
    ],
    ["no values", [null], { includesZero: false }, [0, 0.5, 1]],
    ["counts in whole numbers", [1], { includesZero: true, quantity: "count" }, [0, 1]],
  ])("chooses ticks for %s", (_, values, options, expectedTicks) => {
    expect(getAxisScale(values, options).ticks).toEqual(expectedTicks);
  });

  it.each([
    [5.6, HOUR_MS, [0, 2, 4, 6]],
    [30, HOUR_MS, [0, 12, 24, 36]],
    [17, DAY_MS, [0, 5, 10, 15, 20]],
  ])("gives a duration of %d × %d ms round ticks", (amount, unitMs, expectedTicks) => {
    const { ticks } = getAxisScale([amount * unitMs], { includesZero: true, quantity: "duration" });
    expect(ticks.map((tick) => tick / unitMs)).toEqual(expectedTicks);
  });

  it("contains any values within two to five distinct ticks", () => {
    const valueArbitrary = fc
      .tuple(
        fc.integer({ min: -999_999_999_999_999, max: 999_999_999_999_999 }),
        fc.nat(15),
        fc.nat(6),
      )
      .map(([digits, droppedDigits, decimals]) =>
        Number(`${Math.trunc(digits / 10 ** droppedDigits)}e-${decimals}`),
      );
    fc.assert(
      fc.property(
        fc.array(valueArbitrary, { maxLength: 3 }),
        fc.boolean(),
        (values, includesZero) => {
          const { min, max, ticks } = getAxisScale(values, { includesZero });
          expect(values.filter((value) => value < min || value > max)).toEqual([]);
          expect([2, 3, 4, 5]).toContain(ticks.length);
          expect(new Set(ticks).size).toBe(ticks.length);
        },
      ),
      { seed: 20270114, numRuns: 2000 },
    );
  });
});

describe("getTickMultiplier", () => {
  it.each([
    ["thousands", [0, 780_000], 1],
    ["millions", [0, 48_000_000], 1_000_000],
    ["negative billions", [-2_000_000_000, 0], 1_000_000_000],
    ["a level whose ticks differ only in their last digits", [1_234_560, 1_234_590], 1],
  ])("scales an axis of %s", (_, values, expectedMultiplier) => {
    const scale = getAxisScale(values, { includesZero: false });

    expect(getTickMultiplier(scale)).toBe(expectedMultiplier);
  });
});
