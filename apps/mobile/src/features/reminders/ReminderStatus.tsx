import { countDaysBetween, getOverdueDuration } from "@meantime/domain";
import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import { useColors } from "../../theme/useTheme";
import { useNotificationPermission } from "./useNotificationPermission";

type StatusLineProps = { icon: LucideIcon; text: string; spokenText?: string; isWarning?: boolean };

function StatusLine({ icon, text, spokenText = text, isWarning }: StatusLineProps): ReactElement {
  const { accent, textSecondary } = useColors();
  const color = isWarning ? accent : textSecondary;
  return (
    <View accessible aria-label={spokenText} className="shrink flex-row items-center gap-1">
      <Icon icon={icon} size={12} color={color} />
      <AppText
        variant="axis"
        weight={isWarning ? "medium" : "regular"}
        color={color}
        className="shrink"
      >
        {text}
      </AppText>
    </View>
  );
}

/** When a topic's reminder is due, how overdue it is, or that it cannot be shown. */
export function ReminderStatus({ dueAt }: { dueAt: number }): ReactElement {
  const { t } = useTranslation(["topics", "reminders"]);
  const formatter = useFormatter();
  const now = useNow();
  const { status = "granted" } = useNotificationPermission();
  const overdueMs = getOverdueDuration(dueAt, now);

  if (overdueMs !== null) {
    return (
      <StatusLine
        icon={BellRing}
        text={t("home.overdue", { duration: formatter.formatDuration(overdueMs) })}
        spokenText={t("home.overdue", { duration: formatter.formatSpokenDuration(overdueMs) })}
        isWarning
      />
    );
  }
  if (status !== "granted") {
    return <StatusLine icon={BellOff} text={t("reminders:editor.blockedTitle")} isWarning />;
  }
  if (countDaysBetween(now, dueAt) === 0) {
    const time = formatter.formatTime(dueAt);
    return <StatusLine icon={Bell} text={time} spokenText={t("detail.reminderAt", { time })} />;
  }
  const dayAndTime = formatter.formatDayAndTime(dueAt, now);
  return (
    <StatusLine icon={Bell} text={dayAndTime} spokenText={t("detail.reminderOn", { dayAndTime })} />
  );
}
