import {
  type Bucket,
  listTopicMetrics,
  type Metric,
  type PeriodUnit,
  type Topic,
} from "@meantime/domain";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { getFirstLoggedTime } from "../../repositories/statisticsRepository";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import {
  loadComparisonBuckets,
  loadPeriodSeries,
  type Series,
} from "../../usecases/statistics/series";
import { type PeriodControls, usePeriodSelection } from "./usePeriodSelection";

// Each result carries its unit, because it stays on screen while the next selection loads.
export type PeriodData = Series & { unit: PeriodUnit; firstLoggedAt: number | null };
export type ComparisonData = { unit: PeriodUnit; buckets: Bucket[] };

type StatsTabState = PeriodControls & {
  metrics: readonly Metric[];
  metric: Metric;
  selectMetric(metric: Metric): void;
  periodQuery: UseQueryResult<PeriodData>;
  comparisonQuery: UseQueryResult<ComparisonData>;
  /** False while the tab is hidden or a chart is loading, which a long query would delay. */
  canLoadHistory: boolean;
};

export function useStatsTab(topic: Topic, lastLoggedAt: number | null): StatsTabState {
  const isFocused = useIsFocused();
  // A level is logged rarely, and a week without a record has neither a level nor a change.
  const controls = usePeriodSelection(topic.cumulative ? lastLoggedAt : null);
  const { selection, comparisonSelection } = controls;
  const metrics = listTopicMetrics(topic);
  const [chosenMetric, selectMetric] = useState<Metric | null>(null);

  const periodQuery = useDatabaseQuery<PeriodData>(
    ["periodSeries", topic.id, topic.cumulative, selection],
    async (executor, now) => ({
      ...(await loadPeriodSeries(executor, topic, selection, now)),
      unit: selection.unit,
      firstLoggedAt: await getFirstLoggedTime(executor, topic.id),
    }),
    { enabled: isFocused, placeholderData: keepPreviousData },
  );
  const comparisonQuery = useDatabaseQuery<ComparisonData>(
    ["comparisonBuckets", topic.id, comparisonSelection],
    async (executor, now) => ({
      unit: comparisonSelection.unit,
      buckets: await loadComparisonBuckets(executor, topic.id, comparisonSelection, now),
    }),
    { enabled: isFocused, placeholderData: keepPreviousData },
  );

  return {
    ...controls,
    metrics,
    // Editing the topic can withdraw the chosen metric.
    metric: metrics.find((metric) => metric === chosenMetric) ?? metrics[0],
    selectMetric,
    periodQuery,
    comparisonQuery,
    canLoadHistory: isFocused && !periodQuery.isFetching && !comparisonQuery.isFetching,
  };
}
