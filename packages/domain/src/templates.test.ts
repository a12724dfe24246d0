import { expect, it } from "vitest";

import { listTemplates, TEMPLATE_GROUPS } from "./templates";

it("has three templates in each of six groups", () => {
  const templates = listTemplates(false);

  const counts = TEMPLATE_GROUPS.map(
    (group) => templates.filter((template) => template.group === group).length,
  );

  expect(counts).toEqual([3, 3, 3, 3, 3, 3]);
});

it("makes weight, height, savings and mileage cumulative", () => {
  const cumulativeTemplates = listTemplates(false).filter((template) => template.cumulative);

  expect(cumulativeTemplates.map(({ key }) => key)).toEqual([
    "weight",
    "height",
    "savings",
    "mileage",
  ]);
});

it.each([
  ["water", "flOz", 8],
  ["weight", "lb", null],
  ["height", "in", null],
  ["mileage", "mi", null],
])("gives %s the unit %s on a device with US measurements", (key, unit, defaultValue) => {
  expect(listTemplates(true).find((template) => template.key === key)).toMatchObject({
    unit,
    defaultValue,
  });
});
