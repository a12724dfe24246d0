import { getAxisRatio, getAxisScale } from "@meantime/domain";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { useFormatter } from "../../state/settingsStore";
import { AppText } from "../AppText";
import { BarMarks } from "./BarMarks";
import { ChartFrame } from "./ChartFrame";
import { estimateAxisLabelWidth } from "./chartLayout";
import type { ChartProps, Plot } from "./chartTypes";
import { useChartWidth } from "./useChartWidth";

const MAX_LABELLED_BAR_COUNT = 7;

function ValueLabels({ plot }: { plot: Plot }): ReactElement[] {
  const { formatNumber } = useFormatter();
  const { values, scale, columnWidth, height } = plot;
  return values
    .map((value, column) => ({ value: value ?? 0, column }))
    .filter(({ value }) => value > 0)
    .map(({ value, column }) => (
      <AppText
        key={column}
        variant="axis"
        tone="secondary"
        align="center"
        numberOfLines={1}
        className="absolute"
        style={{
          left: column * columnWidth,
          width: columnWidth,
          bottom: getAxisRatio(scale, value) * height + 4,
        }}
      >
        {formatNumber(value)}
      </AppText>
    ));
}

/** Totals, as bars from zero. A few bars carry their values, where those fit, in place of an axis. */
export function BarChart(chart: ChartProps): ReactElement {
  const { formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useChartWidth();
  const values = chart.points.map((point) => point.value ?? 0);
  const highest = Math.max(...values);
  const hasValueLabels =
    !chart.isCompact &&
    values.length <= MAX_LABELLED_BAR_COUNT &&
    highest > 0 &&
    Math.min(...values) >= 0 &&
    estimateAxisLabelWidth(values.map(formatNumber), fontScale) <= width / values.length;
  const scale = hasValueLabels
    ? { min: 0, max: highest, ticks: [] }
    : getAxisScale(values, { includesZero: true, quantity: chart.quantity });

  return (
    <View onLayout={onLayout}>
      <ChartFrame
        chart={chart}
        width={width}
        scale={scale}
        renderMarks={(plot) => (
          <>
            {hasValueLabels && <View className="absolute bottom-0 h-px w-full bg-outline" />}
            <BarMarks plot={plot} palette={chart.palette} />
            {hasValueLabels && !plot.isReading && <ValueLabels plot={plot} />}
          </>
        )}
      />
    </View>
  );
}
