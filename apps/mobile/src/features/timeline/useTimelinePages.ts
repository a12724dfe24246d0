import { useIsFocused } from "@react-navigation/native";
import type { FlashListProps } from "@shopify/flash-list";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useId } from "react";

import type { RecordKey } from "../../repositories/timelineRepository";
import { useServices } from "../../state/servicesContext";
import type { TimelineScope } from "../../usecases/timelinePages";
import { createTimelineQueryOptions, fetchAdjacentPage, type TimelineData } from "./timelineQuery";

/** In viewport heights from either end of the loaded rows. */
const PAGING_THRESHOLDS = { onStartReachedThreshold: 1, onEndReachedThreshold: 2 };

export type TimelineQuery = {
  data: TimelineData | undefined;
  isError: boolean;
  refetch(): unknown;
  hasNewerPage: boolean;
  /** Make a list load pages in both directions. */
  pagingProps: Pick<FlashListProps<unknown>, "onStartReached" | "onEndReached">;
};

/** Pages of `scope`, newest first, starting around `anchor` or at the newest record. */
export function useTimelinePages(
  scope: TimelineScope,
  anchor: RecordKey | null = null,
): TimelineQuery {
  const options = createTimelineQueryOptions(useServices(), useId(), scope, anchor);
  const query = useInfiniteQuery(options);
  const pagingProps = {
    ...PAGING_THRESHOLDS,
    onStartReached: () => void fetchAdjacentPage(query, options.queryKey, "newer"),
    onEndReached: () => void fetchAdjacentPage(query, options.queryKey, "older"),
  };
  return {
    data: query.data,
    isError: query.isError,
    refetch: query.refetch,
    hasNewerPage: query.hasPreviousPage,
    // A hidden list can have no height, and would then reach its end after every page.
    pagingProps: useIsFocused() ? pagingProps : {},
  };
}
