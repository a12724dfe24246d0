import { getPeriodRange, getWeekdayIndex, splitRange } from "@meantime/domain";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useFormatter, useSettings } from "../../state/settingsStore";
import { AppText } from "../AppText";

const COLUMN_WIDTH = `${100 / 7}%` as const;

type MonthGridProps = {
  /** Any time in the month. */
  month: number;
  renderDay(dayStart: number): ReactNode;
};

/** The weekday labels and the days of one month, starting on the user's first weekday. */
export function MonthGrid({ month, renderDay }: MonthGridProps): ReactElement {
  const { weekStart } = useSettings();
  const formatter = useFormatter();
  const monthRange = getPeriodRange("month", month, weekStart);
  const weekdays = splitRange(getPeriodRange("week", month, weekStart), "day");
  const cells = [
    ...weekdays
      .slice(0, getWeekdayIndex(monthRange.start, weekStart))
      .map((_, index) => ({ key: index, day: null })),
    ...splitRange(monthRange, "day").map(({ start }) => ({ key: start, day: start })),
  ];
  const weeks = Array.from({ length: Math.ceil(cells.length / 7) }, (_, index) =>
    cells.slice(index * 7, index * 7 + 7),
  );

  return (
    <View>
      <View aria-hidden className="flex-row pb-1">
        {weekdays.map(({ start }) => (
          <AppText key={start} variant="axis" tone="secondary" align="center" className="flex-1">
            {formatter.formatWeekdayInitial(start)}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]?.key} className="flex-row">
          {week.map(({ key, day }) => (
            <View key={key} style={{ width: COLUMN_WIDTH }}>
              {day !== null && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
