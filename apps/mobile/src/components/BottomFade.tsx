import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";

import { useColors } from "../theme/useTheme";

/** Fades scrolling content into the background, along the bottom of the parent. */
export function BottomFade({ height }: { height: number }): ReactElement {
  const { background } = useColors();
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.8]}
      style={{ position: "absolute", left: 0, right: 0, bottom: 0, height, pointerEvents: "none" }}
    />
  );
}
