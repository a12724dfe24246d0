import { isRightToLeft } from "@meantime/i18n";
import { createContext, useContext } from "react";

import { useSettings } from "../state/settingsStore";
import { COLORS, type ColorScheme, type Colors } from "./colors";
import { type DiscPalette, getTopicPalette, type TopicPalette } from "./topicColors";

export const SchemeContext = createContext<ColorScheme>("light");

export function useResolvedScheme(): ColorScheme {
  return useContext(SchemeContext);
}

/** For props that take a colour. Prefer a class such as `bg-surface` where one applies. */
export function useColors(): Colors {
  return COLORS[useResolvedScheme()];
}

export function useTopicPalette(storedColor: string): TopicPalette {
  return getTopicPalette(storedColor, useResolvedScheme());
}

/** For the icon of a warning. */
export function useAccentPalette(): DiscPalette {
  const { accent, accentSurface } = useColors();
  return { solid: accent, tint: accentSurface };
}

export function useIsRightToLeft(): boolean {
  return isRightToLeft(useSettings().language);
}
