import { expect, it } from "vitest";

import { renderTimeLabels } from "./chartSvg";

it("keeps markup in a label as text", () => {
  const plot = {
    left: 0,
    right: 100,
    top: 0,
    bottom: 50,
    range: { start: 0, end: 1 },
    dayCount: 1,
  };

  expect(renderTimeLabels([{ time: 0, text: "<b>" }], plot, 0)).toContain("&lt;b&gt;");
});
