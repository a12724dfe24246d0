// Sizes in CSS pixels, which the stylesheet and the pagination share.

/** A4. The bottom margin is left to the paper, so that rounding never adds a blank sheet. */
export const PAGE_WIDTH = 793;
const PAGE_HEIGHT = 1122;
export const PAGE_MARGIN = 48;
export const FOOTER_HEIGHT = 28;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const CONTENT_HEIGHT = PAGE_HEIGHT - 2 * PAGE_MARGIN - FOOTER_HEIGHT;

export const FONT_SIZE = 11.5;
export const CAPTION_FONT_SIZE = 10.5;
export const LINE_HEIGHT = 16;
export const CELL_PADDING = 8;
export const NOTE_INDENT = 24;
/** A row's vertical padding and border. */
export const ROW_SPACING = 6;
export const SUMMARY_ROW_SPACING = 15;
export const TABLE_HEADER_HEIGHT = 26;
export const SUMMARY_HEADER_HEIGHT = 42;

export const TITLE_HEIGHT = 130;
export const SECTION_HEADING_HEIGHT = 46;
export const TOPIC_HEADING_HEIGHT = 52;
export const TOPIC_SPACING = 28;
export const EMPTY_MESSAGE_HEIGHT = 44;

export const GAP = 8;
export const FIGURES_PER_ROW = 4;
export const FIGURE_HEIGHT = 64;
export const FIGURE_PADDING = 11;
export const CHART_HEADING_HEIGHT = 34;
export const CHART_HEIGHT = 140;
export const SPARKLINE_HEIGHT = 54;
