import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

const MAX_CONTENT_WIDTH = 640;
/** The gutters of the screen, and the padding and border of a card. */
const CARD_INSET = 66;

/** Until layout reports the width, it is that of a card's content, so the first frame has a chart. */
export function useChartWidth(): { width: number; onLayout(event: LayoutChangeEvent): void } {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || Math.min(windowWidth, MAX_CONTENT_WIDTH) - CARD_INSET,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
