"use no memo";

import { containsTime } from "@meantime/domain";
import type { ReactElement } from "react";
import { FlexWidget } from "react-native-android-widget";

import { COLORS } from "../../../theme/colors";
import { estimateTextWidth } from "../../../theme/textMetrics";
import { getTopicPalette } from "../../../theme/topicColors";
import type { WeeklyContent } from "../../../usecases/widgets/widgetContent";
import { WidgetRow } from "./WidgetLayout";
import { WidgetText } from "./WidgetText";
import { fitWidgetFontSize, toHexColor, type WidgetContext } from "./widgetContext";

/** Heights are layout weights, which Android truncates to integers. */
const WEIGHT_SCALE = 1000;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 28;

type WeeklyChartProps = {
  context: WidgetContext;
  content: WeeklyContent;
  dayLabels: string[];
  width: number;
};

function Spacer({ weight }: { weight: number }): ReactElement {
  return <FlexWidget style={{ height: 0, flex: weight }} />;
}

/** Bars from a zero line, with negative totals below it. */
export function WeeklyChart({
  context,
  content: { topic, days },
  dayLabels,
  width,
}: WeeklyChartProps): ReactElement {
  const colors = COLORS[context.scheme];
  const palette = getTopicPalette(topic.color, context.scheme);
  const columnWidth = width / days.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.62);
  const fontSize = Math.min(...dayLabels.map((label) => fitWidgetFontSize(label, columnWidth, 12)));
  // A truncated number would read as a different one.
  const hasLabels =
    dayLabels.some(Boolean) &&
    dayLabels.every((label) => estimateTextWidth(label, fontSize) <= columnWidth);

  const totals = days.map((day) => day.total ?? 0);
  const largestMagnitude = Math.max(...totals.map(Math.abs)) || 1;
  const toWeight = (total: number): number =>
    Math.round((Math.max(0, total) / largestMagnitude) * WEIGHT_SCALE);
  const weightBelow = toWeight(-Math.min(...totals));
  const weightAbove = weightBelow === 0 ? WEIGHT_SCALE : toWeight(Math.max(...totals));

  return (
    <WidgetRow context={context} style={{ width: "match_parent", height: 0, flex: 1 }}>
      {days.map((day, index) => {
        const total = day.total ?? 0;
        const isToday = containsTime(day, context.now);
        const barColor = isToday ? palette.solid : palette.soft;
        const bar = (
          <FlexWidget
            style={{
              width: barWidth,
              height: MIN_BAR_HEIGHT,
              flex: toWeight(Math.abs(total)),
              borderRadius: 6,
              backgroundColor: toHexColor(day.recordCount === 0 ? colors.track : barColor),
            }}
          />
        );
        const absentBar = <FlexWidget style={{ height: MIN_BAR_HEIGHT }} />;
        return (
          <FlexWidget
            key={day.start}
            style={{ width: 0, flex: 1, height: "match_parent", alignItems: "center" }}
          >
            <Spacer weight={weightAbove - toWeight(total)} />
            {hasLabels && (
              <WidgetText context={context} text={dayLabels[index] ?? ""} fontSize={fontSize} />
            )}
            {total < 0 ? absentBar : bar}
            <FlexWidget
              style={{
                width: "match_parent",
                height: 1,
                backgroundColor: toHexColor(colors.border),
              }}
            />
            {total < 0 ? bar : absentBar}
            <Spacer weight={weightBelow - toWeight(-total)} />
            <WidgetText
              context={context}
              text={context.formatter.formatWeekdayInitial(day.start)}
              fontSize={12}
              weight={isToday ? "bold" : "medium"}
              color={isToday ? colors.text : colors.textSecondary}
            />
          </FlexWidget>
        );
      })}
    </WidgetRow>
  );
}
