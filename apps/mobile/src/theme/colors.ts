export type ColorScheme = "light" | "dark";

const LIGHT_COLORS = {
  background: "#f5f5f4",
  surface: "#ffffff",
  surfaceMuted: "#f0eeec",
  /** The track of a segmented control or a progress ring, and the selected segment on it. */
  track: "#e7e5e4",
  trackSelection: "#ffffff",
  border: "#e7e5e4",
  /** The edge of a chip, a tile or a field that has no fill of its own. */
  controlBorder: "#dedad7",
  /** Marks that must stand out from a surface: a switch that is off, a sheet's handle. */
  outline: "#d6d3d1",
  /** Text, and the primary button. */
  text: "#1c1917",
  textSecondary: "#6b645f",
  /** Text on the primary button or on a solid topic colour. */
  textInverse: "#fafaf9",
  accent: "#b45309",
  accentSurface: "#fef3c7",
  danger: "#b91c1c",
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    background: "#141210",
    surface: "#24201e",
    surfaceMuted: "#332e2b",
    track: "#332e2b",
    trackSelection: "#4d4642",
    border: "#332e2b",
    controlBorder: "#4d4642",
    outline: "#57534e",
    text: "#fafaf9",
    textSecondary: "#b5aea8",
    textInverse: "#1c1917",
    accent: "#fbbf24",
    accentSurface: "#3d2f12",
    danger: "#f87171",
  },
};

/** The opaque colour of `foreground` at `opacity` over `background`. Both are #rrggbb. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hex: string): number => Number.parseInt(hex.slice(offset, offset + 2), 16);
    const blended = readChannel(foreground) * opacity + readChannel(background) * (1 - opacity);
    return Math.round(blended).toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}
