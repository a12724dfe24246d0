import type { SqlExecutor } from "../db/database";

export const WIDGET_KINDS = ["lastLog", "myLogs", "weekly"] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** `topicIds` can name topics that have been deleted since. */
export type WidgetConfig = { widgetId: string; kind: WidgetKind; topicIds: string[] };

type WidgetConfigRow = Omit<WidgetConfig, "topicIds"> & { topicIds: string };

export async function findWidgetConfig(
  executor: SqlExecutor,
  widgetId: string,
): Promise<WidgetConfig | null> {
  const [row] = await executor.query<WidgetConfigRow>(
    `SELECT widget_id AS widgetId, kind, topic_ids AS topicIds
     FROM widget_configs WHERE widget_id = $widgetId`,
    { widgetId },
  );
  return row ? { ...row, topicIds: JSON.parse(row.topicIds) } : null;
}

export function upsertWidgetConfig(executor: SqlExecutor, config: WidgetConfig): Promise<void> {
  return executor.run(
    `INSERT OR REPLACE INTO widget_configs (widget_id, kind, topic_ids)
     VALUES ($widgetId, $kind, $topicIds)`,
    { ...config, topicIds: JSON.stringify(config.topicIds) },
  );
}

export function deleteWidgetConfig(executor: SqlExecutor, widgetId: string): Promise<void> {
  return executor.run("DELETE FROM widget_configs WHERE widget_id = $widgetId", { widgetId });
}
