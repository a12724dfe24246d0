import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../AppText";

type ChartReadoutProps = {
  text: string;
  /** The position of the point that is read: 0 at the left edge, 1 at the right. */
  ratio: number;
};

/** The bubble above a tapped point. The spacers share the free width, so it never overflows. */
export function ChartReadout({ text, ratio }: ChartReadoutProps): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute top-0 w-full flex-row">
      <View style={{ flexGrow: ratio }} />
      <View className="shrink rounded-lg bg-text px-2 py-[3px]">
        <AppText variant="axis" weight="medium" tone="inverse" align="center">
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - ratio }} />
    </View>
  );
}
