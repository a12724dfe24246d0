import { getDayStart, getPeriodRange, type Topic } from "@meantime/domain";
import { keepPreviousData } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { PagingButtons } from "../../components/PagingButtons";
import { QueryView } from "../../components/QueryView";
import { useClockStore } from "../../state/clockStore";
import { useFormatter, useSettings } from "../../state/settingsStore";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { loadDailyTotals } from "../../usecases/categoryTotals";
import { TopicTotalsChart } from "./TopicTotalsChart";

/** More charts would push the timeline far down the screen. */
const COLLAPSED_TOPIC_COUNT = 3;

/** `weekOffset` is 0 for the current week and negative before it. */
export type DailyTotalsView = { weekOffset: number; isExpanded: boolean };

type DailyTotalsCardProps = {
  topics: Topic[];
  view: DailyTotalsView;
  onChangeView(view: DailyTotalsView): void;
};

export function DailyTotalsCard({
  topics,
  view,
  onChangeView,
}: DailyTotalsCardProps): ReactElement {
  const { t } = useTranslation("categories");
  const formatter = useFormatter();
  const today = useClockStore(({ now }) => getDayStart(now));
  const week = getPeriodRange("week", today, useSettings().weekStart, view.weekOffset);
  const visibleTopics = view.isExpanded ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);
  const query = useDatabaseQuery(
    ["dailyTotals", visibleTopics, week],
    (executor, now) => loadDailyTotals(executor, visibleTopics, week, now),
    { placeholderData: keepPreviousData },
  );

  return (
    <Card className="px-4">
      <View className="-me-2 flex-row flex-wrap items-center justify-end py-2">
        <View className="max-w-full grow">
          <AppText role="heading" weight="semibold">
            {t("chart.title")}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {formatter.formatDayRange(week, today)}
          </AppText>
        </View>
        <PagingButtons
          previousLabel={t("chart.previousWeek")}
          nextLabel={t("chart.nextWeek")}
          isLastPage={view.weekOffset === 0}
          onMove={(offset) => onChangeView({ ...view, weekOffset: view.weekOffset + offset })}
        />
      </View>
      <QueryView query={query}>
        {(series) => series.map((totals) => <TopicTotalsChart key={totals.topic.id} {...totals} />)}
      </QueryView>
      {visibleTopics.length < topics.length && (
        <Button
          label={t("chart.showAll")}
          variant="plain"
          onPress={() => onChangeView({ ...view, isExpanded: true })}
        />
      )}
    </Card>
  );
}
