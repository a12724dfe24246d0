export type PdfPrinter = {
  /** Renders a complete HTML document to A4 pages. */
  printPdf(html: string): Promise<Uint8Array>;
};
