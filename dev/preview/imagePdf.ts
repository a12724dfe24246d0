export type JpegImage = { blob: Blob; width: number; height: number };

const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
/** The catalogue and the page tree are objects 1 and 2. Each page then takes three. */
const getPageObjectNumber = (pageIndex: number): number => 3 + pageIndex * 3;

function createPageObjects({ blob, width, height }: JpegImage, pageIndex: number): BlobPart[][] {
  const objectNumber = getPageObjectNumber(pageIndex);
  const content = `${PAGE_WIDTH} 0 0 ${PAGE_HEIGHT} 0 0 cm /Image Do`;
  return [
    [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}]
      /Contents ${objectNumber + 1} 0 R /Resources << /XObject << /Image ${objectNumber + 2} 0 R >> >> >>`,
    ],
    [`<< /Length ${content.length} >>\nstream\n${content}\nendstream`],
    [
      `<< /Subtype /Image /Width ${width} /Height ${height} /ColorSpace /DeviceRGB
      /BitsPerComponent 8 /Filter /DCTDecode /Length ${blob.size} >>\nstream\n`,
      blob,
      "\nendstream",
    ],
  ];
}

/** A PDF with one A4 page per image. */
export function createImagePdf(images: JpegImage[]): Blob {
  const pageReferences = images.map((_, index) => `${getPageObjectNumber(index)} 0 R`);
  const objects = [
    ["<< /Type /Catalog /Pages 2 0 R >>"],
    [`<< /Type /Pages /Count ${images.length} /Kids [${pageReferences.join(" ")}] >>`],
    ...images.flatMap(createPageObjects),
  ];
  let body = new Blob(["%PDF-1.4\n"]);
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, parts] of objects.entries()) {
    crossReferences += `${String(body.size).padStart(10, "0")} 00000 n \n`;
    body = new Blob([body, `${index + 1} 0 obj\n`, ...parts, "\nendobj\n"]);
  }
  const trailer = `trailer << /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF\n`;
  return new Blob([body, crossReferences, trailer]);
}
