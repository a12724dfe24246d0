import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { DiscPalette } from "../theme/topicColors";
import { useColors } from "../theme/useTheme";
import { AppText } from "./AppText";
import { IconDisc } from "./IconDisc";

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: LucideIcon;
  palette?: DiscPalette;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  /** The buttons for the next step. */
  children?: ReactNode;
};

/** Fills a screen that has nothing to list, or that failed to load. */
export function EmptyState({
  title,
  message,
  icon,
  palette,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const { textSecondary, track } = useColors();
  const neutralPalette = { solid: textSecondary, tint: track };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center px-4 pt-6 pb-24"
    >
      <View className="items-center pb-6">
        {illustration}
        {icon && <IconDisc icon={icon} size={80} palette={palette ?? neutralPalette} />}
      </View>
      <AppText role="heading" variant="heading" weight="semibold" align="center">
        {title}
      </AppText>
      <AppText tone="secondary" align="center" className="max-w-xs self-center px-2 pt-2">
        {message}
      </AppText>
      <View className="gap-2.5 pt-7">{children}</View>
    </ScrollView>
  );
}
