import { HOUR_MS, MINUTE_MS } from "@meantime/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { TopicIcon } from "../../components/TopicIcon";
import { Touchable } from "../../components/Touchable";
import { useFormatter } from "../../state/settingsStore";
import { getStoredColor } from "../../theme/topicColors";
import { useColors } from "../../theme/useTheme";

function IntervalMark({ durationMs }: { durationMs: number }): ReactElement {
  const { outline } = useColors();
  return (
    <View className="max-w-14 flex-1 gap-1 pb-5">
      <AppText variant="axis" weight="semibold" tone="secondary" align="center" numberOfLines={1}>
        {useFormatter().formatDuration(durationMs)}
      </AppText>
      <Svg width="100%" height={2}>
        <Line
          x1={2}
          x2="100%"
          y1={1}
          y2={1}
          stroke={outline}
          strokeWidth={2}
          strokeDasharray="5 4"
        />
      </Svg>
    </View>
  );
}

function Illustration(): ReactElement {
  return (
    <View aria-hidden className="w-full flex-row items-center justify-center">
      <TopicIcon
        topic={{ icon: "droplet", color: getStoredColor("sky") }}
        size={60}
        progress={0.7}
      />
      <IntervalMark durationMs={2 * HOUR_MS} />
      <TopicIcon topic={{ icon: "pill", color: getStoredColor("rose") }} size={80} progress={1} />
      <IntervalMark durationMs={45 * MINUTE_MS} />
      <TopicIcon
        topic={{ icon: "coffee", color: getStoredColor("orange") }}
        size={60}
        progress={0.35}
      />
    </View>
  );
}

export function EmptyHome(): ReactElement {
  const { t } = useTranslation("topics");
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<Illustration />}
      title={t("home.emptyTitle")}
      message={t("home.emptyMessage")}
    >
      <Button label={t("home.useTemplate")} onPress={() => navigation.navigate("TemplatePicker")} />
      <Button
        label={t("home.createTopic")}
        variant="secondary"
        onPress={() => navigation.navigate("TopicEditor", {})}
      />
      <Touchable
        role="link"
        aria-label={t("home.restore")}
        onPress={() => navigation.navigate("Backup")}
        className="min-h-11 justify-center"
      >
        <AppText
          variant="label"
          weight="medium"
          tone="secondary"
          align="center"
          className="underline"
        >
          {t("home.restore")}
        </AppText>
      </Touchable>
    </EmptyState>
  );
}
