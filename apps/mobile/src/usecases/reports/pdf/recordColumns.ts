import { getDayStart, isScheduled } from "@meantime/domain";

import { estimateLineCount, estimateTextWidth } from "../../../theme/textMetrics";
import type { ExportContext } from "../exportContext";
import type { TopicData } from "../topicData";
import { escapeHtml, renderText } from "./html";
import { CELL_PADDING, FONT_SIZE } from "./layout";

type Field = "date" | "time" | "value" | "interval";

/** The formatted fields of one record. A field that it lacks is empty. */
export type RecordTexts = Record<Field, string> & { note: string | null; isScheduled: boolean };

export type RecordColumn = {
  field: Field;
  width: number;
  headerHtml: string;
  /** By text. Texts repeat often, so each is measured and rendered only once. */
  cells: Map<string, { html: string; lineCount: number }>;
};

const CELL_CLASSES: Record<Field, string> = {
  date: "date",
  time: "time",
  value: "numeric strong",
  interval: "numeric secondary",
};
const MIN_TEXT_WIDTH = 52;
/** Leaves room for notes. Longer text, such as a long value with its unit, wraps. */
const MAX_TEXT_WIDTH = 164;

export function formatRecords(
  { topic, records }: TopicData,
  context: ExportContext,
): RecordTexts[] {
  const { formatter, now } = context;
  // Formatting a date is slow, so it is done once per day.
  let dayEnd = Number.NEGATIVE_INFINITY;
  let date = "";
  return records.map((record) => {
    const { loggedAt, previousLoggedAt, value, note } = record;
    if (loggedAt >= dayEnd) {
      dayEnd = getDayStart(loggedAt, 1);
      date = `${formatter.formatDate(loggedAt, "weekdayShort")} ${formatter.formatDate(loggedAt, "numeric")}`;
    }
    return {
      date,
      time: formatter.formatTime(loggedAt),
      value: value === null ? "" : formatter.formatValue(topic, value),
      interval:
        previousLoggedAt === null ? "" : formatter.formatDuration(loggedAt - previousLoggedAt),
      note,
      isScheduled: isScheduled(record, now),
    };
  });
}

function createColumn(field: Field, header: string, records: RecordTexts[]): RecordColumn {
  const className = CELL_CLASSES[field];
  const cells: RecordColumn["cells"] = new Map();
  let maxTextWidth = Math.max(MIN_TEXT_WIDTH, estimateTextWidth(header, FONT_SIZE));
  for (const text of new Set(records.map((record) => record[field]))) {
    const textWidth = estimateTextWidth(text, FONT_SIZE);
    maxTextWidth = Math.max(maxTextWidth, textWidth);
    cells.set(text, {
      html: renderText("td", className, text),
      lineCount:
        textWidth > MAX_TEXT_WIDTH ? estimateLineCount(text, FONT_SIZE, MAX_TEXT_WIDTH) : 1,
    });
  }
  const width = Math.ceil(Math.min(maxTextWidth, MAX_TEXT_WIDTH)) + 2 * CELL_PADDING;
  const headerHtml = `<th class="${className}" style="width:${width}px">${escapeHtml(header)}</th>`;
  return { field, width, headerHtml, cells };
}

/** The columns before the note, each as wide as its longest text. */
export function createRecordColumns(records: RecordTexts[], { t }: ExportContext): RecordColumn[] {
  const hasValues = records.some(({ value }) => value !== "");
  return [
    createColumn("date", t("records:timePicker.date"), records),
    createColumn("time", t("records:timePicker.time"), records),
    ...(hasValues ? [createColumn("value", t("records:editor.value"), records)] : []),
    createColumn("interval", t("columns.interval"), records),
  ];
}
