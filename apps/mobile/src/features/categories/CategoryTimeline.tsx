import type { Topic } from "@meantime/domain";
import type { ReactElement } from "react";

import { QueryView } from "../../components/QueryView";
import { useScrollPadding } from "../../components/Screen";
import { TimelineList } from "../timeline/TimelineList";
import { useTimelinePages } from "../timeline/useTimelinePages";

export function CategoryTimeline({ topics }: { topics: Topic[] }): ReactElement {
  const query = useTimelinePages({ topicIds: topics.map(({ id }) => id) });
  const { paddingBottom } = useScrollPadding();
  return (
    <QueryView query={query}>
      {() => <TimelineList query={query} topics={topics} bottomPadding={paddingBottom} />}
    </QueryView>
  );
}
