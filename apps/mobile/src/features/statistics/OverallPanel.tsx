import type { Topic } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryView } from "../../components/QueryView";
import { SectionHeader } from "../../components/SectionHeader";
import { useSettings } from "../../state/settingsStore";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { loadLoggingPatterns } from "../../usecases/statistics/loggingPatterns";
import { loadOverallStatistics } from "../../usecases/statistics/overallStatistics";
import { HeatMapCard } from "./HeatMapCard";
import { OverallTiles } from "./OverallTiles";
import { TimeOfDayCard } from "./TimeOfDayCard";

/** While `canLoad` is false the panel keeps its figures, and reloads afterwards if they are stale. */
export function OverallPanel({ topic, canLoad }: { topic: Topic; canLoad: boolean }): ReactElement {
  const { t } = useTranslation("statistics");
  const { weekStart } = useSettings();
  const query = useDatabaseQuery(
    ["overallPanel", topic.id, weekStart],
    async (executor, now) => ({
      statistics: await loadOverallStatistics(executor, topic.id, now),
      patterns: await loadLoggingPatterns(executor, topic.id, weekStart, now),
    }),
    { enabled: canLoad },
  );
  return (
    <>
      <SectionHeader title={t("overall.title")} />
      <QueryView query={query}>
        {({ statistics, patterns }) => (
          <View className="gap-2.5">
            <OverallTiles topic={topic} statistics={statistics} />
            <TimeOfDayCard topic={topic} hourCounts={patterns.hourCounts} />
            <HeatMapCard topic={topic} days={patterns.days} />
          </View>
        )}
      </QueryView>
    </>
  );
}
