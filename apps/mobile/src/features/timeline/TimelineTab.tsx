import type { Topic } from "@meantime/domain";
import { useNavigation } from "@react-navigation/native";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import List from "lucide-react-native/icons/list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomFade } from "../../components/BottomFade";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { FloatingButton } from "../../components/FloatingButton";
import { QueryView } from "../../components/QueryView";
import type { RecordKey } from "../../repositories/timelineRepository";
import { useTopicPalette } from "../../theme/useTheme";
import { TimelineList } from "./TimelineList";
import { hasTimelineRecords } from "./timelineItems";
import { useRecordAnchor } from "./useRecordAnchor";
import { useTimelinePages } from "./useTimelinePages";

const LATEST_BUTTON_CLEARANCE = 80;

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

type TimelinePagesProps = TimelineTabProps & {
  anchor: RecordKey | null;
  /** Shown while the newest record is not among the loaded pages. */
  latestButton: ReactElement;
};

function TimelinePages({
  topic,
  highlightedRecordId,
  anchor,
  latestButton,
}: TimelinePagesProps): ReactElement {
  const query = useTimelinePages({ topicIds: [topic.id] }, anchor);
  return (
    <QueryView query={query}>
      {(data) =>
        hasTimelineRecords(data) ? (
          <>
            <TimelineList
              query={query}
              topics={[topic]}
              highlightedRecordId={highlightedRecordId}
              opensAtHighlight={anchor !== null}
              bottomPadding={LATEST_BUTTON_CLEARANCE}
            />
            {query.hasNewerPage && latestButton}
          </>
        ) : (
          <EmptyTimeline topic={topic} />
        )
      }
    </QueryView>
  );
}

type TopicTimelineProps = TimelineTabProps & { initialAnchor: RecordKey | null };

function TopicTimeline({
  topic,
  highlightedRecordId,
  initialAnchor,
}: TopicTimelineProps): ReactElement {
  const { t } = useTranslation("records");
  const [resetCount, setResetCount] = useState(0);
  return (
    <TimelinePages
      key={resetCount}
      topic={topic}
      highlightedRecordId={highlightedRecordId}
      anchor={resetCount === 0 ? initialAnchor : null}
      latestButton={
        <>
          <BottomFade height={LATEST_BUTTON_CLEARANCE} />
          <FloatingButton
            label={t("timeline.showLatest")}
            icon={ArrowUp}
            bottom={12}
            onPress={() => setResetCount(resetCount + 1)}
          />
        </>
      }
    />
  );
}

function AnchoredTimeline({
  topic,
  highlightedRecordId,
}: Required<TimelineTabProps>): ReactElement {
  return (
    <QueryView query={useRecordAnchor(highlightedRecordId)}>
      {(anchor) => (
        <TopicTimeline
          key={anchor?.loggedAt}
          topic={topic}
          highlightedRecordId={highlightedRecordId}
          initialAnchor={anchor}
        />
      )}
    </QueryView>
  );
}

export function TimelineTab({ topic, highlightedRecordId }: TimelineTabProps): ReactElement {
  return highlightedRecordId === undefined ? (
    <TopicTimeline topic={topic} initialAnchor={null} />
  ) : (
    <AnchoredTimeline
      key={highlightedRecordId}
      topic={topic}
      highlightedRecordId={highlightedRecordId}
    />
  );
}
