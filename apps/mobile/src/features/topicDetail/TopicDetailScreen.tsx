import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../app/routes";
import { MissingItemRedirect } from "../../components/MissingItemRedirect";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenHeader } from "../../components/Screen";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { loadTopicSummary } from "../../usecases/topicSummaries";
import { findCachedSummary } from "../home/useTopicSections";
import { TopicHeader } from "./TopicHeader";
import { TopicTabs } from "./TopicTabs";

export function TopicDetailScreen({ route }: ScreenProps<"TopicDetail">): ReactElement {
  const { t } = useTranslation();
  const { topicId, recordId } = route.params;
  const query = useDatabaseQuery(
    ["topicSummary", topicId],
    (executor, now) => loadTopicSummary(executor, topicId, now),
    { placeholderData: findCachedSummary(topicId) },
  );

  return (
    <Screen
      header={<ScreenHeader>{query.data && <TopicHeader summary={query.data} />}</ScreenHeader>}
    >
      <QueryView query={query}>
        {(summary) =>
          summary ? (
            <TopicTabs summary={summary} highlightedRecordId={recordId} />
          ) : (
            <MissingItemRedirect message={t("errors.topicMissing")} />
          )
        }
      </QueryView>
    </Screen>
  );
}
