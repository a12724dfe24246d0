import pLimit from "p-limit";
import {
  getWidgetInfo,
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdateById,
  type WidgetTaskHandlerProps,
} from "react-native-android-widget";

import { AppProviders } from "../../app/AppProviders";
import type { AppServices } from "../../platform/appServices";
import { deleteWidgetConfig } from "../../repositories/widgetConfigRepository";
import { loadWidgetViews } from "./loadWidgetViews";
import { WidgetConfigurationScreen } from "./WidgetConfigurationScreen";
import { getWidgetIdentity, WIDGET_NAMES } from "./widgetNames";

// On iOS the library replaces its native module with one that reports no widgets.

/** Keeps a slow refresh from drawing older data over a newer one. */
const runExclusively = pLimit(1);

/** Android calls this, also while the app is closed: on adding, resizing and every 30 minutes. */
async function handleWidgetTask(
  services: AppServices,
  { widgetAction, widgetInfo, renderWidget }: WidgetTaskHandlerProps,
): Promise<void> {
  if (widgetAction === "WIDGET_DELETED") {
    await deleteWidgetConfig(services.database, getWidgetIdentity(widgetInfo).widgetId);
  } else {
    renderWidget(await loadWidgetViews(services, widgetInfo));
  }
}

export function registerWidgets(services: AppServices): void {
  registerWidgetTaskHandler((task) =>
    runExclusively(() => handleWidgetTask(services, task)).catch((error) =>
      services.logError(`The widget task ${task.widgetAction} failed`, error),
    ),
  );
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <AppProviders services={services}>
      <WidgetConfigurationScreen widget={getWidgetIdentity(widgetInfo)} onClose={setResult} />
    </AppProviders>
  ));
}

export function updateDeviceWidgets(services: AppServices): Promise<void> {
  return runExclusively(async () => {
    const widgets = await Promise.all(Object.values(WIDGET_NAMES).map(getWidgetInfo));
    // requestWidgetUpdate would resolve before drawing, and leave a failure unhandled.
    for (const { widgetName, widgetId } of widgets.flat()) {
      await requestWidgetUpdateById({
        widgetName,
        widgetId,
        renderWidget: (widgetInfo) => loadWidgetViews(services, widgetInfo),
      });
    }
  });
}
