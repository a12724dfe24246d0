import type { PdfPrinter } from "@meantime/mobile/src/platform/pdfPrinter";

export type FakePdfPrinter = PdfPrinter & { printedDocuments: string[] };

/** Keeps each HTML document, and returns its bytes in place of a PDF. Its font files are empty. */
export function createFakePdfPrinter(): FakePdfPrinter {
  const printedDocuments: string[] = [];
  return {
    printedDocuments,
    readFontBase64: async () => "",
    async printPdf(html) {
      printedDocuments.push(html);
      return new TextEncoder().encode(html);
    },
  };
}
