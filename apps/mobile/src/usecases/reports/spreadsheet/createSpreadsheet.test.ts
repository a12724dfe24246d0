import { read, utils } from "@e965/xlsx";
import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { LANGUAGES } from "@meantime/domain";
import { expect, it } from "vitest";

import { writeFormats } from "../../settings";
import { sanitizeSheetName } from "./cells";
import { createSpreadsheet, SpreadsheetLimitError } from "./createSpreadsheet";

async function exportWorkbook({ language = "en-GB", formats = {}, ...options }) {
  const services = await createNodeServices({ topics: [buildTopic()], ...options });
  services.device.locale.languageTags = [language];
  await writeFormats(services.database, formats);
  const file = await createSpreadsheet(services);
  const workbook = read(file.bytes, { cellNF: true });
  const [summary, records] = workbook.SheetNames.map((name) => workbook.Sheets[name]);
  return { file, workbook, summary, records };
}

function readDisplayedRows(sheet) {
  return utils.sheet_to_json(sheet, { raw: false });
}

it("lists each record with its topic, category, time, value, unit, note and interval", async () => {
  const { records } = await exportWorkbook({
    categories: [{ id: "health", name: "Health", sortOrder: 0 }],
    topics: [buildTopic({ categoryId: "health" })],
    records: [
      buildRecord("2027-01-14 10:30", { value: 0, note: "With lemon" }),
      buildRecord("2027-01-13 08:00", { value: -2.5 }),
    ],
  });

  const topicCells = { Topic: "Water", Category: "Health", Unit: "ml" };
  expect(readDisplayedRows(records)).toEqual([
    { ...topicCells, "Date and time": "13/01/2027 08:00", Value: "-2.5" },
    {
      ...topicCells,
      "Date and time": "14/01/2027 10:30",
      Value: "0",
      Note: "With lemon",
      "Interval (hours:minutes)": "26:30",
    },
  ]);
});

it("puts a filter on all records", async () => {
  const { records } = await exportWorkbook({ records: [buildRecord("2027-01-14 08:00")] });

  expect(records["!autofilter"].ref).toBe("A1:G2");
});

it("dates the file name", async () => {
  const { file } = await exportWorkbook({ now: "2027-01-14 00:10" });

  expect(file.name).toBe("meantime-logs-2027-01-14.xlsx");
});

it("writes dates and values as numbers in Spanish", async () => {
  const { records } = await exportWorkbook({
    language: "es",
    records: [buildRecord("2027-01-14 06:00", { value: 0.9346 })],
  });

  expect([records.C2, records.D2]).toMatchObject([
    { t: "n", v: 46401.25 },
    { t: "n", v: 0.9346 },
  ]);
});

it("displays dates according to the date and clock settings", async () => {
  const { records } = await exportWorkbook({
    formats: { dateFormat: "MDY", hour24: false },
    records: [buildRecord("2027-01-14 15:05")],
  });

  expect(records.C2.w).toBe("01/14/2027 3:05 PM");
});

it("writes an interval across a clock change as elapsed time", async () => {
  const { records } = await exportWorkbook({
    records: [buildRecord("2027-03-27 22:00"), buildRecord("2027-03-28 04:00")],
  });

  expect(records.G3).toMatchObject({ t: "n", v: 5 / 24, w: "5:00" });
});

it.each([
  "=1+1",
  "@SUM(A1)",
  "0012",
  "<b>&amp;</b>",
  "_x000D_ and _x005F_",
  "bell\u0007 and \uffff",
  "two\nlines",
  "頭痛 😀 صداع",
])("keeps the note %j as text", async (note) => {
  const { records } = await exportWorkbook({
    records: [buildRecord("2027-01-14 08:00", { note })],
  });

  expect([records.F2.t, records.F2.f, records.F2.v]).toEqual(["s", undefined, note]);
});

it("exports every record of a topic that takes several queries, equal times included", async () => {
  const values = Array.from({ length: 5100 }, (_, index) => index);
  const { records } = await exportWorkbook({
    records: values.map((value) => buildRecord(Math.floor(value / 7), { value, createdAt: value })),
  });

  expect(utils.sheet_to_json(records).map((row) => row.Value)).toEqual(values);
});

it("summarises a topic, counting a scheduled record only towards intervals", async () => {
  const { summary } = await exportWorkbook({
    records: [
      buildRecord("2027-01-11 08:00", { value: 5.5 }),
      buildRecord("2027-01-13 08:00", { value: 3.3 }),
      buildRecord("2027-01-14 08:00", { value: 4.4 }),
      buildRecord("2027-01-17 08:00", { value: 900 }),
    ],
  });

  expect(readDisplayedRows(summary)).toEqual([
    {
      Topic: "Water",
      Logs: "3",
      Scheduled: "1",
      "First log": "11/01/2027 08:00",
      "Last log": "14/01/2027 08:00",
      Unit: "ml",
      Sum: "13.2",
      "Average per log": "4.4",
      Highest: "5.5",
      Lowest: "3.3",
      "Logging rate": "75%",
      "Longest streak (days)": "2",
      "Average interval (hours:minutes)": "48:00",
      "Longest interval (hours:minutes)": "72:00",
    },
  ]);
});

it("gives a cumulative topic a change and no sum", async () => {
  const { summary } = await exportWorkbook({
    topics: [buildTopic({ cumulative: true })],
    records: [
      buildRecord("2026-11-20 08:00", { value: 74 }),
      buildRecord("2027-01-14 08:00", { value: 72.4 }),
    ],
  });

  const [row] = utils.sheet_to_json(summary);
  expect([row.Sum, row.Change]).toEqual([undefined, -1.6]);
});

it("summarises a topic without records", async () => {
  const { summary } = await exportWorkbook({});

  expect(readDisplayedRows(summary)).toEqual([
    { Topic: "Water", Logs: "0", Scheduled: "0", Unit: "ml" },
  ]);
});

it.each(LANGUAGES)("writes two sheets in the direction of %s", async (language) => {
  const { workbook } = await exportWorkbook({ language });

  expect(workbook.SheetNames).toHaveLength(2);
  expect(Boolean(workbook.Workbook.Views[0].RTL)).toBe(language === "ar");
});

it("removes from a sheet name what Excel forbids", () => {
  expect(sanitizeSheetName("'Vue d'ensemble: [a/b] et encore plus")).toBe(
    "’Vue d’ensemble   a b  et encor",
  );
});

it("refuses more than 200,000 records", async () => {
  const services = await createNodeServices({ topics: [buildTopic()] });
  await services.database.run(`
    WITH RECURSIVE sequence(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM sequence WHERE n <= 200000)
    INSERT INTO records (id, topic_id, logged_at, created_at, updated_at)
    SELECT n, 'water', n, n, n FROM sequence`);

  await expect(createSpreadsheet(services)).rejects.toThrow(SpreadsheetLimitError);
});

it("summarises no values for a topic that has become note-only", async () => {
  const { summary } = await exportWorkbook({
    topics: [buildTopic({ recordType: "note" })],
    records: [buildRecord("2027-01-13 08:00", { value: 5 })],
  });

  const filledColumns = Object.keys(readDisplayedRows(summary)[0]);
  expect(filledColumns.filter((header) => /Average per log|Highest|Lowest/.test(header))).toEqual(
    [],
  );
});
