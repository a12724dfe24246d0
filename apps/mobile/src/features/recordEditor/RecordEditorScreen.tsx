import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../app/routes";
import { ErrorState } from "../../components/ErrorState";
import { MissingItemRedirect } from "../../components/MissingItemRedirect";
import { Screen, ScreenHeader } from "../../components/Screen";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { loadRecordEditorData } from "../../usecases/recordEditorData";
import { RecordSheet } from "./RecordSheet";

export function RecordEditorScreen({ route }: ScreenProps<"RecordEditor">): ReactElement | null {
  const { t } = useTranslation(["common", "records"]);
  const { topicId, recordId, day } = route.params;
  const { data, isError, refetch } = useDatabaseQuery(
    ["recordEditor", topicId, recordId],
    (executor, now) => loadRecordEditorData(executor, topicId, recordId, now),
  );

  // A failed refetch keeps `data`, so the form and what was typed into it stay on screen.
  if (data === undefined) {
    return isError ? (
      <Screen header={<ScreenHeader />}>
        <ErrorState onRetry={refetch} />
      </Screen>
    ) : null;
  }
  if (data === null) return <MissingItemRedirect message={t("errors.topicMissing")} />;
  if (recordId && !data.record)
    return <MissingItemRedirect message={t("records:editor.missing")} />;
  return <RecordSheet data={data} day={day} />;
}
