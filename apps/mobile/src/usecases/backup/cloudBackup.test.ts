import { readAllData, restoreFile, undoLatestRestore } from "@meantime/dev/backupHelpers";
import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createFakeBackupServer, type FakeBackupServer } from "@meantime/dev/fakeBackupServer";
import { createNodeServices, type NodeServices } from "@meantime/dev/nodeServices";
import { DAY_MS } from "@meantime/domain";
import { beforeEach, describe, expect, it, vi } from "vitest";

import { readCloudState } from "../../repositories/cloudBackupRepository";
import { deleteTopic, saveTopic } from "../topics";
import { prepareCloudRestore } from "./cloudRestore";
import {
  deleteCloudBackup,
  disableCloudBackup,
  enableCloudBackup,
  switchToNewCode,
} from "./cloudSettings";
import { runCloudBackupIfDue } from "./cloudUpload";
import { createBackupFile } from "./fileBackup";

let server: FakeBackupServer;
let phone: NodeServices;

const createPhone = async (name) => ({
  ...(await createNodeServices({ topics: [buildTopic({ name })], records: [buildRecord(0)] })),
  backupClient: server,
});
const getState = (services = phone) => readCloudState(services.database);
const getCloudTopicName = (code) => JSON.parse(server.backups.get(code).backupJson).topics[0].name;

function runBackupNextDay(services = phone) {
  services.clock.advanceTime(DAY_MS);
  return runCloudBackupIfDue(services);
}

/** Starts the next upload, and returns a function that lets it reach the server. */
async function startSlowUpload(services) {
  const { uploadBackup } = server;
  let resumeUpload: () => void;
  vi.spyOn(server, "uploadBackup").mockImplementationOnce(async (request) => {
    await new Promise((resolve) => {
      resumeUpload = resolve;
    });
    return uploadBackup(request);
  });
  const upload = runBackupNextDay(services);
  await vi.waitUntil(() => resumeUpload);
  return () => {
    resumeUpload();
    return upload;
  };
}

beforeEach(async () => {
  server = createFakeBackupServer();
  phone = await createPhone("Water");
});

describe("before the first backup", () => {
  it("uploads nothing while switched off", async () => {
    await runCloudBackupIfDue(phone);
    expect(server.getUploadCount()).toBe(0);
  });

  it("creates one code when switched on twice", async () => {
    await Promise.all([enableCloudBackup(phone), enableCloudBackup(phone)]);
    expect([...server.backups.keys()]).toEqual([(await getState()).code]);
  });

  it("uploads once when switched on twice", async () => {
    await Promise.all([enableCloudBackup(phone), enableCloudBackup(phone)]);
    expect(server.getUploadCount()).toBe(1);
  });

  it("backs up an empty database, which replaces nothing", async () => {
    await deleteTopic(phone, "water");
    await enableCloudBackup(phone);
    expect((await getState()).status).toBe("ok");
  });

  it("protects an upload whose response was lost from an empty database", async () => {
    server.setFailureMode("lostResponse");
    await enableCloudBackup(phone);
    server.setFailureMode(null);
    await deleteTopic(phone, "water");
    await runCloudBackupIfDue(phone);
    expect(getCloudTopicName((await getState()).code)).toBe("Water");
  });
});

