import type { CellObject, WorkSheet } from "@e965/xlsx";

import type { ExportContext } from "../exportContext";
import {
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

function createRows(
  { topic, categoryName, records }: SheetTopic,
  context: ExportContext,
): CellObject[][] {
  const dateTimeFormat = getDateTimeFormat(context);
  const topicCell = createTextCell(topic.name);
  const categoryCell = createTextCell(categoryName);
  return records.map(({ loggedAt, previousLoggedAt, value, note }) => [
    topicCell,
    categoryCell,
    createDateTimeCell(loggedAt, dateTimeFormat),
    createNumberCell(value),
    createTextCell(value === null ? null : context.formatter.formatUnit(topic, value)),
    createTextCell(note),
    createDurationCell(previousLoggedAt === null ? null : loggedAt - previousLoggedAt),
  ]);
}

/** One row per record: topic by topic, oldest first. */
export function createRecordsSheet(topics: SheetTopic[], context: ExportContext): WorkSheet {
  const { t } = context;
  const columns = [
    ...createTopicColumns(topics, context),
    { header: t("records:timePicker.title"), width: DATE_TIME_WIDTH },
    { header: t("records:editor.value"), width: 14 },
    { header: t("topics:editor.unit"), width: 13 },
    { header: t("records:editor.note"), width: 50 },
    createDurationColumn(t("columns.interval"), context),
  ];
  return createSheet(
    columns,
    topics.flatMap((topic) => createRows(topic, context)),
  );
}
