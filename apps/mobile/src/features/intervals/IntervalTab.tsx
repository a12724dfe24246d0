import type { Topic } from "@meantime/domain";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { loadRecentIntervals } from "../../usecases/statistics/recentIntervals";
import { NotEnoughLogs } from "../statistics/NotEnoughLogs";
import { useTimelinePages } from "../timeline/useTimelinePages";
import { IntervalList } from "./IntervalList";

export function IntervalTab({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation("statistics");
  const recentQuery = useDatabaseQuery(["recentIntervals", topic.id], (executor) =>
    loadRecentIntervals(executor, topic.id),
  );
  const pagesQuery = useTimelinePages({ topicIds: [topic.id] });

  return (
    <QueryView query={recentQuery}>
      {(recentIntervals) =>
        recentIntervals.length === 0 ? (
          <NotEnoughLogs
            topic={topic}
            icon={Timer}
            title={t("intervals.needTwoLogs")}
            message={t("intervals.emptyMessage")}
          />
        ) : (
          <QueryView query={pagesQuery}>
            {() => (
              <IntervalList topic={topic} query={pagesQuery} recentIntervals={recentIntervals} />
            )}
          </QueryView>
        )
      }
    </QueryView>
  );
}
