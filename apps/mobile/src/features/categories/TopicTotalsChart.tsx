import { getDayStart, hasValueField } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { BarChart } from "../../components/charts/BarChart";
import { TopicIcon } from "../../components/TopicIcon";
import { Touchable } from "../../components/Touchable";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import { useTopicPalette } from "../../theme/useTheme";
import type { TopicDailyTotals } from "../../usecases/categoryTotals";

/** One topic's days on an axis of its own, below a heading that opens the topic. */
export function TopicTotalsChart({ topic, days }: TopicDailyTotals): ReactElement {
  const { t } = useTranslation(["statistics", "common"]);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const palette = useTopicPalette(topic.color);
  const totals = days.map(({ total }) => total).filter((total) => total !== null);

  function formatTotal(total: number): string {
    if (!hasValueField(topic)) return t("common:logCount", { count: total });
    return formatter.formatTotal(topic, total);
  }

  const summary =
    totals.length === 0
      ? t("chart.noData")
      : joinFacts([
          hasValueField(topic) && t(topic.cumulative ? "metrics.difference" : "metrics.sum"),
          formatTotal(totals.reduce((sum, total) => sum + total)),
        ]);

  return (
    <View className={`border-border border-t ${totals.length > 0 ? "pb-3" : ""}`}>
      <Touchable
        aria-label={topic.name}
        aria-valuetext={summary}
        onPress={() => navigation.navigate("TopicDetail", { topicId: topic.id })}
        className="min-h-11 flex-row items-center gap-2 py-2"
      >
        <TopicIcon topic={topic} size={28} />
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="label" weight="semibold" className="shrink">
            {topic.name}
          </AppText>
          <AppText variant="caption" weight="medium" tone="secondary" className="shrink">
            {summary}
          </AppText>
        </View>
      </Touchable>
      {totals.length > 0 && (
        <BarChart
          title={topic.name}
          points={days.map(({ dayStart, total }) => ({
            value: total,
            label: formatter.formatDate(dayStart, "weekdayShort"),
            name: formatter.formatDay(dayStart, now),
          }))}
          palette={palette}
          formatValue={formatTotal}
          quantity={hasValueField(topic) ? undefined : "count"}
          highlightedIndex={days.findIndex(({ dayStart }) => dayStart === getDayStart(now))}
          isCompact
        />
      )}
    </View>
  );
}
