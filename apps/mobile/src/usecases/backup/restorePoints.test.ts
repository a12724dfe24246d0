import { restoreFile } from "@meantime/dev/backupHelpers";
import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { DAY_MS } from "@meantime/domain";
import { expect, it } from "vitest";

import { createBackupFile } from "./fileBackup";
import { findUndoableRestorePoint } from "./restorePoints";

it.each([
  [0, 0, true],
  [0, 1, false],
  [1, 365, true],
])(
  "offers undoing a restore over %i records after %i days: %s",
  async (recordCount, dayCount, isOffered) => {
    const records = Array.from({ length: recordCount }, () => buildRecord(0));
    const services = await createNodeServices({ topics: [buildTopic()], records });
    await restoreFile(services, (await createBackupFile(services)).bytes);

    const restorePoint = await findUndoableRestorePoint(
      services.database,
      services.clock.getTime() + dayCount * DAY_MS,
    );

    expect(restorePoint !== null).toBe(isOffered);
  },
);
