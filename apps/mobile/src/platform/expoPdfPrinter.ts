import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { PdfPrinter } from "./pdfPrinter";

export const expoPdfPrinter: PdfPrinter = {
  async printPdf(html) {
    const { uri } = await printToFileAsync({ html, width: 595, height: 842, textZoom: 100 });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
