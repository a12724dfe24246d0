import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useColors } from "../../theme/useTheme";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { useIsCompact } from "../useIsCompact";

type SheetHeaderProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose(): void;
};

export function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { surfaceMuted } = useColors();
  const isCompact = useIsCompact();
  return (
    <View className="flex-row items-center gap-3">
      {!isCompact && leading}
      <View className="flex-1">
        <AppText role="heading" variant="figure" weight="semibold" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton
        icon={X}
        label={t("actions.close")}
        backgroundColor={surfaceMuted}
        onPress={onClose}
      />
    </View>
  );
}
