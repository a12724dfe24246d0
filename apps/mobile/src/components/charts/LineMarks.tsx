import { getAxisRatio } from "@meantime/domain";
import type { ReactElement } from "react";
import { I18nManager, View } from "react-native";
import { LineChart as GiftedLineChart } from "react-native-gifted-charts";

import type { TopicPalette } from "../../theme/topicColors";
import type { Plot } from "./chartTypes";

/** Room beyond the outer ticks, without which the library cuts the line off there. */
const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 4;
const DOT_RADIUS = 2.5;
/** More dots than this crowd a line that has no gaps. */
const MAX_DOT_COUNT = 12;
const GAP_DASHES = [2, 5];

/** A line through the values, dotted across gaps. The library receives positions in points. */
export function LineMarks({
  plot,
  palette,
}: {
  plot: Plot;
  palette: TopicPalette;
}): ReactElement | null {
  const { values, scale, width, height, columnWidth } = plot;
  const vertices = values.flatMap((value, column) => (value === null ? [] : [{ value, column }]));
  const [firstVertex] = vertices;
  if (!firstVertex) return null;

  const data = vertices.map(({ value, column }, index) => ({
    value: getAxisRatio(scale, value) * height + BOTTOM_MARGIN,
    // The last spacing reaches the edge of the plot, which makes the drawing exactly as wide.
    spacing: ((vertices[index + 1]?.column ?? values.length - 0.5) - column) * columnWidth,
  }));
  const gapSegments = vertices.flatMap(({ column }, index) =>
    (vertices[index + 1]?.column ?? 0) > column + 1
      ? [{ startIndex: index, endIndex: index + 1, strokeDashArray: GAP_DASHES, thickness: 1.5 }]
      : [],
  );

  return (
    // The library mirrors its drawing under I18nManager.isRTL, but the columns are mirrored already.
    <View style={{ marginTop: -TOP_MARGIN, transform: [{ scaleX: I18nManager.isRTL ? -1 : 1 }] }}>
      <GiftedLineChart
        data={data}
        lineSegments={gapSegments}
        width={width}
        height={height + BOTTOM_MARGIN}
        maxValue={height + BOTTOM_MARGIN}
        noOfSections={1}
        initialSpacing={(firstVertex.column + 0.5) * columnWidth}
        spacing={columnWidth}
        endSpacing={0}
        color={palette.solid}
        thickness={2.5}
        strokeLinecap="round"
        hideDataPoints={vertices.length > MAX_DOT_COUNT && gapSegments.length === 0}
        dataPointsColor={palette.solid}
        dataPointsRadius={DOT_RADIUS}
        // With lineSegments, the library writes its segment markers into the path of the area.
        areaChart={gapSegments.length === 0}
        startFillColor={palette.solid}
        endFillColor={palette.solid}
        startOpacity={0.22}
        endOpacity={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={TOP_MARGIN}
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
}
