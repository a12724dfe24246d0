import { readAllData } from "@meantime/dev/backupHelpers";
import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import {
  enterText,
  launchApp,
  pressControl,
  renderApp,
  returnToForeground,
  waitForIdle,
} from "@meantime/dev/testing/renderApp";
import { DAY_MS, formatBackupCode, MINUTE_MS } from "@meantime/domain";
import fixture from "@meantime/domain/src/backup/fixtures/version1.json";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { readCloudState } from "../../repositories/cloudBackupRepository";
import { prepareCloudRestore } from "../../usecases/backup/cloudRestore";
import { enableCloudBackup } from "../../usecases/backup/cloudSettings";
import { deleteTopic } from "../../usecases/topics";

const BACKUP_URL = "meantime://backup";
const DATASET = {
  topics: [buildTopic()],
  records: [buildRecord("2027-01-14 08:00"), buildRecord("2027-01-14 10:30")],
};

const openBackupScreen = () => renderApp({ ...DATASET, url: BACKUP_URL });
const toggleCloudBackup = () => pressControl("Daily cloud backup", "switch");

async function pickFile(services, content) {
  services.files.bytesToPick = new TextEncoder().encode(JSON.stringify(content));
  await pressControl("Restore from file");
}

async function createBackedUpPhone() {
  const phone = await createNodeServices(DATASET);
  await enableCloudBackup(phone);
  return { phone, code: (await readCloudState(phone.database)).code };
}

it("acceptance check 10: restoring a saved file brings back a deleted topic and its records", async () => {
  const services = await openBackupScreen();
  await pressControl("Save backup file");
  await act(() => deleteTopic(services, "water"));
  services.files.bytesToPick = services.files.sharedFiles[0].bytes;

  await pressControl("Restore from file");
  await pressControl("Restore");

  expect(screen.getByText("1 topic · 2 logs")).toBeOnTheScreen();
  expect(await readAllData(services)).toEqual({ categories: [], ...DATASET });
});

it("acceptance check 11: a cloud backup that is pending offline succeeds on reopening", async () => {
  const services = await openBackupScreen();
  services.backupClient.setFailureMode("offline");
  await toggleCloudBackup();
  expect(screen.getByText("Pending. It will be tried again.")).toBeOnTheScreen();

  services.backupClient.setFailureMode(null);
  services.clock.advanceTime(10 * MINUTE_MS);
  await returnToForeground();

  expect(screen.getByText("Last backup: Today, 15:30")).toBeOnTheScreen();
  expect((await readCloudState(services.database)).status).toBe("ok");
});

it("names the cause when a file cannot be read", async () => {
  await pickFile(await openBackupScreen(), { ...fixture, formatVersion: 2 });

  expect(screen.getByRole("heading", { name: "This backup could not be read" })).toBeOnTheScreen();
  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});

it("says that storage is full when a restore fails for that reason", async () => {
  const services = await openBackupScreen();
  await pickFile(services, fixture);
  services.sqlFaults.fault = {
    pattern: /INSERT INTO records/,
    message: "database or disk is full",
  };

  await pressControl("Restore");

  expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
});

it("saves one file for a double tap", async () => {
  const services = await openBackupScreen();
  const saveRow = await screen.findByRole("button", { name: "Save backup file" });

  act(() => {
    fireEvent.press(saveRow);
    fireEvent.press(saveRow);
  });
  await waitForIdle();

  expect(services.files.sharedFiles).toHaveLength(1);
});

it("undoes a restore after a restart", async () => {
  const services = await openBackupScreen();
  await pickFile(services, fixture);
  await pressControl("Restore");
  screen.unmount();
  await launchApp(services, BACKUP_URL);

  await pressControl("Undo restore");
  fireEvent.press(screen.getAllByRole("button", { name: "Undo restore" }).at(-1));
  await waitForIdle();

  expect(screen.getByText("1 topic · 2 logs")).toBeOnTheScreen();
});

it("restores from a code that is corrected after a typing mistake", async () => {
  const { phone, code } = await createBackedUpPhone();
  await launchApp(
    { ...(await createNodeServices()), backupClient: phone.backupClient },
    BACKUP_URL,
  );
  await pressControl("Restore from cloud");
  await enterText("Backup code", "7K4M Q9XT 2BHD W6RC");
  await pressControl("Find backup");
  expect(screen.getByText("This backup could not be read")).toBeOnTheScreen();

  await enterText("Backup code", formatBackupCode(code).toLowerCase());
  await pressControl("Find backup");
  await pressControl("Restore");

  expect(screen.getByText("1 topic · 2 logs")).toBeOnTheScreen();
});

it("shows a banner on Home from the third failure until a retry succeeds", async () => {
  const { phone } = await createBackedUpPhone();
  phone.backupClient.setFailureMode("serverError");
  phone.clock.advanceTime(DAY_MS);
  await launchApp(phone);
  await returnToForeground();
  await returnToForeground();
  expect(screen.getByText("Cloud backup failed")).toBeOnTheScreen();

  phone.backupClient.setFailureMode(null);
  await pressControl("Try again");

  expect(screen.queryByText("Cloud backup failed")).toBeNull();
});

it("offers a new code once another phone has taken the backup over", async () => {
  const { phone, code } = await createBackedUpPhone();
  const newPhone = { ...(await createNodeServices()), backupClient: phone.backupClient };
  await (await prepareCloudRestore(newPhone, code)).commitRestore();
  phone.clock.advanceTime(DAY_MS);
  await launchApp(phone);

  await pressControl("Choose what to do");
  await pressControl("Get a new code");

  expect(phone.backupClient.backups.size).toBe(2);
});

it("offers to delete the cloud copy when cloud backup is switched off", async () => {
  const { phone } = await createBackedUpPhone();
  await launchApp(phone, BACKUP_URL);

  await toggleCloudBackup();
  await pressControl("Delete cloud copy");

  expect(screen.getByText("Cloud copy deleted")).toBeOnTheScreen();
  expect(phone.backupClient.backups.size).toBe(0);
});

it.each([
  ["Copy code", "copiedTexts"],
  ["Share code", "sharedTexts"],
])("passes the code in groups to the system for %s", async (label, recordedTexts) => {
  const { phone, code } = await createBackedUpPhone();
  await launchApp(phone, BACKUP_URL);

  await pressControl(label);

  expect(phone.device[recordedTexts]).toEqual([formatBackupCode(code)]);
});
