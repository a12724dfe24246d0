import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { MINUTE_MS } from "@meantime/domain";
import { expect, it } from "vitest";

import { writeFormats } from "../../settings";
import { createReport } from "./createReport";

/** By default the report of "Water" for 4–10 January 2027, created on the 14th. */
async function renderReport({
  topics = [buildTopic()],
  topicIds = topics.map(({ id }) => id),
  days = ["2027-01-04", "2027-01-10"],
  language = "en-GB",
  formats = {},
  records = [],
}) {
  const services = await createNodeServices({ topics, records });
  services.device.locale.languageTags = [language];
  await writeFormats(services.database, formats);
  const [firstDay, lastDay] = days.map((day) => parseLocalTime(`${day} 12:00`));
  const file = await createReport(services, { topicIds, firstDay, lastDay });
  const [html] = services.pdfPrinter.printedDocuments;
  return { file, html, pages: html.split('<section class="page">').slice(1) };
}

function listTexts(html) {
  return html
    .split(/<[^>]+>/)
    .map((text) => text.trim())
    .filter(Boolean);
}

/** The value and the detail of each figure, by label. */
function readFigures(html) {
  const figures = [...html.matchAll(/<div class="figure">(.*?)\n {2}<\/div>/gs)];
  return Object.fromEntries(
    figures
      .map(([, content]) => listTexts(content))
      .map(([label, ...texts]) => [label, texts.join(" / ")]),
  );
}

function readRecordRows(html) {
  return [...html.matchAll(/<tr[^>]*>(<td class="date">.*?)<\/tr>/gs)].map(([, cells]) =>
    listTexts(cells),
  );
}

function buildRecordSeries(recordCount, overrides = {}) {
  const start = parseLocalTime("2027-01-04 00:00");
  return Array.from({ length: recordCount }, (_, index) =>
    buildRecord(start + index * 30 * MINUTE_MS, overrides),
  );
}

it("computes a topic's figures from the period alone", async () => {
  const { html } = await renderReport({
    records: [
      buildRecord("2026-12-01 08:00", { value: 9000 }),
      buildRecord("2027-01-04 08:00", { value: 200 }),
      buildRecord("2027-01-04 10:30", { value: 300 }),
      buildRecord("2027-01-05 08:00", { value: 150 }),
      buildRecord("2027-01-10 08:00", { value: 750 }),
      buildRecord("2027-01-11 08:00", { value: 1 }),
    ],
  });

  expect(readFigures(html)).toEqual({
    Logs: "4",
    Sum: "1,400 ml",
    "Average per day": "200 ml",
    "Average per log": "350 ml",
    Highest: "750 ml / 10 Jan 2027",
    Lowest: "150 ml / 5 Jan 2027",
    "Logging rate": "43% / 3 of 7 days",
    "Longest streak": "2 days",
    "Last log": "10 Jan 2027 / 08:00",
    "Average interval": "2d",
    "Shortest interval": "2h 30m",
    "Longest interval": "5d",
  });
});

it("includes both end days in full, and nothing beyond them", async () => {
  const times = ["2027-01-03 23:59", "2027-01-04 00:00", "2027-01-10 23:59", "2027-01-11 00:00"];
  const { html } = await renderReport({ records: times.map((time) => buildRecord(time)) });

  expect(readRecordRows(html)).toEqual([
    ["Mon 04/01/2027", "00:00", "1 ml", "1m"],
    ["Sun 10/01/2027", "23:59", "1 ml", "6d 23h 59m"],
  ]);
});

it.each([
  ["the last value before the period", "2027-01-02 08:00"],
  ["the first value when none is earlier", "2027-01-05 08:00"],
])("measures a cumulative topic's change from %s", async (_, firstTime) => {
  const { html } = await renderReport({
    topics: [buildTopic({ cumulative: true, unit: "kg" })],
    records: [
      buildRecord(firstTime, { value: 74 }),
      buildRecord("2027-01-09 08:00", { value: 72.4 }),
    ],
  });

  expect(readFigures(html).Change).toBe("−1.6 kg / From 74 kg");
});

it.each([
  ["cumulative", { cumulative: true }, { value: 74 }],
  ["note-only", { recordType: "note" }, { value: null, note: "Dizzy" }],
])("gives a %s topic no sum", async (_, topicOverrides, recordOverrides) => {
  const { html } = await renderReport({
    topics: [buildTopic(topicOverrides)],
    records: [buildRecord("2027-01-05 08:00", recordOverrides)],
  });

  expect(readFigures(html)).not.toHaveProperty("Sum");
});

it("charts the log count of a note-only topic", async () => {
  const { html } = await renderReport({
    topics: [buildTopic({ recordType: "note" })],
    records: [buildRecord("2027-01-05 08:00", { value: null, note: "Dizzy" })],
  });

  expect(listTexts(html)).toContain("Logs per day");
});

it("leaves a scheduled record out of the sum", async () => {
  const { html } = await renderReport({
    days: ["2027-01-14", "2027-01-15"],
    records: [buildRecord("2027-01-14 08:00"), buildRecord("2027-01-15 08:00", { value: 900 })],
  });

  expect(readFigures(html).Sum).toBe("1 ml");
});

