import { type CellObject, utils, type WorkSheet } from "@e965/xlsx";
import { DAY_MS, MINUTE_MS } from "@meantime/domain";

import type { ExportContext } from "../exportContext";

/** `width` is in characters. A column is widened to fit its header. */
export type Column = { header: string; width: number };

export const DATE_TIME_WIDTH = 21;

const EMPTY_CELL: CellObject = { t: "z" };
/** Spreadsheets count days from 1899-12-30. */
const UNIX_EPOCH_SERIAL = 25_569;
const SECONDS_PER_DAY = DAY_MS / 1000;
const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;
const FILTER_BUTTON_WIDTH = 4;
const MAX_SHEET_NAME_LENGTH = 31;

/** Readers decode "_x000D_" as a character, and SheetJS does not escape text of that form. */
const ESCAPE_SEQUENCE_START = /_(?=x[\da-f]{4})/gi;

export function createTextCell(text: string | null | undefined): CellObject {
  return text ? { t: "s", v: text.replace(ESCAPE_SEQUENCE_START, "_x005F_") } : EMPTY_CELL;
}

export function createNumberCell(value: number | null | undefined, format?: string): CellObject {
  return value === null || value === undefined ? EMPTY_CELL : { t: "n", v: value, z: format };
}

/** A date cell has no time zone, so it holds the local wall-clock time at `time`. */
export function createDateTimeCell(time: number | null | undefined, format: string): CellObject {
  if (time === null || time === undefined) return EMPTY_CELL;
  const localSeconds = Math.floor(time / 1000) - new Date(time).getTimezoneOffset() * 60;
  return createNumberCell(UNIX_EPOCH_SERIAL + localSeconds / SECONDS_PER_DAY, format);
}

/** Floored to the minute, as everywhere in the app. Spreadsheets store a duration in days. */
export function createDurationCell(durationMs: number | null | undefined): CellObject {
  if (durationMs === null || durationMs === undefined) return EMPTY_CELL;
  return createNumberCell(Math.floor(durationMs / MINUTE_MS) / MINUTES_PER_DAY, "[h]:mm");
}

/** The number format for the date and clock settings. A backslash makes a separator literal. */
export function getDateTimeFormat({ settings, t }: ExportContext): string {
  const datePattern = t(`common:datePatterns.numeric.${settings.dateFormat}`);
  const dateFormat = datePattern.toLowerCase().replace(/[^ymd]/g, "\\$&");
  return `${dateFormat} ${settings.hour24 ? "hh:mm" : "h:mm AM/PM"}`;
}

export function createDurationColumn(label: string, { t }: ExportContext): Column {
  return { header: t("columns.withUnit", { label, unit: t("sheet.durationUnit") }), width: 12 };
}

/** The width of a column of `texts`. A character of a CJK script is as wide as two others. */
export function getTextColumnWidth(texts: string[]): number {
  return Math.max(0, ...texts.map((text) => text.replace(/[\u2e80-\uffff]/g, "  ").length)) + 2;
}

/** Excel forbids these characters, and SheetJS leaves an apostrophe unescaped in a filter's range. */
export function sanitizeSheetName(name: string): string {
  return name
    .replace(/[:\\/?*[\]]/g, " ")
    .replaceAll("'", "’")
    .slice(0, MAX_SHEET_NAME_LENGTH);
}

/** A table with a filter on each column. */
export function createSheet(columns: Column[], rows: CellObject[][]): WorkSheet {
  const ref = utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 });
  return {
    "!data": [columns.map(({ header }) => createTextCell(header)), ...rows],
    "!ref": ref,
    "!autofilter": { ref },
    "!cols": columns.map(({ header, width }) => ({
      wch: Math.max(width, getTextColumnWidth([header]) + FILTER_BUTTON_WIDTH),
    })),
  };
}
