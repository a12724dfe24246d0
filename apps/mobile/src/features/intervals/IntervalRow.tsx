import { type Interval, isScheduled } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { CardSlice } from "../../components/Card";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import { useIntervalSpanFormatter } from "./useIntervalSpanFormatter";

type IntervalRowProps = {
  interval: Interval;
  /** The duration that fills the bar. */
  fullBarMs: number;
  color: string;
  isFirst: boolean;
  isLast: boolean;
};

export const IntervalRow = memo(function IntervalRow({
  interval,
  fullBarMs,
  color,
  isFirst,
  isLast,
}: IntervalRowProps): ReactElement {
  const { t } = useTranslation("records");
  const { formatDuration, formatSpokenDuration } = useFormatter();
  const formatSpan = useIntervalSpanFormatter();
  const now = useNow();
  const { end, durationMs } = interval;
  const span = joinFacts([
    formatSpan(interval),
    isScheduled({ loggedAt: end }, now) && t("timeline.scheduled"),
  ]);
  return (
    <CardSlice
      accessible
      aria-label={joinFacts([formatSpokenDuration(durationMs), span])}
      isFirst={isFirst}
      isLast={isLast}
      className="px-4"
    >
      <View className={`gap-2 py-3 ${isLast ? "pb-4" : "border-border border-b"}`}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText weight="semibold" className="shrink">
            {formatDuration(durationMs)}
          </AppText>
          <AppText variant="caption" tone="secondary" className="shrink">
            {span}
          </AppText>
        </View>
        <View className="h-1.5 flex-row rounded-full bg-surfaceMuted">
          <View
            className="min-w-1.5 rounded-full opacity-80"
            style={{
              width: `${Math.min(durationMs / fullBarMs, 1) * 100}%`,
              backgroundColor: color,
            }}
          />
        </View>
      </View>
    </CardSlice>
  );
});
