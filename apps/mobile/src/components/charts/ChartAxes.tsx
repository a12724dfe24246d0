import { type AxisScale, getAxisRatio } from "@meantime/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsRightToLeft } from "../../theme/useTheme";
import { AppText } from "../AppText";
import type { AxisLabel } from "./chartLayout";

type Tick = { value: number; text: string };

export const TICK_GAP = 6;
const TICK_ROW_HEIGHT = 20;

/** A compact chart labels only its outer ticks, and keeps the line at zero between them. */
export function listTicks(
  scale: AxisScale,
  isCompact: boolean,
  formatTick: (value: number) => string,
): Tick[] {
  return scale.ticks.flatMap((value) => {
    const isLabelled = !isCompact || value === scale.min || value === scale.max;
    return isLabelled || value === 0 ? [{ value, text: isLabelled ? formatTick(value) : "" }] : [];
  });
}

type ValueAxisProps = { ticks: Tick[]; scale: AxisScale; height: number; labelWidth: number };

/** A grid line and a label for each tick, across the whole chart. Labels follow the newest point. */
export function ValueAxis({ ticks, scale, height, labelWidth }: ValueAxisProps): ReactElement {
  const isRightToLeft = useIsRightToLeft();
  return (
    <View aria-hidden className="absolute inset-0">
      {ticks.map(({ value, text }) => (
        <View
          key={value}
          className={`absolute w-full items-center ${isRightToLeft ? "flex-row-reverse" : "flex-row"}`}
          style={{
            height: TICK_ROW_HEIGHT,
            top: (1 - getAxisRatio(scale, value)) * height - TICK_ROW_HEIGHT / 2,
          }}
        >
          <View className={`h-px grow ${value === 0 ? "bg-outline" : "bg-border"}`} />
          <View
            className={isRightToLeft ? "items-start" : "items-end"}
            style={{ width: labelWidth }}
          >
            <AppText variant="axis" tone="secondary" numberOfLines={1}>
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

/** The factor of the tick labels, above them. */
export function AxisMultiplier({ text }: { text: string }): ReactElement {
  const side = useIsRightToLeft() ? { left: 0 } : { right: 0 };
  return (
    <AppText aria-hidden variant="axis" tone="secondary" className="absolute top-0.5" style={side}>
      {text}
    </AppText>
  );
}

export function PointAxis({ labels, width }: { labels: AxisLabel[]; width: number }): ReactElement {
  const isRightToLeft = useIsRightToLeft();
  return (
    <View aria-hidden className="mt-2 h-5" style={{ width }}>
      {labels.map((label) => (
        <AppText
          key={label.index}
          variant="axis"
          tone="secondary"
          align="center"
          numberOfLines={1}
          className="absolute"
          style={{
            left: isRightToLeft ? width - label.offset - label.width : label.offset,
            width: label.width,
          }}
        >
          {label.text}
        </AppText>
      ))}
    </View>
  );
}
