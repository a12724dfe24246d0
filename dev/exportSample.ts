import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { BackupError, formatFileDate } from "@meantime/domain";
import type { AppServices } from "@meantime/mobile/src/platform/appServices";
import { prepareFileRestore } from "@meantime/mobile/src/usecases/backup/fileBackup";
import { createReport } from "@meantime/mobile/src/usecases/reports/pdf/createReport";
import {
  findPeriodError,
  type ReportPeriod,
  type ReportRequest,
} from "@meantime/mobile/src/usecases/reports/reportRequest";
import { createSpreadsheet } from "@meantime/mobile/src/usecases/reports/spreadsheet/createSpreadsheet";
import { chromium } from "@playwright/test";

import { parseLocalTime } from "./builders";
import { getChromiumLaunchOptions } from "./chromium";
import { createChromiumPdfPrinter } from "./chromiumPdfPrinter";
import { createNodeServices } from "./nodeServices";

const USAGE =
  "Usage: npm run export:sample -- --backup-file FILE --output-directory DIRECTORY --start-date YYYY-MM-DD --end-date YYYY-MM-DD";

const OPTIONS = {
  "backup-file": { type: "string" },
  "output-directory": { type: "string" },
  "start-date": { type: "string" },
  "end-date": { type: "string" },
} as const;

const PERIOD_ERROR_MESSAGES = {
  startAfterEnd: "--start-date must not be after --end-date",
  rangeTooLong: "--start-date to --end-date must span at most 366 days",
};

type Arguments = { backupPath: string; outputDirectory: string; period: ReportPeriod };

function parseArguments(): Arguments {
  const { values } = parseArgs({ options: OPTIONS });

  function getValue(name: keyof typeof OPTIONS): string {
    const value = values[name];
    if (!value) throw new Error(`--${name} is required\n${USAGE}`);
    return value;
  }
  function parseDay(name: keyof typeof OPTIONS): number {
    const text = getValue(name);
    const time = parseLocalTime(`${text} 12:00`);
    // Date accepts 2027-02-30 as 2 March.
    if (formatFileDate(time) !== text) {
      throw new Error(`--${name} must be a date as YYYY-MM-DD, but is "${text}"`);
    }
    return time;
  }

  // npm runs scripts in the repository root, and passes the user's directory as INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  const backupPath = path.resolve(baseDirectory, getValue("backup-file"));
  const outputDirectory = path.resolve(baseDirectory, getValue("output-directory"));
  const period = { firstDay: parseDay("start-date"), lastDay: parseDay("end-date") };
  const periodError = findPeriodError(period);
  if (periodError) throw new Error(PERIOD_ERROR_MESSAGES[periodError]);
  return { backupPath, outputDirectory, period };
}

/** Returns the ids of the restored topics. */
async function restoreBackupFile(services: AppServices, backupPath: string): Promise<string[]> {
  const bytes = await readFile(backupPath);
  const file = { byteCount: bytes.length, readBytes: async () => bytes };
  const { backup, commitRestore } = await prepareFileRestore(services, file);
  await commitRestore();
  return backup.topics.map(({ id }) => id);
}

async function printReport(services: AppServices, request: ReportRequest): Promise<Uint8Array> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const pdfPrinter = createChromiumPdfPrinter(await browser.newPage());
    return (await createReport({ ...services, pdfPrinter }, request)).bytes;
  } finally {
    await browser.close();
  }
}

async function exportSample(): Promise<void> {
  const { backupPath, outputDirectory, period } = parseArguments();
  const services = await createNodeServices();
  services.clock.setTime(Date.now());
  const topicIds = await restoreBackupFile(services, backupPath);

  async function writeOutputFile(fileName: string, bytes: Uint8Array): Promise<void> {
    const filePath = path.join(outputDirectory, fileName);
    await writeFile(filePath, bytes);
    console.log(filePath);
  }
  await mkdir(outputDirectory, { recursive: true });
  await writeOutputFile("records.xlsx", (await createSpreadsheet(services)).bytes);
  await writeOutputFile("report.pdf", await printReport(services, { ...period, topicIds }));
}

exportSample().catch((error: Error) => {
  const prefix = error instanceof BackupError ? "--backup-file is not a valid backup: " : "";
  console.error(prefix + error.message);
  process.exitCode = 1;
});
