import type { PdfPrinter } from "@meantime/mobile/src/platform/pdfPrinter";
import { FONT_ASSETS } from "@meantime/mobile/src/theme/fontAssets";
import { Asset } from "expo-asset";

import { createImagePdf, type JpegImage } from "./imagePdf";

/** A4 in CSS pixels. */
const PAGE_WIDTH = 794;
const PAGE_HEIGHT = 1123;
const PIXEL_RATIO = 2;

async function renderJpeg(root: Element): Promise<JpegImage> {
  const image = new Image();
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_WIDTH}" height="${PAGE_HEIGHT}">
    <rect width="100%" height="100%" fill="white"/>
    <foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(root)}</foreignObject>
  </svg>`;
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const [width, height] = [PAGE_WIDTH * PIXEL_RATIO, PAGE_HEIGHT * PIXEL_RATIO];
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d")?.drawImage(image, 0, 0, width, height);
  return { blob: await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 }), width, height };
}

/** A web page cannot print to bytes, so this PDF holds a picture of each of the report's pages. */
export const browserPdfPrinter: PdfPrinter = {
  async readFontBase64(fontFamily) {
    const response = await fetch(Asset.fromModule(FONT_ASSETS[fontFamily]).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  },

  async printPdf(html) {
    const report = new DOMParser().parseFromString(html, "text/html");
    const images: JpegImage[] = [];
    for (const page of Array.from(report.body.children)) {
      report.body.replaceChildren(page);
      images.push(await renderJpeg(report.documentElement));
    }
    return new Uint8Array(await createImagePdf(images).arrayBuffer());
  },
};
