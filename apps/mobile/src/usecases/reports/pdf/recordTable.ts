import { joinFacts } from "@meantime/i18n";

import type { ExportContext } from "../exportContext";
import type { TopicData } from "../topicData";
import { escapeHtml, renderText } from "./html";
import * as layout from "./layout";
import { splitNote } from "./noteSegments";
import type { Block, Table } from "./pagination";
import {
  createRecordColumns,
  formatRecords,
  type RecordColumn,
  type RecordTexts,
} from "./recordColumns";

/** The markup in a row's note cell. */
type NoteContent = { html: string; lineCount: number };

const EMPTY_NOTE: NoteContent = { html: "", lineCount: 0 };

function createTable({ topic }: TopicData, columns: RecordColumn[], { t }: ExportContext): Table {
  const caption = joinFacts([topic.name, t("logs")]);
  const headers = columns.map(({ headerHtml }) => headerHtml).join("");
  return {
    openingHtml: `<table>${renderText("caption", "tableCaption strong", caption)}
      <thead><tr>${headers}${renderText("th", "note", t("records:editor.note"))}</tr></thead>`,
    headerHeight: layout.CHART_HEADING_HEIGHT + layout.TABLE_HEADER_HEIGHT,
  };
}

function listNoteContents(note: string, noteWidth: number): NoteContent[] {
  return splitNote(note, noteWidth).map(({ text, lineCount }) => ({
    html: escapeHtml(text),
    lineCount,
  }));
}

function prependLabel(label: string, { html, lineCount }: NoteContent): NoteContent {
  return { html: renderText("div", "strong secondary", label) + html, lineCount: lineCount + 1 };
}

/** One row per record, oldest first. A note that is taller than a page continues in further rows. */
export function createRecordRows(data: TopicData, context: ExportContext): Block[] {
  const records = formatRecords(data, context);
  const columns = createRecordColumns(records, context);
  const table = createTable(data, columns, context);
  const noteWidth = columns.reduce(
    (remainingWidth, { width }) => remainingWidth - width,
    layout.CONTENT_WIDTH - layout.NOTE_INDENT - layout.CELL_PADDING,
  );
  const scheduledLabel = context.t("columns.scheduled");
  const continuedLabel = context.t("pdf.continued");
  const rows: Block[] = [];
  let previousDate = "";

  function appendRow(record: RecordTexts, note: NoteContent): void {
    let html = record.date === previousDate ? '<tr class="sameDay">' : "<tr>";
    let lineCount = note.lineCount;
    for (const { field, cells } of columns) {
      const cell = cells.get(record[field]);
      html += cell?.html ?? "<td></td>";
      lineCount = Math.max(lineCount, cell?.lineCount ?? 1);
    }
    html += `<td class="note userText">${note.html}</td></tr>`;
    rows.push({ html, height: lineCount * layout.LINE_HEIGHT + layout.ROW_SPACING, table });
    previousDate = record.date;
  }

  for (const record of records) {
    const contents = record.note === null ? [] : listNoteContents(record.note, noteWidth);
    const note = contents.shift() ?? EMPTY_NOTE;
    appendRow(record, record.isScheduled ? prependLabel(scheduledLabel, note) : note);
    for (const continuation of contents) {
      // The value and the interval must not appear twice.
      appendRow({ ...record, value: "", interval: "" }, prependLabel(continuedLabel, continuation));
    }
  }
  return rows;
}
