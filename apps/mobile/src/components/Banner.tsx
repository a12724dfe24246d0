import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useColors } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type BannerProps = {
  title?: string;
  message: string;
  actions?: { label: string; onPress(): void }[];
};

export function Banner({ title, message, actions = [] }: BannerProps): ReactElement {
  const { accent } = useColors();
  return (
    <View
      role="alert"
      className={`flex-row gap-3 rounded-card bg-accentSurface px-4 pt-3 ${actions.length === 0 ? "pb-3" : ""}`}
    >
      <Icon icon={TriangleAlert} size={20} color={accent} />
      <View className="flex-1">
        {title !== undefined && (
          <AppText variant="label" weight="semibold">
            {title}
          </AppText>
        )}
        <AppText variant="label">{message}</AppText>
        <View className="flex-row flex-wrap gap-x-6">
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              aria-label={label}
              onPress={onPress}
              className="min-h-11 max-w-full justify-center"
            >
              <AppText variant="label" weight="semibold" tone="accent">
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}
