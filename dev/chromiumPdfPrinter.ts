import { readFile } from "node:fs/promises";

import type { PdfPrinter } from "@meantime/mobile/src/platform/pdfPrinter";
import type { Page } from "@playwright/test";

/** Prints in `page`, which keeps the last document so that a test can measure it. */
export function createChromiumPdfPrinter(page: Page): PdfPrinter {
  return {
    readFontBase64(fontFamily) {
      const weightName = fontFamily.replace("Outfit_", "");
      const fontPath = require.resolve(`@expo-google-fonts/outfit/${weightName}/${fontFamily}.ttf`);
      return readFile(fontPath, "base64");
    },

    async printPdf(html) {
      await page.setContent(html);
      await page.evaluate(() => document.fonts.ready);
      return page.pdf({ preferCSSPageSize: true });
    },
  };
}
