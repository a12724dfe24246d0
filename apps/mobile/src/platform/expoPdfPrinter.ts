import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { FONT_ASSETS } from "../theme/fontAssets";
import type { PdfPrinter } from "./pdfPrinter";

/** In points. The default is US Letter. */
const A4_SIZE = { width: 595, height: 842 };

export const expoPdfPrinter: PdfPrinter = {
  async readFontBase64(fontFamily) {
    const { localUri } = await Asset.fromModule(FONT_ASSETS[fontFamily]).downloadAsync();
    if (!localUri) throw new Error(`The asset of fontFamily ${fontFamily} has no localUri`);
    return new File(localUri).base64();
  },

  async printPdf(html) {
    // Without textZoom, Android applies the system text size and the pages overflow.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE, textZoom: 100 });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
