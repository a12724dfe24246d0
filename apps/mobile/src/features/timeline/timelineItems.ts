import { getDayStart, type TimelineRecord } from "@meantime/domain";

import type { TimelineDay, TimelinePage } from "../../usecases/timelinePages";

export type TimelineItem =
  | { type: "start"; key: string }
  | { type: "day"; key: string; day: TimelineDay }
  | { type: "record"; key: string; record: TimelineRecord; isFirst: boolean; isLast: boolean };

/**
 * Flattens `pages` into list rows: each day's header, then its records.
 *
 * The list keeps its first visible row in place when rows change. At the newest record that row is
 * the start item, so a new record appears below it. While newer pages remain it is a record, never
 * a day header, which would move when more of its day is prepended.
 */
export function buildTimelineItems(pages: TimelinePage[]): TimelineItem[] {
  const hasNewerPage = Boolean(pages[0]?.newerCursor);
  const daysByStart = new Map(pages.flatMap((page) => page.days).map((day) => [day.start, day]));
  const records = pages.flatMap((page) => page.records);
  const dayStarts = records.map((record) => getDayStart(record.loggedAt));

  const items = records.flatMap((record, index): TimelineItem[] => {
    const dayStart = dayStarts[index] ?? 0;
    const isFirst = index === 0 ? !hasNewerPage : dayStarts[index - 1] !== dayStart;
    const isLast = dayStarts[index + 1] !== dayStart;
    const item = { type: "record", key: record.id, record, isFirst, isLast } as const;
    const day = isFirst ? daysByStart.get(dayStart) : undefined;
    return day ? [{ type: "day", key: `day:${dayStart}`, day }, item] : [item];
  });
  return hasNewerPage ? items : [{ type: "start", key: "timeline:start" }, ...items];
}

export function hasTimelineRecords({ pages }: { pages: TimelinePage[] }): boolean {
  return pages.some((page) => page.records.length > 0 || page.newerCursor !== null);
}
