import {
  type Bucket,
  getBucketTotalOrCount,
  type LogRecord,
  type TimeRange,
  type Topic,
  type WeekStart,
} from "@meantime/domain";

import type { SqlExecutor } from "../../db/database";
import { listLastRecords } from "../../repositories/recordRepository";
import type { WidgetConfig } from "../../repositories/widgetConfigRepository";
import { loadPeriodSeries } from "../statistics/series";
import { loadWidgetTopics } from "./widgetConfigs";

/** `total` is the sum, a cumulative topic's difference, or a note-only topic's log count. */
export type PeriodTotal = TimeRange & { recordCount: number; total: number | null };

export type LastLogContent = { kind: "lastLog"; topic: Topic; lastRecord: LogRecord | null };
export type MyLogsContent = { kind: "myLogs"; topics: Topic[] };
export type WeeklyContent = {
  kind: "weekly";
  topic: Topic;
  week: PeriodTotal;
  days: PeriodTotal[];
};
export type MessageContent = {
  kind: "message";
  reason: "notConfigured" | "topicDeleted" | "loadFailed";
};
export type WidgetContent = LastLogContent | MyLogsContent | WeeklyContent | MessageContent;

export type WidgetIdentity = Pick<WidgetConfig, "widgetId" | "kind">;

function toPeriodTotal(topic: Topic, bucket: Bucket): PeriodTotal {
  const { start, end, recordCount } = bucket;
  return { start, end, recordCount, total: getBucketTotalOrCount(topic, bucket) };
}

export async function loadWidgetContent(
  executor: SqlExecutor,
  { widgetId, kind }: WidgetIdentity,
  weekStart: WeekStart,
  now: number,
): Promise<WidgetContent> {
  const topics = await loadWidgetTopics(executor, widgetId);
  if (!topics) return { kind: "message", reason: "notConfigured" };
  const [topic] = topics;
  if (!topic) return { kind: "message", reason: "topicDeleted" };

  switch (kind) {
    case "myLogs":
      return { kind, topics };
    case "lastLog": {
      const [lastRecord = null] = await listLastRecords(executor, [topic.id], now);
      return { kind, topic, lastRecord };
    }
    case "weekly": {
      const period = { unit: "week", time: now, weekStart } as const;
      const { total, buckets } = await loadPeriodSeries(executor, topic, period, now);
      const days = buckets.map((bucket) => toPeriodTotal(topic, bucket));
      return { kind, topic, week: toPeriodTotal(topic, total), days };
    }
  }
}
