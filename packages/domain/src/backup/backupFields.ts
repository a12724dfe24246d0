import { z } from "zod";

import { MAX_FRACTION_DIGITS, MAX_SIGNIFICANT_DIGITS, roundToValuePrecision } from "../decimals";
import { MAX_NOTE_LENGTH } from "../records";
import { isWithinLength } from "../text";

// Each reader returns undefined for invalid input. They are plain functions because they run for
// every record, and Hermes has no JIT compiler to make a zod schema that fast.

const TIMESTAMP_PATTERN = z.regexes.datetime({ offset: true });
const MINUTE_TIMESTAMP_PATTERN = z.regexes.datetime({
  offset: true,
  precision: z.TimePrecision.Minute,
});
/** The range that SQLite can format, and so the range that can be backed up again. */
const MIN_TIMESTAMP = Date.parse("0000-01-01T00:00:00.000Z");
const MAX_TIMESTAMP = Date.parse("9999-12-31T23:59:59.999Z");
const VALUE_LIMIT = 10 ** MAX_SIGNIFICANT_DIGITS;
const FRACTION_SCALE = 10 ** MAX_FRACTION_DIGITS;

export function readId(input: unknown): string | undefined {
  return typeof input === "string" && input !== "" ? input : undefined;
}

/** Accepts what other programs write: a space for "T", an offset without its colon, no seconds. */
function normalizeTimestamp(input: string): string | undefined {
  const text = input.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2");
  return TIMESTAMP_PATTERN.test(text) || MINUTE_TIMESTAMP_PATTERN.test(text) ? text : undefined;
}

/** Requires "Z" or an offset, since a local time would depend on the phone that restores it. */
export function readTimestamp(input: unknown): number | undefined {
  if (typeof input !== "string") return undefined;
  const text = TIMESTAMP_PATTERN.test(input) ? input : normalizeTimestamp(input);
  if (text === undefined) return undefined;
  const timestamp = Date.parse(text);
  return timestamp >= MIN_TIMESTAMP && timestamp <= MAX_TIMESTAMP ? timestamp : undefined;
}

/** Rounds to the digit limits, so that the editor can save the value again. */
export function readValue(input: unknown): number | null | undefined {
  if (input === null || input === undefined) return null;
  if (typeof input !== "number") return undefined;
  // Rounding goes through text, which is slow, and nearly every value is within the limits already.
  const scaled = Math.round(input * FRACTION_SCALE);
  if (Math.abs(scaled) < VALUE_LIMIT && scaled / FRACTION_SCALE === input) return input;
  const value = roundToValuePrecision(input);
  return Math.abs(value) < VALUE_LIMIT ? value : undefined;
}

export function readNote(input: unknown): string | null | undefined {
  if (input === null || input === undefined) return null;
  if (typeof input !== "string" || !isWithinLength(input, MAX_NOTE_LENGTH)) return undefined;
  return input.trim() === "" ? null : input;
}
