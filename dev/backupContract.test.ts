import { randomUUID } from "node:crypto";

import {
  createThrowawayDatabase,
  type ThrowawayDatabase,
} from "@meantime/backend/dev/localDatabases";
import { startTestServer, type TestServer } from "@meantime/backend/dev/startTestServer";
import {
  BACKUP_JSON,
  createBackupOfSize,
  createRandomCode,
} from "@meantime/backend/dev/testRequests";
import { MAX_BACKUP_BYTES } from "@meantime/domain";
import { createAxiosBackupClient } from "@meantime/mobile/src/platform/axiosBackupClient";
import type { BackupClient, BackupCredentials } from "@meantime/mobile/src/platform/backupClient";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { createFakeBackupServer } from "./fakeBackupServer";

const NEWER_JSON = '{"formatVersion":1,"records":[]}';

let database: ThrowawayDatabase;
let server: TestServer;

beforeAll(async () => {
  database = await createThrowawayDatabase();
  server = await startTestServer({ DATABASE_URL: database.databaseUrl });
});

afterAll(async () => {
  await server.stopServer();
  await database.dropDatabase();
});

describe.each([
  ["the fake server", createFakeBackupServer],
  ["the real server", () => createAxiosBackupClient(server.url)],
])("%s", (_name, createClient) => {
  let client: BackupClient;
  let code: string;
  let oldPhone: BackupCredentials;
  let newPhone: BackupCredentials;

  beforeEach(() => {
    client = createClient();
    code = createRandomCode();
    oldPhone = { code, ownerToken: randomUUID() };
    newPhone = { code, ownerToken: randomUUID() };
  });

  const uploadBackup = (phone, backupJson = BACKUP_JSON) =>
    client.uploadBackup({ ...phone, backupJson });
  const getStoredJson = async () => (await client.downloadBackup(code)).backupJson;

  async function restoreOnNewPhone() {
    await uploadBackup(oldPhone);
    const { revision } = await client.downloadBackup(code);
    await client.claimBackup({ ...newPhone, revision });
    return revision;
  }

  it("has no backup for an unknown code", async () => {
    await uploadBackup(oldPhone);

    expect(await client.downloadBackup(createRandomCode())).toEqual({ kind: "notFound" });
  });

  it.each([
    ["a small backup", BACKUP_JSON],
    ["a future format version", '{ "formatVersion": 99, "unknown": [1.10] }'],
    [
      "multi-byte text across chunks",
      JSON.stringify({ formatVersion: 1, a: "💊水".repeat(50_000) }),
    ],
  ])("returns %s unchanged", async (_backupName, backupJson) => {
    await uploadBackup(oldPhone, backupJson);

    expect(await getStoredJson()).toBe(backupJson);
  });

  it("accepts the owner's next upload without anything from earlier responses", async () => {
    await uploadBackup(oldPhone);
    await uploadBackup(oldPhone);

    expect(await uploadBackup(oldPhone, NEWER_JSON)).toEqual({ kind: "ok" });
    expect(await getStoredJson()).toBe(NEWER_JSON);
  });

  it("keeps the owner after a download", async () => {
    await uploadBackup(oldPhone);
    await client.downloadBackup(code);

    expect(await uploadBackup(oldPhone)).toEqual({ kind: "ok" });
  });

  it("accepts one of two concurrent first uploads", async () => {
    const outcomes = await Promise.all([uploadBackup(oldPhone), uploadBackup(newPhone)]);

    expect(outcomes.map(({ kind }) => kind).sort()).toEqual(["conflict", "ok"]);
  });

  it("refuses the old phone's upload from the moment of the claim", async () => {
    await restoreOnNewPhone();

    expect(await uploadBackup(oldPhone, NEWER_JSON)).toEqual({ kind: "conflict" });
    expect(await getStoredJson()).toBe(BACKUP_JSON);
  });

  it("refuses the old phone's deletion after a claim", async () => {
    await restoreOnNewPhone();

    expect(await client.deleteBackup(oldPhone)).toEqual({ kind: "conflict" });
    expect(await getStoredJson()).toBe(BACKUP_JSON);
  });

  it("accepts the new phone's upload after a claim", async () => {
    await restoreOnNewPhone();

    expect(await uploadBackup(newPhone)).toEqual({ kind: "ok" });
  });

  it("accepts a repeated claim", async () => {
    const revision = await restoreOnNewPhone();

    expect(await client.claimBackup({ ...newPhone, revision })).toEqual({ kind: "ok" });
  });

  it("refuses a claim if the backup changed after the download", async () => {
    await uploadBackup(oldPhone);
    const { revision } = await client.downloadBackup(code);
    await uploadBackup(oldPhone, NEWER_JSON);

    expect(await client.claimBackup({ ...newPhone, revision })).toEqual({ kind: "conflict" });
  });

  it("refuses a claim if the backup was deleted after the download", async () => {
    await uploadBackup(oldPhone);
    const { revision } = await client.downloadBackup(code);
    await client.deleteBackup(oldPhone);

    expect(await client.claimBackup({ ...newPhone, revision })).toEqual({ kind: "notFound" });
  });

  it("accepts a repeated deletion", async () => {
    await uploadBackup(oldPhone);
    await client.deleteBackup(oldPhone);

    expect(await client.deleteBackup(oldPhone)).toEqual({ kind: "ok" });
  });

  it("refuses a backup over the limit", async () => {
    const backupJson = createBackupOfSize(MAX_BACKUP_BYTES + 1);

    expect(await uploadBackup(oldPhone, backupJson)).toEqual({ kind: "tooLarge" });
  });

  it.each([
    ["code", { code: "short" }],
    ["owner token", { ownerToken: "short" }],
    ["body", { backupJson: "{" }],
    ["format version", { backupJson: "{}" }],
  ])("refuses a malformed %s with 400", async (_field, overrides) => {
    const outcome = await client.uploadBackup({
      ...oldPhone,
      backupJson: BACKUP_JSON,
      ...overrides,
    });

    expect(outcome).toEqual({ kind: "refused", httpStatus: 400 });
  });
});
