import { MAX_SIGNIFICANT_DIGITS } from "@meantime/domain";

import type { PadKey } from "../../components/NumberPad";

/** The text of a number field after `key`. With `isPrefilled`, a digit or separator replaces all but its sign. */
export function applyValueKey(text: string, key: PadKey, isPrefilled: boolean): string {
  if (key === "clear") return "";
  if (key === "backspace") return text.slice(0, -1);
  if (key === "sign") return text.startsWith("-") ? text.slice(1) : `-${text}`;

  const base = isPrefilled ? text.replace(/[^-]/g, "") : text;
  if (key === "." || key === ",") {
    if (/[.,]/.test(base)) return base;
    return /\d/.test(base) ? base + key : `${base}0${key}`;
  }
  if (base.replace(/\D/g, "").length >= MAX_SIGNIFICANT_DIGITS) return base;
  return base.replace(/^(-?)0$/, "$1") + key;
}

/** The digits of a time of day after `key`. A fifth digit starts a new time. */
export function applyTimeKey(digits: string, key: PadKey): string {
  if (key === "clear") return "";
  if (key === "backspace") return digits.slice(0, -1);
  return digits.length === 4 ? key : digits + key;
}

/** "9" is 9:00, "15" is 15:00, "930" is 9:30 and "1520" is 15:20. The ranges are not checked. */
export function splitTimeDigits(digits: string): { hour: number; minute: number } {
  if (digits.length <= 2) return { hour: Number(digits), minute: 0 };
  return { hour: Number(digits.slice(0, -2)), minute: Number(digits.slice(-2)) };
}
