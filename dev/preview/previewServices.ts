import { createDatabase, type Database } from "@meantime/mobile/src/db/database";
import type { AppServices, Clock } from "@meantime/mobile/src/platform/appServices";
import { createAxiosBackupClient } from "@meantime/mobile/src/platform/axiosBackupClient";
import { openExpoSqlite } from "@meantime/mobile/src/platform/expoSqlite";
import { listTopics } from "@meantime/mobile/src/repositories/topicRepository";

import { type Dataset, parseLocalTime, seedDatabase } from "../builders";
import { createDemoDataset } from "../datasets/demoDataset";
import { createLargeDataset } from "../datasets/largeDataset";
import { createFakeBackupServer } from "../fakeBackupServer";
import { createFakeWidgetUpdater } from "../fakeWidgetUpdater";
import { injectSqlFaults, type SqlFaults } from "../faultyConnection";
import { createBrowserDevice } from "./browserDevice";
import { browserFileService } from "./browserFileService";
import { browserPdfPrinter } from "./browserPdfPrinter";
import { createPreviewReminderScheduler } from "./previewReminderScheduler";

const DEFAULT_SERVER_URL = `http://${location.hostname}:8787`;

const DATASETS: Record<string, (now: number) => Dataset> = {
  demo: createDemoDataset,
  large: createLargeDataset,
};

export type PreviewServices = AppServices & { sqlFaults: SqlFaults };

/** A running clock that starts at the local time `startTime`, or at the real time. */
function createPreviewClock(startTime: string | null): Clock {
  const offsetMs = startTime ? parseLocalTime(startTime) - Date.now() : 0;
  return { getTime: () => Date.now() + offsetMs };
}

async function seedWhenEmpty(database: Database, createDataset: () => Dataset): Promise<void> {
  if ((await listTopics(database)).length === 0) await seedDatabase(database, createDataset());
}

export async function createPreviewServices(options: URLSearchParams): Promise<PreviewServices> {
  const datasetName = options.get("dataset") ?? "default";
  const serverUrl = options.get("server") ?? DEFAULT_SERVER_URL;
  const faultPattern = options.get("sqlFault");
  const clock = createPreviewClock(options.get("now"));
  const sqlFaults: SqlFaults = { fault: null };
  const database = createDatabase(async () =>
    injectSqlFaults(await openExpoSqlite(`${datasetName}.db`), sqlFaults),
  );

  const createDataset = DATASETS[datasetName];
  if (createDataset) await seedWhenEmpty(database, () => createDataset(clock.getTime()));
  if (faultPattern)
    sqlFaults.fault = { pattern: new RegExp(faultPattern), message: "disk I/O error" };

  return {
    database,
    keyValueStorage: {
      getItem: async (key) => localStorage.getItem(`${datasetName}:${key}`),
      setItem: async (key, value) => localStorage.setItem(`${datasetName}:${key}`, value),
    },
    clock,
    device: createBrowserDevice(options.get("language")),
    reminderScheduler: createPreviewReminderScheduler(clock, options),
    backupClient:
      serverUrl === "fake" ? createFakeBackupServer() : createAxiosBackupClient(serverUrl),
    files: browserFileService,
    pdfPrinter: browserPdfPrinter,
    widgetUpdater: createFakeWidgetUpdater(),
    logError: (message, error) => console.warn(message, error),
    sqlFaults,
  };
}
