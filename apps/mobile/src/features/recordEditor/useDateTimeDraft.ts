import { setTimeOfDay } from "@meantime/domain";
import { useState } from "react";

import type { PadKey } from "../../components/NumberPad";
import { useServices } from "../../state/servicesContext";
import { useSettings } from "../../state/settingsStore";
import { applyTimeKey, splitTimeDigits } from "./padInput";
import { resolveTypedTime } from "./typedTime";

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
  const [now] = useState(useServices().clock.getTime);
  const initialTime = value ?? now;
  const initial = new Date(initialTime);
  const [day, setDay] = useState<number | null>(null);
  const [digits, setDigits] = useState("");
  const [isAfternoon, setIsAfternoon] = useState<boolean | null>(null);

  const initialHour = hour24 ? initial.getHours() : initial.getHours() % 12 || 12;
  const { hour, minute } = digits
    ? splitTimeDigits(digits)
    : { hour: initialHour, minute: initial.getMinutes() };
  const isValid = minute < 60 && (hour24 ? hour < 24 : hour >= 1 && hour <= 12);
  const initialIsAfternoon = initial.getHours() >= 12;
  const typed = {
    hour,
    minute,
    hour24,
    day,
    isAfternoon: isAfternoon ?? (digits ? null : initialIsAfternoon),
  };
  const time = isValid ? resolveTypedTime(typed, initialTime, now) : null;

  return {
    day: time ?? day ?? initialTime,
    timeText: `${String(hour).padStart(hour24 ? 2 : 1, "0")}:${String(minute).padStart(2, "0")}`,
    isAfternoon:
      time === null ? (isAfternoon ?? initialIsAfternoon) : new Date(time).getHours() >= 12,
    time,
    isUnchanged: time === setTimeOfDay(initialTime, initial.getHours(), initial.getMinutes()),
    setDay,
    setIsAfternoon,
    pressKey: (key) => setDigits(applyTimeKey(digits, key)),
  };
}
