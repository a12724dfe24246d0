import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from "@tanstack/react-query";

import type { TimelineCursor } from "../../repositories/timelineRepository";
import { useServices } from "../../state/servicesContext";
import {
  loadTimelinePage,
  type TimelinePage,
  type TimelineScope,
} from "../../usecases/timelinePages";

/** Pages of `scope`, newest first, starting at `initialCursor` or at the newest record. */
export function useTimelinePages(
  scope: TimelineScope,
  initialCursor: TimelineCursor | null = null,
): UseInfiniteQueryResult<InfiniteData<TimelinePage>> {
  const { database, clock } = useServices();
  return useInfiniteQuery({
    queryKey: ["timeline", scope, initialCursor],
    queryFn: ({ pageParam }) => loadTimelinePage(database, scope, pageParam, clock.getTime()),
    initialPageParam: initialCursor,
    getNextPageParam: (page) => page.olderCursor,
    getPreviousPageParam: (page) => page.newerCursor,
  });
}
