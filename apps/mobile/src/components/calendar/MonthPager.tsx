import { containsTime, getPeriodRange, splitRange } from "@meantime/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormatter, useSettings } from "../../state/settingsStore";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { PagingButtons } from "../PagingButtons";
import { Touchable } from "../Touchable";

type MonthPagerProps = {
  /** Any time in the visible month. */
  month: number;
  onChangeMonth(monthStart: number): void;
  /** Placed before the paging buttons. */
  accessory?: ReactNode;
  /** The month's grid. */
  children: ReactNode;
};

function YearGrid({
  month,
  onChangeMonth,
}: Pick<MonthPagerProps, "month" | "onChangeMonth">): ReactElement {
  const { weekStart } = useSettings();
  const formatter = useFormatter();
  return (
    <View className="flex-row flex-wrap">
      {splitRange(getPeriodRange("year", month, weekStart), "month").map((range) => {
        const isSelected = containsTime(range, month);
        return (
          <Touchable
            key={range.start}
            aria-label={formatter.formatDate(range.start, "monthYear")}
            aria-selected={isSelected}
            onPress={() => onChangeMonth(range.start)}
            className="w-1/3 p-1"
          >
            <View
              className={`h-[52px] justify-center rounded-control ${isSelected ? "bg-text" : "bg-surfaceMuted"}`}
            >
              <AppText
                variant="cell"
                weight="medium"
                align="center"
                tone={isSelected ? "inverse" : "primary"}
              >
                {formatter.formatDate(range.start, "month")}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Pages month by month. Pressing the title shows the whole year, to jump to any month. */
export function MonthPager({
  month,
  onChangeMonth,
  accessory,
  children,
}: MonthPagerProps): ReactElement {
  const { t } = useTranslation();
  const { weekStart } = useSettings();
  const formatter = useFormatter();
  const [isYearVisible, setIsYearVisible] = useState(false);
  const title = formatter.formatDate(month, isYearVisible ? "year" : "monthYear");

  function movePage(direction: number): void {
    onChangeMonth(
      getPeriodRange("month", month, weekStart, direction * (isYearVisible ? 12 : 1)).start,
    );
  }

  function selectMonth(monthStart: number): void {
    onChangeMonth(monthStart);
    setIsYearVisible(false);
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-end pb-1">
        <Touchable
          aria-label={t("monthGrid.chooseMonth", { month: title })}
          aria-expanded={isYearVisible}
          onPress={() => setIsYearVisible(!isYearVisible)}
          className="min-h-11 max-w-full grow flex-row items-center gap-1 ps-1"
        >
          <AppText weight="semibold" className="shrink">
            {title}
          </AppText>
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
        <View className="flex-row items-center">
          {accessory}
          <PagingButtons
            previousLabel={t(isYearVisible ? "monthGrid.previousYear" : "monthGrid.previousMonth")}
            nextLabel={t(isYearVisible ? "monthGrid.nextYear" : "monthGrid.nextMonth")}
            onMove={movePage}
          />
        </View>
      </View>
      {isYearVisible ? <YearGrid month={month} onChangeMonth={selectMonth} /> : children}
    </View>
  );
}
