import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../app/routes";
import { MissingItemRedirect } from "../../components/MissingItemRedirect";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenHeader } from "../../components/Screen";
import { findTopic } from "../../repositories/topicRepository";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { BLANK_TOPIC_DRAFT, useTemplates } from "../templates/useTemplates";
import { TopicForm } from "./TopicForm";

function ExistingTopicEditor({ topicId }: { topicId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useDatabaseQuery(["topic", topicId], (executor) => findTopic(executor, topicId));
  if (query.data) return <TopicForm topicId={topicId} initialDraft={query.data} />;
  return (
    <Screen header={<ScreenHeader />}>
      <QueryView query={query}>
        {() => <MissingItemRedirect message={t("errors.topicMissing")} />}
      </QueryView>
    </Screen>
  );
}

export function TopicEditorScreen({ route }: ScreenProps<"TopicEditor">): ReactElement {
  const { topicId, templateKey, categoryId = null } = route.params;
  const template = useTemplates().find(({ key }) => key === templateKey);
  if (topicId) return <ExistingTopicEditor topicId={topicId} />;
  return (
    <TopicForm
      topicId={null}
      initialDraft={{ ...(template?.draft ?? BLANK_TOPIC_DRAFT), categoryId }}
    />
  );
}
