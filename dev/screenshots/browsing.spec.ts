import { buildRecord, buildTopic } from "../builders";
import { defineScene } from "./scenes";

defineScene("search", async ({ page, t, openPreview, findControl, captureScreen }) => {
  await openPreview("/search");
  const field = findControl(t("search:fieldLabel"), "searchbox");
  await field.waitFor();
  await captureScreen("search-prompt");
  await field.fill("zebra");
  await captureScreen("search-no-matches");
  await field.fill("at");
  await captureScreen("search-topics");
  await field.fill("250");
  await captureScreen("search-truncated");
  await field.fill("HEAD");
  await captureScreen("search-results");
  await page.getByRole("button", { name: "Slight headache" }).nth(2).click();
  await captureScreen("timeline-highlighted");
});

defineScene("calendar", async ({ page, t, openPreview, addData, findControl, captureScreen }) => {
  await openPreview("/topics/water");
  await addData({ records: [buildRecord("2027-01-18 09:00", { id: "scheduled", value: 330 })] });
  await page.getByLabel(t("topics:detail.calendar"), { exact: true }).click();
  await captureScreen("calendar");
  await findControl(t("monthGrid.nextMonth")).click();
  await captureScreen("calendar-empty-day");
  await page.locator("[aria-expanded]").click();
  await captureScreen("calendar-year");
});

defineScene("categories", async ({ page, t, openPreview, findControl, captureScreen }) => {
  await openPreview("/categories");
  await findControl("Health").waitFor();
  await captureScreen("categories");
  await findControl(t("categories:reorder")).click();
  await captureScreen("categories-reorder");
  await findControl(t("actions.done")).click();
  await findControl("Health").click();
  await captureScreen("category");
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 560);
  await captureScreen("category-timeline");
  await findControl(t("categories:chooseTopics")).click();
  await captureScreen("category-topics");
  await findControl(t("actions.done")).click();
  await findControl(t("categories:rename")).click();
  await page.getByLabel(t("categories:name")).fill("Daily life");
  await findControl(t("actions.save")).click();
  await captureScreen("category-rename");
  await findControl(t("actions.close")).click();
  await findControl(t("categories:delete")).click();
  await captureScreen("category-delete");
});

defineScene("first category", async (scene) => {
  const { page, t, openPreview, addData, findControl, captureScreen } = scene;
  await openPreview("/categories", { dataset: "empty" });
  await addData({
    topics: [
      buildTopic({ name: "Blood pressure before breakfast, left ar", unit: "millilitres!" }),
      buildTopic({ id: "diary", name: "Diary", recordType: "note", color: "#6d28d9", unit: "" }),
    ],
  });
  await captureScreen("categories-empty");
  await findControl(t("categories:create")).click();
  await page.getByLabel(t("categories:name")).fill("Everything about my wellbeing");
  await findControl(t("actions.save")).click();
  await findControl(t("categories:chooseTopics")).waitFor();
  await captureScreen("category-empty");
  await findControl(t("categories:chooseTopics")).click();
  await page.getByRole("switch").first().click();
  await page.getByRole("switch").last().click();
  await findControl(t("actions.done")).click();
  await page.getByText(t("statistics:chart.noData")).first().waitFor();
  await captureScreen("category-no-logs");
  await addData({
    records: [
      buildRecord("2027-01-12 08:00", { value: -1234567890.5 }),
      buildRecord("2027-01-14 08:00", { value: 1234567890 }),
      buildRecord("2027-01-14 09:00", { topicId: "diary", value: null, note: "Slept well" }),
    ],
  });
  await captureScreen("category-long");
});

defineScene("search failure", async ({ t, openPreview, findControl, captureScreen }) => {
  await openPreview("/search", { sqlFault: "instr" });
  await findControl(t("search:fieldLabel"), "searchbox").fill("head");
  await captureScreen("error-search");
});
