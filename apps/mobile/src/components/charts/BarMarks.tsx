import { getAxisRatio } from "@meantime/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BarChart as GiftedBarChart } from "react-native-gifted-charts";

import type { TopicPalette } from "../../theme/topicColors";
import { useColors } from "../../theme/useTheme";
import type { Plot } from "./chartTypes";

/** Keeps zero, and a value that is tiny beside the others, visible. */
const MIN_BAR_LENGTH = 3;
const MAX_BAR_WIDTH = 32;
const MAX_BAR_RADIUS = 6;

type Bar = { length: number; color: string };

type BarRowProps = { bars: Bar[]; plot: Plot; height: number; isDownward?: boolean };

/** The bars on one side of zero. The library receives lengths in points, so it scales nothing. */
function BarRow({ bars, plot, height, isDownward }: BarRowProps): ReactElement {
  const barWidth = Math.min(plot.columnWidth * 0.66, MAX_BAR_WIDTH);
  const spacing = plot.columnWidth - barWidth;
  const radius = Math.min(barWidth / 3, MAX_BAR_RADIUS);
  return (
    // Layout engines disagree on where the library's initialSpacing puts the bars; a margin is exact.
    <View style={{ height, marginLeft: spacing / 2, transform: [{ scaleY: isDownward ? -1 : 1 }] }}>
      <GiftedBarChart
        data={bars.map(({ length, color }) => ({ value: length, frontColor: color }))}
        width={plot.width}
        height={height}
        maxValue={height}
        noOfSections={1}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={radius}
        barBorderTopRightRadius={radius}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={0}
        hideAxesAndRules
        disableScroll
        disablePress
      />
    </View>
  );
}

export function BarMarks({ plot, palette }: { plot: Plot; palette: TopicPalette }): ReactElement {
  const { outline, track } = useColors();
  const { values, scale, height, emphasisedColumn } = plot;
  const downwardHeight = getAxisRatio(scale, 0) * height;

  function listBars(isOnSide: (value: number) => boolean): Bar[] {
    return values.map((value, column) => {
      if (value === null || !isOnSide(value)) return { length: 0, color: track };
      const isEmphasised = column === emphasisedColumn;
      if (value === 0) return { length: MIN_BAR_LENGTH, color: isEmphasised ? outline : track };
      return {
        length: Math.max((Math.abs(value) / (scale.max - scale.min)) * height, MIN_BAR_LENGTH),
        color: isEmphasised || emphasisedColumn === -1 ? palette.solid : palette.soft,
      };
    });
  }

  return (
    <>
      {scale.max > 0 && (
        <BarRow
          bars={listBars((value) => value >= 0)}
          plot={plot}
          height={height - downwardHeight}
        />
      )}
      {scale.min < 0 && (
        <BarRow
          bars={listBars((value) => value < 0 || scale.max === 0)}
          plot={plot}
          height={downwardHeight}
          isDownward
        />
      )}
    </>
  );
}
