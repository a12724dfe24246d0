import {
  getDayStart,
  getPeriodRange,
  PERIOD_UNITS,
  type PeriodUnit,
  type Topic,
} from "@meantime/domain";
import ChartColumn from "lucide-react-native/icons/chart-column";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { QueryView } from "../../components/QueryView";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useClockStore } from "../../state/clockStore";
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
  const today = useClockStore(({ now }) => getDayStart(now));
  const hasEarlierPeriod = (firstLoggedAt: number, unit: PeriodUnit): boolean =>
    firstLoggedAt < getPeriodRange(unit, today, tab.selection.weekStart).start;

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
            <View className="py-1.5">
              {tab.metrics.length > 1 && (
                <MetricChips metrics={tab.metrics} value={metric} onChange={tab.selectMetric} />
              )}
            </View>
            <View className="gap-2.5">
              <PeriodCard topic={topic} metric={metric} period={period} onMove={tab.movePeriod} />
              {hasEarlierPeriod(period.firstLoggedAt, period.unit) && (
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
              )}
            </View>
            <OverallPanel topic={topic} canLoad={tab.canLoadHistory} />
          </ScrollView>
        )
      }
    </QueryView>
  );
}
