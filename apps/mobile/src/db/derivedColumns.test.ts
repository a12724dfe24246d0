import { restoreFile } from "@meantime/dev/backupHelpers";
import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import fc from "fast-check";
import { expect, it } from "vitest";

import { deleteTopicRow } from "../repositories/topicRepository";
import { createBackupFile } from "../usecases/backup/fileBackup";
import { deleteRecord, saveRecord, undoRecordChange } from "../usecases/records";

const TOPICS = [buildTopic(), buildTopic({ id: "tea" })];

// Few ids and times, so that edits and equal timestamps are frequent.
const operationArbitrary = fc.record({
  kind: fc.constantFrom("save", "save", "save", "delete", "undo", "restore"),
  id: fc.constantFrom(..."abcdefgh"),
  topicId: fc.constantFrom("water", "tea"),
  loggedAt: fc.constantFrom(-7000, 0, 1000, 3000, 8000),
  now: fc.constantFrom(10_000, 20_000),
});

async function applyOperation(services, changes, { kind, now, ...fields }) {
  services.clock.setTime(now);
  if (kind === "save")
    changes.push(await saveRecord(services, { ...fields, value: 1, note: null }));
  if (kind === "delete") changes.push(await deleteRecord(services, fields.id));
  if (kind === "undo" && changes.length > 0) await undoRecordChange(services, changes.pop());
  if (kind === "restore") await restoreFile(services, (await createBackupFile(services)).bytes);
}

function listMismatchedIntervals(database) {
  return database.query(`
    SELECT * FROM (
      SELECT id, interval_ms, logged_at - lag(logged_at) OVER (
        PARTITION BY topic_id ORDER BY logged_at, created_at, id
      ) AS expected_ms FROM records
    ) WHERE interval_ms IS NOT expected_ms`);
}

function listMiscountedTopics(database) {
  return database.query(`
    SELECT id, record_count FROM topics
    WHERE record_count != (SELECT count(*) FROM records WHERE topic_id = topics.id)`);
}

it("keeps intervals and counts correct through saves, edits, deletes, undos and restores", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 30, size: "max" }),
      async (operations) => {
        const services = await createNodeServices({ topics: TOPICS });
        const changes = [];
        for (const operation of operations) {
          await applyOperation(services, changes, operation);
          expect(await listMismatchedIntervals(services.database)).toEqual([]);
          expect(await listMiscountedTopics(services.database)).toEqual([]);
        }
      },
    ),
    { seed: 1, numRuns: 40 },
  ));

it("updates no interval when a topic is deleted", async () => {
  const records = [buildRecord(1000), buildRecord(2000), buildRecord(3000)];
  const { database } = await createNodeServices({ topics: TOPICS, records });
  const [{ changeCount }] = await database.query("SELECT total_changes() AS changeCount");

  await deleteTopicRow(database, "water");

  // One topic and three records.
  expect(await database.query("SELECT total_changes() AS changeCount")).toEqual([
    { changeCount: changeCount + 4 },
  ]);
});
