import type { AxisOptions, AxisScale } from "@meantime/domain";

import type { TopicPalette } from "../../theme/topicColors";

export type ChartPoint = {
  /** Null is a gap. */
  value: number | null;
  /** Shown on the axis where there is room: "Mon". */
  label: string;
  /** Shown and spoken with the value: "Mon, 11 Jan". */
  name: string;
};

export type ChartProps = {
  /** Starts the spoken summary. */
  title: string;
  /** Oldest first; at most about 31. */
  points: ChartPoint[];
  palette: TopicPalette;
  /** A value with its unit, for the readout. */
  formatValue(value: number): string;
  /** For screen readers, where that differs from `formatValue`. */
  formatSpokenValue?(value: number): string;
  quantity?: AxisOptions["quantity"];
  /** The point to emphasise until the user taps another. */
  highlightedIndex?: number;
  /** The point whose label is always shown. The default is "first". */
  labelAnchor?: "first" | "last";
  /** A low chart with only its two outer ticks. */
  isCompact?: boolean;
  /** Makes tapping select a point. Pass the selected one back as `highlightedIndex`. */
  onSelect?(index: number): void;
};

/** What a chart's marks are drawn from. Columns run left to right in every language. */
export type Plot = {
  width: number;
  height: number;
  columnWidth: number;
  scale: AxisScale;
  values: (number | null)[];
  /** −1 when no column is emphasised. */
  emphasisedColumn: number;
  isReading: boolean;
};
