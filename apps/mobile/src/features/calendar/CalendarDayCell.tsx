import { joinFacts } from "@meantime/i18n";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { useFormatter } from "../../state/settingsStore";
import { blendColors } from "../../theme/colors";
import { useColors, useTopicPalette } from "../../theme/useTheme";
import type { CalendarDay } from "../../usecases/calendarMonth";

/** Above the maximum, the count's contrast with its background falls below 4.5:1. */
const MIN_TINT_OPACITY = 0.06;
const MAX_TINT_OPACITY = 0.15;
const MAX_VISIBLE_COUNT = 99;

type CalendarDayCellProps = {
  dayStart: number;
  /** Undefined when the day has no records. */
  day: CalendarDay | undefined;
  /** The greatest count in the month, which gets the strongest tint. */
  maxCount: number;
  topicColor: string;
  isSelected: boolean;
  isToday: boolean;
  onPress(): void;
};

function DayCount({ day, color }: { day: CalendarDay; color: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-0.5">
      <View
        className="size-[5px] rounded-full border"
        style={{ borderColor: color, backgroundColor: day.isOnlyScheduled ? "transparent" : color }}
      />
      <AppText variant="axis" weight="semibold" color={color}>
        {day.recordCount > MAX_VISIBLE_COUNT ? `${MAX_VISIBLE_COUNT}+` : day.recordCount}
      </AppText>
    </View>
  );
}

export function CalendarDayCell({
  dayStart,
  day,
  maxCount,
  topicColor,
  isSelected,
  isToday,
  onPress,
}: CalendarDayCellProps): ReactElement {
  const { t } = useTranslation(["common", "records"]);
  const formatter = useFormatter();
  const { surface, text, textInverse, textSecondary } = useColors();
  const { solid } = useTopicPalette(topicColor);
  const opacity = day
    ? MIN_TINT_OPACITY + ((MAX_TINT_OPACITY - MIN_TINT_OPACITY) * day.recordCount) / maxCount
    : 0;
  const backgroundColor = isSelected ? solid : blendColors(solid, surface, opacity);
  const unselectedColor = day || isToday ? text : textSecondary;

  return (
    <Touchable
      aria-label={joinFacts([
        isToday && t("date.today"),
        formatter.formatDate(dayStart, "longDay"),
        day && t("logCount", { count: day.recordCount }),
        day?.isOnlyScheduled && t("records:timeline.scheduled"),
      ])}
      aria-selected={isSelected}
      onPress={onPress}
      className="grow p-0.5"
    >
      <View
        className="min-h-[46px] grow rounded-control border-[1.5px] pt-1"
        style={{ backgroundColor, borderColor: isToday ? solid : backgroundColor }}
      >
        <AppText
          variant="cell"
          weight={day ? "semibold" : "medium"}
          align="center"
          color={isSelected ? textInverse : unselectedColor}
        >
          {formatter.formatDate(dayStart, "dayOfMonth")}
        </AppText>
        {day && <DayCount day={day} color={isSelected ? textInverse : solid} />}
      </View>
    </Touchable>
  );
}
