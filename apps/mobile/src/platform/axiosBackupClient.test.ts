import { once } from "node:events";
import { createServer } from "node:http";

import { afterEach, expect, it, onTestFinished, vi } from "vitest";

import { createAxiosBackupClient } from "./axiosBackupClient";

const CODE = "0123456789ABCDEF";
const UPLOAD = { code: CODE, ownerToken: "owner-token-000001", backupJson: '{"formatVersion":1}' };

afterEach(() => vi.useRealTimers());

async function startStubServer(handleRequest) {
  const server = createServer(handleRequest);
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return { server, client: createAxiosBackupClient(`http://127.0.0.1:${server.address().port}`) };
}

it("is notConfigured without a server address", async () => {
  expect(await createAxiosBackupClient(null).uploadBackup(UPLOAD)).toEqual({
    kind: "notConfigured",
  });
});

it("is unreachable when the connection drops", async () => {
  const { client } = await startStubServer((request) => request.socket.destroy());

  expect(await client.uploadBackup(UPLOAD)).toEqual({ kind: "unreachable" });
});

it("aborts a response that is incomplete after 15 seconds", async () => {
  const { server, client } = await startStubServer((_request, response) => response.write("{"));
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const outcome = client.downloadBackup(CODE);
  await once(server, "request");

  vi.advanceTimersByTime(15_000);

  expect(await outcome).toEqual({ kind: "unreachable" });
});

it.each([
  [413, { kind: "tooLarge" }],
  [429, { kind: "refused", httpStatus: 429 }],
  [503, { kind: "refused", httpStatus: 503 }],
])("maps status %i to %j", async (status, expected) => {
  const { client } = await startStubServer((_request, response) =>
    response.writeHead(status).end(),
  );

  expect(await client.uploadBackup(UPLOAD)).toEqual(expected);
});

it("refuses a download without an ETag", async () => {
  const { client } = await startStubServer((_request, response) => response.end("<html>"));

  expect(await client.downloadBackup(CODE)).toEqual({ kind: "refused", httpStatus: 200 });
});

it("declares gzip in Content-Type, not in Content-Encoding, which React Native would act on", async () => {
  const { server, client } = await startStubServer((_request, response) => response.end());

  const [[request]] = await Promise.all([once(server, "request"), client.uploadBackup(UPLOAD)]);

  expect(request.headers["content-type"]).toBe("application/gzip");
  expect(request.headers["content-encoding"]).toBeUndefined();
});
