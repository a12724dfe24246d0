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

/** Above each bar, or above the zero line for a negative one. */
function ValueLabels({ plot }: { plot: Plot }): ReactElement[] {
  const { formatNumber } = useFormatter();
  const { values, scale, columnWidth, height } = plot;
  return values
    .map((value, column) => ({ value: value ?? 0, column }))
    .filter(({ value }) => value !== 0)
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
          bottom: getAxisRatio(scale, Math.max(0, value)) * height + 4,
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
  const extent = { min: Math.min(0, ...values), max: Math.max(0, ...values) };
  const hasValueLabels =
    values.length <= MAX_LABELLED_BAR_COUNT &&
    extent.min < extent.max &&
    estimateAxisLabelWidth(values.map(formatNumber), fontScale) <= width / values.length;
  const scale = hasValueLabels
    ? { ...extent, ticks: [] }
    : getAxisScale(values, { includesZero: true, quantity: chart.quantity });

  return (
    <View onLayout={onLayout}>
      <ChartFrame
        chart={chart}
        width={width}
        scale={scale}
        renderMarks={(plot) => (
          <>
            {hasValueLabels && (
              <View
                className="absolute h-px w-full bg-outline"
                style={{ bottom: getAxisRatio(scale, 0) * plot.height }}
              />
            )}
            <BarMarks plot={plot} palette={chart.palette} />
            {hasValueLabels && !plot.isReading && <ValueLabels plot={plot} />}
          </>
        )}
      />
    </View>
  );
}
