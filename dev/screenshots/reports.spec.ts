import { defineScene } from "./scenes";

defineScene("report", async ({ page, t, openPreview, findControl, captureScreen }) => {
  await openPreview("/backup");
  await findControl(t("reports:export.report")).scrollIntoViewIfNeeded();
  await captureScreen("export-section");
  await findControl(t("reports:export.report")).click();
  await findControl(t("reports:form.create")).click();
  await captureScreen("report-no-topic");
  await findControl("Medication", "checkbox").click();
  await findControl("Weight", "checkbox").click();
  await captureScreen("report");

  await findControl(t("reports:form.firstDay")).click();
  await captureScreen("report-day-picker");
  await findControl(t("monthGrid.nextMonth")).click();
  await page.getByText("20", { exact: true }).last().click();
  await captureScreen("report-invalid-period");
});

defineScene("report progress", async (scene) => {
  const { page, t, openPreview, findControl, waitForTransition, captureScreen } = scene;
  await openPreview("/report");
  await waitForTransition();
  await findControl(t("reports:form.allTopics"), "checkbox").click();
  // The report waits for its fonts, so a request that is never answered keeps it in progress.
  await page.route("**/*.ttf*", () => undefined);
  await findControl(t("reports:form.create")).click();
  await captureScreen("report-progress");
});

defineScene("export failure", async ({ t, openPreview, findControl, captureScreen }) => {
  await openPreview("/backup", { sqlFault: "previousLoggedAt" });
  await findControl(t("reports:export.spreadsheet")).click();
  await captureScreen("export-failure");
});

defineScene("report without topics", async ({ t, openPreview, findControl, captureScreen }) => {
  await openPreview("/report", { dataset: "empty" });
  await findControl(t("topics:home.useTemplate")).waitFor();
  await captureScreen("report-empty");
});
