import { type Interval, listIntervals, RECENT_INTERVAL_COUNT, type Topic } from "@meantime/domain";
import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import Timer from "lucide-react-native/icons/timer";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import { SectionHeader } from "../../components/SectionHeader";
import { useTopicPalette } from "../../theme/useTheme";
import { NotEnoughLogs } from "../statistics/NotEnoughLogs";
import { useTimelinePages } from "../timeline/useTimelinePages";
import { IntervalRow } from "./IntervalRow";
import { IntervalTiles } from "./IntervalTiles";
import { UsualIntervalCard } from "./UsualIntervalCard";

export function IntervalTab({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation("statistics");
  const { solid } = useTopicPalette(topic.color);
  const query = useTimelinePages({ topicIds: [topic.id] });
  const listRef = useRef<FlashListRef<Interval>>(null);
  useScrollToTop(listRef);
  const intervals = listIntervals(query.data?.pages.flatMap((page) => page.records) ?? []);
  const recentIntervals = intervals.slice(0, RECENT_INTERVAL_COUNT);
  // Bars are measured against recent intervals only, so they keep their length as pages load.
  const fullBarMs = Math.max(1, ...recentIntervals.map((interval) => interval.durationMs));

  return (
    <QueryView query={query}>
      {() =>
        intervals.length === 0 ? (
          <NotEnoughLogs
            topic={topic}
            icon={Timer}
            title={t("intervals.needTwoLogs")}
            message={t("intervals.emptyMessage")}
          />
        ) : (
          <FlashList
            ref={listRef}
            data={intervals}
            keyExtractor={(interval) => interval.recordId}
            renderItem={({ item, index }) => (
              <IntervalRow
                interval={item}
                fullBarMs={fullBarMs}
                color={solid}
                isFirst={index === 0}
                isLast={index === intervals.length - 1}
              />
            )}
            ListHeaderComponent={
              <>
                <UsualIntervalCard topic={topic} recentIntervals={recentIntervals} />
                <IntervalTiles topicId={topic.id} />
                <SectionHeader title={t("intervals.all")} />
              </>
            }
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
            maintainVisibleContentPosition={{ disabled: true }}
            {...query.pagingProps}
          />
        )
      }
    </QueryView>
  );
}
