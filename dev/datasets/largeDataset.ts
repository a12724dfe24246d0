import { DAY_MS, type LogRecord } from "@meantime/domain";

import { buildRecord, buildTopic, type Dataset } from "../builders";
import { createRandom, pickRandomItem } from "./random";

const TEN_YEARS_MS = 3653 * DAY_MS;
const NOTES = [
  "Slight headache",
  "After the lunchtime run",
  "Fell asleep halfway through",
] as const;

/** 50 topics; "topic-0" holds 100,000 irregular records over ten years. */
export function createLargeDataset(now: number): Dataset {
  const random = createRandom(1);
  const topics = Array.from({ length: 50 }, (_, index) =>
    buildTopic({
      id: `topic-${index}`,
      name: `Topic ${index}`,
      sortOrder: index,
      defaultValue: 250,
    }),
  );
  const records = topics.flatMap((topic, index) =>
    Array.from(
      { length: index === 0 ? 100_000 : 100 },
      (): LogRecord =>
        buildRecord(now - Math.floor(random() * TEN_YEARS_MS), {
          topicId: topic.id,
          value: Math.round(random() * 5000) / 10,
          note: random() < 0.2 ? pickRandomItem(random, NOTES) : null,
        }),
    ),
  );
  return { topics, records };
}
