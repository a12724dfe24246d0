import { type DurationParts, MINUTE_MS, splitDuration } from "@meantime/domain";

import type { PadKey } from "../../components/NumberPad";

export const INTERVAL_UNITS = ["days", "hours", "minutes"] as const;
const MAX_DIGIT_COUNT = 3;

/** An interval being typed. Parts are not normalised, so 90 minutes or 48 hours can be entered. */
export type IntervalDraft = {
  parts: DurationParts;
  selectedUnit: keyof DurationParts;
  /** False until a key is pressed in `selectedUnit`: the first digit replaces its value. */
  isTyping: boolean;
};

/** Starts with the largest unit that `totalMinutes` uses selected. */
export function createIntervalDraft(totalMinutes: number): IntervalDraft {
  const parts = splitDuration(totalMinutes * MINUTE_MS);
  const selectedUnit = INTERVAL_UNITS.find((unit) => parts[unit] > 0) ?? "minutes";
  return { parts, selectedUnit, isTyping: false };
}

export function getTotalMinutes({ parts }: IntervalDraft): number {
  return (parts.days * 24 + parts.hours) * 60 + parts.minutes;
}

function getDigitsAfterKey({ parts, selectedUnit, isTyping }: IntervalDraft, key: PadKey): string {
  const digits = String(parts[selectedUnit]);
  if (key === "clear") return "";
  if (key === "backspace") return digits.slice(0, -1);
  return isTyping ? (digits + key).slice(0, MAX_DIGIT_COUNT) : key;
}

export function applyIntervalKey(draft: IntervalDraft, key: PadKey): IntervalDraft {
  const value = Number(getDigitsAfterKey(draft, key));
  return { ...draft, parts: { ...draft.parts, [draft.selectedUnit]: value }, isTyping: true };
}
