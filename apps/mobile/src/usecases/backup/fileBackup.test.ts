import { readAllData, restoreFile, undoLatestRestore } from "@meantime/dev/backupHelpers";
import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { MAX_BACKUP_BYTES } from "@meantime/domain";
import fixture from "@meantime/domain/src/backup/fixtures/version1.json";
import { describe, expect, it, vi } from "vitest";

import { findLatestRestorePoint } from "../../repositories/restorePointRepository";
import { showToast, useToastStore } from "../../state/toastStore";
import { loadSettings } from "../settings";
import { enableCloudBackup } from "./cloudSettings";
import { createBackupFile, prepareFileRestore } from "./fileBackup";

const FIXTURE_JSON = JSON.stringify(fixture, null, 2);
const FIXTURE_BYTES = Buffer.from(FIXTURE_JSON);

const createPhone = (recordCount = 1) =>
  createNodeServices({
    topics: [buildTopic()],
    records: Array.from({ length: recordCount }, (_, index) => buildRecord(index)),
  });
const readSavedJson = async (phone) =>
  JSON.parse(new TextDecoder().decode((await createBackupFile(phone)).bytes));
const listTopicNames = async (phone) => (await readAllData(phone)).topics.map(({ name }) => name);

describe("saving", () => {
  it("writes the documented format", async () => {
    const phone = await createPhone();
    await restoreFile(phone, FIXTURE_BYTES);
    expect(await readSavedJson(phone)).toEqual(fixture);
  });

  it("names the file after the local time", async () => {
    const { name } = await createBackupFile(await createPhone());
    expect(name).toBe("meantime-backup-2027-01-14-1520.json");
  });

  it("leaves the backup code out", async () => {
    const phone = await createPhone();
    const savedWithoutCode = await readSavedJson(phone);
    await enableCloudBackup(phone);
    expect(await readSavedJson(phone)).toEqual(savedWithoutCode);
  });

  it("reports progress for each chunk of records", async () => {
    const onProgress = vi.fn();
    await createBackupFile(await createPhone(10_000), onProgress);
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it("refuses to write a file that could not be restored", async () => {
    const phone = await createPhone();
    await phone.database.run(`UPDATE records SET note = hex(zeroblob(${MAX_BACKUP_BYTES / 2}))`);
    await expect(createBackupFile(phone)).rejects.toMatchObject({ code: "tooLarge" });
  });
});

describe("restoring", () => {
  it("restores records that span several chunks", async () => {
    const source = await createPhone(5001);
    const target = await createNodeServices();
    await restoreFile(target, (await createBackupFile(source)).bytes);
    expect(await readAllData(target)).toEqual(await readAllData(source));
  });

  it("leaves the database schema as it was", async () => {
    const phone = await createPhone();
    const readSchema = () =>
      phone.database.query("SELECT name, sql FROM sqlite_schema ORDER BY name");
    const schemaBefore = await readSchema();
    await restoreFile(phone, FIXTURE_BYTES);
    expect(await readSchema()).toEqual(schemaBefore);
  });

  it("accepts a byte-order mark and CRLF", async () => {
    const phone = await createPhone();
    await restoreFile(phone, Buffer.from(`\ufeff${FIXTURE_JSON.replaceAll("\n", "\r\n")}`));
    expect(await readSavedJson(phone)).toEqual(fixture);
  });

  it("refuses another encoding instead of corrupting its text", async () => {
    const bytes = Buffer.from(FIXTURE_JSON.replace("☕", ""), "latin1");
    await expect(restoreFile(await createPhone(), bytes)).rejects.toMatchObject({
      code: "malformed",
    });
  });

  it("refuses an oversized file without reading it", async () => {
    const file = { byteCount: MAX_BACKUP_BYTES + 1, readBytes: () => expect.unreachable() };
    await expect(prepareFileRestore(await createPhone(), file)).rejects.toMatchObject({
      code: "tooLarge",
    });
  });

  it.each([
    /INSERT INTO restore_points/,
    /INSERT INTO records/,
    /CREATE INDEX/,
    /INTO settings/,
    /COMMIT/,
  ])("changes nothing when the disk is full at %s", async (pattern) => {
    const phone = await createPhone();
    const savedBefore = await readSavedJson(phone);
    phone.sqlFaults.fault = { pattern, message: "database or disk is full" };

    await expect(restoreFile(phone, FIXTURE_BYTES)).rejects.toThrow("disk is full");

    phone.sqlFaults.fault = null;
    expect(await readSavedJson(phone)).toEqual(savedBefore);
    expect(await findLatestRestorePoint(phone.database)).toBeNull();
  });

  it("succeeds when only the theme cannot be stored", async () => {
    const phone = await createPhone();
    phone.keyValueStorage.setItem = () => Promise.reject(new Error("ENOSPC"));
    await restoreFile(phone, FIXTURE_BYTES);
    expect(await listTopicNames(phone)).toEqual(["Weight", "Diary"]);
  });

  it("keeps following the device for a setting that it does not change", async () => {
    const phone = await createPhone();
    await restoreFile(phone, (await createBackupFile(phone)).bytes);
    phone.device.locale.hour24 = false;
    expect((await loadSettings(phone)).hour24).toBe(false);
  });

  it("dismisses a toast that offers Undo", async () => {
    showToast({ kind: "success", message: "Deleted", action: { label: "Undo", onPress() {} } });
    await restoreFile(await createPhone(), FIXTURE_BYTES);
    expect(useToastStore.getState().toast).toBeNull();
  });

  it("schedules the restored reminders", async () => {
    const phone = await createNodeServices({ now: "2027-01-13 12:00" });
    phone.reminderScheduler.permissionStatus = "granted";
    await restoreFile(phone, FIXTURE_BYTES);
    await expect
      .poll(phone.reminderScheduler.getPendingReminders)
      .toMatchObject([{ title: "Weight", fireAt: Date.UTC(2027, 0, 14, 6, 15) }]);
  });

  it("updates the widgets", async () => {
    const phone = await createPhone();
    await restoreFile(phone, FIXTURE_BYTES);
    expect(phone.widgetUpdater.updateCount).toBe(1);
  });
});

describe("undoing a restore", () => {
  it("restores the previous data and settings", async () => {
    const phone = await createPhone();
    const savedBefore = await readSavedJson(phone);
    await restoreFile(phone, FIXTURE_BYTES);
    await undoLatestRestore(phone);
    expect(await readSavedJson(phone)).toEqual(savedBefore);
  });

  it("reaches the original data after a second restore", async () => {
    const phone = await createPhone();
    await restoreFile(phone, FIXTURE_BYTES);
    await restoreFile(phone, FIXTURE_BYTES);
    await undoLatestRestore(phone);
    await undoLatestRestore(phone);
    expect(await listTopicNames(phone)).toEqual(["Water"]);
  });

  it("goes back at most three restores", async () => {
    const phone = await createPhone();
    for (let count = 0; count < 4; count++) await restoreFile(phone, FIXTURE_BYTES);
    for (let count = 0; count < 3; count++) await undoLatestRestore(phone);
    expect(await findLatestRestorePoint(phone.database)).toBeNull();
  });

  it("can be tried again after a failure", async () => {
    const phone = await createPhone();
    await restoreFile(phone, FIXTURE_BYTES);
    phone.sqlFaults.fault = { pattern: /INSERT INTO records/, message: "disk I/O error" };
    await expect(undoLatestRestore(phone)).rejects.toThrow("disk I/O error");
    phone.sqlFaults.fault = null;
    await undoLatestRestore(phone);
    expect(await listTopicNames(phone)).toEqual(["Water"]);
  });
});
