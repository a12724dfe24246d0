import {
  type Category,
  getBucketTotal,
  getDayRange,
  getReminderDueAt,
  type LogRecord,
  type Topic,
} from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { aggregateBuckets } from "../repositories/bucketRepository";
import { listCategories } from "../repositories/categoryRepository";
import { getLatestLoggedTimes, listLastRecords } from "../repositories/recordRepository";
import { findTopic, listTopics } from "../repositories/topicRepository";

export type TopicSummary = {
  topic: Topic;
  /** The newest record that is not scheduled. */
  lastRecord: LogRecord | null;
  /** Today's sum; for a cumulative topic, the difference on the day of `lastRecord`. */
  dayTotal: number | null;
  reminderDueAt: number | null;
};

/** `category` is null for uncategorised topics. */
export type TopicSection = { category: Category | null; summaries: TopicSummary[] };

async function loadTopicSummaries(
  executor: SqlExecutor,
  topics: Topic[],
  now: number,
): Promise<TopicSummary[]> {
  const topicIds = topics.map((topic) => topic.id);
  const lastRecords = await listLastRecords(executor, topicIds, now);
  const lastRecordsByTopicId = new Map(lastRecords.map((record) => [record.topicId, record]));
  const latestLoggedTimes = await getLatestLoggedTimes(executor, topicIds);

  const today = getDayRange(now);
  const requests = topics.map(({ id, cumulative }) => {
    const lastRecord = lastRecordsByTopicId.get(id);
    return {
      topicId: id,
      ...(cumulative && lastRecord ? getDayRange(lastRecord.loggedAt) : today),
    };
  });
  const buckets = await aggregateBuckets(executor, requests, now);

  return topics.map((topic, index) => {
    const bucket = buckets[index];
    return {
      topic,
      lastRecord: lastRecordsByTopicId.get(topic.id) ?? null,
      dayTotal: bucket ? getBucketTotal(topic, bucket) : null,
      reminderDueAt: getReminderDueAt(topic, latestLoggedTimes.get(topic.id) ?? null),
    };
  });
}

/** Null when the topic does not exist. */
export async function loadTopicSummary(
  executor: SqlExecutor,
  topicId: string,
  now: number,
): Promise<TopicSummary | null> {
  const topic = await findTopic(executor, topicId);
  const [summary] = await loadTopicSummaries(executor, topic ? [topic] : [], now);
  return summary ?? null;
}

/** Every topic by category, uncategorised last. Categories without topics are omitted. */
export async function loadTopicSections(
  executor: SqlExecutor,
  now: number,
): Promise<TopicSection[]> {
  const categories = await listCategories(executor);
  const summaries = await loadTopicSummaries(executor, await listTopics(executor), now);
  return [...categories, null]
    .map((category) => ({
      category,
      summaries: summaries.filter(({ topic }) => topic.categoryId === (category?.id ?? null)),
    }))
    .filter((section) => section.summaries.length > 0);
}
