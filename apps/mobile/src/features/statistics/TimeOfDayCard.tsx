import type { Topic } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../state/settingsStore";
import { TIME_OF_DAY_DAY_COUNT } from "../../usecases/statistics/loggingPatterns";
import { ChartCard } from "./ChartCard";
import { MetricChart } from "./MetricChart";

/** `hour`:00 on a date that has no clock change in any time zone, so every hour exists. */
function getSampleTime(hour: number): number {
  return new Date(2019, 6, 15, hour).getTime();
}

type TimeOfDayCardProps = { topic: Topic; hourCounts: number[] };

export function TimeOfDayCard({ topic, hourCounts }: TimeOfDayCardProps): ReactElement {
  const { t } = useTranslation(["statistics", "common"]);
  const { formatTime } = useFormatter();
  const title = t("patterns.timeOfDay");
  const caption = t("patterns.lastDays", { count: TIME_OF_DAY_DAY_COUNT });
  const points = hourCounts.map((value, hour) => {
    const start = formatTime(getSampleTime(hour));
    const end = formatTime(getSampleTime(hour + 1));
    return { value, label: start, name: t("common:date.range", { start, end }) };
  });
  return (
    <ChartCard title={title} caption={caption}>
      <MetricChart
        topic={topic}
        metric="logCount"
        title={joinFacts([title, caption])}
        points={points}
        highlightedIndex={hourCounts.indexOf(Math.max(...hourCounts))}
        isCompact
      />
    </ChartCard>
  );
}
