import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useColors, useIsRightToLeft } from "../theme/useTheme";

type IconProps = {
  icon: LucideIcon;
  size?: number;
  color?: string;
  /** Mirrors the icon in a right-to-left layout: chevrons, arrows. */
  isDirectional?: boolean;
};

/** Decorative; the control around it carries the label. */
export function Icon({ icon: Glyph, size = 22, color, isDirectional }: IconProps): ReactElement {
  const colors = useColors();
  const isMirrored = useIsRightToLeft() && isDirectional;
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph size={size} color={color ?? colors.text} />
    </View>
  );
}
