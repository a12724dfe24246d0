import { once } from "node:events";
import { request } from "node:http";

import { afterEach, beforeEach, describe, expect, it, onTestFinished } from "vitest";

import { startDatabaseProxy } from "../dev/databaseProxy";
import { createThrowawayDatabase, type ThrowawayDatabase } from "../dev/localDatabases";
import { startTestServer, type TestServer } from "../dev/startTestServer";
import { BACKUP_JSON, getBackupText, putBackup } from "../dev/testRequests";

const BACKUP_PATH = "/backup/0123456789ABCDEF";

let database: ThrowawayDatabase;
let servers: TestServer[];

beforeEach(async () => {
  database = await createThrowawayDatabase();
  servers = [];
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stopServer()));
  await database.dropDatabase();
});

async function startInstance(environment = {}) {
  const server = await startTestServer({ DATABASE_URL: database.databaseUrl, ...environment });
  servers.push(server);
  return { ...server, backupUrl: server.url + BACKUP_PATH };
}

async function startProxy() {
  const proxy = await startDatabaseProxy(database.databaseUrl);
  onTestFinished(proxy.stopProxy);
  return proxy;
}

describe("several instances", () => {
  it("migrate an empty database together without an error", async () => {
    const instances = await Promise.all([startInstance(), startInstance(), startInstance()]);

    const messages = instances.flatMap(({ logLines }) =>
      logLines.map((line) => JSON.parse(line).msg),
    );
    expect(messages).toEqual(["Listening", "Listening", "Listening"]);
  });

  it("serve each other's backups", async () => {
    const [first, second] = await Promise.all([startInstance(), startInstance()]);

    await putBackup(first.backupUrl);

    expect(await getBackupText(second.backupUrl)).toBe(BACKUP_JSON);
  });
});

describe("a database outage", () => {
  it("is answered with 503 and logged without query parameters", async () => {
    const proxy = await startProxy();
    const server = await startInstance({ DATABASE_URL: proxy.url });
    await proxy.stopProxy();

    const responses = await Promise.all([
      putBackup(server.backupUrl),
      fetch(`${server.url}/health`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([503, 503]);
    expect(server.logLines.join()).not.toContain("params");
  });

  it("ends without a restart of the server", async () => {
    const proxy = await startProxy();
    const server = await startInstance({ DATABASE_URL: proxy.url });
    await putBackup(server.backupUrl);
    await proxy.stopProxy();
    await fetch(server.backupUrl);

    await proxy.restartProxy();

    expect(await getBackupText(server.backupUrl)).toBe(BACKUP_JSON);
  });

  it("at start postpones the migration until the database answers", async () => {
    const proxy = await startProxy();
    await proxy.stopProxy();
    const server = await startInstance({ DATABASE_URL: proxy.url });

    await proxy.restartProxy();

    expect((await putBackup(server.backupUrl)).status).toBe(200);
  });
});

describe("the rate limit", () => {
  async function getStatuses(url, forwardedHeaders) {
    const statuses = [];
    for (const forwardedFor of forwardedHeaders) {
      const response = await fetch(url, { headers: { "X-Forwarded-For": forwardedFor } });
      statuses.push(response.status);
    }
    return statuses;
  }

  it("ignores X-Forwarded-For without a trusted proxy", async () => {
    const server = await startInstance({ RATE_LIMIT_PER_MINUTE: "2" });

    expect(await getStatuses(server.backupUrl, ["a", "b", "c"])).toEqual([404, 404, 429]);
  });

  it("counts by the address that the trusted proxy appended", async () => {
    const server = await startInstance({ RATE_LIMIT_PER_MINUTE: "1", TRUSTED_PROXY_COUNT: "1" });

    expect(await getStatuses(server.backupUrl, ["a", "b", "forged, a"])).toEqual([404, 404, 429]);
  });

  it("does not apply to /health", async () => {
    const server = await startInstance({ RATE_LIMIT_PER_MINUTE: "1" });

    expect(await getStatuses(`${server.url}/health`, ["a", "a"])).toEqual([200, 200]);
  });
});

describe("stopServer", () => {
  it("completes an upload in progress", async () => {
    const server = await startTestServer({ DATABASE_URL: database.databaseUrl });
    const upload = request(server.url + BACKUP_PATH, {
      method: "PUT",
      headers: { Expect: "100-continue", Connection: "close" },
    });
    await once(upload, "continue");

    const shutdown = server.stopServer();
    const [response] = await once(upload.end(BACKUP_JSON), "response");
    await shutdown;

    expect(response.statusCode).toBe(200);
  });
});
