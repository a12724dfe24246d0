import { blendColors, COLORS, type ColorScheme } from "./colors";

/** A topic stores the `light` value. */
export const TOPIC_COLORS = [
  { name: "sky", light: "#0369a1", dark: "#38bdf8" },
  { name: "rose", light: "#be123c", dark: "#fb7185" },
  { name: "violet", light: "#6d28d9", dark: "#a78bfa" },
  { name: "teal", light: "#0f766e", dark: "#2dd4bf" },
  { name: "orange", light: "#b4400b", dark: "#fb923c" },
  { name: "green", light: "#15703a", dark: "#4ade80" },
  { name: "indigo", light: "#4338ca", dark: "#a5b4fc" },
  { name: "pink", light: "#b0186a", dark: "#f472b6" },
  { name: "amber", light: "#92500e", dark: "#fbbf24" },
  { name: "stone", light: "#57534e", dark: "#d6d3d1" },
] as const;

type TopicColor = (typeof TOPIC_COLORS)[number];

export type TopicPalette = {
  /** Icons, text and the emphasised bar of a chart. */
  solid: string;
  /** The other bars of a chart. Not for text. */
  soft: string;
  /** The background behind `solid` text and icons. */
  tint: string;
};

/** The colours of an icon on a tinted circle. */
export type DiscPalette = Pick<TopicPalette, "solid" | "tint">;

function findTopicColor(predicate: (color: TopicColor) => boolean): TopicColor {
  return TOPIC_COLORS.find(predicate) ?? TOPIC_COLORS[0];
}

export function getStoredColor(name: TopicColor["name"]): string {
  return findTopicColor((color) => color.name === name).light;
}

/** An unknown `storedColor` is drawn in the first colour, so contrast always holds. */
export function getTopicPalette(storedColor: string, scheme: ColorScheme): TopicPalette {
  const solid = findTopicColor((color) => color.light === storedColor.toLowerCase())[scheme];
  const { surface } = COLORS[scheme];
  return {
    solid,
    soft: blendColors(solid, surface, 0.42),
    tint: blendColors(solid, surface, 0.12),
  };
}
