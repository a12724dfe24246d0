import { buildRecord, buildTopic } from "../builders";
import { defineScene } from "./scenes";

defineScene("first topic", async ({ page, t, openPreview, findControl, captureScreen }) => {
  await openPreview("/", { dataset: "empty" });
  await findControl(t("topics:home.useTemplate")).waitFor();
  await captureScreen("home-empty");
  await findControl(t("topics:home.useTemplate")).click();
  await captureScreen("template-picker");
  await findControl(t("templates:names.medication")).click();
  await captureScreen("topic-editor");
  await findControl(t("topics:editor.chooseIcon")).click();
  await captureScreen("topic-editor-icons");
  await findControl(t("topics:icons.pill"), "radio").click();
  await findControl(t("topics:editor.category")).click();
  await captureScreen("topic-editor-category");
  await findControl(t("uncategorised"), "radio").click();
  await page.getByLabel(t("topics:editor.name"), { exact: true }).fill("");
  await page.getByLabel(t("topics:editor.defaultValue"), { exact: true }).fill("1.2.3");
  await findControl(t("actions.save")).click();
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, -400);
  await captureScreen("topic-editor-errors");
  await page.getByLabel(t("topics:editor.name"), { exact: true }).fill("Medication");
  await page.getByLabel(t("topics:editor.defaultValue"), { exact: true }).fill("1");
  await findControl(t("actions.save")).click();
  await captureScreen("home-first-topic");
  await findControl("Medication").click();
  await captureScreen("timeline-empty");
});

defineScene("logging", async (scene) => {
  const { page, t, openPreview, findControl, waitForTransition, captureScreen } = scene;
  await openPreview();
  await findControl("Water").waitFor();
  await captureScreen("home");
  await findControl(t("topics:home.addLog", { name: "Water" })).click();
  await captureScreen("record-add");
  await page
    .getByRole("button", { name: t("records:editor.changeTime", { time: "" }).trim() })
    .click();
  await captureScreen("record-time");
  await findControl(t("records:timePicker.date"), "tab").click();
  await captureScreen("record-date");
  await findControl(t("actions.done")).click();
  await findControl(t("numberPad.clear")).click();
  await findControl(t("actions.save")).click();
  await captureScreen("record-error");
  await findControl(t("actions.close")).click();
  await captureScreen("record-discard");
  await findControl(t("actions.discard")).click();
  await waitForTransition();
  await findControl(t("topics:home.oneTap", { value: "250 ml", name: "Water" })).click();
  await captureScreen("home-saved");
  await openPreview("/topics/plants/log");
  await captureScreen("record-note");
  await findControl(t("actions.close")).click();
  await findControl(t("topics:home.reorder")).click();
  await captureScreen("reorder-topics");
});

defineScene("timeline", async ({ page, t, openPreview, addData, findControl, captureScreen }) => {
  await openPreview("/topics/water");
  await page.getByRole("button", { name: "250 ml" }).first().waitFor();
  await captureScreen("timeline");
  await addData({ records: [buildRecord("2027-01-14 18:00", { id: "scheduled", value: 330 })] });
  await captureScreen("timeline-scheduled");
  await page.getByRole("button", { name: t("records:timeline.scheduled") }).click();
  await captureScreen("record-edit");
  await findControl(t("actions.save")).click();
  await captureScreen("timeline-saved");
  await findControl(t("topics:editor.editTitle")).click();
  await findControl(t("topics:editor.delete")).click();
  await captureScreen("topic-delete");
});

defineScene("long content", async ({ t, openPreview, addData, findControl, captureScreen }) => {
  const name = "Blood pressure before breakfast (seated)";
  const topic = {
    name,
    unit: "millilitres!",
    defaultValue: 1234567890,
    recordType: "numberNote",
    noteOptional: true,
  } as const;
  await openPreview("/", { dataset: "empty" });
  await addData({
    topics: [buildTopic(topic)],
    records: [
      buildRecord("2026-03-02 08:00", { value: -1234567890.5 }),
      buildRecord("2027-01-14 08:00", { value: 1234567890, note: "A long note 🙂 ".repeat(20) }),
    ],
  });
  await captureScreen("home-long");
  await findControl(name).click();
  await captureScreen("timeline-long");
  await findControl(t("topics:home.addLog", { name })).click();
  await captureScreen("record-long");
});

defineScene("settings", async ({ t, openPreview, findControl, captureScreen }) => {
  await openPreview("/settings");
  await captureScreen("settings");
  await findControl(t("settings:language")).click();
  await captureScreen("settings-language");
});

defineScene("failures", async ({ t, openPreview, findControl, captureScreen }) => {
  await openPreview("/", { sqlFault: "FROM settings" });
  await captureScreen("error-database");
  await openPreview("/", { sqlFault: "FROM categories" });
  await captureScreen("error-home");
  await openPreview("/topics/water/log", { sqlFault: "INSERT INTO records" });
  await findControl(t("actions.save")).click();
  await captureScreen("error-save");
});
