import { loadAsync } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useCallback, useEffect, useState } from "react";

import type { AppServices } from "../platform/appServices";
import { useClockStore } from "../state/clockStore";
import { FONT_ASSETS } from "../theme/fontAssets";
import { applySettings, loadFallbackSettings, loadSettings } from "../usecases/settings";

type Startup = { status: "loading" | "ready" } | { status: "failed"; error: unknown };

async function openDatabaseAndApplySettings(services: AppServices): Promise<Startup> {
  try {
    await applySettings(await loadSettings(services));
    return { status: "ready" };
  } catch (error) {
    services.logError("Opening the database failed", error);
    await applySettings(await loadFallbackSettings(services));
    return { status: "failed", error };
  }
}

export function useStartup(services: AppServices): { startup: Startup; retryStartup(): void } {
  const [startup, setStartup] = useState<Startup>({ status: "loading" });

  const runStartup = useCallback(async (): Promise<void> => {
    const [result] = await Promise.all([
      openDatabaseAndApplySettings(services),
      loadAsync(FONT_ASSETS).catch((error) => services.logError("Loading fonts failed", error)),
    ]);
    useClockStore.setState({ now: services.clock.getTime() });
    setStartup(result);
  }, [services]);

  useEffect(() => {
    void runStartup();
  }, [runStartup]);

  useEffect(() => {
    if (startup.status !== "loading") hideSplashScreen();
  }, [startup.status]);

  return { startup, retryStartup: runStartup };
}
