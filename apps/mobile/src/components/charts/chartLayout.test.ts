import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { layOutAxisLabels } from "./chartLayout";

function listShownTexts(texts, anchor = "first") {
  const labels = layOutAxisLabels(texts, { plotWidth: 290, fontScale: 1, anchor });
  return labels.map((label) => label.text);
}

describe("layOutAxisLabels", () => {
  it("labels every day of a week", () => {
    const days = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
    expect(listShownTexts(days)).toEqual(days);
  });

  it("labels every sixth hour of a day", () => {
    const hours = Array.from({ length: 24 }, (_, hour) => `${hour}:00`);
    expect(listShownTexts(hours)).toEqual(["0:00", "6:00", "12:00", "18:00"]);
  });

  it("counts back from the last point when that is the anchor", () => {
    expect(listShownTexts([..."abcdefgh"], "last")).toEqual(["b", "d", "f", "h"]);
  });

  it("does not repeat a label", () => {
    expect(listShownTexts(["13 Jan", "Today", "Today"])).toEqual(["13 Jan", "Today"]);
  });

  it("keeps any labels inside the plot and apart", () => {
    const textsArbitrary = fc.array(fc.string({ unit: "grapheme", maxLength: 12 }), {
      minLength: 1,
      maxLength: 31,
      size: "max",
    });
    const optionsArbitrary = fc.record({
      plotWidth: fc.integer({ min: 100, max: 600 }),
      fontScale: fc.constantFrom(1, 2),
      anchor: fc.constantFrom("first", "last"),
    });
    fc.assert(
      fc.property(textsArbitrary, optionsArbitrary, (texts, options) => {
        const labels = layOutAxisLabels(texts, options);
        const edges = [
          0,
          ...labels.flatMap(({ offset, width }) => [offset, offset + width]),
          options.plotWidth,
        ];
        expect(edges).toEqual([...edges].sort((left, right) => left - right));
      }),
      { seed: 20270114, numRuns: 500 },
    );
  });
});
