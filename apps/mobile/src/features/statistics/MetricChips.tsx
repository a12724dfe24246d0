import type { Metric } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../../components/Chip";
import { ChipRow } from "../../components/ChipRow";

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
    <ChipRow role="radiogroup" aria-label={t("metricChoice.label")}>
      {metrics.map((metric) => (
        <Chip
          key={metric}
          label={t(CHIP_LABEL_KEYS[metric])}
          accessibilityLabel={t(`metrics.${metric}`)}
          isSelected={metric === value}
          onPress={() => onChange(metric)}
        />
      ))}
    </ChipRow>
  );
}
