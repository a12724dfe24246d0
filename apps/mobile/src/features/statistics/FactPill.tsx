import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import type { TopicPalette } from "../../theme/topicColors";

type FactPillProps = { text: string; palette: TopicPalette; icon?: LucideIcon };

/** A short fact beside a headline figure. */
export function FactPill({ text, palette, icon }: FactPillProps): ReactElement {
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-2xl px-3 py-1.5"
      style={{ backgroundColor: palette.tint }}
    >
      {icon && <Icon icon={icon} size={16} color={palette.solid} isDirectional />}
      <AppText variant="caption" weight="medium" color={palette.solid} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
