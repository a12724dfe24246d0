import { type AxisScale, getTickMultiplier } from "@meantime/domain";
import { type ReactElement, type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { useIsRightToLeft } from "../../theme/useTheme";
import { AxisMultiplier, listTicks, PointAxis, TICK_GAP, ValueAxis } from "./ChartAxes";
import { ChartReadout } from "./ChartReadout";
import { ChartTargets } from "./ChartTargets";
import { estimateAxisLabelWidth, layOutAxisLabels } from "./chartLayout";
import type { ChartProps, Plot } from "./chartTypes";
import { useChartText } from "./useChartText";

const PLOT_HEIGHT = 148;
const COMPACT_PLOT_HEIGHT = 56;

type ChartFrameProps = {
  chart: ChartProps;
  width: number;
  /** Without ticks, the plot takes the whole width. */
  scale: AxisScale;
  renderMarks(plot: Plot): ReactNode;
};

/**
 * Everything around a chart's marks: axes, tap-to-read and the spoken summary. Its layout is always
 * left to right, as the chart library assumes; right-to-left languages get the columns reversed.
 */
export function ChartFrame({ chart, width, scale, renderMarks }: ChartFrameProps): ReactElement {
  const { points, highlightedIndex, labelAnchor = "first", isCompact = false, onSelect } = chart;
  const { summary, formatTick, formatReading, formatSpokenReading } = useChartText(chart);
  const { fontScale } = useWindowDimensions();
  const isRightToLeft = useIsRightToLeft();
  const [reading, setReading] = useState<{ index: number; name?: string } | null>(null);
  // A reading ends when its column shows another point, or when the selection moves elsewhere.
  const isReadingCurrent =
    reading !== null &&
    points[reading.index]?.name === reading.name &&
    (!onSelect || reading.index === highlightedIndex);
  const readIndex = isReadingCurrent ? reading.index : null;

  const multiplier =
    chart.quantity === "duration" || scale.ticks.length === 0 ? 1 : getTickMultiplier(scale);
  const ticks = listTicks(scale, isCompact, (value) => formatTick(value / multiplier));
  const tickTexts = ticks.map((tick) => tick.text);
  const tickWidth =
    ticks.length === 0 ? 0 : estimateAxisLabelWidth(tickTexts, fontScale) + TICK_GAP;
  const plotWidth = width - tickWidth;
  const height = isCompact ? COMPACT_PLOT_HEIGHT : PLOT_HEIGHT;
  const columnWidth = plotWidth / points.length;
  const plotLeft = isRightToLeft ? tickWidth : 0;

  const columns = points.map((point, index) => ({
    ...point,
    index,
    spokenReading: formatSpokenReading(point),
  }));
  if (isRightToLeft) columns.reverse();
  const emphasisedColumn = columns.findIndex(
    ({ index }) => index === (readIndex ?? highlightedIndex),
  );
  const readPoint = readIndex === null ? undefined : points[readIndex];
  const labels = layOutAxisLabels(
    points.map((point) => point.label),
    { plotWidth, fontScale, anchor: labelAnchor },
  );

  function readPointAt(index: number): void {
    setReading({ index, name: points[index]?.name });
    onSelect?.(index);
  }

  return (
    <View className="pt-7" style={{ direction: "ltr" }}>
      <View
        accessible
        role="img"
        aria-label={summary}
        className="pointer-events-none"
        style={{ height }}
      >
        <ValueAxis ticks={ticks} scale={scale} height={height} labelWidth={tickWidth} />
        <View aria-hidden style={{ marginLeft: plotLeft, width: plotWidth, height }}>
          {renderMarks({
            width: plotWidth,
            height,
            columnWidth,
            scale,
            values: columns.map((column) => column.value),
            emphasisedColumn,
            isReading: readPoint !== undefined,
          })}
        </View>
      </View>
      <View style={{ marginLeft: plotLeft }}>
        <PointAxis labels={labels} width={plotWidth} />
      </View>
      <View className="absolute inset-y-0" style={{ left: plotLeft, width: plotWidth }}>
        <ChartTargets
          columns={columns}
          columnWidth={columnWidth}
          readIndex={readIndex}
          onPress={(index) => (index === readIndex ? setReading(null) : readPointAt(index))}
          onDrag={readPointAt}
        />
      </View>
      {multiplier > 1 && !readPoint && <AxisMultiplier text={`× ${formatTick(multiplier)}`} />}
      {readPoint && (
        <ChartReadout
          text={formatReading(readPoint)}
          ratio={(plotLeft + (emphasisedColumn + 0.5) * columnWidth) / width}
        />
      )}
    </View>
  );
}
