import { isRightToLeft } from "@meantime/i18n";
import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useSettings } from "../state/settingsStore";
import {
  type FontWeight,
  getFontStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from "../theme/typography";

// Tailwind generates only the classes that appear literally in the source.
export const VARIANT_CLASSES: Record<TextVariant, { size: string; lineHeight: string }> = {
  display: { size: "text-display", lineHeight: "leading-display" },
  headline: { size: "text-headline", lineHeight: "leading-headline" },
  title: { size: "text-title", lineHeight: "leading-title" },
  heading: { size: "text-heading", lineHeight: "leading-heading" },
  figure: { size: "text-figure", lineHeight: "leading-figure" },
  body: { size: "text-body", lineHeight: "leading-body" },
  label: { size: "text-label", lineHeight: "leading-label" },
  caption: { size: "text-caption", lineHeight: "leading-caption" },
  cell: { size: "text-cell", lineHeight: "leading-cell" },
  tab: { size: "text-tab", lineHeight: "leading-tab" },
  axis: { size: "text-axis", lineHeight: "leading-axis" },
};

const TONE_CLASSES = {
  primary: "text-text",
  secondary: "text-textSecondary",
  inverse: "text-textInverse",
  accent: "text-accent",
  danger: "text-danger",
};

// React Native swaps left and right in a right-to-left layout.
const ALIGN_CLASSES = { start: "text-left", center: "text-center" };

export type TextTone = keyof typeof TONE_CLASSES;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: TextTone;
  /** A topic colour, in place of `tone`. */
  color?: string;
  align?: keyof typeof ALIGN_CLASSES;
  /** Inside another AppText. Android would apply its line height to the whole line. */
  isNested?: boolean;
};

export function AppText({
  variant = "body",
  weight = "regular",
  tone = "primary",
  color,
  align = "start",
  isNested = false,
  className = "",
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { language } = useSettings();
  const { size, lineHeight } = VARIANT_CLASSES[variant];
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      className={`${size} ${isNested ? "" : lineHeight} ${TONE_CLASSES[tone]} ${ALIGN_CLASSES[align]} ${className}`}
      style={StyleSheet.flatten([
        getFontStyle(weight, language),
        { writingDirection: isRightToLeft(language) ? "rtl" : "ltr" },
        color !== undefined && { color },
        style,
      ])}
      {...textProps}
    />
  );
}
