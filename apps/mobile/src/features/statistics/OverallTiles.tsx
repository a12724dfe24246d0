import { hasValueField, type Topic } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatTile } from "../../components/StatTile";
import { useFormatter } from "../../state/settingsStore";
import type { OverallStatistics } from "../../usecases/statistics/overallStatistics";

type OverallTilesProps = { topic: Topic; statistics: OverallStatistics };

export function OverallTiles({ topic, statistics }: OverallTilesProps): ReactElement {
  const { t } = useTranslation(["statistics", "common"]);
  const formatter = useFormatter();
  const { loggedDayCount, dayCount, intervals } = statistics;

  const extremeTiles = (["highest", "lowest"] as const).map((extreme) => {
    const record = hasValueField(topic) && statistics[extreme];
    return (
      record && (
        <StatTile
          key={extreme}
          label={t(`overall.${extreme}`)}
          value={formatter.formatValue(topic, record.value)}
          detail={formatter.formatDate(record.loggedAt, "monthDayYear")}
        />
      )
    );
  });

  function renderIntervalTile(label: string, durationMs: number | undefined): ReactElement {
    return durationMs === undefined ? (
      <StatTile label={label} value={t("chart.noData")} detail={t("intervals.needTwoLogs")} />
    ) : (
      <StatTile
        label={label}
        value={formatter.formatDuration(durationMs)}
        spokenValue={formatter.formatSpokenDuration(durationMs)}
      />
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {topic.cumulative && extremeTiles}
      <StatTile
        label={t("overall.currentStreak")}
        value={t("common:dayCount", { count: statistics.currentStreak })}
      />
      <StatTile
        label={t("overall.longestStreak")}
        value={t("common:dayCount", { count: statistics.longestStreak })}
      />
      <StatTile
        label={t("overall.loggingRate")}
        value={formatter.formatPercent(statistics.loggingRate)}
        detail={t("overall.loggedDays", { loggedDayCount, count: dayCount })}
      />
      <StatTile
        label={t("overall.totalLogs")}
        value={formatter.formatNumber(statistics.recordCount)}
      />
      {renderIntervalTile(t("overall.averageInterval"), intervals?.averageMs)}
      {renderIntervalTile(t("overall.longestInterval"), intervals?.longestMs)}
      {!topic.cumulative && extremeTiles}
    </View>
  );
}
