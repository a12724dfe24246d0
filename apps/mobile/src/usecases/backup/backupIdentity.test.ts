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

const createTextArbitrary = (maxLength) =>
  fc
    .oneof(fc.string({ unit: "binary", maxLength }), fc.string({ unit: "binary-ascii", maxLength }))
    .map((text) => text.trim());
const createNameArbitrary = (maxLength) =>
  createTextArbitrary(maxLength).filter((text) => text !== "");
const timestampArbitrary = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(9999, 11, 31) });
const decimalArbitrary = fc
  .tuple(fc.integer({ min: 1 - 10 ** 15, max: 10 ** 15 - 1 }), fc.integer({ min: 0, max: 6 }))
  .map(([digits, fractionLength]) => Number(`${digits}e-${fractionLength}`));
const createListArbitrary = (fields, constraints) =>
  fc.uniqueArray(fc.record({ id: fc.uuid(), ...fields }), {
    selector: ({ id }) => id,
    ...constraints,
  });
const createIdArbitrary = (entities) => fc.constantFrom(...entities.map(({ id }) => id));

const categoriesArbitrary = createListArbitrary(
  { name: createNameArbitrary(30), sortOrder: fc.nat() },
  { minLength: 1 },
);

const createTopicsArbitrary = (categories) =>
  createListArbitrary(
    {
      name: createNameArbitrary(40),
      icon: fc.string(),
      color: fc.string(),
      unit: createTextArbitrary(12),
      recordType: fc.constantFrom(...RECORD_TYPES),
      noteOptional: fc.boolean(),
      cumulative: fc.boolean(),
      defaultValue: fc.option(decimalArbitrary),
      categoryId: fc.option(createIdArbitrary(categories)),
      templateKey: fc.option(fc.constant("water")),
      reminderEnabled: fc.boolean(),
      reminderMinutes: fc.integer({ min: 1, max: MAX_REMINDER_MINUTES }),
      reminderText: createTextArbitrary(120),
      sortOrder: fc.nat(),
      createdAt: timestampArbitrary,
      updatedAt: timestampArbitrary,
    },
    { minLength: 1 },
  );

const createRecordsArbitrary = (topics) =>
  createListArbitrary(
    {
      topicId: createIdArbitrary(topics),
      loggedAt: timestampArbitrary,
      value: fc.option(decimalArbitrary),
      note: fc.option(createNameArbitrary(1000)),
      createdAt: timestampArbitrary,
      updatedAt: timestampArbitrary,
    },
    { size: "medium" },
  );

const datasetArbitrary = categoriesArbitrary.chain((categories) =>
  createTopicsArbitrary(categories).chain((topics) =>
    createRecordsArbitrary(topics).map((records) => ({ categories, topics, records })),
  ),
);

const settingsArbitrary = fc.record({
  theme: fc.constantFrom(...THEMES),
  dateFormat: fc.constantFrom(...DATE_FORMATS),
  hour24: fc.boolean(),
  weekStart: fc.constantFrom(...WEEK_STARTS),
});

it("restores exactly what was backed up, whatever the phone held before", async () => {
  await fc.assert(
    fc.asyncProperty(
      datasetArbitrary,
      settingsArbitrary,
      datasetArbitrary,
      async (savedData, savedSettings, replacedData) => {
        const source = await createNodeServices(savedData);
        await updateSettings(source, savedSettings);
        const target = await createNodeServices(replacedData);

        await restoreFile(target, (await createBackupFile(source)).bytes);

        expect(await readAllData(target)).toEqual(await readAllData(source));
        expect(await loadSettings(target)).toEqual(await loadSettings(source));
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
