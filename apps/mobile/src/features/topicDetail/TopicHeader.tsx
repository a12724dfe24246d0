import { countDaysBetween, getOverdueDuration } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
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
import { useNotificationPermission } from "../reminders/useNotificationPermission";

function useSubtitle({ lastRecord, reminderDueAt }: TopicSummary): string {
  const { t } = useTranslation(["topics", "common", "reminders"]);
  const formatter = useFormatter();
  const now = useNow();
  const { status: permissionStatus = "granted" } = useNotificationPermission();

  function describeReminder(dueAt: number): string {
    const overdueMs = getOverdueDuration(dueAt, now);
    if (overdueMs !== null)
      return t("home.overdue", { duration: formatter.formatDuration(overdueMs) });
    if (permissionStatus !== "granted") return t("reminders:editor.blockedTitle");
    return countDaysBetween(now, dueAt) === 0
      ? t("detail.reminderAt", { time: formatter.formatTime(dueAt) })
      : t("detail.reminderOn", { dayAndTime: formatter.formatDayAndTime(dueAt, now) });
  }

  return joinFacts([
    lastRecord
      ? t("common:ago", { duration: formatter.formatDuration(now - lastRecord.loggedAt) })
      : t("common:noLogsYet"),
    reminderDueAt !== null && describeReminder(reminderDueAt),
  ]);
}

export function TopicHeader({ summary }: { summary: TopicSummary }): ReactElement {
  const { t } = useTranslation("topics");
  const navigation = useNavigation();
  const { topic } = summary;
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
        <AppText variant="axis" tone="secondary" numberOfLines={3}>
          {useSubtitle(summary)}
        </AppText>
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
