import { type Interval, listIntervals, RECENT_INTERVAL_COUNT } from "@meantime/domain";

import type { SqlExecutor } from "../../db/database";
import { listTimelineRecords } from "../../repositories/timelineRepository";

/** The intervals from which the usual interval is computed, newest first. */
export async function loadRecentIntervals(
  executor: SqlExecutor,
  topicId: string,
): Promise<Interval[]> {
  const request = { topicIds: [topicId], cursor: null, limit: RECENT_INTERVAL_COUNT };
  return listIntervals(await listTimelineRecords(executor, request));
}
