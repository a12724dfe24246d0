import type { Settings } from "@meantime/domain";
import { loadFormatter } from "@meantime/i18n";
import type { ReactElement } from "react";
import type { WidgetInfo } from "react-native-android-widget";

import type { AppServices } from "../../platform/appServices";
import type { ColorScheme } from "../../theme/colors";
import { loadFallbackSettings, loadSettings } from "../../usecases/settings";
import { loadWidgetContent, type WidgetContent } from "../../usecases/widgets/widgetContent";
import { LastLogWidget } from "./views/LastLogWidget";
import { MessageWidget } from "./views/MessageWidget";
import { MyLogsWidget } from "./views/MyLogsWidget";
import { WeeklyWidget } from "./views/WeeklyWidget";
import type { WidgetContext } from "./views/widgetContext";
import { getWidgetIdentity } from "./widgetNames";

export type PlacedWidget = Omit<WidgetInfo, "screenInfo">;

function createWidgetView(content: WidgetContent, context: WidgetContext): ReactElement {
  switch (content.kind) {
    case "lastLog":
      return <LastLogWidget context={context} content={content} />;
    case "myLogs":
      return <MyLogsWidget context={context} content={content} />;
    case "weekly":
      return <WeeklyWidget context={context} content={content} />;
    case "message":
      return <MessageWidget context={context} content={content} />;
  }
}

async function loadSettingsAndContent(
  services: AppServices,
  widget: PlacedWidget,
  now: number,
): Promise<{ settings: Settings; content: WidgetContent }> {
  try {
    const settings = await loadSettings(services);
    const identity = getWidgetIdentity(widget);
    const content = await loadWidgetContent(services.database, identity, settings.weekStart, now);
    return { settings, content };
  } catch (error) {
    services.logError("Loading a widget failed", error);
    const settings = await loadFallbackSettings(services);
    return { settings, content: { kind: "message", reason: "loadFailed" } };
  }
}

/** The view for each system theme. The launcher switches between them without a refresh. */
export async function loadWidgetViews(
  services: AppServices,
  widget: PlacedWidget,
): Promise<Record<ColorScheme, ReactElement>> {
  const now = services.clock.getTime();
  const { settings, content } = await loadSettingsAndContent(services, widget, now);
  const formatter = await loadFormatter(settings);
  const { width, height } = widget;

  function createView(systemScheme: ColorScheme): ReactElement {
    const scheme = settings.theme === "system" ? systemScheme : settings.theme;
    return createWidgetView(content, { settings, formatter, now, scheme, width, height });
  }

  return { light: createView("light"), dark: createView("dark") };
}
