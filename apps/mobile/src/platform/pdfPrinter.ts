export type PdfPrinter = {
  /** The TrueType file of `fontFamily`. A document must inline it: it cannot load the app's assets. */
  readFontBase64(fontFamily: PdfFontFamily): Promise<string>;
  /** Renders a complete HTML document to A4 pages. */
  printPdf(html: string): Promise<Uint8Array>;
};

export type PdfFontFamily = "Outfit_400Regular" | "Outfit_600SemiBold";
