import type { Backup } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import type { DataCounts } from "../../repositories/backupRepository";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";

type DataSummaryProps = DataCounts & { label: string; time?: string; className: string };

function DataSummary({
  label,
  time,
  topicCount,
  recordCount,
  className,
}: DataSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className={`min-w-[47%] shrink grow rounded-control border p-3 ${className}`}>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <AppText weight="semibold">{t("logCount", { count: recordCount })}</AppText>
      <AppText variant="label">{t("topicCount", { count: topicCount })}</AppText>
      {time !== undefined && (
        <AppText variant="caption" tone="secondary">
          {time}
        </AppText>
      )}
    </View>
  );
}

type RestoreComparisonProps = { backupLabel: string; backup: Backup; currentCounts: DataCounts };

/** What a backup holds, beside what it will replace. */
export function RestoreComparison({
  backupLabel,
  backup,
  currentCounts,
}: RestoreComparisonProps): ReactElement {
  const { t } = useTranslation("backup");
  const time = useFormatter().formatDayAndTime(backup.exportedAt, useNow());
  return (
    <View className="flex-row flex-wrap gap-2 pb-2">
      <DataSummary label={t("restore.current")} {...currentCounts} className="border-outline" />
      <DataSummary
        label={backupLabel}
        time={time}
        topicCount={backup.topics.length}
        recordCount={backup.records.length}
        className="border-surfaceMuted bg-surfaceMuted"
      />
    </View>
  );
}
