import {
  findCountableUnit,
  type Language,
  MAX_FRACTION_DIGITS,
  roundToValuePrecision,
  type Topic,
} from "@meantime/domain";
import type { TFunction } from "i18next";

import { getNumberLocale, isRightToLeft } from "../languages";
import { memoize } from "./memoize";

type TopicUnit = Pick<Topic, "unit" | "templateKey">;

export type NumberFormatter = {
  /** The locale to pass to `parseDecimal`. */
  numberLocale: string;
  /** "1,250.5", "−3". */
  formatNumber(value: number): string;
  /** "+412", "−0.3", "0". */
  formatSignedNumber(value: number): string;
  /** `ratio` 0.93 is "93%". */
  formatPercent(ratio: number): string;
  /** The unit to show beside `value`: "cup" or "cups" for a template, otherwise as typed. */
  formatUnit(topic: TopicUnit, value: number): string;
  /** "250 ml". */
  formatValue(topic: TopicUnit, value: number): string;
  /** "+0.3 kg". */
  formatSignedValue(topic: TopicUnit, value: number): string;
  /** A result of `getBucketTotal`, which is signed when the topic is cumulative. */
  formatTotal(topic: TopicUnit & Pick<Topic, "cumulative">, total: number): string;
};

export function createNumberFormatter(language: Language, t: TFunction): NumberFormatter {
  const numberLocale = getNumberLocale(language);
  const decimalFormat = new Intl.NumberFormat(numberLocale, {
    maximumFractionDigits: MAX_FRACTION_DIGITS,
  });
  const percentFormat = new Intl.NumberFormat(numberLocale, { style: "percent" });

  function formatWithSign(value: number, positiveSign: string): string {
    const rounded = roundToValuePrecision(value);
    const digits = decimalFormat.format(Math.abs(rounded));
    const sign = rounded < 0 ? "−" : positiveSign;
    if (rounded === 0 || sign === "") return digits;
    // A left-to-right isolate keeps the sign before the digits in right-to-left text.
    return isRightToLeft(language) ? `\u2066${sign}${digits}\u2069` : sign + digits;
  }

  const getUnitFormatter = memoize((templateKey: string | null) => {
    const unit = findCountableUnit(templateKey);
    return (
      unit && memoize((count: number) => t(`countedUnits.${unit}`, { ns: "templates", count }))
    );
  });

  function formatUnit(topic: TopicUnit, value: number): string {
    return getUnitFormatter(topic.templateKey)?.(Math.abs(value)) ?? topic.unit;
  }

  function appendUnit(text: string, topic: TopicUnit, value: number): string {
    return `${text} ${formatUnit(topic, value)}`.trimEnd();
  }

  return {
    numberLocale,
    formatNumber: (value) => formatWithSign(value, ""),
    formatSignedNumber: (value) => formatWithSign(value, "+"),
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatUnit,
    formatTotal: (topic, total) =>
      appendUnit(formatWithSign(total, topic.cumulative ? "+" : ""), topic, total),
    formatValue: (topic, value) => appendUnit(formatWithSign(value, ""), topic, value),
    formatSignedValue: (topic, value) => appendUnit(formatWithSign(value, "+"), topic, value),
  };
}
