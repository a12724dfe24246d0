import { createDatabase } from "@meantime/mobile/src/db/database";
import type { AppServices } from "@meantime/mobile/src/platform/appServices";

import { type Dataset, parseLocalTime, seedDatabase } from "./builders";
import { createFakeBackupServer, type FakeBackupServer } from "./fakeBackupServer";
import { createFakeClock, type FakeClock } from "./fakeClock";
import { createFakeDevice, type FakeDevice } from "./fakeDevice";
import { createFakeFileService, type FakeFileService } from "./fakeFileService";
import { createFakePdfPrinter, type FakePdfPrinter } from "./fakePdfPrinter";
import { createFakeReminderScheduler, type FakeReminderScheduler } from "./fakeReminderScheduler";
import { createFakeWidgetUpdater, type FakeWidgetUpdater } from "./fakeWidgetUpdater";
import { injectSqlFaults, type SqlFaults } from "./faultyConnection";
import { openNodeSqlite } from "./nodeSqlite";

/** A Thursday. */
const DEFAULT_TIME = "2027-01-14 15:20";

export type NodeServices = AppServices & {
  clock: FakeClock;
  device: FakeDevice;
  reminderScheduler: FakeReminderScheduler;
  backupClient: FakeBackupServer;
  files: FakeFileService;
  pdfPrinter: FakePdfPrinter;
  widgetUpdater: FakeWidgetUpdater;
  sqlFaults: SqlFaults;
  loggedErrors: { message: string; error: unknown }[];
};

type NodeServicesOptions = Dataset & {
  /** A local time, such as "2027-01-14 08:00". */
  now?: string;
};

/** Real SQLite, with fakes for everything else: for tests, benchmarks and scripts. */
export async function createNodeServices({
  now = DEFAULT_TIME,
  ...dataset
}: NodeServicesOptions = {}): Promise<NodeServices> {
  const clock = createFakeClock(parseLocalTime(now));
  const sqlFaults: SqlFaults = { fault: null };
  const storedItems = new Map<string, string>();
  const loggedErrors: NodeServices["loggedErrors"] = [];
  const database = createDatabase(async () => injectSqlFaults(openNodeSqlite(), sqlFaults));
  await seedDatabase(database, dataset);

  return {
    database,
    keyValueStorage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => void storedItems.set(key, value),
    },
    clock,
    device: createFakeDevice(),
    reminderScheduler: createFakeReminderScheduler(clock),
    backupClient: createFakeBackupServer(),
    files: createFakeFileService(),
    pdfPrinter: createFakePdfPrinter(),
    widgetUpdater: createFakeWidgetUpdater(),
    logError: (message, error) => loggedErrors.push({ message, error }),
    sqlFaults,
    loggedErrors,
  };
}
