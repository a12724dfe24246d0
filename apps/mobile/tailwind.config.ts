import path from "node:path";

import type { Config } from "tailwindcss";

import { COLORS } from "./src/theme/colors";
import { TEXT_VARIANTS } from "./src/theme/typography";

function listTextSizes(property: "fontSize" | "lineHeight"): Record<string, string> {
  return Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([variant, sizes]) => [variant, `${sizes[property]}px`]),
  );
}

export default {
  content: [path.join(__dirname, "src/**/*.tsx")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      scrim: "rgba(0, 0, 0, 0.5)",
      ...Object.fromEntries(Object.keys(COLORS.light).map((token) => [token, `var(--${token})`])),
    },
    fontSize: listTextSizes("fontSize"),
    lineHeight: listTextSizes("lineHeight"),
    extend: {
      borderRadius: { control: "12px", card: "16px", sheet: "24px" },
      maxWidth: { content: "640px" },
    },
  },
} satisfies Config;