it("labels a scheduled record", async () => {
  const { html } = await renderReport({
    days: ["2027-01-14", "2027-01-15"],
    records: [buildRecord("2027-01-14 08:00"), buildRecord("2027-01-15 08:00", { value: 900 })],
  });

  expect(readRecordRows(html)[1]).toEqual(["Fri 15/01/2027", "08:00", "900 ml", "1d", "Scheduled"]);
});

it.each([
  ["one record", ["2027-01-14 08:00"]],
  ["equal times", ["2027-01-14 08:00", "2027-01-14 08:00"]],
  ["only scheduled records", ["2027-01-15 08:00", "2027-01-15 09:00"]],
])("renders finite numbers for %s", async (_, times) => {
  const { html } = await renderReport({
    days: ["2027-01-14", "2027-01-15"],
    records: times.map((time) => buildRecord(time, { value: 0 })),
  });

  expect(html).not.toMatch(/NaN|Infinity|undefined|null/);
});

it("says so when a topic has no records in the period", async () => {
  const { html } = await renderReport({ records: [buildRecord("2026-12-01 08:00")] });

  expect(listTexts(html)).toContain("No logs in this period");
});

it("leaves out the topics that were not chosen", async () => {
  const { html } = await renderReport({
    topics: [buildTopic(), buildTopic({ id: "diary", name: "Diary" })],
    topicIds: ["water"],
    records: [buildRecord("2027-01-05 08:00", { topicId: "diary", note: "Private" })],
  });

  expect(html).not.toMatch(/Diary|Private/);
});

it("escapes names, units and notes", async () => {
  const topic = { name: '<b>"A" & B', unit: "<b>", icon: '"><b>', color: '"><b>' };
  const { html } = await renderReport({
    topics: [buildTopic(topic), buildTopic({ ...topic, id: "second" })],
    records: ["water", "second"].map((topicId) =>
      buildRecord("2027-01-05 08:00", { topicId, note: "</td><b>bold" }),
    ),
  });

  expect(html).not.toContain("<b>");
  expect(listTexts(html)).toEqual(
    expect.arrayContaining(["&lt;b&gt;&quot;A&quot; &amp; B", "&lt;/td&gt;&lt;b&gt;bold"]),
  );
});

it("numbers every page", async () => {
  const { pages } = await renderReport({ records: buildRecordSeries(100) });

  expect(pages.map((page) => listTexts(page).at(-1))).toEqual([
    "Page 1 of 4",
    "Page 2 of 4",
    "Page 3 of 4",
    "Page 4 of 4",
  ]);
});

it("repeats the table header on every page after the overview", async () => {
  const { pages } = await renderReport({ records: buildRecordSeries(100) });

  expect(pages.map((page) => page.includes(">Interval</th>"))).toEqual([false, true, true, true]);
});

it("gives in the summary the page on which a topic starts", async () => {
  const { pages } = await renderReport({
    topics: [buildTopic(), buildTopic({ id: "tea", name: "Tea", sortOrder: 1 })],
    records: buildRecordSeries(100),
  });

  const summaryRow = pages[0].split("<tr>").find((row) => row.includes(">Tea<"));
  expect(listTexts(summaryRow.split("</tr>")[0]).at(-1)).toBe("4");
  expect(pages[3]).toContain(">Tea</h2>");
});

it("prints a 1,000-character note in one row", async () => {
  const note = "頭痛".repeat(500);
  const { html } = await renderReport({ records: [buildRecord("2027-01-05 08:00", { note })] });

  expect(readRecordRows(html)).toEqual([["Tue 05/01/2027", "08:00", "1 ml", note]]);
});

it("continues a note that is taller than a page without losing a line", async () => {
  const note = Array.from({ length: 200 }, (_, index) => index).join("\n");
  const { html } = await renderReport({ records: [buildRecord("2027-01-05 08:00", { note })] });

  const rows = readRecordRows(html);
  expect(rows.map((row) => row[2])).toEqual(["1 ml", ...new Array(3).fill("Note continued")]);
  expect(rows.map((row) => row.at(-1)).join("\n")).toBe(note);
});

it("follows the date and clock settings", async () => {
  const { html } = await renderReport({
    formats: { dateFormat: "MDY", hour24: false },
    records: [buildRecord("2027-01-05 15:05")],
  });

  expect(listTexts(html)).toContain("Jan 4, 2027 – Jan 10, 2027");
  expect(readRecordRows(html)).toEqual([["Tue 01/05/2027", "3:05 PM", "1 ml"]]);
});

it("runs right to left in Arabic", async () => {
  const { html } = await renderReport({ language: "ar" });

  expect(html).toContain('<html lang="ar" dir="rtl">');
});

it("embeds no font in Arabic", async () => {
  const { html } = await renderReport({ language: "ar" });

  expect(html).not.toContain("@font-face");
});

it("names the file by its period", async () => {
  const { file } = await renderReport({});

  expect(file.name).toBe("meantime-report-2027-01-04-to-2027-01-10.pdf");
});

it("rejects a period of more than 366 days", async () => {
  await expect(renderReport({ days: ["2026-01-01", "2027-01-02"] })).rejects.toThrow(
    "rangeTooLong",
  );
});

it("applies the limit of 20,000 records to all topics together", async () => {
  const topics = [buildTopic(), buildTopic({ id: "tea" })];
  const records = Array.from({ length: 20_001 }, (_, index) =>
    buildRecord("2027-01-05 08:00", { topicId: topics[index % 2].id }),
  );

  await expect(renderReport({ topics, records })).rejects.toThrow("tooManyLogs");
});
