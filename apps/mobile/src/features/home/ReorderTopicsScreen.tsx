import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryView } from "../../components/QueryView";
import { ReorderButtons } from "../../components/rows/ReorderButtons";
import { RowGroup } from "../../components/rows/RowGroup";
import { ROW_CLASSES, RowLabel } from "../../components/rows/RowLabel";
import { Screen, ScreenHeader, ScreenScrollView } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { TopicIcon } from "../../components/TopicIcon";
import { useServices } from "../../state/servicesContext";
import { useWriteAction } from "../../state/useWriteAction";
import type { TopicSection } from "../../usecases/topicSummaries";
import { reorderTopics } from "../../usecases/topics";
import { useTopicSections } from "./useTopicSections";

function ReorderSection({ category, summaries }: TopicSection): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const runWrite = useWriteAction();
  const topicIds = summaries.map(({ topic }) => topic.id);
  return (
    <>
      <SectionHeader title={category?.name ?? t("uncategorised")} />
      <RowGroup>
        {summaries.map(({ topic }, index) => (
          <View key={topic.id} className={ROW_CLASSES}>
            <RowLabel label={topic.name} leading={<TopicIcon topic={topic} size={36} />} />
            <ReorderButtons
              name={topic.name}
              ids={topicIds}
              index={index}
              onReorder={(orderedIds) => runWrite(() => reorderTopics(services, orderedIds))}
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

export function ReorderTopicsScreen(): ReactElement {
  const { t } = useTranslation("topics");
  return (
    <Screen header={<ScreenHeader title={t("home.reorder")} />}>
      <QueryView query={useTopicSections()}>
        {(sections) => (
          <ScreenScrollView>
            {sections.map((section) => (
              <ReorderSection key={section.category?.id ?? ""} {...section} />
            ))}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
