import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import {
  enterText,
  listFocusedLabels,
  pressControl,
  renderApp,
  waitForIdle,
} from "@meantime/dev/testing/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { listTimelineRecords } from "../../repositories/timelineRepository";

function openAddRecord(topicOverrides, now = "2027-01-14 15:20") {
  return renderApp({
    topics: [buildTopic(topicOverrides)],
    now,
    url: "meantime://topics/water/log",
  });
}

function openEditRecord(record, topicOverrides = {}) {
  return renderApp({
    topics: [buildTopic(topicOverrides)],
    records: [record],
    url: `meantime://topics/water/log?recordId=${record.id}`,
  });
}

function pressKeys(keys) {
  for (const name of keys) fireEvent.press(screen.getByRole("button", { name }));
}

function listRecords({ database }) {
  return listTimelineRecords(database, { topicIds: ["water"], cursor: null, limit: 10 });
}

describe("adding a record", () => {
  it("acceptance check 3: quick log saves the default value at the current time", async () => {
    const services = await renderApp({
      topics: [buildTopic({ defaultValue: 1 })],
      now: "2027-01-14 15:20",
    });

    await pressControl("Add log to Water");
    await pressControl("Save");

    expect(await listRecords(services)).toMatchObject([
      { value: 1, loggedAt: parseLocalTime("2027-01-14 15:20") },
    ]);
    expect(screen.getByText("0m ago")).toBeOnTheScreen();
  });

  it("acceptance check 4: a note-only topic has no number field and needs a note", async () => {
    const services = await openAddRecord({ recordType: "note" });

    await pressControl("Save");

    expect(screen.queryByLabelText("Value")).not.toBeOnTheScreen();
    expect(screen.getByText("Add a note to save this log")).toBeOnTheScreen();
    expect(await listRecords(services)).toEqual([]);
  });

  it("requires the note of a number and note topic", async () => {
    await openAddRecord({ recordType: "numberNote", defaultValue: 1 });

    await pressControl("Save");

    expect(screen.getByText("Add a note to save this log")).toBeOnTheScreen();
  });

  it("saves without a note when the note is optional", async () => {
    const services = await openAddRecord({
      recordType: "numberNote",
      noteOptional: true,
      defaultValue: 1,
    });

    await pressControl("Save");

    expect(await listRecords(services)).toMatchObject([{ value: 1, note: null }]);
  });

  it("does not save the hidden default value of a note-only topic", async () => {
    const services = await openAddRecord({ recordType: "note", defaultValue: 250 });
    await enterText("Note", "Watered");

    await pressControl("Save");

    expect(await listRecords(services)).toMatchObject([{ value: null, note: "Watered" }]);
  });

  it("focuses the note of a note-only topic", async () => {
    await openAddRecord({ recordType: "note" });

    expect(await listFocusedLabels()).toEqual(["Note"]);
  });

  it("replaces the pre-filled value with the first key", async () => {
    await openAddRecord({ defaultValue: 250 });

    pressKeys(["3", "Decimal separator", "5"]);
    await waitForIdle();

    expect(screen.getByLabelText("Value")).toHaveDisplayValue("3.5");
  });

  it("suggests only the last reading of a cumulative topic", async () => {
    await renderApp({
      topics: [buildTopic({ cumulative: true, unit: "km" })],
      records: [
        buildRecord("2027-01-10 08:00", { value: 100 }),
        buildRecord("2027-01-12 08:00", { value: 512 }),
      ],
      url: "meantime://topics/water/log",
    });

    expect(screen.getByRole("button", { name: /^Use / })).toHaveAccessibleName("Use 512 km");
  });

  it("asks for a number when the value is not one", async () => {
    await openAddRecord();

    await enterText("Value", "12abc");
    await pressControl("Save");

    expect(screen.getByText("Enter a number")).toBeOnTheScreen();
  });

  it("saves one record when Save is pressed twice", async () => {
    const services = await openAddRecord({ defaultValue: 1 });

    pressKeys(["Save", "Save"]);
    await waitForIdle();

    expect(await listRecords(services)).toHaveLength(1);
  });

  it("keeps what was typed when the write fails", async () => {
    const { sqlFaults } = await openAddRecord();
    sqlFaults.fault = { pattern: /INSERT/, message: "disk I/O error" };

    await enterText("Value", "42");
    await pressControl("Save");

    expect(screen.getByText(/That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Value")).toHaveDisplayValue("42");
  });
});

describe("closing with unsaved changes", () => {
  async function closeWithTypedValue() {
    await openAddRecord();
    await enterText("Value", "42");
    await pressControl("Close");
  }

  it("asks before discarding what was typed", async () => {
    await closeWithTypedValue();

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("asks before discarding a changed time", async () => {
    await openAddRecord();
    await pressControl("1 hour earlier");

    await pressControl("Close");

    expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });

  it("keeps the typed value after Keep editing", async () => {
    await closeWithTypedValue();

    await pressControl("Keep editing");

    expect(screen.getByLabelText("Value")).toHaveDisplayValue("42");
  });

  it("does not offer to discard a save that is running", async () => {
    const { database } = await openAddRecord();
    await enterText("Value", "42");
    void database.runTransaction(() => new Promise(() => undefined));
    await pressControl("Save");

    await pressControl("Close");

    expect(screen.queryByText("Discard your changes?")).toBeNull();
  });

  it("closes the editor after Discard", async () => {
    await closeWithTypedValue();

    await pressControl("Discard");
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryByLabelText("Value")).toBeNull();
  });
});

describe("choosing the time", () => {
  async function typeTime(digits) {
    await pressControl(/change date and time/);
    pressKeys(digits);
    await pressControl("Done");
  }

  it("adds up the offset chips", async () => {
    const services = await openAddRecord({ defaultValue: 1 });

    pressKeys(["1 hour earlier", "15 minutes earlier"]);
    await pressControl("Save");

    expect(await listRecords(services)).toMatchObject([
      { loggedAt: parseLocalTime("2027-01-14 14:05") },
    ]);
  });

  it("back-dates to a whole minute", async () => {
    const services = await openAddRecord({ defaultValue: 1 }, "2027-01-14 15:20:45");

    await pressControl("5 minutes earlier");
    await pressControl("Save");

    expect(await listRecords(services)).toMatchObject([
      { loggedAt: parseLocalTime("2027-01-14 15:15") },
    ]);
  });

  it("takes a late-evening time typed after midnight as yesterday", async () => {
    await openAddRecord({}, "2027-01-14 00:20");

    await typeTime("2350");

    expect(screen.getByText("Yesterday, 23:50")).toBeOnTheScreen();
  });

  it("refuses a time that does not exist", async () => {
    await openAddRecord();

    await typeTime("2460");

    expect(screen.getByText("Enter a time from 00:00 to 23:59")).toBeOnTheScreen();
  });

  it("says in the toast that a future record is scheduled", async () => {
    await openAddRecord({ defaultValue: 1 });
    await pressControl(/change date and time/);
    pressKeys("18");
    await pressControl("Date", "tab");
    await pressControl(/Thursday, 14 January/);
    await pressControl("Done");

    await pressControl("Save");

    expect(screen.getByText("This log is scheduled: Today, 18:00")).toBeOnTheScreen();
  });
});

describe("editing a record", () => {
  const record = buildRecord("2027-01-14 08:00:12.345", {
    value: 12.345,
    note: "From before the type changed",
  });

  it("keeps the exact time, the value and a hidden note when nothing is touched", async () => {
    const services = await openEditRecord(record);

    await pressControl("Save");

    const { loggedAt, value, note } = record;
    expect(await listRecords(services)).toMatchObject([{ loggedAt, value, note }]);
  });

  it("keeps a value that a note-only topic hides", async () => {
    const services = await openEditRecord(record, { recordType: "note" });
    await enterText("Note", "Edited");

    await pressControl("Save");

    expect(await listRecords(services)).toMatchObject([{ value: 12.345, note: "Edited" }]);
  });

  it("keeps the seconds when the time picker is confirmed unchanged", async () => {
    const services = await openEditRecord(record);
    await pressControl(/change date and time/);
    await pressControl("Done");

    await pressControl("Save");

    expect(await listRecords(services)).toMatchObject([
      { loggedAt: parseLocalTime("2027-01-14 08:00:12.345") },
    ]);
  });

  it("does not focus the note of a note-only topic", async () => {
    await openEditRecord(record, { recordType: "note" });

    expect(await listFocusedLabels()).toEqual([]);
  });

  it("removes the record on Delete", async () => {
    const services = await openEditRecord(record);

    await pressControl("Delete");

    expect(await listRecords(services)).toEqual([]);
  });

  it("restores a deleted record on Undo", async () => {
    const services = await openEditRecord(record);
    await pressControl("Delete");
    await act(() => jest.advanceTimersByTimeAsync(1000));

    await pressControl("Undo");

    expect(await listRecords(services)).toMatchObject([{ value: 12.345 }]);
  });

  it("restores the previous value on Undo of an edit", async () => {
    const services = await openEditRecord(record);
    await enterText("Value", "7");
    await pressControl("Save");
    await act(() => jest.advanceTimersByTimeAsync(1000));

    await pressControl("Undo");

    expect(await listRecords(services)).toMatchObject([{ value: 12.345 }]);
  });
});
