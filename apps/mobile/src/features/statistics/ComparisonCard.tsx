import { containsTime, getMetricValue, type Metric, type Topic } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import { formatPeriodLabel, formatRangeName } from "./bucketText";
import { ChartCard } from "./ChartCard";
import { MetricChart } from "./MetricChart";
import type { ComparisonData } from "./useStatsTab";

type ComparisonCardProps = {
  topic: Topic;
  metric: Metric;
  comparison: ComparisonData;
  selectedTime: number;
  onSelectTime(time: number): void;
};

/** The selected period among its neighbours. Tapping one selects it. */
export function ComparisonCard({
  topic,
  metric,
  comparison: { unit, buckets },
  selectedTime,
  onSelectTime,
}: ComparisonCardProps): ReactElement {
  const { t } = useTranslation("statistics");
  const formatter = useFormatter();
  const now = useNow();
  const title = t(`comparison.${unit}`);
  return (
    <ChartCard title={title}>
      <MetricChart
        topic={topic}
        metric={metric}
        title={joinFacts([t(`metrics.${metric}`), title])}
        points={buckets.map((bucket) => ({
          value: getMetricValue(metric, bucket, now),
          label: formatPeriodLabel(formatter, unit, bucket.start),
          name: formatRangeName(formatter, unit, bucket, now),
        }))}
        highlightedIndex={buckets.findIndex((bucket) => containsTime(bucket, selectedTime))}
        labelAnchor="last"
        isCompact
        onSelect={(index) => onSelectTime(buckets[index]?.start ?? selectedTime)}
      />
    </ChartCard>
  );
}
