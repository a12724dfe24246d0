import type { Language } from "@meantime/domain";
import { isRightToLeft } from "@meantime/i18n";

import type { PdfPrinter } from "../../../platform/pdfPrinter";
import { blendColors, COLORS } from "../../../theme/colors";
import { FONTS, getFontStyle } from "../../../theme/typography";
import * as layout from "./layout";

/** Empty for a language whose script Outfit lacks, which then uses the system font as the app does. */
export async function loadFontFaces(printer: PdfPrinter, language: Language): Promise<string> {
  if (!("fontFamily" in getFontStyle("regular", language))) return "";
  const fontFaces = [FONTS.regular, FONTS.semibold].map(
    async ({ fontFamily, fontWeight }) => `@font-face {
      font-family: Outfit; font-weight: ${fontWeight}; font-display: swap;
      src: url(data:font/ttf;base64,${await printer.readFontBase64(fontFamily)});
    }`,
  );
  return (await Promise.all(fontFaces)).join("\n");
}

/** Every height is explicit, because the pagination relies on it. */
export function createStylesheet(language: Language): string {
  const { text, textSecondary, border, outline, surface, surfaceMuted, accent } = COLORS.light;
  const [start, end] = isRightToLeft(language) ? ["right", "left"] : ["left", "right"];
  return `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  width: ${layout.PAGE_WIDTH}px; background: ${surface}; color: ${text};
  font: ${layout.FONT_SIZE}px/${layout.LINE_HEIGHT}px Outfit, system-ui, sans-serif;
  font-variant-numeric: tabular-nums; word-spacing: 0.05em; text-rendering: geometricPrecision;
}
h1, h2, h3, th, .strong { font-weight: 600; }
.secondary, th { color: ${textSecondary}; }
.caption, th { font-size: ${layout.CAPTION_FONT_SIZE}px; }
.userText { unicode-bidi: plaintext; text-align: ${start}; overflow-wrap: break-word; }
.spread { display: flex; align-items: center; justify-content: space-between; white-space: nowrap; }
.withIcon { display: flex; align-items: center; }
.withIcon > :first-child { flex: none; margin-${end}: ${layout.GAP}px; }
.withIcon > :last-child { min-width: 0; }

.page { padding: ${layout.PAGE_MARGIN}px ${layout.PAGE_MARGIN}px 0; }
.page + .page { break-before: page; page-break-before: always; }
main { min-height: ${layout.CONTENT_HEIGHT}px; }
footer { height: ${layout.FOOTER_HEIGHT}px; padding-top: 12px; }

.title { height: ${layout.TITLE_HEIGHT}px; border-bottom: 2px solid ${text}; }
.title .spread { height: 24px; margin-bottom: 24px; }
.title svg { color: ${accent}; }
.title .strong { font-size: 15px; }
.title p { font-size: 13px; line-height: 20px; }
h1 { line-height: 42px; white-space: nowrap; }
.sectionHeading { height: ${layout.SECTION_HEADING_HEIGHT}px; padding-top: 20px; text-align: ${start}; font-size: 15px; }
.method { padding-top: ${layout.GAP}px; }

.topic { padding: ${layout.TOPIC_SPACING}px 0 ${layout.GAP}px; }
.topic:first-child { padding-top: 0; }
.topicHeading { height: ${layout.TOPIC_HEADING_HEIGHT}px; padding-bottom: 12px; }
.topicHeading h2 { line-height: 28px; white-space: nowrap; }
.topicIcon { display: flex; align-items: center; justify-content: center; width: 40px; height: 40px; border-radius: 50%; }
.emptyMessage {
  line-height: ${layout.EMPTY_MESSAGE_HEIGHT}px; border-radius: 10px; text-align: center;
  background: ${surfaceMuted};
}
.figures { display: grid; grid-template-columns: repeat(${layout.FIGURES_PER_ROW}, 1fr); grid-gap: ${layout.GAP}px; }
.figure {
  height: ${layout.FIGURE_HEIGHT}px; min-width: 0; padding: 6px ${layout.FIGURE_PADDING - 1}px;
  border: 1px solid ${outline}; border-radius: 10px; line-height: 14px; white-space: nowrap;
}
.figure .strong { line-height: 22px; }
.chartHeading { height: ${layout.CHART_HEADING_HEIGHT}px; padding-top: 12px; }
.chartHeading h3 { font-size: 12.5px; }
.chart { display: block; direction: ltr; font-size: ${layout.CAPTION_FONT_SIZE}px; }
.chart text { fill: ${textSecondary}; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: 0 ${layout.CELL_PADDING}px; text-align: ${start}; overflow-wrap: break-word; }
th { height: ${layout.TABLE_HEADER_HEIGHT}px; white-space: nowrap; background: ${surfaceMuted}; }
th:first-child { border-top-${start}-radius: 6px; border-bottom-${start}-radius: 6px; }
th:last-child { border-top-${end}-radius: 6px; border-bottom-${end}-radius: 6px; }
td { padding-top: 2px; padding-bottom: ${layout.ROW_SPACING - 3}px; border-top: 1px solid ${outline}; vertical-align: top; }
tr { break-inside: avoid; page-break-inside: avoid; }
tr:first-child td { border-color: transparent; }
.numeric { text-align: ${end}; }
.note { padding-${start}: ${layout.NOTE_INDENT}px; white-space: pre-line; }
.tableCaption { height: ${layout.CHART_HEADING_HEIGHT}px; padding-top: 10px; text-align: ${start}; font-size: 12.5px; white-space: nowrap; }
.sameDay:not(:first-child) td { border-color: ${blendColors(border, surface, 0.6)}; }
.sameDay:not(:first-child) .date { visibility: hidden; }
.trends th:last-child, .trends td:last-child { padding: 0; }
.trends td { vertical-align: middle; }
.summary th { height: ${layout.SUMMARY_HEADER_HEIGHT}px; line-height: 13px; white-space: normal; }
.summary td { padding-top: ${(layout.SUMMARY_ROW_SPACING - 1) / 2}px; padding-bottom: ${(layout.SUMMARY_ROW_SPACING - 1) / 2}px; }
`;
}
