import { expect, it } from "vitest";

import { createFakeBackupServer } from "./fakeBackupServer";

const UPLOAD = {
  code: "0123456789ABCDEF",
  ownerToken: "owner-token-000001",
  backupJson: '{"formatVersion":1}',
};

it.each([
  ["offline", { kind: "unreachable" }, 0],
  ["timeout", { kind: "unreachable" }, 0],
  ["serverError", { kind: "refused", httpStatus: 500 }, 0],
  ["notFound", { kind: "refused", httpStatus: 404 }, 0],
  ["lostResponse", { kind: "unreachable" }, 1],
])("answers an upload in mode %s with %j and stores %i", async (mode, expected, backupCount) => {
  const server = createFakeBackupServer();
  server.setFailureMode(mode);

  expect(await server.uploadBackup(UPLOAD)).toEqual(expected);
  expect(server.backups.size).toBe(backupCount);
});

it("does not find a stored backup in mode notFound", async () => {
  const server = createFakeBackupServer();
  await server.uploadBackup(UPLOAD);
  server.setFailureMode("notFound");

  expect(await server.downloadBackup(UPLOAD.code)).toEqual({ kind: "notFound" });
});
