import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Touchable } from "../../components/Touchable";
import { TOPIC_COLORS } from "../../theme/topicColors";
import { useResolvedScheme } from "../../theme/useTheme";

type ColorPickerProps = { value: string; onChange(storedColor: string): void };

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation("topics");
  const scheme = useResolvedScheme();
  return (
    <View role="radiogroup" aria-label={t("editor.colour")} className="flex-row flex-wrap">
      {TOPIC_COLORS.map((color) => {
        const isSelected = color.light === value;
        return (
          <Touchable
            key={color.name}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`colours.${color.name}`)}
            onPress={() => onChange(color.light)}
            className="h-11 w-1/5 items-center justify-center"
          >
            <View
              className="rounded-full border-2 p-0.5"
              style={{ borderColor: isSelected ? color[scheme] : "transparent" }}
            >
              <View className="size-8 rounded-full" style={{ backgroundColor: color[scheme] }} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
