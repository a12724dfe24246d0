import {
  countDaysBetween,
  getNextExpectedTime,
  getUsualInterval,
  type Interval,
  type Topic,
} from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { LineChart } from "../../components/charts/LineChart";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import { useTopicPalette } from "../../theme/useTheme";
import { FactPill } from "../statistics/FactPill";

type UsualIntervalCardProps = {
  topic: Topic;
  /** Newest first. */
  recentIntervals: Interval[];
};

export function UsualIntervalCard({
  topic,
  recentIntervals,
}: UsualIntervalCardProps): ReactElement {
  const { t } = useTranslation(["statistics", "common"]);
  const formatter = useFormatter();
  const palette = useTopicPalette(topic.color);
  const now = useNow();
  const usualMs = getUsualInterval(recentIntervals) ?? 0;
  const nextTime = getNextExpectedTime(topic, recentIntervals, now);
  const isToday = (time: number): boolean => countDaysBetween(now, time) === 0;

  const points = recentIntervals
    .map(({ end, durationMs }) => ({
      value: durationMs,
      label: isToday(end) ? t("common:date.today") : formatter.formatDate(end, "monthDay"),
      name: formatter.formatDayAndTime(end, now),
    }))
    .reverse();

  function describeNextTime(expectedTime: number): string {
    const time = formatter.formatTime(expectedTime);
    return isToday(expectedTime)
      ? t("intervals.nextToday", { time })
      : t("intervals.nextOnDay", { day: formatter.formatDay(expectedTime, now), time });
  }

  return (
    <Card className="px-4 pt-3.5 pb-3">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <View
          accessible
          aria-label={joinFacts([t("intervals.usual"), formatter.formatSpokenDuration(usualMs)])}
          className="max-w-full"
        >
          <AppText variant="label" weight="medium" tone="secondary">
            {t("intervals.usual")}
          </AppText>
          <AppText variant="headline" weight="semibold">
            {formatter.formatDuration(usualMs)}
          </AppText>
        </View>
        {nextTime !== null && (
          <View className="max-w-full py-1.5">
            <FactPill text={describeNextTime(nextTime)} palette={palette} />
          </View>
        )}
      </View>
      <LineChart
        title={t("intervals.recent")}
        points={points}
        palette={palette}
        quantity="duration"
        formatValue={formatter.formatDuration}
        formatSpokenValue={formatter.formatSpokenDuration}
        referenceValue={usualMs}
        highlightedIndex={points.length - 1}
        labelAnchor="last"
      />
    </Card>
  );
}
