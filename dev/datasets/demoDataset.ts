import {
  DAY_MS,
  getDayStart,
  HOUR_MS,
  type LogRecord,
  MINUTE_MS,
  type Topic,
} from "@meantime/domain";
import { getStoredColor } from "@meantime/mobile/src/theme/topicColors";

import { buildRecord, buildTopic, type Dataset } from "../builders";
import { createRandom, pickRandomItem } from "./random";

const DAY_COUNT = 366;
const WITH_OPTIONAL_NOTE = { recordType: "numberNote", noteOptional: true } as const;

type DemoTopic = {
  topic: Partial<Topic> & Pick<Topic, "id">;
  /** The usual hours of the day, and the chance that each is logged. */
  hours: number[];
  probability: number;
  /** `progress` runs from 0 a year ago to 1 today. */
  createValue(random: () => number, progress: number): number | null;
  notes?: [string, ...string[]];
};

const DEMO_TOPICS: DemoTopic[] = [
  {
    topic: {
      id: "water",
      ...WITH_OPTIONAL_NOTE,
      defaultValue: 250,
      categoryId: "health",
      reminderEnabled: true,
      reminderMinutes: 180,
    },
    hours: [7.5, 10, 12, 14, 16, 19, 21],
    probability: 0.85,
    createValue: (random) => pickRandomItem(random, [150, 250, 250, 250, 330, 500]),
    notes: ["After the lunchtime run", "Slight headache", "With lemon"],
  },
  {
    topic: {
      id: "medication",
      name: "Medication",
      icon: "pill",
      color: getStoredColor("rose"),
      unit: "doses",
      templateKey: "medication",
      ...WITH_OPTIONAL_NOTE,
      defaultValue: 1,
      categoryId: "health",
      reminderEnabled: true,
      reminderText: "Time for your next dose",
    },
    hours: [8, 20],
    probability: 0.98,
    createValue: () => 1,
    notes: ["With food", "Headache gone after an hour"],
  },
  {
    topic: {
      id: "weight",
      name: "Weight",
      icon: "scale",
      color: getStoredColor("violet"),
      unit: "kg",
      ...WITH_OPTIONAL_NOTE,
      cumulative: true,
      categoryId: "health",
    },
    hours: [6.8],
    probability: 0.82,
    createValue: (random, progress) =>
      Math.round((77.8 - 5.6 * progress + 0.5 * Math.sin(progress * 14) + 0.6 * random()) * 10) /
      10,
  },
  {
    topic: {
      id: "coffee",
      name: "Coffee",
      icon: "coffee",
      color: getStoredColor("orange"),
      unit: "cups",
      templateKey: "coffee",
      defaultValue: 1,
      categoryId: "daily",
    },
    hours: [7.3, 11.5, 15.5],
    probability: 0.72,
    createValue: () => 1,
  },
  {
    topic: {
      id: "mileage",
      name: "Mileage",
      icon: "car",
      color: getStoredColor("teal"),
      unit: "km",
      ...WITH_OPTIONAL_NOTE,
      cumulative: true,
      categoryId: "daily",
    },
    hours: [17],
    probability: 0.12,
    createValue: (random, progress) => Math.round(33_400 + 14_800 * progress + 30 * random()),
    notes: ["Full tank", "Checked the tyres"],
  },
  {
    topic: {
      id: "feeding",
      name: "Baby feeding",
      icon: "baby",
      color: getStoredColor("pink"),
      ...WITH_OPTIONAL_NOTE,
    },
    hours: [3, 7, 10, 13, 16, 19, 22],
    probability: 0.97,
    createValue: (random, progress) => Math.round(8 + 8 * progress + 4 * random()) * 10,
    notes: ["Fell asleep halfway"],
  },
  {
    topic: {
      id: "plants",
      name: "Water the plants",
      icon: "sprout",
      color: getStoredColor("green"),
      unit: "",
      recordType: "note",
      reminderEnabled: true,
      reminderMinutes: 5 * 24 * 60,
    },
    hours: [9],
    probability: 0.3,
    createValue: () => null,
    notes: ["Fern looked dry", "All of them, and the balcony", "Added plant food"],
  },
];

function createRecords(
  { topic, hours, probability, createValue, notes }: DemoTopic,
  now: number,
  random: () => number,
): LogRecord[] {
  const records: LogRecord[] = [];
  for (let daysAgo = DAY_COUNT; daysAgo >= 0; daysAgo--) {
    // A few days are missed, though none recently.
    if (daysAgo > 11 && random() < 0.04) continue;
    for (const hour of hours) {
      const time =
        getDayStart(now, -daysAgo) + hour * HOUR_MS + Math.floor(random() * 60) * MINUTE_MS;
      if (random() > probability || time > now) continue;
      const value = createValue(random, 1 - (now - time) / (DAY_COUNT * DAY_MS));
      const note =
        notes && (value === null || random() < 0.1) ? pickRandomItem(random, notes) : null;
      records.push(buildRecord(time, { topicId: topic.id, value, note }));
    }
  }
  return records;
}

/** A year of believable logs that ends at `now`. */
export function createDemoDataset(now: number): Dataset {
  const random = createRandom(2027);
  return {
    categories: [
      { id: "health", name: "Health", sortOrder: 0 },
      { id: "daily", name: "Daily life", sortOrder: 1 },
    ],
    topics: DEMO_TOPICS.map(({ topic }, sortOrder) => buildTopic({ ...topic, sortOrder })),
    records: DEMO_TOPICS.flatMap((demoTopic) => createRecords(demoTopic, now, random)),
  };
}
