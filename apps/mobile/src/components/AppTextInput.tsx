import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { cssInterop } from "nativewind";
import { type ReactElement, useContext, useEffect, useRef, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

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

/** Android does not open the keyboard for an input that is focused while its screen animates. */
const FOCUS_DELAY_MS = 350;

type FocusableInput = { focus(): void } | null | undefined;

type AppTextInputProps = Omit<TextInputProps, "maxLength"> & {
  "aria-label": string;
  ref?: (input: FocusableInput) => void;
  focusesOnOpen?: boolean;
  hasError?: boolean;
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
  focusesOnOpen,
  hasError,
  ref,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useColors();
  const { language } = useSettings();
  // React Native writes a changed defaultValue into the input, as it does a controlled value.
  const [initialText] = useState(defaultValue);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
  const startSide = useIsRightToLeft() ? "right" : "left";
  const inputRef = useRef<FocusableInput>(null);

  useEffect(() => {
    if (!focusesOnOpen) return;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusesOnOpen]);

  return (
    <Input
      ref={(input: FocusableInput) => {
        inputRef.current = input;
        ref?.(input);
      }}
      defaultValue={initialText}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      className={`min-h-11 min-w-0 text-text ${VARIANT_CLASSES[variant].size} ${className}`}
      style={StyleSheet.flatten([
        getFontStyle(weight, language),
        { textAlign: align === "center" ? "center" : startSide },
        hasError && {
          outlineStyle: "solid",
          outlineWidth: 1,
          outlineOffset: -1,
          outlineColor: colors.danger,
        },
        style,
      ])}
      {...inputProps}
    />
  );
}
