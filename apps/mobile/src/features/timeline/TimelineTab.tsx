import type { Topic } from "@meantime/domain";
import { useNavigation } from "@react-navigation/native";
import List from "lucide-react-native/icons/list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { useTopicPalette } from "../../theme/useTheme";
import { TimelineList } from "./TimelineList";
import { useTimelinePages } from "./useTimelinePages";

type TimelineTabProps = { topic: Topic; highlightedRecordId?: string };

function EmptyTimeline({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation(["records", "common"]);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={List}
      palette={useTopicPalette(topic.color)}
      title={t("common:noLogsYet")}
      message={t("timeline.emptyMessage")}
    >
      <Button
        label={t("timeline.addFirst")}
        onPress={() => navigation.navigate("RecordEditor", { topicId: topic.id })}
      />
    </EmptyState>
  );
}

export function TimelineTab({ topic, highlightedRecordId }: TimelineTabProps): ReactElement {
  const query = useTimelinePages({ topicIds: [topic.id] });
  return (
    <QueryView query={query}>
      {({ pages }) =>
        pages.some((page) => page.records.length > 0) ? (
          <TimelineList query={query} topics={[topic]} highlightedRecordId={highlightedRecordId} />
        ) : (
          <EmptyTimeline topic={topic} />
        )
      }
    </QueryView>
  );
}
