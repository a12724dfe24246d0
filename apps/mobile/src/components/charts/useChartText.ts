import { joinFacts } from "@meantime/i18n";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../state/settingsStore";
import type { ChartPoint, ChartProps } from "./chartTypes";

type ChartText = {
  summary: string;
  formatTick(value: number): string;
  formatReading(point: ChartPoint): string;
  formatSpokenReading(point: ChartPoint): string;
};

export function useChartText({
  title,
  points,
  quantity,
  formatValue,
  formatSpokenValue = formatValue,
}: ChartProps): ChartText {
  const { t } = useTranslation("statistics");
  const { formatDuration, formatNumber } = useFormatter();
  const noData = t("chart.noData");
  const values = points.map((point) => point.value).filter((value) => value !== null);
  return {
    summary:
      values.length === 0
        ? joinFacts([title, noData])
        : t("chart.summary", {
            title,
            lowest: formatSpokenValue(Math.min(...values)),
            highest: formatSpokenValue(Math.max(...values)),
          }),
    formatTick: (value) =>
      quantity === "duration" && value !== 0 ? formatDuration(value) : formatNumber(value),
    formatReading: ({ name, value }) =>
      joinFacts([name, value === null ? noData : formatValue(value)]),
    formatSpokenReading: ({ name, value }) =>
      joinFacts([name, value === null ? noData : formatSpokenValue(value)]),
  };
}
