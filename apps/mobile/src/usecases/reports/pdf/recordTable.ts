import { getDayStart, isScheduled } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";

import type { ExportContext } from "../exportContext";
import type { TopicData } from "../topicData";
import { escapeHtml, renderText } from "./html";
import * as layout from "./layout";
import { type NoteSegment, splitNote } from "./noteSegments";
import type { Block, Table } from "./pagination";
import { estimateLineCount, estimateTextWidth } from "./textMetrics";

/** The formatted cells of one record. `value` is empty when it has none. */
type RecordRow = Record<"date" | "time" | "value" | "interval", string> & {
  note: string | null;
  isScheduled: boolean;
};

type Column = { field: "date" | "time" | "value" | "interval"; header: string; width: number };

const CELL_CLASSES = {
  date: "date",
  time: "time",
  value: "value numeric strong",
  interval: "numeric secondary",
};
const MIN_COLUMN_WIDTH = 68;
/** Leaves room for notes. Only a value with its unit can be wider, and then it wraps. */
const MAX_COLUMN_WIDTH = 180;
const EMPTY_NOTE: NoteSegment[] = [{ text: "", lineCount: 0 }];

function formatRecords({ topic, records }: TopicData, context: ExportContext): RecordRow[] {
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

/** The columns before the note, each as wide as its longest text. */
function createColumns(rows: RecordRow[], { t }: ExportContext): Column[] {
  function createColumn(field: Column["field"], header: string): Column {
    let textWidth = 0;
    for (const text of new Set([header, ...rows.map((row) => row[field])])) {
      textWidth = Math.max(textWidth, estimateTextWidth(text, layout.FONT_SIZE));
    }
    const width = Math.max(MIN_COLUMN_WIDTH, Math.ceil(textWidth) + 2 * layout.CELL_PADDING);
    return { field, header, width: Math.min(width, MAX_COLUMN_WIDTH) };
  }
  const hasValues = rows.some((row) => row.value !== "");
  return [
    createColumn("date", t("records:timePicker.date")),
    createColumn("time", t("records:timePicker.time")),
    ...(hasValues ? [createColumn("value", t("records:editor.value"))] : []),
    createColumn("interval", t("columns.interval")),
  ];
}

function createTable(caption: string, columns: Column[], noteHeader: string): Table {
  const headers = columns.map(
    ({ field, header, width }) =>
      `<th class="${CELL_CLASSES[field]}" style="width:${width}px">${escapeHtml(header)}</th>`,
  );
  return {
    openingHtml: `<table>${renderText("caption", "tableCaption strong", caption)}
      <thead><tr>${headers.join("")}${renderText("th", "note", noteHeader)}</tr></thead>`,
    headerHeight: layout.CHART_HEADING_HEIGHT + layout.TABLE_HEADER_HEIGHT,
  };
}

function countValueLines(value: string): number {
  return estimateLineCount(value, layout.FONT_SIZE, MAX_COLUMN_WIDTH - 2 * layout.CELL_PADDING);
}

/** A continuation repeats only the date and time, so that no value appears twice. */
function renderCells(row: RecordRow, columns: Column[], isContinuation: boolean): string {
  const texts = isContinuation ? { ...row, value: "", interval: "" } : row;
  return columns.map(({ field }) => renderText("td", CELL_CLASSES[field], texts[field])).join("");
}

/** One row per record, oldest first. A note that is taller than a page continues in further rows. */
export function createRecordRows(data: TopicData, context: ExportContext): Block[] {
  const { t } = context;
  const rows = formatRecords(data, context);
  const columns = createColumns(rows, context);
  const caption = joinFacts([data.topic.name, t("statistics:metrics.logCount")]);
  const table = createTable(caption, columns, t("records:editor.note"));
  const noteWidth = columns.reduce(
    (remainingWidth, { width }) => remainingWidth - width,
    layout.CONTENT_WIDTH - layout.NOTE_INDENT - layout.CELL_PADDING,
  );
  const scheduledLabel = renderText("div", "strong secondary", t("columns.scheduled"));
  const continuedLabel = renderText("div", "strong secondary", t("pdf.continued"));

  return rows.flatMap((row, rowIndex) => {
    const segments = row.note === null ? EMPTY_NOTE : splitNote(row.note, noteWidth);
    return segments.map(({ text, lineCount }, segmentIndex) => {
      const isContinuation = segmentIndex > 0;
      const isSameDay = isContinuation || row.date === rows[rowIndex - 1]?.date;
      const firstLabel = row.isScheduled ? scheduledLabel : "";
      const label = isContinuation ? continuedLabel : firstLabel;
      const cells = renderCells(row, columns, isContinuation);
      const noteCell = `<td class="note userText">${label}${escapeHtml(text)}</td>`;
      const rowLineCount = Math.max(countValueLines(row.value), lineCount + (label ? 1 : 0));
      return {
        html: `<tr${isSameDay ? ' class="sameDay"' : ""}>${cells}${noteCell}</tr>`,
        height: rowLineCount * layout.LINE_HEIGHT + layout.ROW_SPACING,
        table,
      };
    });
  });
}
