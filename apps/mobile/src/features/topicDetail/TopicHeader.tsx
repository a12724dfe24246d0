import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { TopicIcon } from "../../components/TopicIcon";
import { useIsCompact } from "../../components/useIsCompact";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import { useColors, useTopicPalette } from "../../theme/useTheme";
import type { TopicSummary } from "../../usecases/topicSummaries";
import { ReminderStatus } from "../reminders/ReminderStatus";

export function TopicHeader({ summary }: { summary: TopicSummary }): ReactElement {
  const { t } = useTranslation(["topics", "common"]);
  const navigation = useNavigation();
  const { topic, lastRecord, reminderDueAt } = summary;
  const { formatDuration } = useFormatter();
  const now = useNow();
  const isCompact = useIsCompact();
  const { textInverse } = useColors();
  const { solid } = useTopicPalette(topic.color);
  return (
    <>
      {!isCompact && <TopicIcon topic={topic} size={40} />}
      <View className="flex-1 ps-1.5">
        <AppText role="heading" variant="figure" weight="semibold" numberOfLines={2}>
          {topic.name}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="axis" tone="secondary" className="shrink">
            {lastRecord
              ? t("common:ago", { duration: formatDuration(now - lastRecord.loggedAt) })
              : t("common:noLogsYet")}
          </AppText>
          {reminderDueAt !== null && <ReminderStatus dueAt={reminderDueAt} />}
        </View>
      </View>
      <IconButton
        icon={Pencil}
        label={t("editor.editTitle")}
        onPress={() => navigation.navigate("TopicEditor", { topicId: topic.id })}
      />
      <IconButton
        icon={Plus}
        label={t("home.addLog", { name: topic.name })}
        color={textInverse}
        backgroundColor={solid}
        onPress={() => navigation.navigate("RecordEditor", { topicId: topic.id })}
      />
    </>
  );
}
