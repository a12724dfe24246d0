"use no memo";

import type { LucideIconData } from "@lucide/icons";
import type { ReactElement } from "react";
import { FlexWidget, SvgWidget } from "react-native-android-widget";

import { createIconSvg } from "../../../theme/iconSvg";
import type { DiscPalette } from "../../../theme/topicColors";
import { toHexColor } from "./widgetContext";

/** AndroidSVG takes the size of the markup as pixels; the view then scales the picture to fit. */
const SVG_SIZE = 96;

type WidgetIconProps = {
  icon: LucideIconData;
  palette: DiscPalette;
  size: number;
};

export function WidgetIcon({ icon, palette, size }: WidgetIconProps): ReactElement {
  const svg = createIconSvg(icon, palette.solid, SVG_SIZE);
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

/** The icon on a tinted circle whose diameter is `size`. */
export function WidgetIconDisc({ icon, palette, size }: WidgetIconProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: toHexColor(palette.tint),
      }}
    >
      <WidgetIcon icon={icon} palette={palette} size={Math.round(size * 0.29) * 2} />
    </FlexWidget>
  );
}
