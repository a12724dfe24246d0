import type { Topic } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionRow } from "../../components/rows/OptionRow";
import { RowGroup } from "../../components/rows/RowGroup";
import { SectionHeader } from "../../components/SectionHeader";
import { TopicIcon } from "../../components/TopicIcon";
import type { ReportForm } from "./useReportForm";

type TopicChecklistProps = { topics: Topic[]; form: ReportForm };

export function TopicChecklist({ topics, form }: TopicChecklistProps): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const { topicIds, setTopicIds, recordCounts } = form;
  const areAllSelected = topicIds.length === topics.length;

  function renderTopic(topic: Topic): ReactElement {
    const isSelected = topicIds.includes(topic.id);
    const count = recordCounts?.get(topic.id);
    return (
      <OptionRow
        key={topic.id}
        selection="multiple"
        leading={<TopicIcon topic={topic} size={36} />}
        label={topic.name}
        hint={count === undefined ? undefined : t("common:logCount", { count })}
        isSelected={isSelected}
        onPress={() =>
          setTopicIds(
            isSelected ? topicIds.filter((id) => id !== topic.id) : [...topicIds, topic.id],
          )
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t("form.topics")} />
      <RowGroup>
        {topics.length > 1 && (
          <OptionRow
            selection="multiple"
            label={t("form.allTopics")}
            isSelected={areAllSelected}
            onPress={() => setTopicIds(areAllSelected ? [] : topics.map(({ id }) => id))}
          />
        )}
        {topics.map(renderTopic)}
      </RowGroup>
    </>
  );
}
