import { isRightToLeft } from "@meantime/i18n";
import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { useSettings } from "../state/settingsStore";
import {
  type FontWeight,
  getFontStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from "../theme/typography";

// Tailwind generates only the classes that appear literally in the source.
export const VARIANT_CLASSES: Record<TextVariant, string> = {
  display: "text-display",
  headline: "text-headline",
  title: "text-title",
  heading: "text-heading",
  figure: "text-figure",
  body: "text-body",
  label: "text-label",
  caption: "text-caption",
  cell: "text-cell",
  axis: "text-axis",
};

const TONE_CLASSES = {
  primary: "text-text",
  secondary: "text-textSecondary",
  inverse: "text-textInverse",
  accent: "text-accent",
  danger: "text-danger",
};

// React Native swaps left and right in a right-to-left layout.
const ALIGN_CLASSES = { start: "text-left", center: "text-center", end: "text-right" };

export type TextTone = keyof typeof TONE_CLASSES;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: TextTone;
  /** A topic colour, in place of `tone`. */
  color?: string;
  align?: keyof typeof ALIGN_CLASSES;
};

export function AppText({
  variant = "body",
  weight = "regular",
  tone = "primary",
  color,
  align = "start",
  className = "",
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { language } = useSettings();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${ALIGN_CLASSES[align]} ${className}`}
      style={[
        getFontStyle(weight, language),
        { writingDirection: isRightToLeft(language) ? "rtl" : "ltr" },
        color !== undefined && { color },
        style,
      ]}
      {...textProps}
    />
  );
}
