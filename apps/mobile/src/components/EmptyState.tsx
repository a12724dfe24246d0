import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { TopicPalette } from "../theme/topicColors";
import { useColors } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: LucideIcon;
  palette?: TopicPalette;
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
  const colors = useColors();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center px-4 pt-6 pb-24"
    >
      <View className="items-center pb-6">
        {illustration}
        {icon && (
          <View
            className="size-20 items-center justify-center rounded-full"
            style={{ backgroundColor: palette?.tint ?? colors.track }}
          >
            <Icon icon={icon} size={34} color={palette?.solid ?? colors.textSecondary} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="heading" weight="semibold" align="center">
        {title}
      </AppText>
      <AppText tone="secondary" align="center" className="px-2 pt-2">
        {message}
      </AppText>
      <View className="gap-2.5 pt-7">{children}</View>
    </ScrollView>
  );
}
