import { WIDGET_KINDS, type WidgetKind } from "../../repositories/widgetConfigRepository";
import type { WidgetIdentity } from "../../usecases/widgets/widgetContent";

/** Android class names. Renaming one removes its widgets from users' home screens. */
export const WIDGET_NAMES: Record<WidgetKind, string> = {
  lastLog: "LastLogWidget",
  myLogs: "MyLogsWidget",
  weekly: "WeeklyWidget",
};

export function getWidgetIdentity(info: { widgetName: string; widgetId: number }): WidgetIdentity {
  const kind = WIDGET_KINDS.find((candidate) => WIDGET_NAMES[candidate] === info.widgetName);
  if (!kind) throw new Error(`Unknown widgetName "${info.widgetName}"`);
  return { widgetId: String(info.widgetId), kind };
}
