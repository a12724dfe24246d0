import { getPeriodRange, type Topic } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { MonthGrid } from "../../components/calendar/MonthGrid";
import { MonthPager } from "../../components/calendar/MonthPager";
import { ErrorState } from "../../components/ErrorState";
import { useSettings } from "../../state/settingsStore";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { useTopicPalette } from "../../theme/useTheme";
import { loadCalendarMonth } from "../../usecases/calendarMonth";
import { CalendarDayCell } from "./CalendarDayCell";

type MonthCardProps = {
  topic: Topic;
  today: number;
  /** Also determines the visible month. */
  selectedDay: number;
  onSelectDay(dayStart: number): void;
};

export function MonthCard({
  topic,
  today,
  selectedDay,
  onSelectDay,
}: MonthCardProps): ReactElement {
  const { t } = useTranslation(["calendar", "common"]);
  const { weekStart } = useSettings();
  const palette = useTopicPalette(topic.color);
  const month = getPeriodRange("month", selectedDay, weekStart);
  const query = useDatabaseQuery(["calendarMonth", topic.id, month], (executor, now) =>
    loadCalendarMonth(executor, topic.id, month, now),
  );
  const maxCount = Math.max(1, ...Array.from(query.data?.values() ?? [], (day) => day.recordCount));

  function selectMonth(monthStart: number): void {
    const isCurrentMonth = monthStart === getPeriodRange("month", today, weekStart).start;
    onSelectDay(isCurrentMonth ? today : monthStart);
  }

  function renderDay(dayStart: number): ReactElement {
    return (
      <CalendarDayCell
        dayStart={dayStart}
        day={query.data?.get(dayStart)}
        maxCount={maxCount}
        topicColor={topic.color}
        isSelected={dayStart === selectedDay}
        isToday={dayStart === today}
        onPress={() => onSelectDay(dayStart)}
      />
    );
  }

  const todayChip = (
    <Chip
      label={t("common:date.today")}
      accessibilityLabel={t("showToday")}
      palette={palette}
      onPress={() => onSelectDay(today)}
    />
  );

  return (
    <Card className="px-2.5 pt-1 pb-2.5">
      <MonthPager
        month={selectedDay}
        onChangeMonth={selectMonth}
        accessory={selectedDay !== today && todayChip}
      >
        {query.isError ? (
          <ErrorState onRetry={() => query.refetch()} />
        ) : (
          <MonthGrid month={selectedDay} renderDay={renderDay} />
        )}
      </MonthPager>
    </Card>
  );
}
