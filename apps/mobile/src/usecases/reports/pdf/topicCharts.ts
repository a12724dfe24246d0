import type { ExportContext } from "../exportContext";
import type { TopicData } from "../topicData";
import { type Chart, createDailyChart, createIntervalChart, listTimeLabels } from "./chartModels";
import {
  AVERAGE_STROKE,
  getValueAxisWidth,
  type Plot,
  renderAverageLine,
  renderMarks,
  renderSvg,
  renderTimeGrid,
  renderTimeLabels,
  renderValueAxis,
} from "./chartSvg";
import { renderText } from "./html";
import { CHART_HEIGHT, CONTENT_WIDTH } from "./layout";

/** One plot for all of `charts`, so that their days line up. */
function createPlot(charts: Chart[], { series }: TopicData): Plot {
  return {
    left: getValueAxisWidth(charts),
    right: CONTENT_WIDTH,
    top: 8,
    bottom: CHART_HEIGHT - 22,
    range: series.total,
    dayCount: series.buckets.length,
  };
}

function renderHeading({ title, average }: Chart, { t }: ExportContext): string {
  const legend = average
    ? `<div class="withIcon caption secondary">
        <svg width="18" height="2"><path d="M0 1H18" ${AVERAGE_STROKE}/></svg>
        ${renderText("span", "", t("pdf.average", { value: average.label }))}
      </div>`
    : "";
  return `<div class="chartHeading spread">${renderText("h3", "", title)}${legend}</div>`;
}

/** The daily chart and the interval chart, where they have data, each below its heading. */
export function renderTopicCharts(data: TopicData, context: ExportContext): string[] {
  const charts = [createDailyChart(data, context), createIntervalChart(data, context)].filter(
    (chart) => chart !== null,
  );
  const plot = createPlot(charts, data);
  const timeLabels = listTimeLabels(data.series.buckets, context);
  return charts.map((chart) => {
    const layers = [
      renderTimeGrid(timeLabels, plot),
      renderTimeLabels(timeLabels, plot, CHART_HEIGHT - 5),
      renderValueAxis(chart, plot),
      renderMarks(chart, plot),
      renderAverageLine(chart, plot),
    ];
    return renderHeading(chart, context) + renderSvg(CONTENT_WIDTH, CHART_HEIGHT, layers.join(""));
  });
}
