import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { TopicPalette } from "../theme/topicColors";
import { useColors } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: "outlined" | "muted";
  /** Draws the chip in a topic's colour, in place of `variant`. */
  palette?: TopicPalette;
  /** When defined, the chip is one option of a radio group. */
  isSelected?: boolean;
};

/** A 36-point pill inside a 44-point target. */
export function Chip({
  label,
  onPress,
  accessibilityLabel,
  icon,
  variant = "outlined",
  palette,
  isSelected,
}: ChipProps): ReactElement {
  const colors = useColors();
  const variantColor = variant === "muted" ? colors.surfaceMuted : colors.surface;
  const backgroundColor = isSelected ? colors.text : (palette?.tint ?? variantColor);
  const color = isSelected ? colors.textInverse : (palette?.solid ?? colors.text);
  const borderColor = backgroundColor === colors.surface ? colors.controlBorder : backgroundColor;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      className="max-w-full py-1"
    >
      <View
        className="min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3"
        style={{ backgroundColor, borderColor }}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText variant="label" weight="medium" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
