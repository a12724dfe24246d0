import { type Interval, listIntervals, type Topic } from "@meantime/domain";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader } from "../../components/SectionHeader";
import { useTopicPalette } from "../../theme/useTheme";
import type { TimelineQuery } from "../timeline/useTimelinePages";
import { IntervalRow } from "./IntervalRow";
import { IntervalTiles } from "./IntervalTiles";
import { UsualIntervalCard } from "./UsualIntervalCard";

/** The header is a row, so that the list keeps it in place when a new interval appears below it. */
type ListItem = "header" | Interval;

type IntervalListProps = { topic: Topic; query: TimelineQuery; recentIntervals: Interval[] };

export function IntervalList({
  topic,
  query: { data, hasNewerPage, pagingProps },
  recentIntervals,
}: IntervalListProps): ReactElement {
  const { t } = useTranslation("statistics");
  const { solid } = useTopicPalette(topic.color);
  const intervals = listIntervals(data?.pages.flatMap((page) => page.records) ?? []);
  const items: ListItem[] = hasNewerPage ? intervals : ["header", ...intervals];
  // Bars are measured against recent intervals only, so they keep their length as pages load.
  const fullBarMs = Math.max(1, ...recentIntervals.map((interval) => interval.durationMs));

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    return item === "header" ? (
      <>
        <UsualIntervalCard topic={topic} recentIntervals={recentIntervals} />
        <IntervalTiles topicId={topic.id} />
        <SectionHeader title={t("intervals.all")} />
      </>
    ) : (
      <IntervalRow
        interval={item}
        fullBarMs={fullBarMs}
        color={solid}
        isFirst={items[index - 1] === "header"}
        isLast={index === items.length - 1}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (item === "header" ? "intervals:header" : item.recordId)}
      getItemType={(item) => (item === "header" ? "header" : "interval")}
      renderItem={renderItem}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      {...pagingProps}
    />
  );
}
