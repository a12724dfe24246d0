import type { PdfPrinter } from "@meantime/mobile/src/platform/pdfPrinter";

import { createFakePdfPrinter } from "../fakePdfPrinter";

export const browserPdfPrinter: PdfPrinter = createFakePdfPrinter();
