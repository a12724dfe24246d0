import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import {
  createThrowawayDatabase,
  type ThrowawayDatabase,
} from "@meantime/backend/dev/localDatabases";
import { expect as baseExpect, test } from "@playwright/test";

// Each journey starts two installs and transfers thousands of records.
test.slow();
test.use({ actionTimeout: 60_000 });
const expect = baseExpect.configure({ timeout: 60_000 });

const CODE_PATTERN = /^(\w{4}-){3}\w{4}$/;

let database: ThrowawayDatabase;
let serverProcess: ChildProcess;
let serverUrl: string;

// The development entry point is the real server with CORS headers for the preview.
test.beforeAll(async () => {
  database = await createThrowawayDatabase();
  const entryPoint = require.resolve("@meantime/backend/dev/startDevServer.ts");
  serverProcess = spawn(process.execPath, ["--import", "tsx", entryPoint], {
    env: { ...process.env, DATABASE_URL: database.databaseUrl, PORT: "0", LOG_LEVEL: "silent" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const [addressLine] = await once(createInterface(serverProcess.stdout), "line");
  serverUrl = addressLine.match(/http:\S+/)[0];
});

test.afterAll(async () => {
  serverProcess.kill();
  await once(serverProcess, "exit");
  await database.dropDatabase();
});

const findButton = (page, name) => page.getByRole("button", { name, exact: true });

function openBackupScreen(page, options) {
  return page.goto(`/backup?${new URLSearchParams({ server: serverUrl, ...options })}`);
}

test("a second, empty install restores from the real server and takes the backup over", async ({
  page: oldPhone,
  browser,
}) => {
  await openBackupScreen(oldPhone, { dataset: "demo", now: "2027-01-14 15:20" });
  await oldPhone.getByRole("switch", { name: "Daily cloud backup" }).click();
  await expect(oldPhone.getByText(/^Last backup: Today/)).toBeVisible();
  const code = await oldPhone.getByText(CODE_PATTERN).innerText();
  const dataCounts = await oldPhone.getByText(/topics · [\d,]+ logs$/).innerText();

  const newPhone = await (await browser.newContext()).newPage();
  await openBackupScreen(newPhone, { now: "2027-01-14 16:00" });
  await expect(newPhone.getByText("0 topics · 0 logs")).toBeVisible();
  await findButton(newPhone, "Restore from cloud").click();
  await newPhone.getByRole("textbox", { name: "Backup code" }).fill(code.toLowerCase());
  await findButton(newPhone, "Find backup").click();
  await findButton(newPhone, "Restore").click();

  await expect(newPhone.getByText(dataCounts)).toBeVisible();
  await findButton(newPhone, "Back").click();
  await expect(findButton(newPhone, "Weight")).toBeVisible();

  await openBackupScreen(oldPhone, { dataset: "demo", now: "2027-01-16 09:00" });
  await expect(findButton(oldPhone, "Get a new code")).toBeVisible();
});

test("a saved file restores on another install, and Undo restore survives a reload", async ({
  page: oldPhone,
  browser,
}) => {
  await openBackupScreen(oldPhone, { dataset: "demo" });
  const download = oldPhone.waitForEvent("download");
  await findButton(oldPhone, "Save backup file").click();
  const dataCounts = await oldPhone.getByText(/topics · [\d,]+ logs$/).innerText();

  const newPhone = await (await browser.newContext()).newPage();
  await openBackupScreen(newPhone, {});
  const fileChooser = newPhone.waitForEvent("filechooser");
  await findButton(newPhone, "Restore from file").click();
  await (await fileChooser).setFiles(await (await download).path());
  await findButton(newPhone, "Restore").click();
  await expect(newPhone.getByText(dataCounts)).toBeVisible();

  await newPhone.reload();
  await findButton(newPhone, "Undo restore").click();
  await findButton(newPhone.getByRole("dialog"), "Undo restore").click();

  await expect(newPhone.getByText("0 topics · 0 logs")).toBeVisible();
});
