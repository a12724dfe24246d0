import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorState } from "../../components/ErrorState";
import { StatTile } from "../../components/StatTile";
import { useFormatter } from "../../state/settingsStore";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { loadIntervalFigures } from "../../usecases/statistics/overallStatistics";

/** Holds the height of a figure that is loading, so that the list below does not move. */
const NO_BREAK_SPACE = "\u00a0";

/** The all-time figures. They read the whole history, so they load only while the tab is visible. */
export function IntervalTiles({ topicId }: { topicId: string }): ReactElement {
  const { t } = useTranslation(["statistics", "common"]);
  const { formatDuration, formatSpokenDuration } = useFormatter();
  const { data, isError, refetch } = useDatabaseQuery(
    ["intervalFigures", topicId],
    (executor) => loadIntervalFigures(executor, topicId),
    { enabled: useIsFocused() },
  );
  if (isError) return <ErrorState onRetry={() => refetch()} />;
  return (
    <View className="flex-row flex-wrap gap-2 pt-2.5">
      {(["shortest", "average", "longest"] as const).map((figure) => (
        <StatTile
          key={figure}
          label={t(`intervals.${figure}`)}
          value={data ? formatDuration(data[`${figure}Ms`]) : NO_BREAK_SPACE}
          spokenValue={data ? formatSpokenDuration(data[`${figure}Ms`]) : t("common:loading")}
          columnCount={3}
        />
      ))}
    </View>
  );
}
