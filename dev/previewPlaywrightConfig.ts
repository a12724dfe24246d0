import type { PlaywrightTestConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./chromium";

const PORT = 8083;

/** Runs against PREVIEW_URL when it is set, and otherwise builds and serves the preview. */
export const previewPlaywrightConfig: PlaywrightTestConfig = {
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run build && npm run serve -- --port ${PORT}`,
        cwd: __dirname,
        port: PORT,
        timeout: 600_000,
      },
};
