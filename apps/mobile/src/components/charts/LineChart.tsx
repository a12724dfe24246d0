import { getAxisRatio, getAxisScale } from "@meantime/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { useColors } from "../../theme/useTheme";
import { ChartFrame } from "./ChartFrame";
import type { ChartProps, Plot } from "./chartTypes";
import { LineMarks } from "./LineMarks";
import { useChartWidth } from "./useChartWidth";

const MARKER_SIZE = 14;

function ReferenceLine({ plot, value }: { plot: Plot; value: number }): ReactElement {
  const { textSecondary } = useColors();
  const y = (1 - getAxisRatio(plot.scale, value)) * plot.height;
  return (
    <Svg width={plot.width} height={plot.height} style={{ position: "absolute" }}>
      <Line x1={0} x2={plot.width} y1={y} y2={y} stroke={textSecondary} strokeDasharray="3 4" />
    </Svg>
  );
}

function Marker({ plot, color }: { plot: Plot; color: string }): ReactElement {
  const value = plot.values[plot.emphasisedColumn] ?? null;
  const x = (plot.emphasisedColumn + 0.5) * plot.columnWidth;
  return (
    <>
      {plot.isReading && (
        <View className="absolute h-full w-px bg-outline" style={{ left: x - 0.5 }} />
      )}
      {value !== null && (
        <View
          className="absolute rounded-full border-2 border-surface"
          style={{
            width: MARKER_SIZE,
            height: MARKER_SIZE,
            left: x - MARKER_SIZE / 2,
            bottom: getAxisRatio(plot.scale, value) * plot.height - MARKER_SIZE / 2,
            backgroundColor: color,
          }}
        />
      )}
    </>
  );
}

type LineChartProps = ChartProps & {
  /** Drawn as a dashed line. It must lie within the range of the values. */
  referenceValue?: number;
};

/** Levels, on an axis that fits the data. An axis of durations starts at zero. */
export function LineChart({ referenceValue, ...chart }: LineChartProps): ReactElement {
  const { width, onLayout } = useChartWidth();
  const { points, palette, quantity } = chart;
  const scale = getAxisScale(
    points.map((point) => point.value),
    { includesZero: quantity === "duration", quantity },
  );
  return (
    <View onLayout={onLayout}>
      <ChartFrame
        chart={chart}
        width={width}
        scale={scale}
        renderMarks={(plot) => (
          <>
            {referenceValue !== undefined && <ReferenceLine plot={plot} value={referenceValue} />}
            <LineMarks plot={plot} palette={palette} />
            <Marker plot={plot} color={palette.solid} />
          </>
        )}
      />
    </View>
  );
}
