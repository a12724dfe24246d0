import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 340;

/** Whether the window is narrow for its text size, so that columns or icons would break words. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
