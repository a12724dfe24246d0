import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useColors } from "../../theme/useTheme";
import { AppText } from "../AppText";
import { IconDisc } from "../IconDisc";
import { useIsCompact } from "../useIsCompact";

export type RowLabelProps = {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  /** In place of `icon`. */
  leading?: ReactNode;
};

export const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 py-2.5";

/** The leading part of a row, which takes the remaining width. */
export function RowLabel({ label, hint, icon, leading }: RowLabelProps): ReactElement {
  const { text, surfaceMuted } = useColors();
  const isCompact = useIsCompact();
  return (
    <View className="shrink grow flex-row items-center gap-3">
      {!isCompact && leading}
      {icon && !isCompact && (
        <IconDisc icon={icon} size={36} palette={{ solid: text, tint: surfaceMuted }} />
      )}
      <View className="shrink">
        <AppText weight="medium">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}
