import type { Topic } from "@meantime/domain";

import { buildRecord, buildTopic } from "../builders";
import { defineScene } from "./scenes";

defineScene("stats", async ({ page, t, openPreview, findControl, captureScreen }) => {
  await openPreview("/topics/water");
  await findControl(t("topics:detail.stats"), "tab").click();
  await captureScreen("stats-week");
  await findControl(t("statistics:period.day"), "radio").click();
  await captureScreen("stats-day");
  await findControl(t("statistics:period.month"), "radio").click();
  await findControl(t("statistics:period.previous")).click();
  await captureScreen("stats-month");
  await page.getByRole("button", { name: "ml" }).nth(20).click();
  await captureScreen("stats-month-reading");
  await findControl(t("statistics:period.year"), "radio").click();
  await findControl(t("statistics:metrics.averagePerDay"), "radio").click();
  await captureScreen("stats-year");
  await page.getByText(t("statistics:overall.lowest"), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen("stats-overall");
  await page.getByText(t("statistics:patterns.more")).scrollIntoViewIfNeeded();
  await captureScreen("stats-patterns");
});

defineScene("cumulative stats", async ({ t, openPreview, findControl, captureScreen }) => {
  await openPreview("/topics/weight");
  await findControl(t("topics:detail.stats"), "tab").click();
  await findControl(t("statistics:period.year"), "radio").click();
  await findControl(t("statistics:period.previous")).click();
  await captureScreen("stats-cumulative");
  await findControl(t("statistics:period.month"), "radio").click();
  await captureScreen("stats-cumulative-month");
  await findControl(t("statistics:metrics.difference"), "radio").click();
  await captureScreen("stats-difference");
});

defineScene("intervals", async ({ page, t, openPreview, findControl, captureScreen }) => {
  await openPreview("/topics/feeding");
  await findControl(t("topics:detail.interval"), "tab").click();
  await captureScreen("intervals");
  await page
    .getByRole("button", { name: t("date.yesterday") })
    .last()
    .click();
  await captureScreen("intervals-reading");
  await openPreview("/topics/plants");
  await findControl(t("topics:detail.interval"), "tab").click();
  await captureScreen("intervals-days");
  await findControl(t("topics:detail.stats"), "tab").click();
  await captureScreen("stats-note");
});

/** Values for the days from Monday 11 to Sunday 17 January; null is a day without a record. */
const EDGE_CASES: Record<string, { values: (number | null)[]; topic?: Partial<Topic> }> = {
  none: { values: [] },
  one: { values: [null, null, 250] },
  gaps: { values: [250, null, null, 500, 400, null, 330] },
  equal: { values: [250, 250, 250, 250, 250, 250, 250] },
  negative: { values: [-40, 25, -5, 0, -60, 12.5, -18] },
  tiny: { values: [0.000004, 0.000012, 0.000009, null, 0.000001, 0.000015, 0.000007] },
  huge: {
    values: [1234567890, 9876543210, 4500000000, 7, null, 8100000000, 2345678901],
    topic: { unit: "millilitres!" },
  },
};

defineScene("chart edge cases", async ({ t, openPreview, addData, findControl, captureScreen }) => {
  await openPreview("/", { dataset: "empty", now: "2027-01-17 15:20" });
  for (const [name, { values, topic }] of Object.entries(EDGE_CASES)) {
    await addData({
      topics: [buildTopic({ id: name, name, ...topic })],
      records: values.flatMap((value, index) =>
        value === null
          ? []
          : [buildRecord(`2027-01-${11 + index} 08:00`, { topicId: name, value })],
      ),
    });
    await findControl(name).click();
    if (values.length <= 3) {
      await findControl(t("topics:detail.interval"), "tab").click();
      await captureScreen(`chart-${name}-intervals`);
    }
    await findControl(t("topics:detail.stats"), "tab").click();
    await captureScreen(`chart-${name}-bars`);
    if (values.length > 0) {
      await findControl(t("statistics:metrics.lastValue"), "radio").click();
      await captureScreen(`chart-${name}-line`);
    }
    await findControl(t("actions.back")).click();
  }
});

defineScene("stats failure", async ({ t, openPreview, findControl, captureScreen }) => {
  await openPreview("/topics/water", { sqlFault: "^SELECT min" });
  await findControl(t("topics:detail.stats"), "tab").click();
  await captureScreen("stats-error");
});
