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

  expect(screen.getByText("7 days · 1 topic · 1 log")).toBeOnTheScreen();
  expect(listSharedFileNames(services)).toEqual(["meantime-report-2027-01-08-to-2027-01-14.pdf"]);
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

it("shows progress and ignores a second press while printing", async () => {
  const services = await renderApp({ topics: [buildTopic()], url: "meantime://report" });
  const printPdf = jest.spyOn(services.pdfPrinter, "printPdf");
  printPdf.mockReturnValue(new Promise(() => undefined));

  await pressControl("Create PDF");
  await pressControl("Preparing your file…");

  expect(screen.getByRole("progressbar", { name: "Preparing your file…" })).toBeOnTheScreen();
  expect(printPdf).toHaveBeenCalledTimes(1);
});

it("reports full storage and offers the button again", async () => {
  const services = await renderApp({ topics: [buildTopic()], url: "meantime://report" });
  jest.spyOn(services.files, "shareFile").mockRejectedValue(new Error("ENOSPC"));

  await pressControl("Create PDF");

  expect(screen.getByText("The file could not be created")).toBeOnTheScreen();
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create PDF", busy: false })).toBeOnTheScreen();
});
