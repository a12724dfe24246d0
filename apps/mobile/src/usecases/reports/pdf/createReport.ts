import { formatFileDate } from "@meantime/domain";

import type { AppServices } from "../../../platform/appServices";
import type { FileContent } from "../../../platform/fileService";
import { listTopics } from "../../../repositories/topicRepository";
import type { ProgressListener } from "../../progress";
import { loadExportContext } from "../exportContext";
import {
  countReportRecords,
  findRequestError,
  getReportRange,
  MAX_REPORT_RECORDS,
  type ReportRequest,
} from "../reportRequest";
import { loadTopicData } from "../topicData";
import { renderReportHtml } from "./reportHtml";
import { loadFontFaces } from "./stylesheet";

/** The progress after each step. The printer reports none while it works. */
const READING_FRACTION = 0.4;
const RENDERING_FRACTION = 0.7;

/** The PDF report of `request`. Rejects with a RangeError when `findRequestError` finds one. */
export async function createReport(
  services: AppServices,
  request: ReportRequest,
  onProgress?: ProgressListener,
): Promise<FileContent> {
  const { database, pdfPrinter } = services;
  const context = await loadExportContext(services);
  const recordCounts = await countReportRecords(database, request, context.now);
  const recordCount = [...recordCounts.values()].reduce((total, count) => total + count, 0);
  const errorCode = findRequestError(request, recordCount);
  if (errorCode) {
    throw new RangeError(
      `Invalid report request (${errorCode}): ${request.topicIds.length} topics and ${recordCount} records, of at most ${MAX_REPORT_RECORDS}`,
    );
  }

  const topics = await loadTopicData(database, {
    topics: (await listTopics(database)).filter(({ id }) => request.topicIds.includes(id)),
    range: getReportRange(request),
    recordCount,
    now: context.now,
    onProgress: (fraction) => onProgress?.(fraction * READING_FRACTION),
  });
  const fontFaces = await loadFontFaces(pdfPrinter, context.settings.language);
  const html = renderReportHtml({ period: request, topics, fontFaces }, context);
  onProgress?.(RENDERING_FRACTION);

  return {
    name: `meantime-report-${formatFileDate(request.firstDay)}-to-${formatFileDate(request.lastDay)}.pdf`,
    mimeType: "application/pdf",
    bytes: await pdfPrinter.printPdf(html),
  };
}
