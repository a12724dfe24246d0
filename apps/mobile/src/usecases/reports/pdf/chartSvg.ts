import { getAxisRatio, type TimeRange } from "@meantime/domain";

import { blendColors, COLORS } from "../../../theme/colors";
import { estimateTextWidth } from "../../../theme/textMetrics";
import type { Chart, TimeLabel } from "./chartModels";
import { escapeHtml } from "./html";
import { CAPTION_FONT_SIZE } from "./layout";

/** The rectangle that data is drawn in, and the days that its width stands for. */
export type Plot = Record<"left" | "right" | "top" | "bottom", number> & {
  range: TimeRange;
  dayCount: number;
};

export const AVERAGE_STROKE = `stroke="${COLORS.light.text}" stroke-dasharray="4 3"`;

const AXIS_LABEL_GAP = 8;
const MIN_TICK_LABEL_WIDTH = 32;
const MAX_BAR_WIDTH = 36;
/** Light enough for the average line to show across a bar in greyscale. */
const BAR_OPACITY = 0.62;

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

function getX({ left, right, range }: Plot, time: number): number {
  const ratio = (time - range.start) / (range.end - range.start);
  return roundCoordinate(left + ratio * (right - left));
}

function getY({ top, bottom }: Plot, { scale }: Chart, value: number): number {
  return roundCoordinate(bottom - getAxisRatio(scale, value) * (bottom - top));
}

/** The isolate lets a right-to-left label keep its word order in the left-to-right chart. */
function renderLabel(text: string, x: number, y: number, anchor: "middle" | "end"): string {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}">\u2068${escapeHtml(text)}\u2069</text>`;
}

export function renderSvg(width: number, height: number, content: string): string {
  return `<svg class="chart" width="${width}" height="${height}">${content}</svg>`;
}

/** The width that the value axes of all of `charts` fit in. */
export function getValueAxisWidth(charts: Chart[]): number {
  const tickLabels = charts.flatMap(({ scale, formatTick }) => scale.ticks.map(formatTick));
  const labelWidths = tickLabels.map((label) => estimateTextWidth(label, CAPTION_FONT_SIZE));
  return Math.ceil(Math.max(MIN_TICK_LABEL_WIDTH, ...labelWidths)) + AXIS_LABEL_GAP;
}

export function renderValueAxis(chart: Chart, plot: Plot): string {
  const { border, textSecondary } = COLORS.light;
  const ticks = chart.scale.ticks.map((tick) => {
    const y = getY(plot, chart, tick);
    const label = renderLabel(chart.formatTick(tick), plot.left - AXIS_LABEL_GAP, y + 3.5, "end");
    return `<path d="M${plot.left} ${y}H${plot.right}" stroke="${tick === 0 ? textSecondary : border}"/>${label}`;
  });
  return ticks.join("");
}

/** A vertical line from the plot's top to its bottom at each label. */
export function renderTimeGrid(labels: TimeLabel[], plot: Plot): string {
  const lines = labels.map(({ time }) => `M${getX(plot, time)} ${plot.top}V${plot.bottom}`);
  return `<path d="${lines.join("")}" stroke="${COLORS.light.border}"/>`;
}

/** Labels at the baseline `y`, moved inwards where they would cross `0` or the plot's right edge. */
export function renderTimeLabels(labels: TimeLabel[], plot: Plot, y: number): string {
  const texts = labels.map(({ time, text }) => {
    const halfWidth = estimateTextWidth(text, CAPTION_FONT_SIZE) / 2;
    const x = Math.max(halfWidth, Math.min(getX(plot, time), plot.right - halfWidth));
    return renderLabel(text, roundCoordinate(x), y, "middle");
  });
  return texts.join("");
}

export function renderAverageLine(chart: Chart, plot: Plot): string {
  if (!chart.average) return "";
  const y = getY(plot, chart, chart.average.value);
  return `<path d="M${plot.left} ${y}H${plot.right}" ${AVERAGE_STROKE}/>`;
}

function renderPath(data: string, color: string, width: number, lineCap = "round"): string {
  return `<path d="${data}" fill="none" stroke="${color}" stroke-width="${roundCoordinate(width)}" stroke-linecap="${lineCap}" stroke-linejoin="round"/>`;
}

/** From 5 pixels for a few points to 2 for thousands. */
function getDotSize(pointCount: number): number {
  return Math.max(2, Math.min(5, 13 / pointCount ** 0.26));
}

export function renderMarks(chart: Chart, plot: Plot): string {
  const { kind, color, points } = chart;
  if (kind === "bars") {
    const baseline = getY(plot, chart, 0);
    const bars = points.map(
      ({ time, value }) => `M${getX(plot, time)} ${baseline}V${getY(plot, chart, value)}`,
    );
    const barWidth = Math.min(((plot.right - plot.left) / plot.dayCount) * 0.72, MAX_BAR_WIDTH);
    const barColor = blendColors(color, COLORS.light.surface, BAR_OPACITY);
    return renderPath(bars.join(""), barColor, barWidth, "butt");
  }
  const positions = points.map(
    ({ time, value }) => `${getX(plot, time)} ${getY(plot, chart, value)}`,
  );
  // A dot is the round cap of a line with almost no length.
  const dots = renderPath(`M${positions.join("h0.01M")}h0.01`, color, getDotSize(points.length));
  return kind === "line" ? renderPath(`M${positions.join("L")}`, color, 1.4) + dots : dots;
}
