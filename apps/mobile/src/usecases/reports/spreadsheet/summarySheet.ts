import type { CellObject, WorkSheet } from "@e965/xlsx";
import { getMetricValue, hasValueField } from "@meantime/domain";

import type { ExportContext } from "../exportContext";
import { getLastLoggedTime, getSumOrChange } from "../topicData";
import {
  type Column,
  createDateTimeCell,
  createDurationCell,
  createDurationColumn,
  createNumberCell,
  createSheet,
  createTextCell,
  DATE_TIME_WIDTH,
  getDateTimeFormat,
} from "./cells";
import { createTopicColumns, type SheetTopic } from "./topicColumns";

const NUMBER_WIDTH = 13;

function createColumns(topics: SheetTopic[], context: ExportContext): Column[] {
  const { t } = context;
  const createNumberColumn = (header: string): Column => ({ header, width: NUMBER_WIDTH });
  const streakLabel = t("statistics:overall.longestStreak");
  return [
    ...createTopicColumns(topics, context),
    createNumberColumn(t("statistics:metrics.logCount")),
    createNumberColumn(t("columns.scheduled")),
    { header: t("columns.firstLog"), width: DATE_TIME_WIDTH },
    { header: t("columns.lastLog"), width: DATE_TIME_WIDTH },
    { header: t("topics:editor.unit"), width: 13 },
    createNumberColumn(t("statistics:metrics.sum")),
    createNumberColumn(t("columns.change")),
    createNumberColumn(t("statistics:metrics.averagePerLog")),
    createNumberColumn(t("statistics:overall.highest")),
    createNumberColumn(t("statistics:overall.lowest")),
    createNumberColumn(t("statistics:overall.loggingRate")),
    createNumberColumn(t("columns.withUnit", { label: streakLabel, unit: t("sheet.streakUnit") })),
    createDurationColumn(t("statistics:overall.averageInterval"), context),
    createDurationColumn(t("statistics:overall.longestInterval"), context),
  ];
}

function createRow(data: SheetTopic, context: ExportContext): CellObject[] {
  const { topic, categoryName, records, series, statistics } = data;
  const dateTimeFormat = getDateTimeFormat(context);
  const sumOrChange = getSumOrChange(data);
  const hasLogs = statistics.recordCount > 0;
  // Records keep their values when a topic becomes note-only, but it has no figures of them.
  const createValueCell = (value: number | null | undefined): CellObject =>
    createNumberCell(hasValueField(topic) ? value : null);
  return [
    createTextCell(topic.name),
    createTextCell(categoryName),
    createNumberCell(statistics.recordCount),
    createNumberCell(series.total.scheduledCount),
    createDateTimeCell(hasLogs ? records[0]?.loggedAt : null, dateTimeFormat),
    createDateTimeCell(getLastLoggedTime(data), dateTimeFormat),
    createTextCell(
      hasValueField(topic) ? context.formatter.formatUnit(topic, sumOrChange ?? 0) : null,
    ),
    createNumberCell(topic.cumulative ? null : sumOrChange),
    createNumberCell(topic.cumulative ? sumOrChange : null),
    createValueCell(getMetricValue("averagePerLog", series.total, context.now)),
    createValueCell(statistics.highest?.value),
    createValueCell(statistics.lowest?.value),
    createNumberCell(hasLogs ? statistics.loggingRate : null, "0%"),
    createNumberCell(hasLogs ? statistics.longestStreak : null),
    createDurationCell(statistics.intervals?.averageMs),
    createDurationCell(statistics.intervals?.longestMs),
  ];
}

/** One row per topic, with the figures of its whole history. */
export function createSummarySheet(topics: SheetTopic[], context: ExportContext): WorkSheet {
  return createSheet(
    createColumns(topics, context),
    topics.map((topic) => createRow(topic, context)),
  );
}
