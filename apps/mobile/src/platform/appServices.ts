import type { Database } from "../db/database";
import type { BackupClient } from "./backupClient";
import type { Device } from "./device";
import type { FileService } from "./fileService";
import type { PdfPrinter } from "./pdfPrinter";
import type { ReminderScheduler } from "./reminderScheduler";
import type { WidgetUpdater } from "./widgetUpdater";

export type Clock = { getTime(): number };

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

/** Everything outside the JavaScript runtime. Each entry point supplies its own implementations. */
export type AppServices = {
  database: Database;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  device: Device;
  reminderScheduler: ReminderScheduler;
  backupClient: BackupClient;
  files: FileService;
  pdfPrinter: PdfPrinter;
  widgetUpdater: WidgetUpdater;
  /** Writes to the device log only. `message` must not contain user data. */
  logError(message: string, error: unknown): void;
};
