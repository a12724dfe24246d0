import { MAX_FRACTION_DIGITS, roundToValuePrecision } from "../decimals";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../periods";

/** `ticks` are round, evenly spaced and ascending, from `min` to `max`; `min` < `max`. */
export type AxisScale = { min: number; max: number; ticks: number[] };

export type AxisOptions = {
  /** True for bars. False fits the axis to the values, for a level. */
  includesZero: boolean;
  /** "count" has whole ticks; "duration" has ticks of whole minutes, hours or days, in ms. */
  quantity?: "value" | "count" | "duration";
};

const MAX_SECTION_COUNT = 4;
const MIN_STEPS = { value: 10 ** -MAX_FRACTION_DIGITS, count: 1, duration: MINUTE_MS };
const SUB_DAY_STEPS = [
  ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes * MINUTE_MS),
  ...[1, 2, 3, 6, 12].map((hours) => hours * HOUR_MS),
];

/** The least of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function getDecimalStep(minStep: number): number {
  const power = 10 ** Math.floor(Math.log10(minStep));
  return ([1, 2, 5].find((factor) => factor * power >= minStep) ?? 10) * power;
}

function getDurationStep(minStepMs: number): number {
  return (
    SUB_DAY_STEPS.find((step) => step >= minStepMs) ??
    getDecimalStep(Math.max(1, minStepMs / DAY_MS)) * DAY_MS
  );
}

/** A round axis of at most five ticks that contains all of `values`. Null values are ignored. */
export function getAxisScale(
  values: (number | null)[],
  { includesZero, quantity = "value" }: AxisOptions,
): AxisScale {
  const numbers = values.filter((value) => value !== null);
  if (includesZero || numbers.length === 0) numbers.push(0);
  let low = Math.min(...numbers);
  let high = Math.max(...numbers);
  if (low === high) {
    // Equal values have no extent: a level is centred, and zero stays at the bottom.
    const margin = Math.max(Math.abs(low) / 100, MIN_STEPS[quantity]);
    [low, high] = low === 0 ? [0, 1] : [low - margin, high + margin];
  }

  const getStep = quantity === "duration" ? getDurationStep : getDecimalStep;
  // Ticks closer than this would be equal at the 15 significant digits of a value.
  const precisionStep = Math.max(-low, high) * 1e-14;
  let step = getStep(
    Math.max((high - low) / MAX_SECTION_COUNT, MIN_STEPS[quantity], precisionStep),
  );
  const getTick = (index: number): number => roundToValuePrecision(index * step);
  // 0.3 / 0.1 is 2.9999999999999996, so the quotient is rounded and the tick is compared instead.
  const getIndexBelow = (value: number): number => {
    const index = Math.round(value / step);
    return getTick(index) > value ? index - 1 : index;
  };
  const countSections = (): number => -getIndexBelow(-high) - getIndexBelow(low);
  while (countSections() > MAX_SECTION_COUNT) step = getStep(step * 1.1);

  const firstIndex = getIndexBelow(low);
  const sectionCount = countSections();
  return {
    min: getTick(firstIndex),
    max: getTick(firstIndex + sectionCount),
    ticks: Array.from({ length: sectionCount + 1 }, (_, index) => getTick(firstIndex + index)),
  };
}

/** The power of 1,000 to divide the tick labels of an axis in the millions by, if that shortens them. */
export function getTickMultiplier({ min, max, ticks }: AxisScale): number {
  const magnitude = Math.max(-min, max);
  const multiplier = 1000 ** Math.floor(Math.log10(magnitude) / 3);
  const hasShortTicks = ticks.every((tick) => tick % (multiplier / 100) === 0);
  return magnitude >= 1_000_000 && hasShortTicks ? multiplier : 1;
}

/** Where `value` lies on `scale`: 0 at `min`, 1 at `max`. */
export function getAxisRatio({ min, max }: AxisScale, value: number): number {
  return (value - min) / (max - min);
}
