import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { gzipSync } from "node:zlib";

import { MAX_BACKUP_BYTES } from "@meantime/domain";
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from "vitest";

import { createThrowawayDatabase, runSql, type ThrowawayDatabase } from "../dev/localDatabases";
import { startTestServer, type TestServer } from "../dev/startTestServer";
import {
  BACKUP_JSON,
  createBackupOfSize,
  createRandomCode,
  getBackupText,
  putBackup,
} from "../dev/testRequests";
import { hashCode } from "./backupCrypto";

const NEWER_JSON = '{"formatVersion":1,"records":[]}';
const GZIP_TYPE = { "Content-Type": "application/gzip" };

let database: ThrowawayDatabase;
let server: TestServer;
let code: string;
let url: string;

beforeAll(async () => {
  database = await createThrowawayDatabase();
  server = await startTestServer({ DATABASE_URL: database.databaseUrl });
});

afterAll(async () => {
  await server.stopServer();
  await database.dropDatabase();
});

beforeEach(() => {
  code = createRandomCode();
  url = `${server.url}/backup/${code}`;
  server.logLines.length = 0;
});

describe("PUT /backup/:code", () => {
  it.each([
    ["plain JSON", BACKUP_JSON, {}],
    ["Content-Encoding: gzip", gzipSync(BACKUP_JSON), { "Content-Encoding": "gzip" }],
    ["Content-Type: application/gzip", gzipSync(BACKUP_JSON), GZIP_TYPE],
  ])("stores %s byte for byte", async (_name, body, headers) => {
    const response = await putBackup(url, body, headers);

    expect(response.status).toBe(200);
    expect(await getBackupText(url)).toBe(BACKUP_JSON);
  });

  it("stores a backup of exactly 64 MB", async () => {
    const response = await putBackup(url, createBackupOfSize(MAX_BACKUP_BYTES));

    expect(response.status).toBe(200);
  });

  it("stores a backup of 6 million values", async () => {
    const body = `{"formatVersion":1,"a":[${"0,".repeat(6e6)}0]}`;

    expect((await putBackup(url, body)).status).toBe(200);
  });

  const createOversizedBackup = () => createBackupOfSize(MAX_BACKUP_BYTES + 1);

  it.each([
    ["an empty body", 400, () => "", {}],
    ["truncated JSON", 400, () => BACKUP_JSON.slice(0, -1), {}],
    ["a missing formatVersion", 400, () => "{}", {}],
    ["invalid UTF-8", 400, () => Buffer.from('{"formatVersion":1,"a":"\xff"}', "latin1"), {}],
    ["truncated gzip", 400, () => gzipSync(NEWER_JSON).subarray(0, -4), GZIP_TYPE],
    ["JSON labelled as gzip", 400, () => NEWER_JSON, GZIP_TYPE],
    ["a malformed owner token", 400, () => NEWER_JSON, { "Backup-Owner": "short" }],
    ["a declared length over the limit", 413, createOversizedBackup, {}],
    ["a chunked body over the limit", 413, () => new Blob([createOversizedBackup()]).stream(), {}],
    ["gzip that expands over the limit", 413, () => gzipSync(createOversizedBackup()), GZIP_TYPE],
    ["invalid JSON over the limit", 413, () => gzipSync(`x${createOversizedBackup()}`), GZIP_TYPE],
    ["a million nested arrays", 413, () => gzipSync("[".repeat(1e6)), GZIP_TYPE],
  ])("refuses %s with %i and keeps the backup", async (_name, status, createBody, headers) => {
    await putBackup(url);

    const response = await putBackup(url, createBody(), headers);

    expect(response.status).toBe(status);
    expect(await getBackupText(url)).toBe(BACKUP_JSON);
  });

  it("keeps the backup when the client disconnects after a valid prefix", async () => {
    await putBackup(url);
    const upload = request(url, { method: "PUT", headers: { "Content-Length": 1000 } });
    await new Promise((resolve) => upload.write(NEWER_JSON, resolve));

    await once(upload.destroy(), "error");

    await vi.waitUntil(() => server.logLines.length === 2, { timeout: 30_000 });
    expect(await getBackupText(url)).toBe(BACKUP_JSON);
  });

  it("replaces an owned backup without a token, after which the owner conflicts", async () => {
    const ownerHeaders = { "Backup-Owner": randomUUID() };
    await putBackup(url, BACKUP_JSON, ownerHeaders);

    await putBackup(url, NEWER_JSON);

    expect((await putBackup(url, BACKUP_JSON, ownerHeaders)).status).toBe(412);
    expect(await getBackupText(url)).toBe(NEWER_JSON);
  });
});

