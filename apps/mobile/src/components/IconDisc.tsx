import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { DiscPalette } from "../theme/topicColors";
import { Icon } from "./Icon";

type IconDiscProps = { icon: LucideIcon; size: number; palette: DiscPalette };

/** A decorative icon on a tinted circle whose diameter is `size`. */
export function IconDisc({ icon, size, palette }: IconDiscProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: palette.tint }}
    >
      <Icon icon={icon} size={Math.round(size * 0.24) * 2} color={palette.solid} />
    </View>
  );
}
