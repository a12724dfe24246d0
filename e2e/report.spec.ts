import { parseLocalTime } from "@meantime/dev/builders";
import { createChromiumPdfPrinter } from "@meantime/dev/chromiumPdfPrinter";
import { createDemoDataset } from "@meantime/dev/datasets/demoDataset";
import { createExtremeReportDataset } from "@meantime/dev/datasets/extremeReportDataset";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { requireLocales } from "@meantime/dev/requireLocales";
import { createReport } from "@meantime/mobile/src/usecases/reports/pdf/createReport";
import { CONTENT_HEIGHT } from "@meantime/mobile/src/usecases/reports/pdf/layout";
import { getPresetPeriod } from "@meantime/mobile/src/usecases/reports/reportRequest";
import { expect, test } from "@playwright/test";

const NOW = "2027-01-14 15:20";

test.beforeAll(requireLocales);

/** Leaves the report's document in `page`, and returns the PDF as Latin-1 text. */
async function printReport(page, createDataset, languageTag = "en-GB") {
  const dataset = createDataset(parseLocalTime(NOW));
  const services = await createNodeServices({ ...dataset, now: NOW });
  services.device.locale.languageTags = [languageTag];
  const { bytes } = await createReport(
    { ...services, pdfPrinter: createChromiumPdfPrinter(page) },
    {
      ...getPresetPeriod("last30Days", parseLocalTime(NOW)),
      lastDay: parseLocalTime("2027-01-15 00:00"),
      topicIds: dataset.topics.map(({ id }) => id),
    },
  );
  return Buffer.from(bytes).toString("latin1");
}

function listPageSizes(pdf) {
  return [...pdf.matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map(
    ([, width, height]) => `${Math.round(width)} × ${Math.round(height)}`,
  );
}

/** The numbers of the pages that are too tall, and the text of the boxes that are too narrow. */
function findOverflows(page) {
  return page.evaluate((contentHeight) => {
    const tallPages = [...document.querySelectorAll("main")].flatMap((main, index) =>
      main.offsetHeight > contentHeight ? [`page ${index + 1}`] : [],
    );
    const narrowBoxes = [...document.querySelectorAll("main, td, th, caption, .figure")]
      .filter((box) => box.scrollWidth > box.clientWidth + 1)
      .map((box) => box.textContent.trim().slice(0, 60));
    return [...tallPages, ...narrowBoxes];
  }, CONTENT_HEIGHT);
}

test("the report prints one A4 sheet per numbered page", async ({ page }) => {
  const pdf = await printReport(page, createDemoDataset);

  const pageCount = await page.locator(".page").count();
  expect(pageCount).toBeGreaterThan(10);
  expect(listPageSizes(pdf)).toEqual(new Array(pageCount).fill("595 × 842"));
});

for (const languageTag of ["en-US", "de", "ru", "ar"]) {
  test(`the longest names, values and notes fit their pages in ${languageTag}`, async ({
    page,
  }) => {
    await printReport(page, createExtremeReportDataset, languageTag);

    expect(await findOverflows(page)).toEqual([]);
  });
}
