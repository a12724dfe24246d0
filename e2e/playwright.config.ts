import { previewPlaywrightConfig } from "@meantime/dev/previewPlaywrightConfig";
import { defineConfig } from "@playwright/test";

export default defineConfig(previewPlaywrightConfig, { workers: 1 });
