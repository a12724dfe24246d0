import { getOverdueDuration, getReminderProgress, hasValueField } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import { useTranslation } from "react-i18next";

import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import type { TopicSummary } from "../../usecases/topicSummaries";

type TopicCardContent = {
  timeSince: string | null;
  /** The last value or note, and the day's total. */
  detail: string;
  overdue: string | null;
  reminderProgress: number | undefined;
  spokenSummary: string;
};

export function useTopicCard({
  topic,
  lastRecord,
  dayTotal,
  reminderDueAt,
}: TopicSummary): TopicCardContent {
  const { t } = useTranslation(["topics", "common"]);
  const formatter = useFormatter();
  const now = useNow();

  const reminderProgress =
    reminderDueAt === null ? undefined : getReminderProgress(topic, reminderDueAt, now);
  if (!lastRecord) {
    const spokenSummary = t("common:noLogsYet");
    return {
      timeSince: null,
      detail: joinFacts([
        hasValueField(topic) && formatter.formatUnit(topic, 0),
        t("home.firstLogHint"),
      ]),
      overdue: null,
      reminderProgress,
      spokenSummary,
    };
  }

  function describeDayTotal(total: number): string {
    if (topic.cumulative) return formatter.formatSignedNumber(total);
    return t("home.todayTotal", { total: formatter.formatNumber(total) });
  }

  const elapsedMs = now - lastRecord.loggedAt;
  const overdueMs = getOverdueDuration(reminderDueAt, now);
  const detail = joinFacts([
    lastRecord.value === null ? lastRecord.note : formatter.formatValue(topic, lastRecord.value),
    dayTotal !== null && describeDayTotal(dayTotal),
  ]);

  return {
    timeSince: formatter.formatDuration(elapsedMs),
    detail,
    overdue:
      overdueMs !== null
        ? t("home.overdue", { duration: formatter.formatDuration(overdueMs) })
        : null,
    reminderProgress,
    spokenSummary: joinFacts([
      t("common:spokenAgo", { duration: formatter.formatSpokenDuration(elapsedMs) }),
      detail,
      overdueMs !== null &&
        t("home.overdue", { duration: formatter.formatSpokenDuration(overdueMs) }),
    ]),
  };
}
