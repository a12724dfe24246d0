import { estimateTextWidth } from "../../theme/textMetrics";
import { TEXT_VARIANTS } from "../../theme/typography";

const MAX_LABEL_COUNT = 7;
const LABEL_GAP = 6;

/** An axis label and its box, from the edge of the plot at which the first point is. */
export type AxisLabel = { index: number; text: string; offset: number; width: number };

/** An upper estimate of the width of the widest of `texts` in the "axis" variant. */
export function estimateAxisLabelWidth(texts: string[], fontScale: number): number {
  const { fontSize, maxScale } = TEXT_VARIANTS.axis;
  const scaledFontSize = fontSize * Math.min(fontScale, maxScale);
  return Math.ceil(Math.max(0, ...texts.map((text) => estimateTextWidth(text, scaledFontSize))));
}

type LabelOptions = {
  plotWidth: number;
  fontScale: number;
  /** The point that is always labelled. */
  anchor: "first" | "last";
};

/** Picks evenly spaced `texts`, one per point, that fit in the plot without touching. */
export function layOutAxisLabels(
  texts: string[],
  { plotWidth, fontScale, anchor }: LabelOptions,
): AxisLabel[] {
  const slotWidth = plotWidth / texts.length;
  const width = Math.min(estimateAxisLabelWidth(texts, fontScale), plotWidth);
  // A label at either end moves inwards by its overhang, towards its neighbour.
  const overhang = Math.max(0, width - slotWidth);
  const minStride = Math.ceil(
    Math.max((width + overhang / 2 + LABEL_GAP) / slotWidth, texts.length / MAX_LABEL_COUNT),
  );
  // These strides divide both 24 hours and 12 months evenly.
  const stride = minStride <= 4 ? minStride : Math.ceil(minStride / 6) * 6;
  const anchorIndex = anchor === "first" ? 0 : texts.length - 1;

  const labels: AxisLabel[] = [];
  for (let index = anchorIndex % stride; index < texts.length; index += stride) {
    const text = texts[index] ?? "";
    const centredOffset = (index + 0.5) * slotWidth - width / 2;
    const offset = Math.min(Math.max(0, centredOffset), plotWidth - width);
    const previous = labels.at(-1);
    if (previous && (previous.text === text || offset < previous.offset + width)) continue;
    labels.push({ index, text, offset, width });
  }
  return labels;
}
