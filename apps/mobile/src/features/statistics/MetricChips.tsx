import type { Metric } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Chip } from "../../components/Chip";

const CHIP_LABEL_KEYS = {
  sum: "metrics.sum",
  averagePerHour: "metricChoice.averagePerHour",
  averagePerDay: "metricChoice.averagePerDay",
  averagePerLog: "metricChoice.averagePerLog",
  lastValue: "metrics.lastValue",
  logCount: "metrics.logCount",
  difference: "metrics.difference",
} as const;

type MetricChipsProps = {
  metrics: readonly Metric[];
  value: Metric;
  onChange(metric: Metric): void;
};

export function MetricChips({ metrics, value, onChange }: MetricChipsProps): ReactElement {
  const { t } = useTranslation("statistics");
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("metricChoice.label")}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4 py-1.5"
    >
      {metrics.map((metric) => (
        <Chip
          key={metric}
          label={t(CHIP_LABEL_KEYS[metric])}
          accessibilityLabel={t(`metrics.${metric}`)}
          isSelected={metric === value}
          onPress={() => onChange(metric)}
        />
      ))}
    </ScrollView>
  );
}
