import { PERIOD_UNITS, type Topic } from "@meantime/domain";
import ChartColumn from "lucide-react-native/icons/chart-column";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { QueryView } from "../../components/QueryView";
import { SegmentedControl } from "../../components/SegmentedControl";
import { ComparisonCard } from "./ComparisonCard";
import { MetricChips } from "./MetricChips";
import { NotEnoughLogs } from "./NotEnoughLogs";
import { OverallPanel } from "./OverallPanel";
import { PeriodCard } from "./PeriodCard";
import { useStatsTab } from "./useStatsTab";

type StatsTabProps = { topic: Topic; lastLoggedAt: number | null };

export function StatsTab({ topic, lastLoggedAt }: StatsTabProps): ReactElement {
  const { t } = useTranslation(["statistics", "common"]);
  const tab = useStatsTab(topic, lastLoggedAt);
  const { metric } = tab;

  return (
    <QueryView query={tab.periodQuery}>
      {(period) =>
        period.firstLoggedAt === null ? (
          <NotEnoughLogs
            topic={topic}
            icon={ChartColumn}
            title={t("common:noLogsYet")}
            message={t("emptyMessage")}
          />
        ) : (
          <ScrollView contentContainerClassName="px-4 pb-6">
            <SegmentedControl
              label={t("period.label")}
              options={PERIOD_UNITS.map((unit) => ({ value: unit, label: t(`period.${unit}`) }))}
              value={tab.selection.unit}
              onChange={tab.selectUnit}
            />
            <MetricChips metrics={tab.metrics} value={metric} onChange={tab.selectMetric} />
            <View className="gap-2.5">
              <PeriodCard topic={topic} metric={metric} period={period} onMove={tab.movePeriod} />
              <QueryView query={tab.comparisonQuery}>
                {(comparison) => (
                  <ComparisonCard
                    topic={topic}
                    metric={metric}
                    comparison={comparison}
                    selectedTime={tab.selection.time}
                    onSelectTime={tab.selectTime}
                  />
                )}
              </QueryView>
            </View>
            <OverallPanel topic={topic} canLoad={tab.canLoadHistory} />
          </ScrollView>
        )
      }
    </QueryView>
  );
}
