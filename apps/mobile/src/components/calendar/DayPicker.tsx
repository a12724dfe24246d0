import { getDayStart } from "@meantime/domain";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";
import { MonthGrid } from "./MonthGrid";
import { MonthPager } from "./MonthPager";

type DayPickerProps = {
  /** Any time in the selected day. */
  value: number;
  /** Any time in the month to show first; the default is that of `value`. */
  initialMonth?: number;
  onChange(dayStart: number): void;
};

export function DayPicker({ value, initialMonth = value, onChange }: DayPickerProps): ReactElement {
  const formatter = useFormatter();
  const today = getDayStart(useNow());
  const selectedDay = getDayStart(value);
  const [month, setMonth] = useState(initialMonth);

  function renderDay(day: number): ReactElement {
    const isSelected = day === selectedDay;
    return (
      <Touchable
        aria-label={formatter.formatDate(day, "longDay")}
        aria-selected={isSelected}
        onPress={() => onChange(day)}
        className="p-0.5"
      >
        <View
          className={`h-10 justify-center rounded-control ${isSelected ? "bg-text" : ""} ${day === today ? "border border-text" : ""}`}
        >
          <AppText
            variant="cell"
            weight="medium"
            align="center"
            tone={isSelected ? "inverse" : "primary"}
          >
            {formatter.formatDate(day, "dayOfMonth")}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <MonthPager month={month} onChangeMonth={setMonth}>
      <MonthGrid month={month} renderDay={renderDay} />
    </MonthPager>
  );
}
