import type { ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Touchable } from "../Touchable";

/** Points of travel that tell a drag along the chart from a scroll of the screen. */
const DRAG_THRESHOLD = 10;

type ChartTargetsProps = {
  /** From left to right. `index` is that of the point. */
  columns: { index: number; spokenReading: string }[];
  columnWidth: number;
  readIndex: number | null;
  onPress(index: number): void;
  onDrag(index: number): void;
};

/** A button over each column. Columns can be narrower than a finger, so dragging reads them too. */
export function ChartTargets({
  columns,
  columnWidth,
  readIndex,
  onPress,
  onDrag,
}: ChartTargetsProps): ReactElement {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      const column = columns[Math.floor(x / columnWidth)];
      if (column && column.index !== readIndex) onDrag(column.index);
    });
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={{ position: "absolute", inset: 0, flexDirection: "row" }}>
        {columns.map(({ index, spokenReading }) => (
          <Touchable
            key={index}
            aria-label={spokenReading}
            aria-selected={index === readIndex}
            onPress={() => onPress(index)}
            className="flex-1"
          />
        ))}
      </View>
    </GestureDetector>
  );
}
