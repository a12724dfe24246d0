import { createIconSvg } from "../../../theme/iconSvg";
import { estimateLineCount } from "../../../theme/textMetrics";
import { getTopicPalette } from "../../../theme/topicColors";
import { getTopicIcon } from "../../../theme/topicIcons";
import type { ExportContext } from "../exportContext";
import type { TopicData } from "../topicData";
import { escapeHtml, renderText } from "./html";
import * as layout from "./layout";
import type { Block, Table } from "./pagination";
import { formatMetric, formatSumOrChange } from "./topicFigures";
import { MISSING_VALUE } from "./topicOverview";

type Column = { header: string; width: number; formatCell(data: TopicData): string | null };

const ICON_SIZE = 14;
const PAGE_COLUMN_WIDTH = 64;

function createColumns(context: ExportContext): Column[] {
  const { t, formatter } = context;
  return [
    {
      header: t("statistics:metrics.logCount"),
      width: 72,
      formatCell: ({ statistics }) => formatter.formatNumber(statistics.recordCount),
    },
    {
      header: t("columns.sumOrChange"),
      width: 104,
      formatCell: (data) => formatSumOrChange(data, context),
    },
    {
      header: t("statistics:metrics.averagePerLog"),
      width: 104,
      formatCell: (data) => formatMetric("averagePerLog", data, context),
    },
    {
      header: t("statistics:overall.averageInterval"),
      width: 104,
      formatCell: ({ statistics: { intervals } }) =>
        intervals && formatter.formatDuration(intervals.averageMs),
    },
    {
      header: t("statistics:overall.loggingRate"),
      width: 92,
      formatCell: ({ statistics: { dayCount, loggingRate } }) =>
        dayCount === 0 ? null : formatter.formatPercent(loggingRate),
    },
  ];
}

function createTable(columns: Column[], { t }: ExportContext): Table {
  const headers = [...columns, { header: t("columns.page"), width: PAGE_COLUMN_WIDTH }].map(
    ({ header, width }) =>
      `<th class="numeric" style="width:${width}px">${escapeHtml(header)}</th>`,
  );
  return {
    openingHtml: `<table class="summary">${renderText("caption", "sectionHeading strong", t("summary"))}
      <thead><tr>${renderText("th", "", t("columns.topic"))}${headers.join("")}</tr></thead>`,
    headerHeight: layout.SECTION_HEADING_HEIGHT + layout.SUMMARY_HEADER_HEIGHT,
  };
}

function countCellLines(text: string, columnWidth: number): number {
  return estimateLineCount(text, layout.FONT_SIZE, columnWidth - 2 * layout.CELL_PADDING);
}

/** One row per topic. `pageNumbers`, in the order of `topics`, do not affect the rows' heights. */
export function createSummaryRows(
  topics: TopicData[],
  pageNumbers: number[],
  context: ExportContext,
): Block[] {
  const columns = createColumns(context);
  const table = createTable(columns, context);
  const nameWidth = columns.reduce(
    (remainingWidth, { width }) => remainingWidth - width,
    layout.CONTENT_WIDTH - PAGE_COLUMN_WIDTH - ICON_SIZE - layout.GAP,
  );

  return topics.map((data, index) => {
    const { name, icon, color } = data.topic;
    const cells = columns.map(({ width, formatCell }) => ({
      width,
      text: formatCell(data) ?? MISSING_VALUE,
    }));
    const lineCount = Math.max(
      countCellLines(name, nameWidth),
      ...cells.map(({ text, width }) => countCellLines(text, width)),
    );
    const iconSvg = createIconSvg(
      getTopicIcon(icon),
      getTopicPalette(color, "light").solid,
      ICON_SIZE,
    );
    return {
      html: `<tr>
        <td><div class="withIcon">${iconSvg}${renderText("div", "strong userText", name)}</div></td>
        ${cells.map(({ text }) => renderText("td", "numeric", text)).join("")}
        ${renderText("td", "numeric secondary", String(pageNumbers[index] ?? ""))}
      </tr>`,
      height: lineCount * layout.LINE_HEIGHT + layout.SUMMARY_ROW_SPACING,
      table,
    };
  });
}
