import { buildRecord, buildTopic } from "@meantime/dev/builders";
import { pressControl, renderApp } from "@meantime/dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

const DATASET = {
  topics: [buildTopic(), buildTopic({ id: "diary", name: "Diary", sortOrder: 1 })],
  records: [buildRecord("2027-01-01 08:00"), buildRecord("2027-01-14 08:00")],
};

function listSharedFileNames(services) {
  return services.files.sharedFiles.map(({ name }) => name);
}

it("shares the spreadsheet from Backup & Export", async () => {
  const services = await renderApp({ ...DATASET, url: "meantime://backup" });

  await pressControl("Spreadsheet");

  expect(listSharedFileNames(services)).toEqual(["meantime-logs-2027-01-14.xlsx"]);
});

it("shares a report of the chosen topic and preset", async () => {
  const services = await renderApp({ ...DATASET, url: "meantime://report" });
  await pressControl("Water", "checkbox");
  await pressControl("Last 7 days", "radio");

  await pressControl("Create PDF");

  expect(listSharedFileNames(services)).toEqual(["meantime-report-2027-01-08-to-2027-01-14.pdf"]);
});

it("counts the days, topics and records of the chosen topic and preset", async () => {
  await renderApp({ ...DATASET, url: "meantime://report" });
  await pressControl("Water", "checkbox");

  await pressControl("Last 7 days", "radio");

  expect(screen.getByText("7 days · 1 topic · 1 log")).toBeOnTheScreen();
});

it("opens on the last 30 days", async () => {
  await renderApp({ ...DATASET, url: "meantime://report" });

  expect(screen.getByRole("radio", { name: "Last 30 days" })).toBeChecked();
});

it("deselects the preset once a day is picked", async () => {
  await renderApp({ ...DATASET, url: "meantime://report" });
  await pressControl("Last day");

  await pressControl("Tuesday, 12 January");

  expect(screen.queryByRole("radio", { checked: true })).toBeNull();
});

it("blocks a report without a topic and gives the reason", async () => {
  const services = await renderApp({ ...DATASET, url: "meantime://report" });

  await pressControl("Create PDF");

  expect(screen.getByRole("alert", { name: "Choose at least one topic" })).toBeOnTheScreen();
  expect(listSharedFileNames(services)).toEqual([]);
});

it("blocks a first day after the last day and gives the reason", async () => {
  const services = await renderApp({ ...DATASET, url: "meantime://report" });

  await pressControl("All topics", "checkbox");
  await pressControl("This month", "radio");
  await pressControl("First day");
  await pressControl("Wednesday, 20 January");
  await pressControl("Create PDF");

  expect(screen.getByText("The first day can’t be after the last day")).toBeOnTheScreen();
  expect(listSharedFileNames(services)).toEqual([]);
});

describe("while printing", () => {
  async function startPrinting() {
    const services = await renderApp({ topics: [buildTopic()], url: "meantime://report" });
    const printPdf = jest.spyOn(services.pdfPrinter, "printPdf");
    printPdf.mockReturnValue(new Promise(() => undefined));
    await pressControl("Create PDF");
    return printPdf;
  }

  it("shows progress", async () => {
    await startPrinting();

    expect(screen.getByRole("progressbar", { name: "Preparing your file…" })).toBeOnTheScreen();
  });

  it("ignores a second press", async () => {
    const printPdf = await startPrinting();

    await pressControl("Preparing your file…");

    expect(printPdf).toHaveBeenCalledTimes(1);
  });
});

describe("when storage is full", () => {
  async function createPdfWithFullStorage() {
    const services = await renderApp({ topics: [buildTopic()], url: "meantime://report" });
    jest.spyOn(services.files, "shareFile").mockRejectedValue(new Error("ENOSPC"));
    await pressControl("Create PDF");
  }

  it("reports the failure with its cause", async () => {
    await createPdfWithFullStorage();

    expect(screen.getByText("The file could not be created")).toBeOnTheScreen();
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it("offers Create PDF again", async () => {
    await createPdfWithFullStorage();

    expect(screen.getByRole("button", { name: "Create PDF", busy: false })).toBeOnTheScreen();
  });
});
