import { isLevelMetric, type Metric, type Topic } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BarChart } from "../../components/charts/BarChart";
import type { ChartProps } from "../../components/charts/chartTypes";
import { LineChart } from "../../components/charts/LineChart";
import { useFormatter } from "../../state/settingsStore";
import { useTopicPalette } from "../../theme/useTheme";

type MetricChartProps = Omit<ChartProps, "palette" | "formatValue" | "quantity"> & {
  topic: Topic;
  metric: Metric;
};

/** The chart that suits `metric`, in the topic's colour and unit. */
export function MetricChart({ topic, metric, ...chartProps }: MetricChartProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const Chart = isLevelMetric(topic, metric) ? LineChart : BarChart;

  function formatValue(value: number): string {
    if (metric === "logCount") return t("logCount", { count: value });
    return metric === "difference"
      ? formatter.formatSignedValue(topic, value)
      : formatter.formatValue(topic, value);
  }

  return (
    <Chart
      {...chartProps}
      palette={useTopicPalette(topic.color)}
      formatValue={formatValue}
      quantity={metric === "logCount" ? "count" : "value"}
    />
  );
}