describe("GET /backup/:code", () => {
  it.each([
    ["gzip, br", "gzip"],
    ["identity", null],
    ["gzip;q=0", null],
  ])("answers Accept-Encoding: %s with encoding %s", async (acceptEncoding, expectedEncoding) => {
    await putBackup(url);

    const response = await fetch(url, { headers: { "Accept-Encoding": acceptEncoding } });

    expect(response.headers.get("Content-Encoding")).toBe(expectedEncoding);
    expect(await response.text()).toBe(BACKUP_JSON);
  });

  it("forbids caching a 404", async () => {
    expect((await fetch(url)).headers.get("Cache-Control")).toBe("no-store");
  });

  it.each(["short", "A".repeat(17), "AAAAAAAAAAAAAA'%3B"])("refuses the code %s", async (text) => {
    expect((await fetch(`${server.url}/backup/${text}`)).status).toBe(400);
  });

  it("answers 500 for a modified row", async () => {
    await putBackup(url);
    await runSql(
      database.databaseUrl,
      (sql) => sql`update backups set encrypted_backup = encrypted_backup || 'x'::bytea
        where code_hash = ${hashCode(code)}`,
    );

    expect((await fetch(url)).status).toBe(500);
  });
});

describe("PUT /backup/:code/owner", () => {
  const claimBackup = (headers) => fetch(`${url}/owner`, { method: "PUT", headers });

  it("accepts an ETag that a proxy weakened", async () => {
    await putBackup(url);
    const etag = (await fetch(url)).headers.get("ETag");

    const response = await claimBackup({ "If-Match": `W/${etag}`, "Backup-Owner": randomUUID() });

    expect(response.status).toBe(200);
  });

  it("refuses a request without If-Match", async () => {
    expect((await claimBackup({ "Backup-Owner": randomUUID() })).status).toBe(400);
  });
});

describe("DELETE /backup/:code", () => {
  it("deletes an owned backup without a token", async () => {
    await putBackup(url, BACKUP_JSON, { "Backup-Owner": randomUUID() });

    await fetch(url, { method: "DELETE" });

    expect((await fetch(url)).status).toBe(404);
  });
});

describe("privacy", () => {
  it("stores neither the code, the owner token nor readable data", async () => {
    const ownerToken = randomUUID();

    await putBackup(url, BACKUP_JSON, { "Backup-Owner": ownerToken });

    const [row] = await runSql(
      database.databaseUrl,
      (sql) => sql`select * from backups where code_hash = ${hashCode(code)}`,
    );
    expect(Object.values(row).join()).not.toMatch(new RegExp(`${code}|${ownerToken}|Ibuprofen`));
    expect(row.encrypted_backup.includes(gzipSync("").subarray(0, 8))).toBe(false);
  });

  it("logs route patterns and never the code", async () => {
    await putBackup(url, "not JSON");
    await fetch(`${url}/unknown`);
    await fetch(`${server.url}/${code}`);

    expect(server.logLines.map((line) => JSON.parse(line).route)).toEqual([
      "/backup/:code",
      "/backup/*",
      "/*",
    ]);
    expect(server.logLines.join()).not.toContain(code);
  });
});
