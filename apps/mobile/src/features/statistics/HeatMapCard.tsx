import type { Bucket, Topic } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { useFormatter } from "../../state/settingsStore";
import { blendColors } from "../../theme/colors";
import { useColors, useTopicPalette } from "../../theme/useTheme";
import { ChartCard } from "./ChartCard";
import { DAYS_PER_WEEK, HeatMapGrid } from "./HeatMapGrid";

const LEVEL_OPACITIES = [0.3, 0.52, 0.76, 1];
/** A month with fewer columns has no room for its name. */
const MIN_LABELLED_WEEK_COUNT = 3;

function MonthLabels({ weekStarts }: { weekStarts: number[] }): ReactElement {
  const { formatDate } = useFormatter();
  const weekCountsByMonth = new Map<string, number>();
  for (const start of weekStarts) {
    const month = formatDate(start, "month");
    weekCountsByMonth.set(month, (weekCountsByMonth.get(month) ?? 0) + 1);
  }
  return (
    <View className="flex-row ps-5 pb-1">
      {[...weekCountsByMonth].map(([month, weekCount]) => (
        <AppText
          key={month}
          variant="axis"
          tone="secondary"
          numberOfLines={1}
          style={{ flex: weekCount }}
        >
          {weekCount >= MIN_LABELLED_WEEK_COUNT && month}
        </AppText>
      ))}
    </View>
  );
}

function Legend({ levelColors }: { levelColors: string[] }): ReactElement {
  const { t } = useTranslation("statistics");
  return (
    <View className="flex-row items-center justify-end gap-1 pt-2">
      <AppText variant="axis" tone="secondary">
        {t("patterns.fewer")}
      </AppText>
      {levelColors.map((backgroundColor) => (
        <View key={backgroundColor} className="size-3 rounded-[3px]" style={{ backgroundColor }} />
      ))}
      <AppText variant="axis" tone="secondary">
        {t("patterns.more")}
      </AppText>
    </View>
  );
}

type HeatMapCardProps = { topic: Topic; days: Bucket[] };

/** A column per week and a row per weekday, shaded by the day's share of the busiest day's logs. */
export function HeatMapCard({ topic, days }: HeatMapCardProps): ReactElement {
  const { t } = useTranslation("statistics");
  const { formatWeekdayInitial } = useFormatter();
  const { surface, surfaceMuted } = useColors();
  const { solid } = useTopicPalette(topic.color);
  const levelColors = [
    surfaceMuted,
    ...LEVEL_OPACITIES.map((opacity) => blendColors(solid, surface, opacity)),
  ];
  const maxCount = Math.max(1, ...days.map((day) => day.recordCount));
  const dayColors = days.map(
    (day) => levelColors[Math.ceil((day.recordCount / maxCount) * LEVEL_OPACITIES.length)],
  );
  const weekStarts = days.filter((_, index) => index % DAYS_PER_WEEK === 0).map((day) => day.start);
  const title = t("patterns.heatMap");
  const loggedDays = t("overall.loggedDays", {
    loggedDayCount: days.filter((day) => day.recordCount > 0).length,
    count: days.length,
  });

  return (
    <ChartCard title={title} caption={loggedDays}>
      <View accessible role="img" aria-label={joinFacts([title, loggedDays])} className="pt-3">
        <MonthLabels weekStarts={weekStarts} />
        <View className="flex-row">
          <View className="w-5">
            {days.slice(0, DAYS_PER_WEEK).map(({ start }, row) => (
              <View key={start} className="grow justify-center">
                <AppText variant="axis" tone="secondary" numberOfLines={1} className="absolute">
                  {row % 2 === 0 && formatWeekdayInitial(start)}
                </AppText>
              </View>
            ))}
          </View>
          <View className="flex-1">
            <HeatMapGrid dayColors={dayColors} />
          </View>
        </View>
        <Legend levelColors={levelColors} />
      </View>
    </ChartCard>
  );
}
