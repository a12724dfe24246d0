import type { Language } from "@meantime/domain";

/** `maxScale` limits the system text size for variants that are large already or must fit a grid. */
export const TEXT_VARIANTS = {
  display: { fontSize: 56, lineHeight: 68, maxScale: 1 },
  headline: { fontSize: 36, lineHeight: 46, maxScale: 1.2 },
  title: { fontSize: 28, lineHeight: 36, maxScale: 1.15 },
  heading: { fontSize: 22, lineHeight: 30, maxScale: 1.4 },
  figure: { fontSize: 20, lineHeight: 26, maxScale: 1.6 },
  body: { fontSize: 16, lineHeight: 22, maxScale: 2 },
  label: { fontSize: 15, lineHeight: 20, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, maxScale: 2 },
  /** Month grids and segmented controls. */
  cell: { fontSize: 15, lineHeight: 20, maxScale: 1.3 },
  /** Four labels share the tab bar, so they keep their size. */
  tab: { fontSize: 12, lineHeight: 16, maxScale: 1 },
  /** Chart axes. */
  axis: { fontSize: 12, lineHeight: 16, maxScale: 1.2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** One family per weight: Android resolves only regular and bold within a family. */
export const FONTS = {
  regular: { fontFamily: "Outfit_400Regular", fontWeight: "400" },
  medium: { fontFamily: "Outfit_500Medium", fontWeight: "500" },
  semibold: { fontFamily: "Outfit_600SemiBold", fontWeight: "600" },
  bold: { fontFamily: "Outfit_700Bold", fontWeight: "700" },
} as const;

export type FontWeight = keyof typeof FONTS;
export type FontStyle =
  { fontFamily: string } | { fontWeight: (typeof FONTS)[FontWeight]["fontWeight"] };

// biome-ignore format: a list of tags
const LANGUAGES_WITHOUT_OUTFIT: Language[] = [
  "ar", "hi", "ja", "ko", "ru", "th", "uk", "vi", "zh-Hans", "zh-Hant",
];

/** Outfit, or the system font when Outfit lacks the script of `language`. */
export function getFontStyle(weight: FontWeight, language: Language): FontStyle {
  const { fontFamily, fontWeight } = FONTS[weight];
  return LANGUAGES_WITHOUT_OUTFIT.includes(language) ? { fontWeight } : { fontFamily };
}
