import type { Topic } from "@meantime/domain";
import List from "lucide-react-native/icons/list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { useScrollPadding } from "../../components/Screen";
import { TimelineList } from "../timeline/TimelineList";
import { hasTimelineRecords } from "../timeline/timelineItems";
import { useTimelinePages } from "../timeline/useTimelinePages";
import { DailyTotalsCard, type DailyTotalsView } from "./DailyTotalsCard";

/** The daily totals of `topics`, above their combined records. */
export function CategoryTimeline({ topics }: { topics: Topic[] }): ReactElement {
  const { t } = useTranslation(["common", "records"]);
  const query = useTimelinePages({ topicIds: topics.map(({ id }) => id) });
  const { paddingBottom } = useScrollPadding();
  const [view, setView] = useState<DailyTotalsView>({ weekOffset: 0, isExpanded: false });
  const emptyNotice = (
    <View className="pt-8">
      <EmptyState icon={List} title={t("noLogsYet")} message={t("records:timeline.emptyMessage")} />
    </View>
  );
  return (
    <QueryView query={query}>
      {(data) => (
        <TimelineList
          query={query}
          topics={topics}
          header={<DailyTotalsCard topics={topics} view={view} onChangeView={setView} />}
          footer={hasTimelineRecords(data) ? undefined : emptyNotice}
          bottomPadding={paddingBottom}
        />
      )}
    </QueryView>
  );
}
