import { readFileSync } from "node:fs";
import path from "node:path";

import { COLORS } from "@meantime/mobile/src/theme/colors";
import { chromium } from "@playwright/test";

import { getChromiumLaunchOptions } from "./chromium";

const ASSETS_DIRECTORY = path.join(__dirname, "../apps/mobile/assets");
const AMBER = COLORS.dark.accent;
const NEAR_BLACK = COLORS.light.text;

/** `scale` is the share of the image's width that the ring takes. */
const IMAGES = [
  { fileName: "icon.png", size: 1024, scale: 0.64, color: AMBER, background: NEAR_BLACK },
  { fileName: "adaptive-icon.png", size: 1024, scale: 0.44, color: AMBER },
  { fileName: "monochrome-icon.png", size: 1024, scale: 0.44, color: "white" },
  { fileName: "notification-icon.png", size: 96, scale: 0.92, color: "white" },
  {
    fileName: "splash-icon.png",
    size: 512,
    scale: 0.62,
    color: AMBER,
    background: NEAR_BLACK,
    radius: "50%",
  },
];

/** Renders assets/icon.svg to every PNG that app.config.ts names. */
async function generateIcons(): Promise<void> {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, "icon.svg"), "utf8");
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { fileName, size, scale, color, background = "none", radius = "0" } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>body { margin: 0 } svg { width: ${scale * size}px }</style>
      <div style="display: grid; place-items: center; height: ${size}px; color: ${color};
        background: ${background}; border-radius: ${radius}">${svg}</div>`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
