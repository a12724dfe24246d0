import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { cssInterop } from "nativewind";
import { type ReactElement, useContext, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useSettings } from "../state/settingsStore";
import {
  type FontWeight,
  getFontStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from "../theme/typography";
import { useColors, useIsRightToLeft } from "../theme/useTheme";
import { VARIANT_CLASSES } from "./AppText";
import { IsInSheetContext } from "./sheets/SheetContent";

const SheetTextInput = cssInterop(BottomSheetTextInput, { className: "style" });

type AppTextInputProps = Omit<TextInputProps, "maxLength"> & {
  "aria-label": string;
  ref?: (input: { focus(): void } | null | undefined) => void;
  variant?: TextVariant;
  weight?: FontWeight;
  align?: "start" | "center";
};

/**
 * For free text, pass `defaultValue` and validate on save: a controlled `value`, like `maxLength`,
 * breaks Japanese, Korean and Chinese composition on iOS.
 */
export function AppTextInput({
  variant = "body",
  weight = "regular",
  align = "start",
  className = "",
  style,
  defaultValue,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useColors();
  const { language } = useSettings();
  // React Native writes a changed defaultValue into the input, as it does a controlled value.
  const [initialText] = useState(defaultValue);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
  const startSide = useIsRightToLeft() ? "right" : "left";
  return (
    <Input
      defaultValue={initialText}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      className={`min-h-11 min-w-0 text-text ${VARIANT_CLASSES[variant].size} ${className}`}
      style={[
        getFontStyle(weight, language),
        { textAlign: align === "center" ? "center" : startSide },
        style,
      ]}
      {...inputProps}
    />
  );
}