describe("daily uploads", () => {
  beforeEach(() => enableCloudBackup(phone));

  it.each([
    [DAY_MS - 1, 1],
    [DAY_MS, 2],
    [-365 * DAY_MS, 2],
  ])("after the clock moves by %i ms there are %i uploads", async (durationMs, uploadCount) => {
    phone.clock.advanceTime(durationMs);
    await runCloudBackupIfDue(phone);
    expect(server.getUploadCount()).toBe(uploadCount);
  });

  it("does not upload again when switched off and on within a day", async () => {
    await disableCloudBackup(phone);
    await enableCloudBackup(phone);
    expect(server.getUploadCount()).toBe(1);
  });

  it("counts overlapping triggers as one attempt", async () => {
    server.setFailureMode("offline");
    await Promise.all([runBackupNextDay(), runCloudBackupIfDue(phone), runCloudBackupIfDue(phone)]);
    expect((await getState()).failureCount).toBe(1);
  });

  it.each(["timeout", "serverError", "notFound"])("fails at the third %s", async (failureMode) => {
    server.setFailureMode(failureMode);
    const statuses = [];
    for (let count = 0; count < 3; count++)
      statuses.push((await runBackupNextDay().then(() => getState())).status);
    expect(statuses).toEqual(["pending", "pending", "failed"]);
  });

  it("recovers from lost responses without a conflict", async () => {
    server.setFailureMode("lostResponse");
    for (let count = 0; count < 3; count++) await runBackupNextDay();
    server.setFailureMode(null);
    await runCloudBackupIfDue(phone);
    expect(await getState()).toMatchObject({
      status: "ok",
      lastBackupAt: parseLocalTime("2027-01-17 15:20"),
    });
  });

  it("reports an oversized backup at once", async () => {
    vi.spyOn(server, "uploadBackup").mockResolvedValue({ kind: "tooLarge" });
    await runBackupNextDay();
    expect(await getState()).toMatchObject({ status: "failed", uploadError: "tooLarge" });
  });

  it("counts a backup that cannot be created as a failure", async () => {
    phone.sqlFaults.fault = { pattern: /group_concat/, message: "disk I/O error" };
    await runBackupNextDay();
    expect(await getState()).toMatchObject({ status: "pending", uploadError: "internal" });
  });

  it("never replaces records with an empty database", async () => {
    await deleteTopic(phone, "water");
    await runBackupNextDay();
    expect(getCloudTopicName((await getState()).code)).toBe("Water");
  });

  it("stays off when switched off during an upload", async () => {
    const finishUpload = await startSlowUpload(phone);
    await disableCloudBackup(phone);
    await finishUpload();
    expect((await getState()).isEnabled).toBe(false);
  });

  it("leaves no copy when it is deleted during an upload", async () => {
    const finishUpload = await startSlowUpload(phone);
    const deletion = deleteCloudBackup(phone, await getState());
    await vi.waitUntil(async () => !(await getState())?.isEnabled);
    await Promise.all([finishUpload(), deletion]);
    expect(server.backups.size).toBe(0);
  });

  it("keeps the code, switched off, when the copy cannot be deleted", async () => {
    const state = await getState();
    server.setFailureMode("offline");
    await expect(deleteCloudBackup(phone, state)).rejects.toMatchObject({ code: "unreachable" });
    expect(await getState()).toEqual({ ...state, isEnabled: false });
  });
});

it("restores the phone's own backup although its daily upload ran during the confirmation", async () => {
  await enableCloudBackup(phone);
  await saveTopic(phone, "water", buildTopic({ name: "Mistake" }));
  const restore = await prepareCloudRestore(phone, (await getState()).code);
  await runBackupNextDay();

  await restore.commitRestore();

  expect((await readAllData(phone)).topics).toEqual(restore.backup.topics);
});

describe("undoing a file restore", () => {
  it("does not let the empty database replace what was uploaded since", async () => {
    const newPhone = { ...(await createNodeServices()), backupClient: server };
    await enableCloudBackup(newPhone);
    await restoreFile(newPhone, (await createBackupFile(phone)).bytes);
    await runBackupNextDay(newPhone);

    await undoLatestRestore(newPhone);
    await runBackupNextDay(newPhone);

    const { backupJson } = server.backups.get((await getState(newPhone)).code);
    expect(JSON.parse(backupJson).records).toHaveLength(1);
  });

  it("does not upload a copy that the user has deleted since", async () => {
    await enableCloudBackup(phone);
    await restoreFile(phone, (await createBackupFile(phone)).bytes);
    await deleteCloudBackup(phone, await getState());

    await undoLatestRestore(phone);
    await runBackupNextDay();

    expect(server.backups.size).toBe(0);
  });
});

