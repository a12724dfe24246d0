import {
  containsTime,
  getPeriodRange,
  listComparisonRanges,
  type PeriodUnit,
} from "@meantime/domain";
import { useState } from "react";

import { useClockStore } from "../../state/clockStore";
import { useSettings } from "../../state/settingsStore";
import type { PeriodSelection } from "../../usecases/statistics/series";

/** A null time stands for the current period, so the selection rolls over at midnight. */
type SelectionState = { unit: PeriodUnit; time: number | null; comparisonTime: number | null };

export type PeriodControls = {
  selection: PeriodSelection;
  /** The last period of the comparison chart. */
  comparisonSelection: PeriodSelection;
  selectUnit(unit: PeriodUnit): void;
  selectTime(time: number): void;
  movePeriod(offset: number): void;
};

/** Whether the comparison chart that ends at the given period contains `selectedTime`. */
function isCompared({ unit, time, weekStart }: PeriodSelection, selectedTime: number): boolean {
  return listComparisonRanges(unit, time, weekStart).some((range) =>
    containsTime(range, selectedTime),
  );
}

/** Starts on the week of `initialTime`, or on the current week when that is null or in it. */
export function usePeriodSelection(initialTime: number | null): PeriodControls {
  const { weekStart } = useSettings();
  const [state, setState] = useState<SelectionState>(() => {
    const currentWeek = getPeriodRange("week", useClockStore.getState().now, weekStart);
    const time = initialTime !== null && initialTime < currentWeek.start ? initialTime : null;
    return { unit: "week", time, comparisonTime: time };
  });
  const { unit } = state;
  // The last instant of a period identifies it, and is in its last day, week and month too.
  const getLastInstant = (time: number): number => getPeriodRange(unit, time, weekStart).end - 1;
  const currentTime = useClockStore(({ now }) => getLastInstant(now));
  const createSelection = (time: number | null): PeriodSelection => ({
    unit,
    time: Math.min(getLastInstant(time ?? currentTime), currentTime),
    weekStart,
  });
  const selection = createSelection(state.time);
  const comparisonSelection = createSelection(state.comparisonTime);

  function selectTime(selectedTime: number): void {
    const lastInstant = getLastInstant(selectedTime);
    const time = lastInstant >= currentTime ? null : lastInstant;
    // The comparison chart stays still for as long as it contains the selected period.
    const comparisonTime = isCompared(comparisonSelection, selectedTime)
      ? state.comparisonTime
      : time;
    setState({ unit, time, comparisonTime });
  }

  function selectUnit(nextUnit: PeriodUnit): void {
    const { time } = state;
    const { now } = useClockStore.getState();
    const isRecent = time === null || isCompared({ unit: nextUnit, time: now, weekStart }, time);
    setState({ unit: nextUnit, time, comparisonTime: isRecent ? null : time });
  }

  return {
    selection,
    comparisonSelection,
    selectUnit,
    selectTime,
    movePeriod: (offset) =>
      selectTime(getPeriodRange(unit, selection.time, weekStart, offset).start),
  };
}
