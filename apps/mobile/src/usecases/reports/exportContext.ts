import { i18n } from "@meantime/i18n";

import type { AppServices } from "../../platform/appServices";
import type { Preferences } from "../../state/settingsStore";
import { loadPreferences } from "../settings";

const NAMESPACES = ["reports", "common", "records", "statistics", "topics"] as const;

type Translator = ReturnType<typeof i18n.getFixedT<typeof NAMESPACES>>;

/** What every part of one exported file is formatted with. */
export type ExportContext = Preferences & { t: Translator; now: number };

export async function loadExportContext(services: AppServices): Promise<ExportContext> {
  const preferences = await loadPreferences(services);
  const t = i18n.getFixedT(preferences.settings.language, NAMESPACES);
  return { ...preferences, t, now: services.clock.getTime() };
}
