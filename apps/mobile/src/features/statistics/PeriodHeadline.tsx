import type { Metric, Topic } from "@meantime/domain";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { ValueText } from "../../components/ValueText";
import { useFormatter } from "../../state/settingsStore";
import { useTopicPalette } from "../../theme/useTheme";
import { FactPill } from "./FactPill";

/** A longer number would break across lines at the headline size on a small phone. */
const MAX_HEADLINE_LENGTH = 11;

type FigureProps = { topic: Topic; metric: Metric; value: number | null };

function Figure({ topic, metric, value }: FigureProps): ReactElement {
  const { t } = useTranslation(["statistics", "common"]);
  const { formatNumber, formatSignedNumber, formatUnit } = useFormatter();
  if (value === null) {
    return (
      <AppText variant="heading" weight="medium" tone="secondary">
        {t("chart.noData")}
      </AppText>
    );
  }
  if (metric === "logCount") {
    return <ValueText variant="headline" number={t("common:logCount", { count: value })} unit="" />;
  }
  const number = metric === "difference" ? formatSignedNumber(value) : formatNumber(value);
  return (
    <ValueText
      variant={number.length > MAX_HEADLINE_LENGTH ? "heading" : "headline"}
      number={number}
      unit={formatUnit(topic, value)}
    />
  );
}

type PeriodHeadlineProps = FigureProps & { changeSinceFirst: number | null };

export function PeriodHeadline({
  changeSinceFirst,
  ...figureProps
}: PeriodHeadlineProps): ReactElement {
  const { t } = useTranslation("statistics");
  const { formatSignedValue } = useFormatter();
  const { topic } = figureProps;
  const palette = useTopicPalette(topic.color);
  const trendIcon = (changeSinceFirst ?? 0) < 0 ? TrendingDown : TrendingUp;
  return (
    <View className="min-h-[46px] flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1">
      <Figure {...figureProps} />
      {changeSinceFirst !== null && (
        <FactPill
          text={t("changeSinceFirst", { change: formatSignedValue(topic, changeSinceFirst) })}
          palette={palette}
          icon={changeSinceFirst === 0 ? undefined : trendIcon}
        />
      )}
    </View>
  );
}
