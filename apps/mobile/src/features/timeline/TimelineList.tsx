import type { Topic } from "@meantime/domain";
import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";

import { DayTotalsHeading } from "./DayHeading";
import { RecordRow } from "./RecordRow";
import { buildTimelineItems, type TimelineItem } from "./timelineItems";
import type { TimelineQuery } from "./useTimelinePages";

type TimelineListProps = {
  /** The result of `useTimelinePages` for `topics`. */
  query: TimelineQuery;
  topics: Topic[];
  highlightedRecordId?: string;
  /** Whether the list opens scrolled to the highlighted record. */
  opensAtHighlight?: boolean;
  /** Shown above the newest record. It can unmount while off screen, so keep its state outside. */
  header?: ReactElement;
  footer?: ReactElement;
  bottomPadding?: number;
};

/** The index of the row above `recordId`, which gives it context; undefined for the list's top. */
function findInitialIndex(items: TimelineItem[], recordId: string | undefined): number | undefined {
  const index = items.findIndex((item) => item.key === recordId) - 1;
  return index > 1 ? index : undefined;
}

/** Records by day, for one topic or several. Loads further pages in both directions. */
export function TimelineList({
  query,
  topics,
  highlightedRecordId,
  opensAtHighlight,
  header,
  footer,
  bottomPadding = 24,
}: TimelineListProps): ReactElement {
  const items = buildTimelineItems(query.data?.pages ?? []);
  const [initialIndex] = useState(() =>
    opensAtHighlight ? findInitialIndex(items, highlightedRecordId) : undefined,
  );
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  useScrollToTop(listRef);
  const onlyTopic = topics.length === 1 ? (topics[0] ?? null) : null;

  function renderItem({ item }: { item: TimelineItem }): ReactElement | null {
    if (item.type === "start") return header ?? <View className="h-1" />;
    if (item.type === "day") return <DayTotalsHeading day={item.day} topic={onlyTopic} />;
    const topic = topics.find(({ id }) => id === item.record.topicId);
    if (!topic) return null;
    return (
      <RecordRow
        record={item.record}
        topic={topic}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isHighlighted={item.record.id === highlightedRecordId}
        showsTopicName={!onlyTopic}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      initialScrollIndex={initialIndex}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomPadding }}
      {...query.pagingProps}
    />
  );
}
