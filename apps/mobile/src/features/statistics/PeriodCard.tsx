import {
  BUCKET_UNITS,
  containsTime,
  getBucketMetric,
  getMetricValue,
  isLevelMetric,
  type Metric,
  type Topic,
} from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { PagingButtons } from "../../components/PagingButtons";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import { formatBucketLabel, formatRangeName } from "./bucketText";
import { MetricChart } from "./MetricChart";
import { PeriodHeadline } from "./PeriodHeadline";
import type { PeriodData } from "./useStatsTab";

type PeriodCardProps = {
  topic: Topic;
  metric: Metric;
  period: PeriodData;
  onMove(offset: number): void;
};

/** The selected period: its name and paging buttons, its headline figure and the main chart. */
export function PeriodCard({ topic, metric, period, onMove }: PeriodCardProps): ReactElement {
  const { t } = useTranslation("statistics");
  const formatter = useFormatter();
  const now = useNow();
  const { unit, total, buckets, firstLoggedAt, changeSinceFirst } = period;
  const isCurrent = containsTime(total, now);
  const title = joinFacts([
    isCurrent && unit === "week" && t("period.thisWeek"),
    formatRangeName(formatter, unit, total, now),
  ]);

  const bucketMetric = getBucketMetric(metric, BUCKET_UNITS[unit]);
  const points = buckets.map((bucket) => ({
    value: getMetricValue(bucketMetric, bucket, now),
    label: formatBucketLabel(formatter, unit, bucket.start),
    name: formatRangeName(formatter, BUCKET_UNITS[unit], bucket, now),
  }));
  const highlightedIndex = isLevelMetric(topic, metric)
    ? points.map((point) => point.value !== null).lastIndexOf(true)
    : buckets.findIndex((bucket) => containsTime(bucket, now) && bucket.recordCount > 0);

  return (
    <Card className="px-4 pt-1 pb-3">
      <View className="-me-3 -mb-1.5 flex-row items-center">
        <AppText
          role="heading"
          aria-live="polite"
          variant="label"
          weight="medium"
          tone="secondary"
          className="flex-1 py-2"
        >
          {title}
        </AppText>
        <PagingButtons
          previousLabel={t("period.previous")}
          nextLabel={t("period.next")}
          isFirstPage={total.start <= (firstLoggedAt ?? now)}
          isLastPage={isCurrent}
          onMove={onMove}
        />
      </View>
      <PeriodHeadline
        topic={topic}
        metric={metric}
        value={getMetricValue(metric, total, now)}
        changeSinceFirst={changeSinceFirst}
      />
      <MetricChart
        topic={topic}
        metric={bucketMetric}
        title={joinFacts([t(`metrics.${bucketMetric}`), title])}
        points={points}
        highlightedIndex={highlightedIndex}
      />
    </Card>
  );
}
