import type { UseQueryResult } from "@tanstack/react-query";

import { queryClient } from "../../state/queryClient";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import {
  loadTopicSections,
  type TopicSection,
  type TopicSummary,
} from "../../usecases/topicSummaries";

const QUERY_KEY = ["topicSections"];

export function useTopicSections(): UseQueryResult<TopicSection[]> {
  return useDatabaseQuery(QUERY_KEY, loadTopicSections);
}

/** The summary that Home shows for `topicId`, if it has loaded one. */
export function findCachedSummary(topicId: string): TopicSummary | undefined {
  return queryClient
    .getQueryData<TopicSection[]>(QUERY_KEY)
    ?.flatMap((section) => section.summaries)
    .find(({ topic }) => topic.id === topicId);
}
