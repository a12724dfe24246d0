import type { HexColor } from "react-native-android-widget";

import type { ColorScheme } from "../../../theme/colors";
import { fitFontSize } from "../../../theme/textMetrics";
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

const MIN_FONT_SIZE = 9;

/** The largest size up to `maxFontSize` at which `text` is expected to fit `width`. */
export function fitWidgetFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.max(MIN_FONT_SIZE, Math.floor(fitFontSize(text, maxFontSize, width)));
}
