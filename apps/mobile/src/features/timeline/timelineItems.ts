import { getDayStart, type TimelineRecord } from "@meantime/domain";

import type { TimelineDay, TimelinePage } from "../../usecases/timelinePages";

export type TimelineItem =
  | { type: "day"; key: string; day: TimelineDay }
  | { type: "record"; key: string; record: TimelineRecord; isFirst: boolean; isLast: boolean };

/** Flattens `pages` into list rows: each day's header, then its records. */
export function buildTimelineItems(pages: TimelinePage[]): TimelineItem[] {
  const daysByStart = new Map(pages.flatMap((page) => page.days).map((day) => [day.start, day]));
  const records = pages.flatMap((page) => page.records);
  const dayStarts = records.map((record) => getDayStart(record.loggedAt));

  return records.flatMap((record, index): TimelineItem[] => {
    const dayStart = dayStarts[index] ?? 0;
    const isFirst = dayStarts[index - 1] !== dayStart;
    const isLast = dayStarts[index + 1] !== dayStart;
    const item = { type: "record", key: record.id, record, isFirst, isLast } as const;
    const day = isFirst ? daysByStart.get(dayStart) : undefined;
    return day ? [{ type: "day", key: `day:${dayStart}`, day }, item] : [item];
  });
}
