import { DAY_MS, getDayStart, setTimeOfDay } from "@meantime/domain";
import { useState } from "react";

import type { PadKey } from "../../components/NumberPad";
import { useNow } from "../../state/clockStore";
import { useSettings } from "../../state/settingsStore";
import { applyTimeKey, splitTimeDigits } from "./padInput";

type DateTimeDraft = {
  /** Any time in the chosen day. */
  day: number;
  timeText: string;
  isAfternoon: boolean;
  /** Null while the typed time is out of range. */
  time: number | null;
  isUnchanged: boolean;
  setDay(dayStart: number): void;
  setIsAfternoon(isAfternoon: boolean): void;
  pressKey(key: PadKey): void;
};

/** The date and time being picked. `value` is the current choice; null means now. */
export function useDateTimeDraft(value: number | null): DateTimeDraft {
  const { hour24 } = useSettings();
  const now = useNow();
  const initial = new Date(value ?? now);
  const [pickedDay, setDay] = useState<number | null>(null);
  const [digits, setDigits] = useState("");
  const [pickedIsAfternoon, setIsAfternoon] = useState<boolean | null>(null);

  const isAfternoon = pickedIsAfternoon ?? initial.getHours() >= 12;
  const initialHour = hour24 ? initial.getHours() : initial.getHours() % 12 || 12;
  const { hour, minute } = digits
    ? splitTimeDigits(digits)
    : { hour: initialHour, minute: initial.getMinutes() };
  const isValid = minute < 60 && (hour24 ? hour < 24 : hour >= 1 && hour <= 12);
  const hourOfDay = hour24 ? hour : (hour % 12) + (isAfternoon ? 12 : 0);

  // "23:50" typed at 00:20 means last night, not a scheduled log.
  const meansYesterday =
    value === null && isValid && setTimeOfDay(now, hourOfDay, minute) - now > DAY_MS / 2;
  const day = pickedDay ?? getDayStart(initial.getTime(), meansYesterday ? -1 : 0);
  const time = isValid ? setTimeOfDay(day, hourOfDay, minute) : null;

  return {
    day,
    timeText: `${String(hour).padStart(hour24 ? 2 : 1, "0")}:${String(minute).padStart(2, "0")}`,
    isAfternoon,
    time,
    isUnchanged: time === setTimeOfDay(initial.getTime(), initial.getHours(), initial.getMinutes()),
    setDay,
    setIsAfternoon,
    pressKey: (key) => setDigits(applyTimeKey(digits, key)),
  };
}
