import { defineConfig } from "@playwright/test";

import { previewPlaywrightConfig } from "../previewPlaywrightConfig";

export default defineConfig(previewPlaywrightConfig, {
  fullyParallel: true,
  use: { deviceScaleFactor: 2 },
});
