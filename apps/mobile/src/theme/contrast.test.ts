import { describe, expect, it } from "vitest";

import { COLORS } from "./colors";
import { getTopicPalette, TOPIC_COLORS } from "./topicColors";

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrast(foreground, background) {
  const [darker, lighter] = [getLuminance(foreground), getLuminance(background)].sort(
    (left, right) => left - right,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

const BACKGROUNDS_BY_TEXT_TOKEN = {
  text: ["background", "surface", "surfaceMuted", "track", "trackSelection", "accentSurface"],
  textSecondary: ["background", "surface", "surfaceMuted", "track", "accentSurface"],
  textInverse: ["text", "danger"],
  accent: ["background", "surface", "accentSurface"],
  danger: ["background", "surface", "surfaceMuted"],
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(
  ([textToken, backgroundTokens]) =>
    backgroundTokens.map((backgroundToken) => [textToken, backgroundToken]),
);

describe.each(["light", "dark"])("the %s theme", (scheme) => {
  const colors = COLORS[scheme];

  it.each(TOKEN_PAIRS)(
    "gives %s a contrast of at least 4.5 on %s",
    (textToken, backgroundToken) => {
      expect(getContrast(colors[textToken], colors[backgroundToken])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(TOPIC_COLORS)(
    "gives the topic colour $name a contrast of at least 4.5 with each adjacent colour",
    ({ light }) => {
      const { solid, tint } = getTopicPalette(light, scheme);
      const adjacentColors = [
        tint,
        colors.background,
        colors.surface,
        colors.accentSurface,
        colors.textInverse,
      ];

      const lowestContrast = Math.min(...adjacentColors.map((color) => getContrast(solid, color)));

      expect(lowestContrast).toBeGreaterThanOrEqual(4.5);
    },
  );
});
