import { estimateLineCount } from "../../../theme/textMetrics";
import type { ExportContext } from "../exportContext";
import type { TopicData } from "../topicData";
import { type Chart, createDailyChart, listTimeLabels, type TimeLabel } from "./chartModels";
import {
  getValueAxisWidth,
  type Plot,
  renderMarks,
  renderSvg,
  renderTimeGrid,
  renderTimeLabels,
  renderValueAxis,
} from "./chartSvg";
import { renderFittedText, renderText } from "./html";
import * as layout from "./layout";
import type { Block, Table } from "./pagination";

const LABEL_COLUMN_WIDTH = 176;
const LABEL_WIDTH = LABEL_COLUMN_WIDTH - 2 * layout.CELL_PADDING;
const SPARKLINE_WIDTH = layout.CONTENT_WIDTH - LABEL_COLUMN_WIDTH;
const SPARKLINE_PADDING = 10;
const TITLE_FIT = { maxFontSize: layout.CAPTION_FONT_SIZE, width: LABEL_WIDTH };

/** The value axis has only its two ends. */
function renderSparkline(chart: Chart, plot: Plot, timeLabels: TimeLabel[]): string {
  const scale = { ...chart.scale, ticks: [chart.scale.min, chart.scale.max] };
  const layers = [
    renderTimeGrid(timeLabels, plot),
    renderValueAxis({ ...chart, scale }, plot),
    renderMarks(chart, plot),
  ];
  return renderSvg(SPARKLINE_WIDTH, layout.SPARKLINE_HEIGHT, layers.join(""));
}

/**
 * Each topic's daily chart in miniature, on one time axis, so that the reader can compare topics.
 * Empty when fewer than two topics have a chart.
 */
export function createTrendRows(topics: TopicData[], context: ExportContext): Block[] {
  const trends = topics.flatMap((data) => {
    const chart = createDailyChart(data, context);
    return chart ? [{ ...data, chart }] : [];
  });
  const series = trends[0]?.series;
  if (!series || trends.length < 2) return [];

  const plot: Plot = {
    left: getValueAxisWidth(trends.map(({ chart }) => chart)),
    right: SPARKLINE_WIDTH - SPARKLINE_PADDING,
    top: SPARKLINE_PADDING,
    bottom: layout.SPARKLINE_HEIGHT - SPARKLINE_PADDING,
    range: series.total,
    dayCount: series.buckets.length,
  };
  const timeLabels = listTimeLabels(series.buckets, context);
  const axis = renderTimeLabels(timeLabels, plot, layout.TABLE_HEADER_HEIGHT - 9);
  const table: Table = {
    openingHtml: `<table class="trends">${renderText("caption", "sectionHeading strong", context.t("pdf.trends"))}
      <thead><tr>
        ${renderText("th", "", context.t("columns.topic"))}
        <th style="width:${SPARKLINE_WIDTH}px">${renderSvg(SPARKLINE_WIDTH, layout.TABLE_HEADER_HEIGHT, axis)}</th>
      </tr></thead>`,
    headerHeight: layout.SECTION_HEADING_HEIGHT + layout.TABLE_HEADER_HEIGHT,
  };

  return trends.map(({ topic, chart }) => {
    const labelLineCount = estimateLineCount(topic.name, layout.FONT_SIZE, LABEL_WIDTH) + 1;
    const labelHeight = labelLineCount * layout.LINE_HEIGHT + layout.ROW_SPACING;
    return {
      html: `<tr>
        <td>${renderText("div", "strong userText", topic.name)}${renderFittedText("div", "secondary", chart.title, TITLE_FIT)}</td>
        <td>${renderSparkline(chart, plot, timeLabels)}</td>
      </tr>`,
      height: Math.max(labelHeight, layout.SPARKLINE_HEIGHT + 1),
      table,
    };
  });
}
