import type { Settings } from "@meantime/domain";
import pLimit from "p-limit";

import type { AppServices } from "../platform/appServices";
import { publishDataChange } from "./dataChanges";
import { applySettings, loadSettings, writeAppearance, writeFormats } from "./settings";

const runExclusively = pLimit(1);

/** Stores `changes` and applies them to screens, reminders and widgets. */
export function updateSettings(services: AppServices, changes: Partial<Settings>): Promise<void> {
  return runExclusively(async () => {
    await services.database.runTransaction((executor) => writeFormats(executor, changes));
    await writeAppearance(services, changes);
    await applySettings(await loadSettings(services));
    void publishDataChange(services);
  });
}
