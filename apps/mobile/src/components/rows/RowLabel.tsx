import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { useIsCompact } from "../useIsCompact";

export type RowLabelProps = { label: string; hint?: string; icon?: LucideIcon };

export const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 py-2.5";

/** The leading part of a row, which takes the remaining width. */
export function RowLabel({ label, hint, icon }: RowLabelProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View className="shrink grow flex-row items-center gap-3">
      {icon && !isCompact && (
        <View className="size-9 items-center justify-center rounded-full bg-surfaceMuted">
          <Icon icon={icon} size={18} />
        </View>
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
