import { getOneTapValue } from "@meantime/domain";
import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactElement } from "react";
import { Trans, useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { TopicIcon } from "../../components/TopicIcon";
import { Touchable } from "../../components/Touchable";
import { useIsCompact } from "../../components/useIsCompact";
import { useColors } from "../../theme/useTheme";
import type { TopicSummary } from "../../usecases/topicSummaries";
import { OneTapButton } from "./OneTapButton";
import { useTopicCard } from "./useTopicCard";

/** With less room for the text, the buttons move to a line of their own. */
const MIN_TEXT_WIDTH = 108;
const SPACING_WIDTH = 28;

export const TopicCard = memo(function TopicCard({
  summary,
}: {
  summary: TopicSummary;
}): ReactElement {
  const { t } = useTranslation(["topics", "common"]);
  const navigation = useNavigation();
  const { surfaceMuted } = useColors();
  const { topic } = summary;
  const { timeSince, detail, overdue, reminderProgress, spokenSummary } = useTopicCard(summary);
  const { fontScale } = useWindowDimensions();
  const iconSize = useIsCompact() ? 40 : 48;
  const oneTapValue = getOneTapValue(topic);

  return (
    <Card className="mb-2 flex-row flex-wrap items-center justify-end pe-3">
      <Touchable
        aria-label={topic.name}
        aria-valuetext={spokenSummary}
        onPress={() => navigation.navigate("TopicDetail", { topicId: topic.id })}
        className="min-h-20 max-w-full grow flex-row items-center gap-3 py-2 ps-3 pe-1"
        style={{ flexBasis: iconSize + SPACING_WIDTH + MIN_TEXT_WIDTH * fontScale }}
      >
        <TopicIcon topic={topic} size={iconSize} progress={reminderProgress} />
        <View className="flex-1">
          <AppText variant="label" weight="medium" numberOfLines={2}>
            {topic.name}
          </AppText>
          {timeSince === null ? (
            <AppText weight="semibold" tone="secondary">
              {t("common:noLogsYet")}
            </AppText>
          ) : (
            <AppText variant="figure" weight="semibold">
              <Trans
                i18nKey="agoEmphasised"
                values={{ duration: timeSince }}
                components={{ small: <AppText isNested variant="caption" tone="secondary" /> }}
              />
            </AppText>
          )}
          <View className="flex-row flex-wrap gap-x-0.5">
            <AppText variant="caption" tone="secondary" numberOfLines={2} className="shrink">
              {overdue === null ? detail : `${detail} ·`}
            </AppText>
            {overdue !== null && (
              <AppText variant="caption" weight="semibold" tone="accent" className="shrink">
                {overdue}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      <View className="max-w-full flex-row gap-1.5 py-2">
        {oneTapValue !== null && <OneTapButton topic={topic} value={oneTapValue} />}
        <IconButton
          icon={Plus}
          label={t("home.addLog", { name: topic.name })}
          backgroundColor={surfaceMuted}
          onPress={() => navigation.navigate("RecordEditor", { topicId: topic.id })}
        />
      </View>
    </Card>
  );
});
