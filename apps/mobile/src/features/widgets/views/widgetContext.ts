import type { HexColor } from "react-native-android-widget";

import type { ColorScheme } from "../../../theme/colors";
import type { TextContext } from "../widgetTexts";

/**
 * Passed as a prop because the library calls widget components as plain functions: they cannot use
 * hooks or fragments, or return null, and "use no memo" keeps the React Compiler from adding hooks.
 * Sizes are in dp.
 */
export type WidgetContext = TextContext & { scheme: ColorScheme; width: number; height: number };

/** Gives a theme colour the library's type. */
export function toHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}

/** The average width of a character relative to the font size, with a margin. */
const CHARACTER_WIDTH_EM = 0.56;
const MIN_FONT_SIZE = 9;

export function estimateWidgetTextWidth(text: string, fontSize: number): number {
  // A character of a CJK script is about as wide as two others.
  return text.replace(/[\u2e80-\uffff]/g, "  ").length * fontSize * CHARACTER_WIDTH_EM;
}

/** The largest size up to `maxFontSize` at which `text` is expected to fit `width`. */
export function fitWidgetFontSize(text: string, width: number, maxFontSize: number): number {
  const fittingSize = Math.floor(width / estimateWidgetTextWidth(text, 1));
  return Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittingSize));
}
