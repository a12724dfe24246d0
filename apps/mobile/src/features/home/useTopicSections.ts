import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { loadTopicSections, type TopicSection } from "../../usecases/topicSummaries";

export function useTopicSections(): UseQueryResult<TopicSection[]> {
  return useDatabaseQuery(["topicSections"], loadTopicSections);
}
