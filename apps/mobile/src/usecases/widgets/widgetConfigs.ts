import type { Topic } from "@meantime/domain";

import type { SqlExecutor } from "../../db/database";
import type { AppServices } from "../../platform/appServices";
import { listTopics } from "../../repositories/topicRepository";
import {
  findWidgetConfig,
  upsertWidgetConfig,
  type WidgetConfig,
  type WidgetKind,
} from "../../repositories/widgetConfigRepository";
import { publishDataChange } from "../dataChanges";

const MAX_TOPIC_COUNTS: Record<WidgetKind, number> = { lastLog: 1, myLogs: 3, weekly: 1 };

export function allowsSeveralTopics(kind: WidgetKind): boolean {
  return MAX_TOPIC_COUNTS[kind] > 1;
}

/** The selection after a press on `topicId`, or null when it would exceed the limit of `kind`. */
export function toggleWidgetTopic(
  kind: WidgetKind,
  selectedIds: string[],
  topicId: string,
): string[] | null {
  if (!allowsSeveralTopics(kind)) return [topicId];
  if (selectedIds.includes(topicId)) return selectedIds.filter((id) => id !== topicId);
  return selectedIds.length < MAX_TOPIC_COUNTS[kind] ? [...selectedIds, topicId] : null;
}

/** The widget's topics that still exist, in the chosen order. Null when it is not configured. */
export async function loadWidgetTopics(
  executor: SqlExecutor,
  widgetId: string,
): Promise<Topic[] | null> {
  const config = await findWidgetConfig(executor, widgetId);
  if (!config) return null;
  const topics = await listTopics(executor);
  return config.topicIds.flatMap((topicId) => topics.filter((topic) => topic.id === topicId));
}

/** Unlike other writes, resolves after the redraw: Android may stop the app once its screen closes. */
export async function saveWidgetConfig(services: AppServices, config: WidgetConfig): Promise<void> {
  await upsertWidgetConfig(services.database, config);
  await publishDataChange(services);
}
