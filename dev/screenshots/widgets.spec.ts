import { expect, type Page } from "@playwright/test";

import { buildRecord, buildTopic } from "../builders";
import { defineScene } from "./scenes";

const TOPIC_IDS_BY_STATE = {
  sum: "water,coffee,medication",
  cumulative: "weight,mileage",
  note: "plants",
  deleted: "missing",
};

function waitForWidgets(page: Page) {
  return page.locator("[data-widget] [role=link]").last().waitFor({ timeout: 60_000 });
}

for (const [state, widgets] of Object.entries(TOPIC_IDS_BY_STATE)) {
  defineScene(`widgets: ${state}`, async ({ page, openPreview, captureScreen }) => {
    await openPreview("/", { widgets });
    await waitForWidgets(page);
    await captureScreen(`widgets-${state}`);
  });
}

defineScene("widgets: long text", async ({ page, openPreview, addData, captureScreen }) => {
  await openPreview("/", { widgets: "long,water,feeding" });
  const name = "Household electricity and gas bills 2027";
  await addData({ topics: [buildTopic({ id: "long", name, unit: "kilowatt-hrs" })] });
  await waitForWidgets(page);
  await captureScreen("widgets-no-logs");
  await addData({
    records: [
      buildRecord("2027-01-11 08:00", { id: "positive", topicId: "long", value: 1234567890 }),
      buildRecord("2027-01-12 08:00", { id: "negative", topicId: "long", value: -345678901 }),
    ],
  });
  await captureScreen("widgets-long-text");
});

defineScene("widgets: load failure", async ({ page, openPreview, captureScreen }) => {
  await openPreview("/", { widgets: "", sqlFault: "FROM widget_configs" });
  await waitForWidgets(page);
  await captureScreen("widgets-load-failed");
});

defineScene(
  "widgets: configuration",
  async ({ page, t, openPreview, findControl, captureScreen }) => {
    await openPreview("/", { widgets: "" });
    await waitForWidgets(page);
    await captureScreen("widgets-not-configured");

    await page.locator("[data-widget=lastLog]").first().click();
    await page.getByRole("radio").first().click();
    await captureScreen("widgets-configure-last-log");
    await findControl(t("actions.save")).click();

    await page.locator("[data-widget=myLogs]").first().click();
    for (const index of [0, 1, 2, 3]) await page.getByRole("checkbox").nth(index).click();
    await expect(page.getByText(t("widgets:tooManyTopics"))).toBeVisible();
    await captureScreen("widgets-configure-my-logs");
  },
);

defineScene(
  "widgets: configuration without topics",
  async ({ page, openPreview, captureScreen }) => {
    await openPreview("/", { widgets: "", dataset: "empty" });
    await page.locator("[data-widget=weekly]").first().click();
    await captureScreen("widgets-configure-no-topics");
  },
);
