import { type UseInfiniteQueryResult, useInfiniteQuery } from "@tanstack/react-query";
import { useId } from "react";

import type { RecordKey } from "../../repositories/timelineRepository";
import { useServices } from "../../state/servicesContext";
import type { TimelineScope } from "../../usecases/timelinePages";
import {
  createTimelineQueryOptions,
  fetchAdjacentPage,
  type PagingDirection,
  type TimelineData,
} from "./timelineQuery";

export type TimelineQuery = UseInfiniteQueryResult<TimelineData> & {
  /** Also drops distant pages, so a list that calls it must page in both directions. */
  loadPage(direction: PagingDirection): void;
};

/** Pages of `scope`, newest first, starting around `anchor` or at the newest record. */
export function useTimelinePages(
  scope: TimelineScope,
  anchor: RecordKey | null = null,
): TimelineQuery {
  const options = createTimelineQueryOptions(useServices(), useId(), scope, anchor);
  const query = useInfiniteQuery(options);
  return {
    ...query,
    loadPage: (direction) => void fetchAdjacentPage(query, options.queryKey, direction),
  };
}
