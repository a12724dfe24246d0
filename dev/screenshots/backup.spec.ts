import fs from "node:fs";
import path from "node:path";

import { expect, type Page } from "@playwright/test";

import { defineScene } from "./scenes";

const FIXTURE_PATH = path.join(
  __dirname,
  "../../packages/domain/src/backup/fixtures/version1.json",
);

async function chooseFile(page: Page, openPicker: () => Promise<void>, content: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), openPicker()]);
  await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer: content });
}

/** Every later upload has the outcome `kind`. */
const setUploadOutcome = (page: Page, kind: string) =>
  page.evaluate((outcomeKind) => {
    window.preview.services.backupClient.uploadBackup = async () => ({ kind: outcomeKind });
  }, kind);

const returnToForeground = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

defineScene("cloud backup", async ({ page, t, openPreview, findControl, captureScreen }) => {
  await openPreview("/backup");
  const cloudSwitch = findControl(t("backup:cloud.title"), "switch");
  await cloudSwitch.waitFor();
  await captureScreen("backup-off");
  await cloudSwitch.click();
  await page.getByText(t("backup:cloud.lastBackup", { time: "" })).waitFor();
  await captureScreen("backup");
  await cloudSwitch.click();
  await captureScreen("backup-switch-off");
  await findControl(t("backup:cloud.keepCopy")).click();
  await captureScreen("backup-copy-kept");

  await findControl(t("backup:restore.fromCloud")).click();
  await captureScreen("backup-code");
  await page.getByRole("textbox").fill("7k4m q9xt 2bhd w6rc");
  await findControl(t("backup:restore.findBackup")).click();
  await captureScreen("backup-code-unknown");
});

defineScene("failed cloud backup", async ({ page, t, openPreview, findControl, captureScreen }) => {
  await openPreview("/backup");
  await setUploadOutcome(page, "unreachable");
  await findControl(t("backup:cloud.title"), "switch").click();
  await page.getByText(t("backup:cloud.status.pending")).waitFor();
  await captureScreen("backup-pending");
  await expect(async () => {
    await returnToForeground(page);
    await findControl(t("actions.retry")).waitFor({ timeout: 2000 });
  }).toPass();
  await captureScreen("backup-failed");
  await findControl(t("actions.back")).click();
  await captureScreen("home-backup-failed");

  await setUploadOutcome(page, "conflict");
  await findControl(t("actions.retry")).click();
  await findControl(t("backup:banner.review")).waitFor();
  await captureScreen("home-backup-conflict");
  await findControl(t("backup:banner.review")).click();
  await captureScreen("backup-conflict");
});

defineScene("restore", async ({ page, t, openPreview, findControl, captureScreen }) => {
  await openPreview("/backup");
  const openPicker = () => findControl(t("backup:restore.fromFile")).click();
  const backup = { ...JSON.parse(fs.readFileSync(FIXTURE_PATH, "utf8")), settings: {} };
  await chooseFile(page, openPicker, Buffer.from(JSON.stringify({ ...backup, topics: [] })));
  await captureScreen("restore-unreadable");
  await findControl(t("actions.close")).click();
  await chooseFile(page, openPicker, Buffer.from(JSON.stringify(backup)));
  await captureScreen("restore-confirm");
  await findControl(t("backup:restore.confirm")).click();
  await page.getByText(t("backup:restore.done")).waitFor();
  await captureScreen("restore-done");
  await findControl(t("backup:undo.title")).click();
  await page.getByText(t("backup:undo.confirmTitle")).waitFor();
  await captureScreen("restore-undo");

  // An unanswered transaction holds the progress dialog open.
  await page.evaluate(
    () => void window.preview.services.database.runTransaction(() => new Promise(() => {})),
  );
  await findControl(t("backup:undo.title")).click();
  await captureScreen("restore-progress");
});
