import { DAY_MS, type LogRecord, type Topic } from "@meantime/domain";

import { buildRecord, buildTopic, type Dataset } from "../builders";
import { createRandom, pickRandomItem } from "./random";

const YEAR_MS = 365.25 * DAY_MS;
const OTHER_TOPIC_COUNT = 49;
const OTHER_TOPIC_RECORD_COUNT = 100;
/** Ids are as long as those that the app creates, which affects the size of indexes and files. */
const UUID_LENGTH = 36;
const NOTES = [
  "Slight headache",
  "After the lunchtime run",
  "Fell asleep halfway through",
] as const;

/** The greatest deviation of an evenly spaced record, as a fraction of the mean interval. */
const EVEN_SPACING_JITTER = 0.6;

export type LargeDatasetOptions = {
  recordCount?: number;
  yearCount?: number;
  seed?: number;
  spacing?: "irregular" | "even";
};

function buildNumberedTopic(index: number): Topic {
  return buildTopic({
    id: `topic-${index}`.padEnd(UUID_LENGTH, "x"),
    name: `Topic ${index}`,
    sortOrder: index,
    defaultValue: 250,
  });
}

export const LARGE_TOPIC = buildNumberedTopic(0);

/** 50 topics. LARGE_TOPIC holds `recordCount` records over the last `yearCount` years. */
export function createLargeDataset(
  now: number,
  {
    recordCount = 100_000,
    yearCount = 10,
    seed = 1,
    spacing = "irregular",
  }: LargeDatasetOptions = {},
): Dataset {
  const random = createRandom(seed);

  function generateAgeMs(index: number, length: number): number {
    const fraction =
      spacing === "even" ? (index + random() * EVEN_SPACING_JITTER) / length : random();
    return Math.floor(fraction * yearCount * YEAR_MS);
  }

  function createRecords(topic: Topic, length: number): LogRecord[] {
    return Array.from({ length }, (_, index) =>
      buildRecord(now - generateAgeMs(index, length), {
        id: crypto.randomUUID(),
        topicId: topic.id,
        value: Math.round(random() * 5000) / 10,
        note: random() < 0.2 ? pickRandomItem(random, NOTES) : null,
      }),
    ).sort((left, right) => left.loggedAt - right.loggedAt);
  }

  const otherTopics = Array.from({ length: OTHER_TOPIC_COUNT }, (_, index) =>
    buildNumberedTopic(index + 1),
  );
  return {
    topics: [LARGE_TOPIC, ...otherTopics],
    records: createRecords(LARGE_TOPIC, recordCount).concat(
      otherTopics.flatMap((topic) => createRecords(topic, OTHER_TOPIC_RECORD_COUNT)),
    ),
  };
}
