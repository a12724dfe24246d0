import path from "node:path";

import { WIDGET_KINDS } from "@meantime/mobile/src/repositories/widgetConfigRepository";
import { chromium } from "@playwright/test";

import { getChromiumLaunchOptions } from "./chromium";

const OUTPUT_DIRECTORY = path.join(__dirname, "../apps/mobile/assets/widgets");
const PREVIEW_URL = process.env.PREVIEW_URL ?? "http://localhost:8082";
const BUNDLING_TIMEOUT_MS = 180_000;

const PREVIEW_OPTIONS = new URLSearchParams({
  widgets: "water,coffee,medication",
  dataset: "demo",
  now: "2027-01-14 15:20",
  language: "en-GB",
  server: "fake",
});

/** Renders the widget picker's images from the running browser preview (`npm run dev`). */
async function generateWidgetPreviews(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(BUNDLING_TIMEOUT_MS);
  await page.goto(`${PREVIEW_URL}/?${PREVIEW_OPTIONS}`);
  for (const kind of WIDGET_KINDS) {
    const widget = page.locator(`[data-widget=${kind}]:has(img)`).first();
    await widget.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${kind}.png`),
      omitBackground: true,
      style: "html, body, div:has([data-widget]) { background: none !important }",
    });
  }
  await browser.close();
}

void generateWidgetPreviews();
