import { readAllData, restoreFile } from "@meantime/dev/backupHelpers";
import { createNodeServices } from "@meantime/dev/nodeServices";
import {
  DATE_FORMATS,
  MAX_REMINDER_MINUTES,
  RECORD_TYPES,
  THEMES,
  WEEK_STARTS,
} from "@meantime/domain";
import fc from "fast-check";
import { expect, it } from "vitest";

import { loadSettings } from "../settings";
import { updateSettings } from "../updateSettings";
import { createBackupFile } from "./fileBackup";

const createText = (maxLength) =>
  fc
    .oneof(fc.string({ unit: "binary", maxLength }), fc.string({ unit: "binary-ascii", maxLength }))
    .map((text) => text.trim());
const createName = (maxLength) => createText(maxLength).filter((text) => text !== "");
const timestamp = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(9999, 11, 31) });
const decimal = fc
  .tuple(fc.integer({ min: 1 - 10 ** 15, max: 10 ** 15 - 1 }), fc.integer({ min: 0, max: 6 }))
  .map(([digits, fractionLength]) => Number(`${digits}e-${fractionLength}`));
const createList = (fields, constraints) =>
  fc.uniqueArray(fc.record({ id: fc.uuid(), ...fields }), {
    selector: ({ id }) => id,
    ...constraints,
  });
const pickId = (entities) => fc.constantFrom(...entities.map(({ id }) => id));

const categoryList = createList({ name: createName(30), sortOrder: fc.nat() }, { minLength: 1 });

const createTopicList = (categories) =>
  createList(
    {
      name: createName(40),
      icon: fc.string(),
      color: fc.string(),
      unit: createText(12),
      recordType: fc.constantFrom(...RECORD_TYPES),
      noteOptional: fc.boolean(),
      cumulative: fc.boolean(),
      defaultValue: fc.option(decimal),
      categoryId: fc.option(pickId(categories)),
      templateKey: fc.option(fc.constant("water")),
      reminderEnabled: fc.boolean(),
      reminderMinutes: fc.integer({ min: 1, max: MAX_REMINDER_MINUTES }),
      reminderText: createText(120),
      sortOrder: fc.nat(),
      createdAt: timestamp,
      updatedAt: timestamp,
    },
    { minLength: 1 },
  );

const createRecordList = (topics) =>
  createList(
    {
      topicId: pickId(topics),
      loggedAt: timestamp,
      value: fc.option(decimal),
      note: fc.option(createName(1000)),
      createdAt: timestamp,
      updatedAt: timestamp,
    },
    { size: "medium" },
  );

const dataset = categoryList.chain((categories) =>
  createTopicList(categories).chain((topics) =>
    createRecordList(topics).map((records) => ({ categories, topics, records })),
  ),
);

const settings = fc.record({
  theme: fc.constantFrom(...THEMES),
  dateFormat: fc.constantFrom(...DATE_FORMATS),
  hour24: fc.boolean(),
  weekStart: fc.constantFrom(...WEEK_STARTS),
});

it("restores exactly what was backed up, whatever the phone held before", async () => {
  await fc.assert(
    fc.asyncProperty(dataset, settings, dataset, async (savedData, savedSettings, replacedData) => {
      const source = await createNodeServices(savedData);
      await updateSettings(source, savedSettings);
      const target = await createNodeServices(replacedData);

      await restoreFile(target, (await createBackupFile(source)).bytes);

      expect(await readAllData(target)).toEqual(await readAllData(source));
      expect(await loadSettings(target)).toEqual(await loadSettings(source));
    }),
    { seed: 1, numRuns: 50 },
  );
});
