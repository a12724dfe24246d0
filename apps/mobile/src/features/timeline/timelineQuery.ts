import {
  type InfiniteData,
  type InfiniteQueryObserverOptions,
  type InfiniteQueryObserverResult,
  keepPreviousData,
  type QueryKey,
} from "@tanstack/react-query";

import type { AppServices } from "../../platform/appServices";
import type { RecordKey } from "../../repositories/timelineRepository";
import { queryClient } from "../../state/queryClient";
import { runQuery } from "../../state/runQuery";
import {
  loadTimelinePage,
  type TimelinePage,
  type TimelinePosition,
  type TimelineScope,
} from "../../usecases/timelinePages";

export type TimelineData = InfiniteData<TimelinePage>;
type PagingDirection = "older" | "newer";

type TimelineQueryOptions = InfiniteQueryObserverOptions<
  TimelinePage,
  Error,
  TimelineData,
  QueryKey,
  TimelinePosition
>;

/**
 * `listId` keeps lists of the same scope apart, since each holds the pages that it has scrolled
 * through. There is no `maxPages`: when leading rows are removed, Android first clamps the scroll
 * offset to the shorter content and FlashList then corrects it again, so the list jumps.
 */
export function createTimelineQueryOptions(
  services: AppServices,
  listId: string,
  scope: TimelineScope,
  anchor: RecordKey | null,
): TimelineQueryOptions {
  return {
    queryKey: ["timeline", listId, scope, anchor],
    queryFn: ({ pageParam }) =>
      runQuery(services, (executor, now) => loadTimelinePage(executor, scope, pageParam, now)),
    initialPageParam: anchor && { direction: "around", key: anchor },
    getNextPageParam: (page) => page.olderCursor,
    getPreviousPageParam: (page) => page.newerCursor,
    placeholderData: keepPreviousData,
    gcTime: 0,
  };
}

/** Extends the loaded pages of `query` in `direction`. A failure becomes the query's error. */
export async function fetchAdjacentPage(
  query: InfiniteQueryObserverResult<TimelineData>,
  queryKey: QueryKey,
  direction: PagingDirection,
): Promise<void> {
  // Joins a running fetch: cancelling the refetch after a write would keep outdated rows.
  if (queryClient.isFetching({ queryKey }) > 0) await query.refetch({ cancelRefetch: false });
  const pages = queryClient.getQueryData<TimelineData>(queryKey)?.pages ?? [];
  if (!(direction === "older" ? pages.at(-1)?.olderCursor : pages[0]?.newerCursor)) return;
  const fetchPage = direction === "older" ? query.fetchNextPage : query.fetchPreviousPage;
  await fetchPage({ cancelRefetch: false });
}
