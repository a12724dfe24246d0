import path from "node:path";

import { settingsSchema } from "@meantime/domain";
import { i18n, loadLocale } from "@meantime/i18n";
import { type Locator, type Page, test } from "@playwright/test";

import type { Dataset } from "../builders";
import { requireLocales } from "../requireLocales";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const ANIMATION_DURATION_MS = 700;
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

const LANGUAGE = settingsSchema.shape.language.parse(process.env.SCREENSHOT_LANGUAGE ?? "en");
const WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const FONT_SCALE = process.env.SCREENSHOT_FONT_SCALE ?? "1";

// Builders run in this process and must agree with the browser about local time.
process.env.TZ = "Europe/Berlin";

type Scene = {
  page: Page;
  /** Translates to the language of the screenshots, for finding controls: `t("topics:home.search")`. */
  t(key: string, values?: Record<string, unknown>): string;
  /** Opens `pathname` at 2027-01-14 15:20 on the demo dataset, unless `options` say otherwise. */
  openPreview(pathname?: string, options?: Record<string, string>): Promise<void>;
  addData(dataset: Dataset): Promise<void>;
  findControl(name: string, role?: Parameters<Page["getByRole"]>[0]): Locator;
  /** Playwright scrolls the page when a click is absorbed, as it is just after a screen opens. */
  waitForTransition(): Promise<void>;
  /** Writes `<name>-light.png` and `<name>-dark.png`. */
  captureScreen(name: string): Promise<void>;
};

/** Defines one browser session that captures a series of screenshots. */
export function defineScene(title: string, runScene: (scene: Scene) => Promise<void>): void {
  test(title, async ({ page }) => {
    test.slow();
    requireLocales();
    await loadLocale(LANGUAGE);
    await page.setViewportSize({ width: WIDTH, height: WIDTH < 360 ? 640 : 844 });
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });

    await runScene({
      page,
      // Scenes name keys of every namespace, which the typed function does not allow.
      t: i18n.getFixedT(LANGUAGE) as Scene["t"],
      async openPreview(pathname = "/", options = {}) {
        const defaults = {
          dataset: "demo",
          now: "2027-01-14 15:20",
          server: "fake",
          fontScale: FONT_SCALE,
        };
        const language = LANGUAGE === "en" ? "en-GB" : LANGUAGE;
        await page.goto(
          `${pathname}?${new URLSearchParams({ ...defaults, language, ...options })}`,
        );
        await page.waitForFunction(() => window.preview !== undefined, null, { timeout: 120_000 });
      },
      addData: (dataset) => page.evaluate((data) => window.preview?.addData(data), dataset),
      findControl: (name, role = "button") => page.getByRole(role, { name, exact: true }).last(),
      waitForTransition: () => page.waitForTimeout(ANIMATION_DURATION_MS),
      async captureScreen(name) {
        await page.locator("#root :visible:not(:has(*))").first().waitFor();
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page
          .getByLabel(i18n.t("loading", { lng: LANGUAGE }))
          .first()
          .waitFor({ state: "hidden" });
        for (const colorScheme of ["dark", "light"] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(ANIMATION_DURATION_MS / 2);
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, LANGUAGE, `${name}-${colorScheme}.png`),
          });
        }
      },
    });
  });
}
