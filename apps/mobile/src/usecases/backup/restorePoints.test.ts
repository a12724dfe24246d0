import { restoreFile } from "@meantime/dev/backupHelpers";
import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { DAY_MS } from "@meantime/domain";
import { expect, it } from "vitest";

import { createBackupFile } from "./fileBackup";
import { findUndoableRestorePoint } from "./restorePoints";

it.each([
  ["offers a new restore point without records", 0, 0, true],
  ["expires a restore point without records after a day", 0, 1, false],
  ["offers a restore point with records after a year", 1, 365, true],
])("%s", async (_title, recordCount, dayCount, isOffered) => {
  const records = Array.from({ length: recordCount }, () => buildRecord(0));
  const services = await createNodeServices({ topics: [buildTopic()], records });
  await restoreFile(services, (await createBackupFile(services)).bytes);

  const restorePoint = await findUndoableRestorePoint(
    services.database,
    services.clock.getTime() + dayCount * DAY_MS,
  );

  expect(restorePoint !== null).toBe(isOffered);
});
