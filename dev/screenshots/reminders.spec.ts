import { buildRecord, buildTopic, parseLocalTime } from "../builders";
import { defineScene } from "./scenes";

defineScene("reminder editor", async ({ page, t, openPreview, findControl, captureScreen }) => {
  await openPreview("/", { dataset: "empty", notifications: "undetermined", exactAlarms: "" });
  await findControl(t("topics:home.useTemplate")).click();
  await findControl(t("templates:names.medication")).click();
  await findControl(t("reminders:editor.remindMe"), "switch").click();
  const messageInput = page.getByLabel(t("reminders:editor.message"), { exact: true });
  await messageInput.scrollIntoViewIfNeeded();
  await captureScreen("reminder-editor");
  await findControl(t("reminders:editor.after")).click();
  await captureScreen("reminder-interval");
  await findControl(t("numberPad.clear")).click();
  await findControl(t("actions.done")).click();
  await captureScreen("reminder-interval-error");
  await findControl("8").click();
  await findControl(t("actions.done")).click();
  await messageInput.fill("Time for your next dose. ".repeat(6));
  await findControl(t("actions.save")).click();
  await page.getByRole("alert").last().scrollIntoViewIfNeeded();
  await captureScreen("reminder-text-error");
  await messageInput.fill("Time for your next dose");
  await findControl(t("actions.save")).click();
  await findControl(t("templates:names.medication")).waitFor();
  await captureScreen("reminder-exact-alarms");
});

defineScene("reminder denied", async ({ page, t, openPreview, findControl, captureScreen }) => {
  const options = { notifications: "denied", exactAlarms: "" };
  await openPreview("/topics/water", options);
  await findControl(t("topics:editor.editTitle")).click();
  await page.getByLabel(t("reminders:editor.message"), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen("reminder-denied");
  await openPreview("/settings", options);
  await findControl(t("reminders:exactAlarms.title")).scrollIntoViewIfNeeded();
  await captureScreen("reminder-settings");
});

defineScene("reminder delivered", async ({ page, openPreview, addData, captureScreen }) => {
  const reminderText = "Time for a glass of water";
  await openPreview("/", { dataset: "empty" });
  await addData({
    topics: [buildTopic({ reminderEnabled: true, reminderMinutes: 360, reminderText })],
    records: [buildRecord("2027-01-14 10:00", { value: 250 })],
  });
  await page.evaluate((time) => {
    if (window.preview) window.preview.services.clock.getTime = () => time;
  }, parseLocalTime("2027-01-14 16:40"));
  // Publishing a change makes the screens read the clock.
  await addData({});
  await page.getByText(reminderText).waitFor();
  await captureScreen("reminder-delivered");
  await page.getByText(reminderText).click();
  await captureScreen("reminder-tapped");
});
