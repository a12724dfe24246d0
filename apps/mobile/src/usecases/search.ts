import {
  foldSearchText,
  type LogRecord,
  MAX_SEARCH_RESULTS,
  type SearchQuery,
  type Topic,
} from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import { searchRecords } from "../repositories/searchRepository";
import { listTopics } from "../repositories/topicRepository";

export type RecordMatch = { record: LogRecord; topic: Topic };

export type SearchResults = {
  query: SearchQuery;
  topics: Topic[];
  /** Newest first. */
  records: RecordMatch[];
  /** Whether MAX_SEARCH_RESULTS left matches out. */
  isTruncated: boolean;
};

export async function loadSearchResults(
  executor: SqlExecutor,
  query: SearchQuery,
): Promise<SearchResults> {
  const allTopics = await listTopics(executor);
  const topicsById = new Map(allTopics.map((topic) => [topic.id, topic]));
  const matchingTopics = allTopics.filter(({ name }) =>
    foldSearchText(name).includes(query.foldedText),
  );
  const topics = matchingTopics.slice(0, MAX_SEARCH_RESULTS);
  const recordLimit = MAX_SEARCH_RESULTS - topics.length;
  const records = await searchRecords(executor, query, recordLimit + 1);

  return {
    query,
    topics,
    records: records.slice(0, recordLimit).flatMap((record) => {
      const topic = topicsById.get(record.topicId);
      return topic ? [{ record, topic }] : [];
    }),
    isTruncated: matchingTopics.length + records.length > MAX_SEARCH_RESULTS,
  };
}
