import type { Topic } from "@meantime/domain";
import { FlashList } from "@shopify/flash-list";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, useMemo } from "react";

import type { TimelinePage } from "../../usecases/timelinePages";
import { DayHeader } from "./DayHeader";
import { RecordRow } from "./RecordRow";
import { buildTimelineItems, type TimelineItem } from "./timelineItems";

type TimelineListProps = {
  /** The result of `useTimelinePages` for `topics`. */
  query: UseInfiniteQueryResult<InfiniteData<TimelinePage>>;
  topics: Topic[];
  highlightedRecordId?: string;
  header?: ReactElement;
  footer?: ReactElement;
  bottomPadding?: number;
};

/** Records by day, for one topic or several. Loads further pages in both directions. */
export function TimelineList({
  query,
  topics,
  highlightedRecordId,
  header,
  footer,
  bottomPadding = 24,
}: TimelineListProps): ReactElement {
  const pages = query.data?.pages;
  const items = useMemo(() => buildTimelineItems(pages ?? []), [pages]);
  const onlyTopic = topics.length === 1 ? (topics[0] ?? null) : null;

  function renderItem({ item }: { item: TimelineItem }): ReactElement | null {
    if (item.type === "day") return <DayHeader day={item.day} topic={onlyTopic} />;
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
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomPadding }}
      // A new record must appear at the top, except while newer pages are being prepended.
      maintainVisibleContentPosition={{ disabled: highlightedRecordId === undefined }}
      onEndReachedThreshold={2}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      onStartReached={() =>
        query.hasPreviousPage && query.fetchPreviousPage({ cancelRefetch: false })
      }
    />
  );
}
