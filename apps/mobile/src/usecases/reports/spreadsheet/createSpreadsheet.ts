import { utils, type WorkBook, writeXLSX } from "@e965/xlsx";
import { formatFileDate } from "@meantime/domain";
import { isRightToLeft } from "@meantime/i18n";

import type { AppServices } from "../../../platform/appServices";
import { yieldToEventLoop } from "../../../platform/eventLoop";
import type { FileContent } from "../../../platform/fileService";
import { countData } from "../../../repositories/backupRepository";
import { listCategories } from "../../../repositories/categoryRepository";
import { listTopics } from "../../../repositories/topicRepository";
import type { ProgressListener } from "../../progress";
import { type ExportContext, loadExportContext } from "../exportContext";
import { loadTopicData } from "../topicData";
import { sanitizeSheetName } from "./cells";
import { createRecordsSheet } from "./recordsSheet";
import { createSummarySheet } from "./summarySheet";
import type { SheetTopic } from "./topicColumns";

/** SheetJS builds the whole file in memory, at about 3 kB per record. */
export const MAX_SPREADSHEET_RECORDS = 200_000;
/** Compression doubles the time for which SheetJS blocks the JavaScript thread. */
const MAX_COMPRESSED_RECORDS = 30_000;
/** The part of the progress that reading takes. SheetJS reports none while it writes. */
const READING_FRACTION = 0.6;

export class SpreadsheetLimitError extends Error {}

function createWorkbook(topics: SheetTopic[], context: ExportContext): WorkBook {
  const { t, settings } = context;
  const workbook = utils.book_new();
  const summaryName = sanitizeSheetName(t("summary"));
  const recordsName = sanitizeSheetName(t("logs"));
  utils.book_append_sheet(workbook, createSummarySheet(topics, context), summaryName);
  utils.book_append_sheet(workbook, createRecordsSheet(topics, context), recordsName);
  workbook.Workbook = { Views: [{ RTL: isRightToLeft(settings.language) }] };
  return workbook;
}

/** An .xlsx file with a summary sheet and a sheet of every record. */
export async function createSpreadsheet(
  services: AppServices,
  onProgress?: ProgressListener,
): Promise<FileContent> {
  const { database } = services;
  const { recordCount } = await countData(database);
  if (recordCount > MAX_SPREADSHEET_RECORDS) {
    throw new SpreadsheetLimitError(
      `recordCount ${recordCount} is above the limit of ${MAX_SPREADSHEET_RECORDS}`,
    );
  }

  const context = await loadExportContext(services);
  const categories = await listCategories(database);
  const topicData = await loadTopicData(database, {
    topics: await listTopics(database),
    recordCount,
    now: context.now,
    onProgress: (fraction) => onProgress?.(fraction * READING_FRACTION),
  });
  const topics = topicData.map((data) => ({
    ...data,
    categoryName: categories.find(({ id }) => id === data.topic.categoryId)?.name ?? null,
  }));
  const workbook = createWorkbook(topics, context);
  await yieldToEventLoop();

  // "buffer" is a Uint8Array where Buffer does not exist. "array" needs three times the memory.
  const bytes: Uint8Array = writeXLSX(workbook, {
    type: "buffer",
    bookSST: true,
    compression: recordCount <= MAX_COMPRESSED_RECORDS,
  });
  return {
    name: `meantime-logs-${formatFileDate(context.now)}.xlsx`,
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    bytes,
  };
}
