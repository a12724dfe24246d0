import { getBucketTotal, type Topic } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import type { TimelineDay } from "../../usecases/timelinePages";

type DayHeadingProps = { dayStart: number; summary: string };

export function DayHeading({ dayStart, summary }: DayHeadingProps): ReactElement {
  return (
    <View
      role="heading"
      accessible
      className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1 pt-4 pb-2"
    >
      <AppText variant="label" weight="semibold">
        {useFormatter().formatDay(dayStart, useNow())}
      </AppText>
      <AppText variant="caption" weight="medium" tone="secondary" className="shrink">
        {summary}
      </AppText>
    </View>
  );
}

type DayTotalsHeadingProps = {
  day: TimelineDay;
  /** Null in a timeline of several topics, whose values cannot be added up. */
  topic: Topic | null;
};

export function DayTotalsHeading({ day, topic }: DayTotalsHeadingProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const count = day.buckets.reduce(
    (sum, bucket) => sum + bucket.recordCount + bucket.scheduledCount,
    0,
  );
  const total = topic && day.buckets[0] ? getBucketTotal(topic, day.buckets[0]) : null;

  const summary = joinFacts([
    t("logCount", { count }),
    topic && total !== null && formatter.formatTotal(topic, total),
  ]);
  return <DayHeading dayStart={day.start} summary={summary} />;
}
