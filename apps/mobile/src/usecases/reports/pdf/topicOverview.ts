import { createIconSvg } from "../../../theme/iconSvg";
import { getTopicPalette } from "../../../theme/topicColors";
import { getTopicIcon } from "../../../theme/topicIcons";
import type { ExportContext } from "../exportContext";
import type { TopicData } from "../topicData";
import { renderFittedText, renderText } from "./html";
import * as layout from "./layout";
import type { Block } from "./pagination";
import { renderTopicCharts } from "./topicCharts";
import { type Figure, listTopicFigures } from "./topicFigures";

export const MISSING_VALUE = "–";

const NAME_FIT = { maxFontSize: 22, width: layout.CONTENT_WIDTH - layout.TOPIC_HEADING_HEIGHT };
const FIGURE_TEXT_WIDTH =
  (layout.CONTENT_WIDTH + layout.GAP) / layout.FIGURES_PER_ROW -
  layout.GAP -
  2 * layout.FIGURE_PADDING;
const CAPTION_FIT = { maxFontSize: layout.CAPTION_FONT_SIZE, width: FIGURE_TEXT_WIDTH };
const VALUE_FIT = { maxFontSize: 17, width: FIGURE_TEXT_WIDTH };

function renderHeading({ topic }: TopicData): string {
  const { solid, tint } = getTopicPalette(topic.color, "light");
  return `<div class="topicHeading withIcon">
    <div class="topicIcon" style="background:${tint}">${createIconSvg(getTopicIcon(topic.icon), solid, 20)}</div>
    ${renderFittedText("h2", "userText", topic.name, NAME_FIT)}
  </div>`;
}

function renderFigure({ label, value, detail }: Figure): string {
  return `<div class="figure">
    ${renderFittedText("div", "secondary", label, CAPTION_FIT)}
    ${renderFittedText("div", "strong", value ?? MISSING_VALUE, VALUE_FIT)}
    ${detail ? renderFittedText("div", "secondary", detail, CAPTION_FIT) : ""}
  </div>`;
}

function createContent(data: TopicData, context: ExportContext): Block {
  if (data.records.length === 0) {
    return {
      html: renderText("p", "emptyMessage secondary", context.t("pdf.noLogs")),
      height: layout.EMPTY_MESSAGE_HEIGHT,
    };
  }
  const figures = listTopicFigures(data, context);
  const figureRowCount = Math.ceil(figures.length / layout.FIGURES_PER_ROW);
  const figuresHeight = figureRowCount * (layout.FIGURE_HEIGHT + layout.GAP) - layout.GAP;
  const charts = renderTopicCharts(data, context);
  return {
    html: `<div class="figures">${figures.map(renderFigure).join("")}</div>${charts.join("")}`,
    height: figuresHeight + charts.length * (layout.CHART_HEADING_HEIGHT + layout.CHART_HEIGHT),
  };
}

/** A topic's name, figures and charts, which stay on one page. */
export function createTopicOverview(data: TopicData, context: ExportContext): Block {
  const content = createContent(data, context);
  return {
    html: `<div class="topic">${renderHeading(data)}${content.html}</div>`,
    height: layout.TOPIC_SPACING + layout.TOPIC_HEADING_HEIGHT + content.height + layout.GAP,
  };
}