describe("restoring on a second phone", () => {
  let code: string;
  let newPhone: NodeServices;
  const restoreFromCloud = async () => (await prepareCloudRestore(newPhone, code)).commitRestore();

  beforeEach(async () => {
    await enableCloudBackup(phone);
    code = (await getState()).code;
    newPhone = await createPhone("Coffee");
  });

  it("copies the data", async () => {
    await restoreFromCloud();
    expect(await readAllData(newPhone)).toEqual(await readAllData(phone));
  });

  it("continues the daily backup under the same code", async () => {
    await restoreFromCloud();
    await runBackupNextDay(newPhone);
    expect(await getState(newPhone)).toMatchObject({
      code,
      status: "ok",
      lastBackupAt: parseLocalTime("2027-01-15 15:20"),
    });
  });

  it.each([
    ["notFound", "notFound"],
    ["offline", "unreachable"],
    ["serverError", "refused"],
  ])("reports %s as %s", async (failureMode, errorCode) => {
    server.setFailureMode(failureMode);
    await expect(restoreFromCloud()).rejects.toMatchObject({ code: errorCode });
  });

  it("does not claim the backup before the user confirms", async () => {
    await prepareCloudRestore(newPhone, code);
    await runBackupNextDay();
    expect((await getState()).status).toBe("ok");
  });

  it("refuses a download that the first phone has since replaced", async () => {
    const restore = await prepareCloudRestore(newPhone, code);
    await runBackupNextDay();
    await expect(restore.commitRestore()).rejects.toMatchObject({ code: "outdatedRevision" });
    expect((await readAllData(newPhone)).topics[0].name).toBe("Coffee");
  });

  it("stops the first phone after one refused upload", async () => {
    await restoreFromCloud();
    await runBackupNextDay();
    await runBackupNextDay();
    expect(await getState()).toMatchObject({
      status: "failed",
      uploadError: "conflict",
      failureCount: 1,
    });
  });

  it("lets the first phone continue with a new code", async () => {
    await restoreFromCloud();
    await runBackupNextDay();
    await Promise.all([switchToNewCode(phone), switchToNewCode(phone)]);
    expect([...server.backups.keys()]).toEqual([code, (await getState()).code]);
  });

  it("keeps the copy when the first phone asks to delete it", async () => {
    await restoreFromCloud();
    expect(await deleteCloudBackup(phone, await getState())).toBe("conflict");
    expect(server.backups.has(code)).toBe(true);
  });

  it("ignores the result of an upload that finishes after the restore", async () => {
    await enableCloudBackup(newPhone);
    const finishUpload = await startSlowUpload(newPhone);
    await restoreFromCloud();
    const restoredState = await getState(newPhone);
    await finishUpload();
    expect(await getState(newPhone)).toEqual(restoredState);
  });

  it("does not replace the restored records with an empty database", async () => {
    await restoreFromCloud();
    await deleteTopic(newPhone, "water");
    await runBackupNextDay(newPhone);
    expect(JSON.parse(server.backups.get(code).backupJson).records).toHaveLength(1);
  });

  it("returns to the previous code on Undo", async () => {
    await enableCloudBackup(newPhone);
    const previousCode = (await getState(newPhone)).code;
    await restoreFromCloud();
    await undoLatestRestore(newPhone);
    await runBackupNextDay(newPhone);
    expect((await getState(newPhone)).code).toBe(previousCode);
  });

  it("does not upload the previous data under the restored code after Undo", async () => {
    await enableCloudBackup(newPhone);
    await restoreFromCloud();
    await undoLatestRestore(newPhone);
    await runBackupNextDay(newPhone);
    expect(getCloudTopicName(code)).toBe("Water");
  });
});
